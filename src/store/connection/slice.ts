import { createAction, createSlice, isAnyOf, type PayloadAction } from "@reduxjs/toolkit";
import type { AppStatus } from "core/services/platform";

type ConnectionState = { appStatus: AppStatus; isOnline: boolean; isConnected: boolean };

const initialState: ConnectionState = { appStatus: "active", isOnline: true, isConnected: false };

const slice = createSlice({
  name: "connection",
  initialState,
  reducers: {
    appStatusChanged: (state, { payload }: PayloadAction<AppStatus>) => {
      state.appStatus = payload;
    },
    networkChanged: (state, { payload }: PayloadAction<boolean>) => {
      state.isOnline = payload;
    },
    socketConnected: (state) => {
      state.isConnected = true;
    },
    socketDisconnected: (state) => {
      state.isConnected = false;
    }
  }
});

export const connectionReducer = slice.reducer;
export const { appStatusChanged, networkChanged, socketConnected, socketDisconnected } =
  slice.actions;

/** The app became active again while signed in. */
export const appForegrounded = createAction("connection/appForegrounded");

/** Matches the moments at which socket events may have been missed. */
export const isCatchUpAction = isAnyOf(socketConnected, appForegrounded);
