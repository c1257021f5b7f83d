import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { ThemePreference } from "core/services/device";

export const LOCK_TIMEOUTS_MINUTES = [0, 1, 5] as const;

export type LockTimeoutMinutes = (typeof LOCK_TIMEOUTS_MINUTES)[number];

export type SettingsState = {
  theme: ThemePreference;
  isLockEnabled: boolean;
  lockTimeoutMinutes: LockTimeoutMinutes;
  areNotificationsEnabled: boolean;
};

const initialState: SettingsState = {
  theme: "system",
  isLockEnabled: false,
  lockTimeoutMinutes: 1,
  areNotificationsEnabled: true
};

const settingsSlice = createSlice({
  name: "settings",
  initialState,
  reducers: {
    themeChanged: (state, { payload }: PayloadAction<ThemePreference>) => {
      state.theme = payload;
    },
    notificationsToggled: (state, { payload }: PayloadAction<boolean>) => {
      state.areNotificationsEnabled = payload;
    },
    lockEnabled: (state) => {
      state.isLockEnabled = true;
    },
    lockDisabled: (state) => {
      state.isLockEnabled = false;
      state.lockTimeoutMinutes = initialState.lockTimeoutMinutes;
    },
    lockTimeoutChanged: (state, { payload }: PayloadAction<LockTimeoutMinutes>) => {
      state.lockTimeoutMinutes = payload;
    }
  }
});

export const settingsReducer = settingsSlice.reducer;
export const { themeChanged, notificationsToggled, lockEnabled, lockDisabled, lockTimeoutChanged } =
  settingsSlice.actions;
