import type { ThemePreference } from "core/services/device";
import type { RootState } from "../types";
import type { LockTimeoutMinutes } from "./slice";

export const selectThemePreference = (state: RootState): ThemePreference => state.settings.theme;

export const selectAreNotificationsEnabled = (state: RootState): boolean =>
  state.settings.areNotificationsEnabled;

export const selectIsLockEnabled = (state: RootState): boolean => state.settings.isLockEnabled;

export const selectLockTimeoutMinutes = (state: RootState): LockTimeoutMinutes =>
  state.settings.lockTimeoutMinutes;

export const selectPinLength = (state: RootState): number => state.settings.pinLength;
