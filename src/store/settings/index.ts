import { registerAppLockListeners } from "../app-lock/listeners";
import { appLockReducer } from "../app-lock/slice";
import type { PersistedSlice, RegisterListeners } from "../types";
import { settingsReducer } from "./slice";

export const settingsReducers = { settings: settingsReducer, appLock: appLockReducer };

export const settingsPersistence: PersistedSlice[] = [
  { name: "settings", scope: "device", version: 1 }
];

export const registerSettingsListeners: RegisterListeners = registerAppLockListeners;
