import Ban from "lucide-react-native/icons/ban";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import { StyleSheet } from "react-native";
import { spacing } from "core/theme";
import { Notice } from "shared/components/Notice";
import { selectConversation } from "store/conversations/selectors";
import { useAppSelector } from "store/hooks";
import { useBlocking } from "../hooks/use-blocking";

/** Takes the composer's place, and says why the user cannot write. */
export const ReadOnlyNotice = ({ conversationId }: { conversationId: string }) => {
  const conversation = useAppSelector((state) => selectConversation(state, conversationId));
  const { unblock } = useBlocking(conversation?.peer_id ?? null);

  return conversation?.blocked && !conversation.read_only ? (
    <Notice
      icon={Ban}
      message="You blocked this person. They can’t message or call you."
      action={{ label: "Unblock", onPress: unblock }}
      style={styles.notice}
    />
  ) : (
    <Notice
      icon={UserRoundX}
      message="This account was deleted, so it can’t receive messages."
      style={styles.notice}
    />
  );
};

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginBottom: spacing.md }
});
