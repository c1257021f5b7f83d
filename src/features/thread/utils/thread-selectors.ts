import type { Message } from "shared/api/models";
import { selectConversation, selectMembers } from "store/conversations/selectors";
import { selectTimeline } from "store/messages/selectors";
import { selectIsUserOnline } from "store/presence/selectors";
import { selectDisplayName } from "store/profiles/selectors";
import { selectAccountId } from "store/session/selectors";
import type { RootState } from "store/types";
import type { UnreadMarker } from "./thread-items";

export const selectIsWritable = (state: RootState, conversationId: string): boolean => {
  const conversation = selectConversation(state, conversationId);
  return !!conversation && !conversation.read_only && !conversation.blocked;
};

export const selectAuthorName = (state: RootState, userId: string | null): string =>
  userId === selectAccountId(state) ? "You" : selectDisplayName(state, userId);

/** The user is not counted. */
export const selectOnlineMemberCount = (state: RootState, conversationId: string): number =>
  (selectMembers(state, conversationId) ?? []).filter(
    ({ userId }) => userId !== selectAccountId(state) && selectIsUserOnline(state, userId)
  ).length;

export const selectUnreadMarker = (
  state: RootState,
  conversationId: string
): UnreadMarker | null => {
  const conversation = selectConversation(state, conversationId);
  if (!conversation?.unread_count) return null;
  return { afterSequence: conversation.last_read_sequence, count: conversation.unread_count };
};

/** Undefined once the message is deleted, or has left the timeline. */
export const selectListedMessage = (
  state: RootState,
  { conversationId, messageId }: { conversationId: string; messageId: string }
): Message | undefined =>
  selectTimeline(state, conversationId).messages.find(
    ({ id, deleted }) => id === messageId && !deleted
  );
