import { createSelector } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
import type { RootState } from "../types";
import type { CalendarEntry, MessageEntry, OutboxEntry } from "./types";

export const selectOutboxEntries = (state: RootState): OutboxEntry[] => state.outbox.entries;

export const selectUnsentCount = (state: RootState): number => state.outbox.entries.length;

export const selectCalendarEntries = createSelector(
  [selectOutboxEntries],
  (entries): CalendarEntry[] => entries.filter((entry) => entry.kind === "calendar"),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } }
);

const NO_ENTRIES: MessageEntry[] = [];

export const selectMessageEntriesByConversation = createSelector(
  [selectOutboxEntries],
  (entries) => {
    const groups: Record<string, MessageEntry[]> = {};
    for (const entry of entries) {
      if (entry.kind === "message") (groups[entry.payload.conversationId] ??= []).push(entry);
    }
    return groups;
  }
);

/** The conversation's unsent messages, oldest first. */
export const selectMessageEntries = (state: RootState, conversationId: string): MessageEntry[] =>
  selectMessageEntriesByConversation(state)[conversationId] ?? NO_ENTRIES;

export const selectUploadProgress = (state: RootState, entryId: string): number =>
  state.outbox.uploadProgress[entryId] ?? 0;
