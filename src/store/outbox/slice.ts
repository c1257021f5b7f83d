import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { signOutStarted } from "../session/actions";
import type { PersistedSlice } from "../types";
import type { OutboxEntry, OutboxWrite } from "./types";

export const MAX_FAILURE_COUNT = 3;

type OutboxState = {
  /** Oldest first. */
  entries: OutboxEntry[];
};

const initialState: OutboxState = { entries: [] };

type Failure = { id: string; errorCode: string; isPermanent: boolean };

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
      entry.failureCount += 1;
      entry.errorCode = payload.errorCode;
      if (payload.isPermanent || entry.failureCount >= MAX_FAILURE_COUNT) entry.status = "failed";
    },
    entryRetried: (state, { payload }: PayloadAction<string>) => {
      const entry = state.entries.find(({ id }) => id === payload);
      if (entry) Object.assign(entry, { status: "pending", failureCount: 0, errorCode: null });
    },
    /** The entry was sent, or the user discarded it. */
    entryRemoved: (state, { payload }: PayloadAction<string>) => {
      const index = state.entries.findIndex(({ id }) => id === payload);
      if (index >= 0) state.entries.splice(index, 1);
    }
  },
  extraReducers: (builder) =>
    builder.addCase(signOutStarted, (state) => {
      // Nothing is sent unasked when the account returns, possibly months later.
      for (const entry of state.entries) entry.status = "failed";
    })
});

export const outboxReducer = slice.reducer;
export const { entryQueued, attemptFailed, entryRetried, entryRemoved } = slice.actions;

export const outboxPersistence: PersistedSlice = {
  name: "outbox",
  scope: "account",
  version: 1,
  getStoredState: ({ entries }) => ({ entries })
};
