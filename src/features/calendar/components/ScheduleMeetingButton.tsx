import { useNavigation } from "@react-navigation/native";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import { IconButton } from "shared/components/IconButton";

export const ScheduleMeetingButton = ({ conversationId }: { conversationId: string }) => {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={CalendarPlus}
      iconSize={22}
      color="textSecondary"
      label="Schedule a meeting"
      onPress={() => navigation.navigate("MeetingEditor", { conversationId })}
    />
  );
};
