import { createAction, createSlice, original, type PayloadAction } from "@reduxjs/toolkit";
import { replaceEqualDeep } from "@tanstack/react-query";
import { defineServerEvent } from "core/realtime/server-event";
import type { TypingPublic } from "shared/api/generated";
import type { Presence } from "shared/api/models";
import { socketDisconnected } from "../connection/slice";
import { messageCreated } from "../messages/actions";

type PresenceState = {
  entities: Record<string, Presence>;
  typingUserIds: Record<string, string[]>;
};

const initialState: PresenceState = { entities: {}, typingUserIds: {} };

const presenceChanged = defineServerEvent("presence");
export const typingReported = defineServerEvent("typing");

/** Dispatch this on every keystroke, with the conversation's id. It is throttled. */
export const notifyTyping = createAction<string>("presence/notifyTyping");

const removeTypingUser = (state: PresenceState, conversationId: string, userId: string | null) => {
  const userIds = state.typingUserIds[conversationId] ?? [];
  const index = userIds.findIndex((id) => id === userId);
  if (index >= 0) userIds.splice(index, 1);
};

const slice = createSlice({
  name: "presence",
  initialState,
  reducers: {
    presenceListReceived: (state, { payload }: PayloadAction<Presence[]>) => {
      const entities = Object.fromEntries(payload.map((presence) => [presence.user_id, presence]));
      state.entities = replaceEqualDeep(original(state)?.entities, entities);
    },
    typingExpired: (state, { payload }: PayloadAction<TypingPublic>) =>
      removeTypingUser(state, payload.conversation_id, payload.user_id)
  },
  extraReducers: (builder) =>
    builder
      .addCase(presenceChanged, (state, { payload }) => {
        state.entities[payload.user_id] = payload;
      })
      .addCase(typingReported, (state, { payload }) => {
        state.typingUserIds[payload.conversation_id] ??= [];
        const userIds = state.typingUserIds[payload.conversation_id];
        if (!userIds?.includes(payload.user_id)) userIds?.push(payload.user_id);
      })
      .addCase(messageCreated, (state, { payload }) =>
        removeTypingUser(state, payload.conversation_id, payload.sender_id)
      )
      // Without a connection the app cannot know who is online.
      .addCase(socketDisconnected, () => initialState)
});

export const presenceReducer = slice.reducer;
export const { presenceListReceived, typingExpired } = slice.actions;
