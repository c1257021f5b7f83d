import { createSlice, isAnyOf, type PayloadAction } from "@reduxjs/toolkit";
import type { ThemePreference } from "core/services/device";
import { sessionNotFound, signedOut } from "../session/actions";
import type { PersistedSlice } from "../types";

export const LOCK_TIMEOUTS_MINUTES = [0, 1, 5] as const;

export type LockTimeoutMinutes = (typeof LOCK_TIMEOUTS_MINUTES)[number];

type SettingsState = {
  theme: ThemePreference;
  areNotificationsEnabled: boolean;
  isLockEnabled: boolean;
  lockTimeoutMinutes: LockTimeoutMinutes;
  /** Lets the keypad submit on the last digit. */
  pinLength: number;
};

const DISABLED_LOCK = { isLockEnabled: false, lockTimeoutMinutes: 1, pinLength: 0 } as const;

const initialState: SettingsState = {
  theme: "system",
  areNotificationsEnabled: true,
  ...DISABLED_LOCK
};

const slice = createSlice({
  name: "settings",
  initialState,
  reducers: {
    themeChanged: (state, { payload }: PayloadAction<ThemePreference>) => {
      state.theme = payload;
    },
    notificationsToggled: (state, { payload }: PayloadAction<boolean>) => {
      state.areNotificationsEnabled = payload;
    },
    lockEnabled: (state, { payload }: PayloadAction<{ pinLength: number }>) => {
      state.isLockEnabled = true;
      state.pinLength = payload.pinLength;
    },
    lockDisabled: (state) => ({ ...state, ...DISABLED_LOCK }),
    lockTimeoutChanged: (state, { payload }: PayloadAction<LockTimeoutMinutes>) => {
      state.lockTimeoutMinutes = payload;
    }
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(signedOut, sessionNotFound), (state) => ({
      ...state,
      ...DISABLED_LOCK
    }))
});

export const settingsReducer = slice.reducer;
export const { themeChanged, notificationsToggled, lockEnabled, lockDisabled, lockTimeoutChanged } =
  slice.actions;

export const settingsPersistence: PersistedSlice = {
  name: "settings",
  scope: "device",
  version: 1
};
