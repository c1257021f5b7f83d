import type { Message, MessagePage } from "shared/api/models";

/**
 * A contiguous run of one conversation's messages. The invariant: every change with a revision up
 * to `syncedRevision` has been applied to it.
 */
export type MessageRange = {
  /** Ascending by `sequence`. */
  messages: Message[];
  hasOlder: boolean;
  syncedRevision: number;
  joinedSequence: number;
};

export const getFirstSequence = (range: MessageRange): number =>
  (range.hasOlder ? range.messages[0]?.sequence : undefined) ?? range.joinedSequence + 1;

export const getLastSequence = (range: MessageRange): number =>
  range.messages.at(-1)?.sequence ?? range.joinedSequence;

/** Returns the index of the first message whose sequence is at least `sequence`. */
const findLowerBound = (messages: readonly Message[], sequence: number): number => {
  let [low, high] = [0, messages.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((messages[middle]?.sequence ?? Infinity) < sequence) low = middle + 1;
    else high = middle;
  }
  return low;
};

/** Keeps the higher revision of each message. Returns `messages` itself when nothing changes. */
const upsertMessages = (messages: Message[], incoming: readonly Message[]): Message[] => {
  let result = messages;
  for (const message of incoming) {
    const index = findLowerBound(result, message.sequence);
    const existing = result[index]?.sequence === message.sequence ? result[index] : undefined;
    if (existing && existing.revision >= message.revision) continue;
    if (result === messages) result = [...messages];
    result.splice(index, existing ? 1 : 0, message);
  }
  return result;
};

/** Changes below the range, or above `lastSequence`, are ignored. */
export const applyChanges = (
  range: MessageRange,
  changes: readonly Message[],
  lastSequence = Infinity
): MessageRange => {
  const firstSequence = getFirstSequence(range);
  const messages = upsertMessages(
    range.messages,
    changes.filter(({ sequence }) => sequence >= firstSequence && sequence <= lastSequence)
  );
  return messages === range.messages ? range : { ...range, messages };
};

/** A message after a gap is shown at once, but only a catch-up may close the gap. */
export const applyEvent = (range: MessageRange, message: Message): MessageRange => {
  const updated = applyChanges(range, [message]);
  const isNext = message.revision === range.syncedRevision + 1;
  return isNext ? { ...updated, syncedRevision: message.revision } : updated;
};

/** `page` holds every change after `afterRevision`. */
export const applyCatchUp = (
  range: MessageRange,
  page: MessagePage,
  afterRevision: number
): MessageRange => {
  const updated = applyChanges(range, page.items);
  const isAdvance = afterRevision <= range.syncedRevision && page.revision > range.syncedRevision;
  return isAdvance ? { ...updated, syncedRevision: page.revision } : updated;
};

export const createRange = (page: MessagePage): MessageRange => ({
  messages: upsertMessages([], page.items),
  hasOlder: page.has_older,
  syncedRevision: page.revision,
  joinedSequence: page.joined_sequence
});

/** Replaces the range with the newest page, keeping what arrived while it was in flight. */
export const replaceRange = (range: MessageRange | undefined, page: MessagePage): MessageRange => {
  const newerMessages = range?.messages.filter(({ revision }) => revision > page.revision);
  return applyChanges(createRange(page), newerMessages ?? []);
};

/**
 * Joins two ranges that touch or overlap. One of them may have ignored an event for a message of
 * the other, so the lower revision holds and a catch-up follows.
 */
export const mergeRanges = (range: MessageRange, other: MessageRange): MessageRange => ({
  messages: upsertMessages(range.messages, other.messages),
  hasOlder: getFirstSequence(other) < getFirstSequence(range) ? other.hasOlder : range.hasOlder,
  syncedRevision: Math.min(range.syncedRevision, other.syncedRevision),
  joinedSequence: range.joinedSequence
});

export const trimRange = (range: MessageRange, maxCount: number): MessageRange =>
  range.messages.length > maxCount
    ? { ...range, messages: range.messages.slice(-maxCount), hasOlder: true }
    : range;
