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
  return useAppSelector((state) => {
    if (!selectIsConnected(state)) return "Connecting…";
    const conversation = selectConversation(state, conversationId);
    return conversation?.kind === "group"
      ? getGroupStatusText(
          conversation.member_count,
          selectOnlineMemberCount(state, conversationId)
        )
      : getPresenceText(selectPresence(state, conversation?.peer_id ?? null), dateFormat);
  });
};
