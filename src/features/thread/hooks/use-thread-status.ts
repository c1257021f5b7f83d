import { useDateFormat } from "shared/hooks/use-date-format";
import { selectIsConnected } from "store/connection/selectors";
import { selectConversation } from "store/conversations/selectors";
import { useAppSelector } from "store/hooks";
import { selectPresence } from "store/presence/selectors";
import { getGroupStatusText, getPresenceText } from "../utils/status-text";
import { selectOnlineMemberCount } from "../utils/thread-selectors";

/** The line under the thread's title. */
export const useThreadStatus = (conversationId: string): string => {
  const dateFormat = useDateFormat();
  const isConnected = useAppSelector(selectIsConnected);
  const conversation = useAppSelector((state) => selectConversation(state, conversationId));
  const presence = useAppSelector((state) => selectPresence(state, conversation?.peer_id ?? null));
  const onlineCount = useAppSelector((state) => selectOnlineMemberCount(state, conversationId));

  if (!isConnected) return "Connecting…";
  return conversation?.kind === "group"
    ? getGroupStatusText(conversation.member_count, onlineCount)
    : getPresenceText(presence, dateFormat);
};
