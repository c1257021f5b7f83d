import type { ThemePreference } from "core/services/device";
import type { LockTimeoutMinutes, SettingsState } from "./slice";

type State = { settings: SettingsState };

export const selectThemePreference = (state: State): ThemePreference => state.settings.theme;

export const selectAreNotificationsEnabled = (state: State): boolean =>
  state.settings.areNotificationsEnabled;

export const selectIsLockEnabled = (state: State): boolean => state.settings.isLockEnabled;

export const selectLockTimeoutMinutes = (state: State): LockTimeoutMinutes =>
  state.settings.lockTimeoutMinutes;

/** Notifications show outside the app, where the lock cannot cover them. */
export const selectShouldHideNotificationText = selectIsLockEnabled;
