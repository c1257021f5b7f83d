import { calendarPersistence, calendarQueryKeys, registerCalendarListeners } from "./calendar";
import { callPersistence, registerCallListeners } from "./calls";
import { registerConnectionListeners } from "./connection/listeners";
import { contactPersistence, registerContactListeners } from "./contacts";
import { registerOutboxListeners } from "./outbox/listeners";
import { outboxPersistence } from "./outbox/slice";
import { registerSessionListeners } from "./session/listeners";
import { sessionPersistence } from "./session/slice";
import { registerSettingsListeners, settingsPersistence } from "./settings";
import type { PersistedSlice, RegisterListeners } from "./types";

export const PERSISTED_SLICES: readonly PersistedSlice[] = [
  outboxPersistence,
  sessionPersistence,
  ...calendarPersistence,
  ...callPersistence,
  ...contactPersistence,
  ...settingsPersistence
];

export const PERSISTED_QUERY_KEYS: readonly string[] = calendarQueryKeys;

export const LISTENERS: readonly RegisterListeners[] = [
  registerConnectionListeners,
  registerOutboxListeners,
  registerSessionListeners,
  registerCalendarListeners,
  registerCallListeners,
  registerContactListeners,
  registerSettingsListeners
];
