import type { PersistedSlice, RegisterListeners } from "../types";

export const contactReducers = {};

export const contactPersistence: PersistedSlice[] = [];

export const registerContactListeners: RegisterListeners = () => {};
