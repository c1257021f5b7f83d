import { useNavigation } from "@react-navigation/native";
import Ban from "lucide-react-native/icons/ban";
import { DetailHeader } from "shared/components/DetailHeader";
import { EmptyState } from "shared/components/EmptyState";
import { Screen } from "shared/components/Screen";

/** Replaces a page whose message was deleted while the page was open. */
export const MissingMessage = ({ title }: { title: string }) => {
  const navigation = useNavigation();
  return (
    <Screen>
      <DetailHeader title={title} />
      <EmptyState
        icon={Ban}
        title="Message deleted"
        message="This message is no longer available."
        action={{ label: "Back to chat", variant: "secondary", onPress: navigation.goBack }}
      />
    </Screen>
  );
};
