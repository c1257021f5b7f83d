import { createSelector } from "@reduxjs/toolkit";
import { selectCalendarEntries } from "../outbox/selectors";
import type { CalendarEntry } from "../outbox/types";
import type { RootState } from "../types";
import type { CalendarWrite } from "./calendar-write";

export const selectSelectedDay = (state: RootState): string | null => state.selectedDay.day;

export const selectUndoableDeletions = (state: RootState): CalendarWrite[] =>
  state.calendar.undoableDeletions;

/** The changes that screens and alerts show on top of the server's items, oldest first. */
export const selectUnsentWrites = createSelector(
  [selectCalendarEntries, selectUndoableDeletions],
  (entries, deletions): CalendarWrite[] => [
    ...entries
      // An item whose deletion failed returns, so that its failure has a row to show on.
      .filter(({ status, payload }) => status === "pending" || payload.operation !== "delete")
      .map(({ payload }) => payload),
    ...deletions
  ]
);

export const selectFailedEntries = createSelector(
  [selectCalendarEntries],
  (entries): CalendarEntry[] => entries.filter(({ status }) => status === "failed")
);

export const selectFirstFailure = (state: RootState, itemId: string): CalendarEntry | undefined =>
  selectFailedEntries(state).find(({ payload }) => payload.item.id === itemId);

export const selectHasUnsentWrite = (state: RootState, itemId: string): boolean =>
  selectCalendarEntries(state).some(({ payload }) => payload.item.id === itemId);
