import { randomUUID } from "node:crypto";
import type { FollowUp, Meeting, Reminder, Todo } from "store/calendar/items";

/** The account that `createTestStore` signs in. */
export const OWNER_ID = "ana";

const NO_SOURCE = { source_message_id: null, source_conversation_id: null, source_sequence: null };

export const createMeeting = (fields: Partial<Meeting> = {}): Meeting => ({
  kind: "meeting",
  id: randomUUID(),
  owner_id: OWNER_ID,
  title: "Launch review",
  starts_at: "2027-03-23T10:30:00Z",
  ends_at: "2027-03-23T11:00:00Z",
  location: null,
  notes: null,
  conversation_id: null,
  remind_minutes: null,
  shared: false,
  response: "going",
  ...fields
});

export const createReminder = (fields: Partial<Reminder> = {}): Reminder => ({
  kind: "reminder",
  id: randomUUID(),
  owner_id: OWNER_ID,
  title: "Call Mom",
  remind_at: "2027-03-23T18:00:00Z",
  fired: false,
  ...NO_SOURCE,
  ...fields
});

export const createTodo = (fields: Partial<Todo> = {}): Todo => ({
  kind: "todo",
  id: randomUUID(),
  owner_id: OWNER_ID,
  title: "Renew passport",
  due_date: null,
  done: false,
  done_at: null,
  created_at: "2027-03-01T09:00:00Z",
  ...NO_SOURCE,
  ...fields
});

export const createFollowUp = (fields: Partial<FollowUp> = {}): FollowUp => ({
  kind: "follow_up",
  id: randomUUID(),
  title: "Can you send the lease?",
  due_at: "2027-03-23T18:00:00Z",
  message_id: randomUUID(),
  bulk_batch_id: null,
  threads: [],
  ...fields
});
