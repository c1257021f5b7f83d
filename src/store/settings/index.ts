import type { PersistedSlice, RegisterListeners } from "../types";

export const settingsReducers = {};

export const settingsPersistence: PersistedSlice[] = [];

export const registerSettingsListeners: RegisterListeners = () => {};
