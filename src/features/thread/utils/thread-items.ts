import { weakMapMemoize } from "@reduxjs/toolkit";
import type { Message } from "shared/api/models";
import type { Timeline } from "store/messages/selectors";
import type { MessageEntry } from "store/outbox/types";

/** What was unread when the thread came on screen. It stays after the messages are marked read. */
export type UnreadMarker = { afterSequence: number; count: number };

/** A stored message, or one that is still in the outbox. */
export type ThreadMessage = Message | MessageEntry;

export type ThreadItem = { key: string } & (
  | { type: "day"; epochMs: number }
  | { type: "unread"; count: number }
  | { type: "system"; message: Message }
  | { type: "message"; message: ThreadMessage; isGroupStart: boolean }
);

type Options = {
  timeline: Omit<Timeline, "isLoaded">;
  entries: MessageEntry[];
  accountId: string | null;
  unreadMarker: UnreadMarker | null;
};

const GROUPING_INTERVAL_MS = 2 * 60_000;

export const isStored = (message: ThreadMessage): message is Message => "sequence" in message;

const findFirstUnread = ({ timeline, accountId, unreadMarker }: Options) => {
  if (!unreadMarker) return undefined;
  const { afterSequence } = unreadMarker;
  const firstSequence = timeline.messages[0]?.sequence ?? 0;
  if (timeline.hasOlder && firstSequence > afterSequence + 1) return undefined;
  return timeline.messages.find(
    ({ sequence, sender_id, deleted }) =>
      sequence > afterSequence && sender_id !== null && sender_id !== accountId && !deleted
  );
};

/** An own message keeps its key when it leaves the outbox, so its row is not mounted again. */
const getHeading = (message: ThreadMessage, accountId: string | null) =>
  isStored(message)
    ? {
        key: message.sender_id === accountId ? message.client_id : message.id,
        senderId: message.sender_id,
        epochMs: Date.parse(message.created_at)
      }
    : { key: message.id, senderId: accountId, epochMs: Date.parse(message.createdAt) };

// The list renders a cell again when its item is another object.
const getMessageItem = weakMapMemoize(
  (message: ThreadMessage, key: string, isGroupStart: boolean): ThreadItem => ({
    type: "message",
    key,
    message,
    isGroupStart
  })
);

/** Returns the rows of the thread from oldest to newest, with separators and grouping. */
export const buildThreadItems = (options: Options): ThreadItem[] => {
  const { timeline, entries, accountId, unreadMarker } = options;
  const messages = timeline.hasNewer ? timeline.messages : [...timeline.messages, ...entries];
  const firstUnread = findFirstUnread(options);
  const items: ThreadItem[] = [];
  let previous: ReturnType<typeof getHeading> | undefined;
  let endOfDayMs = -Infinity;

  for (const message of messages) {
    const heading = getHeading(message, accountId);
    const { key, senderId, epochMs } = heading;
    if (epochMs >= endOfDayMs) {
      endOfDayMs = new Date(epochMs).setHours(24, 0, 0, 0);
      items.push({ type: "day", key: `day:${key}`, epochMs });
    }
    if (unreadMarker && message === firstUnread) {
      items.push({ type: "unread", key: "unread", count: unreadMarker.count });
    }
    if (isStored(message) && message.kind === "system") {
      items.push({ type: "system", key, message });
      continue;
    }
    const isContinuation =
      items.at(-1)?.type === "message" &&
      senderId !== null &&
      senderId === previous?.senderId &&
      Math.abs(epochMs - previous.epochMs) <= GROUPING_INTERVAL_MS;
    items.push(getMessageItem(message, key, !isContinuation));
    previous = heading;
  }
  // While older messages exist, the first row's day may have begun earlier.
  return timeline.hasOlder ? items.slice(1) : items;
};

export const getItemSequence = (item: ThreadItem): number | undefined =>
  "message" in item && isStored(item.message) ? item.message.sequence : undefined;

/** Returns the index of the first row at or after `sequence`, or undefined when there is none. */
export const findItemIndex = (items: ThreadItem[], sequence: number): number | undefined => {
  const index = items.findIndex((item) => (getItemSequence(item) ?? -1) >= sequence);
  return index < 0 ? undefined : index;
};

const MAX_CONTEXT_ROW_COUNT = 3;
const MAX_CONTEXT_BODY_LENGTH = 80;

const isShort = (item: ThreadItem) =>
  item.type !== "message" ||
  (isStored(item.message) &&
    item.message.kind === "text" &&
    item.message.body.length <= MAX_CONTEXT_BODY_LENGTH &&
    !item.message.body.includes("\n"));

/**
 * Returns the row to put at the top so that the row at `index` shows with some context above it.
 * Heights are unknown before the first layout, so only rows that cannot be tall are included.
 */
export const getContextStartIndex = (items: ThreadItem[], index: number): number => {
  const context = items.slice(Math.max(0, index - MAX_CONTEXT_ROW_COUNT), index);
  return index - (context.length - 1 - context.findLastIndex((item) => !isShort(item)));
};
