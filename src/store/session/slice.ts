import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { OwnProfile } from "shared/api/models";
import type { PersistedSlice } from "../types";
import { sessionNotFound, signedIn, signedOut } from "./actions";

type SessionState = { isRestored: boolean; accountId: string | null; profile: OwnProfile | null };

const initialState: SessionState = { isRestored: false, accountId: null, profile: null };

const slice = createSlice({
  name: "session",
  initialState,
  reducers: {
    ownProfileReceived: (state, { payload }: PayloadAction<OwnProfile>) => {
      state.profile = payload;
    }
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, (state, { payload }) => {
        state.isRestored = true;
        state.accountId = payload.accountId;
      })
      .addCase(signedOut, () => ({ ...initialState, isRestored: true }))
      .addCase(sessionNotFound, () => ({ ...initialState, isRestored: true }))
});

export const sessionReducer = slice.reducer;
export const { ownProfileReceived } = slice.actions;

export const sessionPersistence: PersistedSlice = {
  name: "session",
  scope: "cache",
  version: 1,
  getStoredState: ({ profile }) => ({ profile })
};
