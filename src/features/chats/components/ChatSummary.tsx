import BellOff from "lucide-react-native/icons/bell-off";
import Pin from "lucide-react-native/icons/pin";
import { StyleSheet, View } from "react-native";
import { spacing } from "core/theme";
import { Avatar } from "shared/components/Avatar";
import { SwitchRow } from "shared/components/SwitchRow";
import { Text } from "shared/components/Text";
import { selectConversationAvatar, type CachedConversation } from "store/conversations/selectors";
import { useAppSelector } from "store/hooks";
import { useChatActions } from "../hooks/use-chat-actions";

type Props = { conversation: CachedConversation; subtitle: string };

/** The top of the info screen, which groups and direct chats share. */
export const ChatSummary = ({ conversation, subtitle }: Props) => {
  const avatar = useAppSelector((state) => selectConversationAvatar(state, conversation.id));
  const { mute, pin } = useChatActions(conversation.id);

  return (
    <>
      <View style={styles.identity}>
        <Avatar {...avatar} size={96} />
        <Text variant="title" align="center" style={styles.title}>
          {avatar.name}
        </Text>
        <Text variant="label" color="textMuted" align="center">
          {subtitle}
        </Text>
      </View>
      {!conversation.read_only && (
        <SwitchRow
          icon={BellOff}
          title="Mute notifications"
          isOn={conversation.muted}
          onChange={mute.onPress}
        />
      )}
      <SwitchRow
        icon={Pin}
        title="Pin chat"
        isOn={conversation.pinned_at !== null}
        onChange={pin.onPress}
      />
    </>
  );
};

const styles = StyleSheet.create({
  identity: { alignItems: "center", gap: spacing.xs, padding: spacing.xxxl },
  title: { marginTop: spacing.lg, maxWidth: "100%" }
});
