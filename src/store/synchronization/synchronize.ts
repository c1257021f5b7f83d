import { getErrorCode } from "shared/api";
import {
  getConversation,
  listConversationChanges,
  listPresence,
  type ConversationChanges
} from "shared/api/generated";
import type { Conversation } from "shared/api/models";
import {
  conversationEvicted,
  conversationListReceived,
  conversationReceived,
  conversationRemoved
} from "../conversations/actions";
import { selectConversationEntities, type CachedConversation } from "../conversations/selectors";
import { listRequested, listRequestFailed } from "../conversations/slice";
import { presenceListReceived } from "../presence/slice";
import { accountDeleted } from "../profiles/slice";
import type { AppThunk } from "../types";
import { catchUpThread, selectOutdatedThreadIds } from "./catch-up";
import { getCachedVersions, recordVersions } from "./versions";

const MAX_CONCURRENT_REQUEST_COUNT = 4;

/** Discards what the snapshots contradict. `before` is the cache when they were requested. */
const evictContradictedState =
  (snapshots: Conversation[], before: Record<string, CachedConversation>): AppThunk<void> =>
  (dispatch) => {
    for (const { id, peer_id, revision } of snapshots) {
      const cached = before[id];
      if (cached?.peer_id && !peer_id) dispatch(accountDeleted(cached.peer_id));
      // A revision only goes back when the server's database was restored from a backup.
      if (cached && revision < cached.revision) dispatch(conversationEvicted(id));
    }
  };

const fetchConversation =
  (id: string): AppThunk =>
  async (dispatch, getState, { client }) => {
    const before = selectConversationEntities(getState());
    const path = { conversation_id: id };
    try {
      const { data } = await getConversation({ client, path });
      dispatch(evictContradictedState([data], before));
      dispatch(conversationReceived(data));
    } catch (error) {
      if (getErrorCode(error) !== "not_found") throw error;
      dispatch(conversationRemoved(path));
    }
  };

const getListedIds = (changes: ConversationChanges, requestedVersions: Map<string, string>) => {
  const outdatedVersions = new Set(changes.outdated_versions);
  const listedIds = new Set(changes.items.map(({ conversation }) => conversation.id));
  for (const [id, version] of requestedVersions) {
    if (!outdatedVersions.has(version)) listedIds.add(id);
  }
  return listedIds;
};

const fetchConversationList =
  (): AppThunk =>
  async (dispatch, getState, { client }) => {
    // A conversation that is joined or left during the request keeps that newer state.
    const before = selectConversationEntities(getState());
    const cachedIds = new Set([
      ...Object.keys(before),
      ...Object.keys(getState().messages.threads)
    ]);
    const versions = getCachedVersions(getState());
    const body = { versions: [...versions.values()] };
    dispatch(listRequested());
    const { data } = await listConversationChanges({ client, body }).catch((error: unknown) => {
      if (getErrorCode(error) !== "session_ended") dispatch(listRequestFailed());
      throw error;
    });
    const after = selectConversationEntities(getState());
    const changed = data.items.map(({ conversation }) => conversation);
    const snapshots = changed.filter(({ id }) => id in after || !(id in before));
    dispatch(evictContradictedState(snapshots, before));
    dispatch(conversationListReceived(snapshots));
    recordVersions(getState(), data.items);

    const listedIds = getListedIds(data, versions);
    for (const id of cachedIds) {
      if (!listedIds.has(id)) dispatch(conversationRemoved({ conversation_id: id }));
    }
  };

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
    await Promise.all([
      ...Array.from({ length: MAX_CONCURRENT_REQUEST_COUNT }, catchUpRemaining),
      conversationId ?? dispatch(fetchPresence())
    ]);
  };
