import type { PersistedSlice, RegisterListeners } from "../types";
import { registerAlertListeners } from "./alert-listeners";
import { LIST_QUERY_KEY } from "./queries";
import { registerRefreshListeners } from "./refresh-listeners";
import { selectedDayReducer } from "./selected-day-slice";
import { calendarReducer } from "./slice";
import { registerWriteListeners } from "./write-listeners";

export type { CalendarWrite } from "./calendar-write";
export { sendCalendarWrite } from "./send-write";

export const calendarReducers = { calendar: calendarReducer, selectedDay: selectedDayReducer };

export const calendarPersistence: PersistedSlice[] = [
  { name: "calendar", scope: "cache", version: 1 }
];

export const registerCalendarListeners: RegisterListeners = (startListening) => {
  registerAlertListeners(startListening);
  registerRefreshListeners(startListening);
  registerWriteListeners(startListening);
};

/** Queries whose key starts with one of these are persisted until sign-out. */
export const calendarQueryKeys = [LIST_QUERY_KEY];
