import type { SettingsState } from "store/settings/slice";
import type { AppLockState } from "./slice";

export const selectIsLocked = (state: {
  settings: SettingsState;
  appLock: AppLockState;
}): boolean => state.settings.isLockEnabled && !state.appLock.isVerified;
