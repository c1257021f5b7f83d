import { createSlice, original, type Draft, type PayloadAction } from "@reduxjs/toolkit";
import { conversationEvicted, conversationRemoved } from "../conversations/actions";
import { isMessageAction, messageAcknowledged, pageReceived } from "./actions";
import {
  applyMessageToThread,
  applyPageToThread,
  createProvisionalThread,
  type Thread
} from "./thread";

export type MessagesState = {
  threads: Record<string, Thread>;
  /** The user's reactions that the server has not answered yet, by message id. Null removes. */
  pendingReactions: Record<string, string | null>;
};

type Reaction = { messageId: string; emoji: string | null };

const initialState: MessagesState = { threads: {}, pendingReactions: {} };

/** Reading through the draft would create a proxy for every message that is visited. */
const getThread = (state: Draft<MessagesState>, conversationId: string) =>
  original(state)?.threads[conversationId];

const closeWindow = (state: Draft<MessagesState>, conversationId: string) => {
  const thread = getThread(state, conversationId);
  if (thread?.window) state.threads[conversationId] = { latest: thread.latest };
};

const slice = createSlice({
  name: "messages",
  initialState,
  reducers: {
    windowClosed: (state, { payload }: PayloadAction<string>) => closeWindow(state, payload),
    reactionRequested: (state, { payload }: PayloadAction<Reaction>) => {
      state.pendingReactions[payload.messageId] = payload.emoji;
    },
    reactionSettled: (state, { payload }: PayloadAction<Reaction>) => {
      if (state.pendingReactions[payload.messageId] === payload.emoji) {
        delete state.pendingReactions[payload.messageId];
      }
    }
  },
  extraReducers: (builder) =>
    builder
      .addCase(pageReceived, (state, { payload: { conversationId, request, page } }) => {
        const thread = applyPageToThread(getThread(state, conversationId), request, page);
        if (thread) state.threads[conversationId] = thread;
      })
      .addCase(messageAcknowledged, (state, { payload: message }) => {
        state.threads[message.conversation_id] ??= createProvisionalThread(message);
      })
      .addCase(conversationRemoved, (state, { payload }) => {
        delete state.threads[payload.conversation_id];
      })
      .addCase(conversationEvicted, (state, { payload: conversationId }) => {
        delete state.threads[conversationId];
      })
      .addMatcher(isMessageAction, (state, { payload: message }) => {
        const thread = getThread(state, message.conversation_id);
        if (thread) state.threads[message.conversation_id] = applyMessageToThread(thread, message);
      })
});

export const messagesReducer = slice.reducer;
export const { windowClosed, reactionRequested, reactionSettled } = slice.actions;
