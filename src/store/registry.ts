import { registerAppLockListeners } from "./app-lock/listeners";
import { calendarPersistence, calendarQueryKeys, registerCalendarListeners } from "./calendar";
import { callPersistence, registerCallListeners } from "./calls";
import { registerConnectionListeners } from "./connection/listeners";
import { contactPersistence, registerContactListeners } from "./contacts";
import { conversationsPersistence } from "./conversations/persistence";
import { registerReceiptListeners } from "./conversations/receipt-listeners";
import { draftsPersistence } from "./drafts/slice";
import { messagesPersistence } from "./messages/persistence";
import { registerNotificationListeners } from "./notifications/listeners";
import { notificationsPersistence } from "./notifications/slice";
import { registerOutboxListeners } from "./outbox/listeners";
import { outboxPersistence } from "./outbox/slice";
import { registerPresenceListeners } from "./presence/listeners";
import { profilesPersistence } from "./profiles/slice";
import { registerSessionListeners } from "./session/listeners";
import { sessionPersistence } from "./session/slice";
import { settingsPersistence } from "./settings/slice";
import { registerSynchronizationListeners } from "./synchronization/listeners";
import type { PersistedSlice, RegisterListeners } from "./types";

export const PERSISTED_SLICES: readonly PersistedSlice[] = [
  conversationsPersistence,
  draftsPersistence,
  messagesPersistence,
  notificationsPersistence,
  outboxPersistence,
  profilesPersistence,
  sessionPersistence,
  settingsPersistence,
  ...calendarPersistence,
  ...callPersistence,
  ...contactPersistence
];

export const PERSISTED_QUERY_KEYS: readonly string[] = calendarQueryKeys;

export const LISTENERS: readonly RegisterListeners[] = [
  registerConnectionListeners,
  registerNotificationListeners,
  registerOutboxListeners,
  registerPresenceListeners,
  registerReceiptListeners,
  registerSessionListeners,
  registerSynchronizationListeners,
  registerCalendarListeners,
  registerCallListeners,
  registerContactListeners,
  registerAppLockListeners
];
