import UserRound from "lucide-react-native/icons/user-round";
import { StyleSheet } from "react-native";
import { spacing } from "core/theme";
import { Notice } from "shared/components/Notice";
import { selectConversation } from "store/conversations/selectors";
import { useAppSelector } from "store/hooks";
import { selectProfile } from "store/profiles/selectors";
import { useBlocking } from "../hooks/use-blocking";
import { selectIsWritable } from "../utils/thread-selectors";

/** Offers Block in a direct chat where only the other person has written. */
export const StrangerBar = ({ conversationId }: { conversationId: string }) => {
  const stranger = useAppSelector((state) => {
    const conversation = selectConversation(state, conversationId);
    const isStranger = conversation?.stranger && selectIsWritable(state, conversationId);
    return isStranger ? selectProfile(state, conversation.peer_id) : null;
  });
  const { block } = useBlocking(stranger?.id ?? null);
  if (!stranger) return null;

  return (
    <Notice
      icon={UserRound}
      message={`New chat from ${stranger.masked_email}`}
      action={{ label: "Block", onPress: block }}
      style={styles.bar}
    />
  );
};

const styles = StyleSheet.create({ bar: { marginHorizontal: spacing.lg, marginTop: spacing.md } });
