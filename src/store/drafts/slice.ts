import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Message, Quote } from "shared/api/models";
import { conversationRemoved } from "../conversations/actions";
import { isMessageAction, pageReceived } from "../messages/actions";
import type { PersistedSlice } from "../types";

export type MessageDraft = { text: string; replyTo: Quote | null };

type DraftsState = { entities: Record<string, MessageDraft> };

export const EMPTY_DRAFT: MessageDraft = { text: "", replyTo: null };

const initialState: DraftsState = { entities: {} };

const updateDraft = (
  state: DraftsState,
  conversationId: string,
  changes: Partial<MessageDraft>
) => {
  const draft = { ...EMPTY_DRAFT, ...state.entities[conversationId], ...changes };
  if (draft.text || draft.replyTo) state.entities[conversationId] = draft;
  else delete state.entities[conversationId];
};

/** A quote follows edits to its message, and never outlives it. */
const updateQuote = (state: DraftsState, message: Message) => {
  const quote = state.entities[message.conversation_id]?.replyTo;
  if (quote?.id !== message.id) return;
  const replyTo = message.deleted ? null : { ...quote, body: message.body };
  updateDraft(state, message.conversation_id, { replyTo });
};

const slice = createSlice({
  name: "drafts",
  initialState,
  reducers: {
    /** Changes only the fields that are given. */
    setDraft: (
      state,
      { payload }: PayloadAction<Partial<MessageDraft> & { conversationId: string }>
    ) => {
      const { conversationId, ...changes } = payload;
      updateDraft(state, conversationId, changes);
    },
    clearDraft: (state, { payload }: PayloadAction<string>) => {
      delete state.entities[payload];
    }
  },
  extraReducers: (builder) =>
    builder
      .addCase(conversationRemoved, (state, { payload }) => {
        delete state.entities[payload.conversation_id];
      })
      .addCase(pageReceived, (state, { payload }) =>
        payload.page.items.forEach((message) => updateQuote(state, message))
      )
      .addMatcher(isMessageAction, (state, { payload }) => updateQuote(state, payload))
});

export const draftsReducer = slice.reducer;
export const { setDraft, clearDraft } = slice.actions;

export const draftsPersistence: PersistedSlice = {
  name: "drafts",
  scope: "account",
  version: 1,
  throttleMs: 300
};
