import type { CalendarWrite } from "../calendar";

export type OutboxWrite = { kind: "calendar"; payload: CalendarWrite };

export type OutboxEntry = OutboxWrite & {
  id: string;
  queueKey: string;
  createdAt: string;
  /** A failed entry waits for the user to retry or discard it, and does not block its queue. */
  status: "pending" | "failed";
  failureCount: number;
  errorCode: string | null;
};

export type CalendarEntry = Extract<OutboxEntry, { kind: "calendar" }>;
