import { createSelector } from "@reduxjs/toolkit";
import type { Message } from "shared/api/models";
import { selectAccountId } from "../session/selectors";
import type { RootState } from "../types";
import { replaceOwnReaction } from "./reactions";
import type { Thread } from "./thread";

export type Timeline = {
  /** Ascending by `sequence`. An unchanged message keeps its identity. */
  messages: Message[];
  hasOlder: boolean;
  /** True while the user views an older window, which `windowClosed` leaves. */
  hasNewer: boolean;
  isLoaded: boolean;
};

const EMPTY_TIMELINE: Timeline = {
  messages: [],
  hasOlder: false,
  hasNewer: false,
  isLoaded: false
};

export const selectThread = (state: RootState, conversationId: string): Thread | undefined =>
  state.messages.threads[conversationId];

export const selectTimeline = createSelector(
  [
    (state: RootState, conversationId: string) => selectThread(state, conversationId)?.window,
    (state: RootState, conversationId: string) => selectThread(state, conversationId)?.latest,
    (state: RootState) => state.messages.pendingReactions,
    selectAccountId
  ],
  (window, latest, pendingReactions, accountId): Timeline => {
    const range = window ?? latest;
    if (!range || !accountId) return EMPTY_TIMELINE;
    const messages =
      Object.keys(pendingReactions).length === 0
        ? range.messages
        : range.messages.map((message) => {
            const emoji = pendingReactions[message.id];
            return emoji === undefined ? message : replaceOwnReaction(message, accountId, emoji);
          });
    return { messages, hasOlder: range.hasOlder, hasNewer: Boolean(window), isLoaded: true };
  }
);
