import { createSelector } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
import type { RootState } from "../types";
import type { CalendarEntry, OutboxEntry } from "./types";

export const selectOutboxEntries = (state: RootState): OutboxEntry[] => state.outbox.entries;

export const selectUnsentCount = (state: RootState): number => state.outbox.entries.length;

export const selectCalendarEntries = createSelector(
  [selectOutboxEntries],
  (entries): CalendarEntry[] => entries.filter((entry) => entry.kind === "calendar"),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } }
);
