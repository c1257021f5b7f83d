import type { Message, MessagePage } from "shared/api/models";
import type { PageRequest } from "./actions";
import {
  applyCatchUp,
  applyChanges,
  applyEvent,
  createRange,
  getFirstSequence,
  getLastSequence,
  mergeRanges,
  replaceRange,
  type MessageRange
} from "./range";

export type Thread = {
  /** Ends with the conversation's newest message. */
  latest: MessageRange;
  /** An older range that the user has jumped to. It is shown instead, and never persisted. */
  window?: MessageRange;
};

export const getVisibleRange = (thread: Thread): MessageRange => thread.window ?? thread.latest;

const updateWindow = ({ window }: Thread, changes: readonly Message[]) =>
  window && applyChanges(window, changes, getLastSequence(window));

/** A window that reaches the latest range becomes part of it. */
const setWindow = ({ latest }: Thread, window: MessageRange): Thread =>
  getLastSequence(window) >= getFirstSequence(latest)
    ? { latest: mergeRanges(latest, window) }
    : { latest, window };

const prependPage = (range: MessageRange, page: MessagePage): MessageRange => ({
  ...mergeRanges(range, createRange(page)),
  hasOlder: page.has_older
});

/**
 * Holds a message that was sent before the thread's first page arrived. Its `joinedSequence`
 * matches no conversation's, so synchronization replaces it with the newest page.
 */
export const createProvisionalThread = (message: Message): Thread => ({
  latest: {
    messages: [message],
    hasOlder: true,
    syncedRevision: message.revision,
    joinedSequence: -1
  }
});

export const applyMessageToThread = (thread: Thread, message: Message): Thread => ({
  latest: applyEvent(thread.latest, message),
  window: updateWindow(thread, [message])
});

/** A page that no longer adjoins the range it was requested for is dropped. */
export const applyPageToThread = (
  thread: Thread | undefined,
  request: PageRequest,
  page: MessagePage
): Thread | undefined => {
  if (request.kind === "latest") return { latest: replaceRange(thread?.latest, page) };
  if (thread?.latest.joinedSequence !== page.joined_sequence) return thread;
  const { latest, window } = thread;

  switch (request.kind) {
    case "changed_after":
      return {
        latest: applyCatchUp(latest, page, request.cursor),
        window: updateWindow(thread, page.items)
      };
    case "around":
      return setWindow(thread, createRange(page));
    case "after":
      return window && getLastSequence(window) === request.cursor
        ? setWindow(thread, mergeRanges(window, { ...createRange(page), hasOlder: true }))
        : thread;
    case "before":
      if (getFirstSequence(getVisibleRange(thread)) !== request.cursor) return thread;
      return window
        ? { latest, window: prependPage(window, page) }
        : { latest: prependPage(latest, page) };
  }
};
