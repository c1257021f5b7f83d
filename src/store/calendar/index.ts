import type { AppThunk, PersistedSlice, RegisterListeners } from "../types";

export const calendarReducers = {};

export const calendarPersistence: PersistedSlice[] = [];

export const registerCalendarListeners: RegisterListeners = () => {};

/** Queries whose key starts with one of these are persisted until sign-out. */
export const calendarQueryKeys = ["calendar"];

/** The payload of an outbox entry of kind `calendar`. It must survive a JSON round trip. */
export type CalendarWrite = object;

/** The outbox removes the entry when this resolves, and retries or fails it when this rejects. */
export const sendCalendarWrite =
  (_write: CalendarWrite): AppThunk =>
  async () => {};
