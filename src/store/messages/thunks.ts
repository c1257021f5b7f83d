import * as api from "shared/api/generated";
import type { AppThunk } from "../types";
import { messageAcknowledged } from "./actions";
import { reactionRequested, reactionSettled } from "./slice";

export const editMessage =
  ({ messageId, body }: { messageId: string; body: string }): AppThunk =>
  async (dispatch, _getState, { client }) => {
    const { data } = await api.editMessage({
      client,
      path: { message_id: messageId },
      body: { body: body.trim() }
    });
    dispatch(messageAcknowledged(data));
  };

export const deleteMessage =
  (messageId: string): AppThunk =>
  async (dispatch, _getState, { client }) => {
    const { data } = await api.deleteMessage({ client, path: { message_id: messageId } });
    dispatch(messageAcknowledged(data));
  };

/** Shows the reaction at once, and reverts it on failure. A null `emoji` removes it. */
export const setReaction =
  (reaction: { messageId: string; emoji: string | null }): AppThunk =>
  async (dispatch, _getState, { client }) => {
    const { messageId, emoji } = reaction;
    const path = { message_id: messageId };
    dispatch(reactionRequested(reaction));
    try {
      const { data } = await (emoji
        ? api.setReaction({ client, path, body: { emoji } })
        : api.removeReaction({ client, path }));
      dispatch(messageAcknowledged(data));
    } finally {
      dispatch(reactionSettled(reaction));
    }
  };
