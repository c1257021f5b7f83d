import * as api from "shared/api/generated";
import type { AppThunk } from "../types";
import { conversationReceived } from "./actions";
import { selectConversation, selectDirectConversationId } from "./selectors";
import { conversationPatched } from "./slice";

export const BLOCKED_USERS_QUERY_KEY = ["blocks"];

type Preferences = { muted?: boolean; pinned?: boolean; archived?: boolean };

/** Resolves with the conversation's id. A chat that is cached opens offline too. */
export const openDirectConversation =
  (userId: string): AppThunk<Promise<string>> =>
  async (dispatch, getState, { client }) => {
    const cachedId = selectDirectConversationId(getState(), userId);
    if (cachedId) return cachedId;
    const body = { kind: "direct" as const, member_ids: [userId] };
    const { data } = await api.createConversation({ client, body });
    dispatch(conversationReceived(data));
    return data.id;
  };

/** Shows the change at once, and reverts it on failure. */
export const updatePreferences =
  ({ conversationId: id, ...preferences }: Preferences & { conversationId: string }): AppThunk =>
  async (dispatch, getState, { client }) => {
    const conversation = selectConversation(getState(), id);
    if (!conversation) return;
    const { muted, archived, pinned_at } = conversation;
    const isPinned = preferences.pinned ?? pinned_at !== null;
    const changes = {
      muted: preferences.muted ?? muted,
      archived: preferences.archived ?? archived,
      pinned_at: isPinned ? (pinned_at ?? new Date().toISOString()) : null
    };
    dispatch(conversationPatched({ id, changes }));
    try {
      const { data } = await api.updateConversationPreferences({
        client,
        path: { conversation_id: id },
        body: preferences
      });
      dispatch(conversationReceived(data));
    } catch (error) {
      dispatch(conversationPatched({ id, changes: { muted, archived, pinned_at } }));
      throw error;
    }
  };

const setBlocked =
  (userId: string, blocked: boolean): AppThunk =>
  async (dispatch, getState, { client, queryClient }) => {
    await (blocked ? api.blockUser : api.unblockUser)({ client, path: { user_id: userId } });
    const id = selectDirectConversationId(getState(), userId);
    if (id) dispatch(conversationPatched({ id, changes: { blocked } }));
    await queryClient.invalidateQueries({ queryKey: BLOCKED_USERS_QUERY_KEY });
  };

export const blockUser = (userId: string): AppThunk => setBlocked(userId, true);

export const unblockUser = (userId: string): AppThunk => setBlocked(userId, false);
