import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { conversationRemoved } from "../conversations/actions";
import { isMessageAction, pageReceived } from "../messages/actions";
import { signOutStarted } from "../session/actions";
import type { PersistedSlice } from "../types";
import type { OutboxEntry, OutboxWrite } from "./types";

const MAX_FAILURE_COUNT = 3;

type OutboxState = {
  /** Oldest first. */
  entries: OutboxEntry[];
  /** From 0 to 1, by entry id. */
  uploadProgress: Record<string, number>;
};

const initialState: OutboxState = { entries: [], uploadProgress: {} };

type Failure = { id: string; errorCode: string; isPermanent: boolean };

const removeEntries = (state: OutboxState, isRemoved: (entry: OutboxEntry) => boolean): void => {
  for (const entry of state.entries.filter(isRemoved)) {
    state.entries.splice(state.entries.indexOf(entry), 1);
    delete state.uploadProgress[entry.id];
  }
};

const slice = createSlice({
  name: "outbox",
  initialState,
  reducers: {
    /** Entries with one `queueKey` are sent one at a time, in order. */
    entryQueued: {
      prepare: (entry: OutboxWrite & { id: string; queueKey: string }) => ({
        payload: {
          ...entry,
          createdAt: new Date().toISOString(),
          status: "pending" as const,
          failureCount: 0,
          errorCode: null
        }
      }),
      reducer: (state, { payload }: PayloadAction<OutboxEntry>) => {
        state.entries.push(payload);
      }
    },
    attemptFailed: (state, { payload }: PayloadAction<Failure>) => {
      const entry = state.entries.find(({ id }) => id === payload.id);
      if (!entry) return;
      delete state.uploadProgress[entry.id];
      entry.failureCount += 1;
      entry.errorCode = payload.errorCode;
      if (payload.isPermanent || entry.failureCount >= MAX_FAILURE_COUNT) entry.status = "failed";
    },
    entryRetried: (state, { payload }: PayloadAction<string>) => {
      const entry = state.entries.find(({ id }) => id === payload);
      if (entry) Object.assign(entry, { status: "pending", failureCount: 0, errorCode: null });
    },
    /** The entry was sent, or the user discarded it. */
    entryRemoved: (state, { payload }: PayloadAction<string>) =>
      removeEntries(state, ({ id }) => id === payload),
    uploadProgressed: (state, { payload }: PayloadAction<{ id: string; progress: number }>) => {
      state.uploadProgress[payload.id] = payload.progress;
    }
  },
  extraReducers: (builder) =>
    builder
      .addCase(signOutStarted, (state) => {
        // Nothing is sent unasked when the account returns, possibly months later.
        for (const entry of state.entries) entry.status = "failed";
      })
      .addCase(conversationRemoved, (state, { payload }) =>
        removeEntries(state, ({ queueKey }) => queueKey === payload.conversation_id)
      )
      // A stored message replaces its entry in the same action, even if its acknowledgement was lost.
      .addCase(pageReceived, (state, { payload }) => {
        const clientIds = new Set(payload.page.items.map((message) => message.client_id));
        removeEntries(state, ({ id }) => clientIds.has(id));
      })
      .addMatcher(isMessageAction, (state, { payload }) =>
        removeEntries(state, ({ id }) => id === payload.client_id)
      )
});

export const outboxReducer = slice.reducer;
export const { entryQueued, attemptFailed, entryRetried, entryRemoved, uploadProgressed } =
  slice.actions;

export const outboxPersistence: PersistedSlice = {
  name: "outbox",
  scope: "account",
  version: 1,
  getStoredState: ({ entries }) => ({ entries })
};
