import MessageSquare from "lucide-react-native/icons/message-square";
import Phone from "lucide-react-native/icons/phone";
import Video from "lucide-react-native/icons/video";
import { StyleSheet, View } from "react-native";
import { spacing } from "core/theme";
import { useStartCall } from "features/calls/hooks/use-start-call";
import { Card } from "shared/components/Card";
import { Icon } from "shared/components/Icon";
import { Text } from "shared/components/Text";
import { useOpenChat } from "../hooks/use-open-chat";

export const ContactActions = ({ userId }: { userId: string }) => {
  const { openChat } = useOpenChat(userId);
  const startCall = useStartCall();
  const actions = [
    { label: "Message", icon: MessageSquare, onPress: openChat },
    { label: "Call", icon: Phone, onPress: () => startCall({ userId, media: "audio" }) },
    { label: "Video", icon: Video, onPress: () => startCall({ userId, media: "video" }) }
  ];

  return (
    <View style={styles.row}>
      {actions.map(({ label, icon, onPress }) => (
        <Card key={label} onPress={onPress} style={styles.action}>
          <Icon icon={icon} size={22} />
          <Text variant="label" weight="medium" align="center">
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  action: { flex: 1, alignItems: "center", gap: spacing.xs, paddingHorizontal: spacing.xs }
});
