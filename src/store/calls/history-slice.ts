import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { PersistedSlice } from "../types";

export const CALL_HISTORY_QUERY_KEY = "callHistory";

type CallHistoryState = {
  /** The server's start time of the newest missed call that the user has seen in the list. */
  lastSeenStartedAt: string | null;
};

const initialState: CallHistoryState = { lastSeenStartedAt: null };

const slice = createSlice({
  name: "callHistory",
  initialState,
  reducers: {
    missedCallsSeen: (state, { payload }: PayloadAction<string>) => {
      state.lastSeenStartedAt = payload;
    }
  }
});

export const callHistoryReducer = slice.reducer;
export const { missedCallsSeen } = slice.actions;

export const callHistoryPersistence: PersistedSlice = {
  name: "callHistory",
  scope: "account",
  version: 1
};
