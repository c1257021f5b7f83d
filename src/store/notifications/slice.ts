import { createSlice, isAnyOf, type PayloadAction } from "@reduxjs/toolkit";
import type { NotificationPermission } from "core/services/platform";
import { sessionNotFound, signedOut } from "../session/actions";
import type { PersistedSlice } from "../types";
import type { NotificationData } from "./notification-data";

type NotificationsState = {
  /** Null until the system has answered. */
  permission: NotificationPermission | null;
  isPromptDismissed: boolean;
  /** A tapped notification that waits for the session, the navigator and the app lock. */
  pendingTap: NotificationData | null;
};

const initialState: NotificationsState = {
  permission: null,
  isPromptDismissed: false,
  pendingTap: null
};

const slice = createSlice({
  name: "notifications",
  initialState,
  reducers: {
    permissionChecked: (state, { payload }: PayloadAction<NotificationPermission>) => {
      state.permission = payload;
    },
    promptDismissed: (state) => {
      state.isPromptDismissed = true;
    },
    notificationTapped: (state, { payload }: PayloadAction<NotificationData>) => {
      state.pendingTap = payload;
    },
    tapHandled: (state) => {
      state.pendingTap = null;
    }
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(signedOut, sessionNotFound), (state) => {
      state.pendingTap = null;
    })
});

export const notificationsReducer = slice.reducer;
export const { permissionChecked, promptDismissed, notificationTapped, tapHandled } = slice.actions;

export const notificationsPersistence: PersistedSlice = {
  name: "notifications",
  scope: "device",
  version: 1,
  getStoredState: ({ isPromptDismissed }) => ({ isPromptDismissed })
};
