import { listPresence } from "shared/api/generated";
import { presenceListReceived } from "../presence/slice";
import type { AppThunk } from "../types";
import { catchUpThread, selectOutdatedThreadIds } from "./catch-up";
import { fetchConversation, fetchConversationList } from "./fetch-conversations";

const MAX_CONCURRENT_REQUEST_COUNT = 4;

const fetchPresence =
  (): AppThunk =>
  async (dispatch, _getState, { client }) => {
    const { data } = await listPresence({ client });
    dispatch(presenceListReceived(data.items));
  };

/**
 * Brings the cache up to date: fetches the changed conversations, or only the given one with its
 * members, and then the changes of each cached thread that is behind.
 */
export const synchronize =
  (conversationId?: string): AppThunk =>
  async (dispatch, getState) => {
    await dispatch(conversationId ? fetchConversation(conversationId) : fetchConversationList());

    const outdatedIds = selectOutdatedThreadIds(getState());
    const remainingIds = outdatedIds.filter((id) => !conversationId || id === conversationId);
    const catchUpRemaining = async () => {
      let id: string | undefined;
      while ((id = remainingIds.shift())) await dispatch(catchUpThread(id));
    };
    const requests = Array.from({ length: MAX_CONCURRENT_REQUEST_COUNT }, catchUpRemaining);
    if (!conversationId) requests.push(dispatch(fetchPresence()));
    await Promise.all(requests);
  };
