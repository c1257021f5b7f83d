import { getErrorCode } from "shared/api";
import { conversationRemoved } from "../conversations/actions";
import {
  selectActiveConversationId,
  selectChatListIds,
  selectConversation
} from "../conversations/selectors";
import { pageReceived } from "../messages/actions";
import { loadPage, requestPage } from "../messages/paging";
import { selectThread } from "../messages/selectors";
import type { AppThunk, RootState } from "../types";

/** With more changes than this, the newest page is cheaper than the changes. */
export const MAX_CHANGE_COUNT = 200;

/** The chats at the top of the list are fetched ahead, so that they open at once and offline. */
const PREFETCHED_THREAD_COUNT = 20;

export const selectIsThreadBehind = (state: RootState, conversationId: string): boolean => {
  const conversation = selectConversation(state, conversationId);
  const range = selectThread(state, conversationId)?.latest;
  if (!conversation || !range) return false;
  return (
    range.syncedRevision < conversation.revision ||
    range.joinedSequence !== conversation.joined_sequence
  );
};

/** The open chat comes first. */
export const selectOutdatedThreadIds = (state: RootState): string[] => {
  const candidateIds = new Set([
    selectActiveConversationId(state) ?? "",
    ...selectChatListIds(state).slice(0, PREFETCHED_THREAD_COUNT),
    ...Object.keys(state.messages.threads)
  ]);
  return [...candidateIds].filter((id) =>
    selectThread(state, id) ? selectIsThreadBehind(state, id) : selectConversation(state, id)
  );
};

const fetchChanges =
  (conversationId: string): AppThunk =>
  async (dispatch, getState) => {
    const range = selectThread(getState(), conversationId)?.latest;
    const joinedSequence = selectConversation(getState(), conversationId)?.joined_sequence;
    if (range && range.joinedSequence === joinedSequence) {
      const request = { kind: "changed_after" as const, cursor: range.syncedRevision };
      const page = await dispatch(requestPage(conversationId, request, MAX_CHANGE_COUNT));
      if (page.next_cursor === null && page.joined_sequence === range.joinedSequence) {
        dispatch(pageReceived({ conversationId, request, page }));
        return;
      }
    }
    await dispatch(loadPage(conversationId, { kind: "latest" }));
  };

export const catchUpThread =
  (conversationId: string): AppThunk =>
  async (dispatch) => {
    try {
      await dispatch(fetchChanges(conversationId));
    } catch (error) {
      if (getErrorCode(error) !== "not_found") throw error;
      dispatch(conversationRemoved({ conversation_id: conversationId }));
    }
  };
