import type { Quote } from "shared/api/models";
import type { CalendarWrite } from "../calendar";

/** A new photo is a file on the phone; a forwarded one is already on the server. */
export type OutgoingPhoto = { width: number; height: number } & (
  { fileName: string } | { path: string }
);

export type OutgoingMessage = {
  conversationId: string;
  body: string;
  quote: Quote | null;
  photo: OutgoingPhoto | null;
  forwardedMessageId: string | null;
};

export type OutboxWrite =
  { kind: "message"; payload: OutgoingMessage } | { kind: "calendar"; payload: CalendarWrite };

export type OutboxEntry = OutboxWrite & {
  id: string;
  queueKey: string;
  createdAt: string;
  /** A failed entry waits for the user to retry or discard it, and does not block its queue. */
  status: "pending" | "failed";
  failureCount: number;
  errorCode: string | null;
};

export type MessageEntry = Extract<OutboxEntry, { kind: "message" }>;
export type CalendarEntry = Extract<OutboxEntry, { kind: "calendar" }>;
