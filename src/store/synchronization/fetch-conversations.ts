import { getErrorCode } from "shared/api";
import {
  getConversation,
  listConversationChanges,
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
import { accountDeleted } from "../profiles/slice";
import type { AppThunk } from "../types";
import { getCachedVersions, recordVersions } from "./versions";

/** Discards what the snapshots contradict. `cacheAtRequest` predates the snapshots. */
const evictContradictedState =
  (snapshots: Conversation[], cacheAtRequest: Record<string, CachedConversation>): AppThunk<void> =>
  (dispatch) => {
    for (const { id, peer_id, revision } of snapshots) {
      const cached = cacheAtRequest[id];
      if (cached?.peer_id && !peer_id) dispatch(accountDeleted(cached.peer_id));
      // A revision only goes back when the server's database was restored from a backup.
      if (cached && revision < cached.revision) dispatch(conversationEvicted(id));
    }
  };

export const fetchConversation =
  (id: string): AppThunk =>
  async (dispatch, getState, { client }) => {
    const cacheAtRequest = selectConversationEntities(getState());
    const path = { conversation_id: id };
    try {
      const { data } = await getConversation({ client, path });
      dispatch(evictContradictedState([data], cacheAtRequest));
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

export const fetchConversationList =
  (): AppThunk =>
  async (dispatch, getState, { client }) => {
    // A conversation that is joined or left during the request keeps that newer state.
    const cacheAtRequest = selectConversationEntities(getState());
    const cachedIds = new Set([
      ...Object.keys(cacheAtRequest),
      ...Object.keys(getState().messages.threads)
    ]);
    const versions = getCachedVersions(getState());
    const body = { versions: [...versions.values()] };
    dispatch(listRequested());
    const { data } = await listConversationChanges({ client, body }).catch((error: unknown) => {
      if (getErrorCode(error) !== "session_ended") dispatch(listRequestFailed());
      throw error;
    });
    const cacheAtResponse = selectConversationEntities(getState());
    const changed = data.items.map(({ conversation }) => conversation);
    const snapshots = changed.filter(({ id }) => id in cacheAtResponse || !(id in cacheAtRequest));
    dispatch(evictContradictedState(snapshots, cacheAtRequest));
    dispatch(conversationListReceived(snapshots));
    recordVersions(getState(), data.items);

    const listedIds = getListedIds(data, versions);
    for (const id of cachedIds) {
      if (!listedIds.has(id)) dispatch(conversationRemoved({ conversation_id: id }));
    }
  };
