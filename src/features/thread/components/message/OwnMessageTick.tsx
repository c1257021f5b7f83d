import { StyleSheet } from "react-native";
import { spacing } from "core/theme";
import { selectConversation } from "store/conversations/selectors";
import { useAppSelector } from "store/hooks";
import { getMessageStatus } from "store/messages/status";
import { isStored, type ThreadMessage } from "../../utils/thread-items";
import { MessageTick } from "../MessageTick";

/** Selects the status itself, so a receipt renders the ticks that change and not their rows. */
export const OwnMessageTick = ({ message }: { message: ThreadMessage }) => {
  const status = useAppSelector((state) => {
    if (!isStored(message)) return message.status;
    const conversation = selectConversation(state, message.conversation_id);
    return conversation ? getMessageStatus(conversation, message) : "sent";
  });
  return <MessageTick status={status} style={styles.tick} />;
};

const styles = StyleSheet.create({ tick: { paddingBottom: spacing.xs } });
