import type { PersistedSlice, RegisterListeners } from "../types";

export const callReducers = {};

export const callPersistence: PersistedSlice[] = [];

export const registerCallListeners: RegisterListeners = () => {};
