import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { CalendarWrite } from "./calendar-write";
import type { Reminder } from "./items";

type CalendarState = {
  /** Deletions that enter the outbox once the time to undo them has passed. */
  undoableDeletions: CalendarWrite[];
  /** The reminders whose alerts this phone has handed to the operating system. */
  scheduledReminders: Reminder[];
};

const initialState: CalendarState = {
  undoableDeletions: [],
  scheduledReminders: []
};

const slice = createSlice({
  name: "calendar",
  initialState,
  reducers: {
    deletionStarted: (state, { payload }: PayloadAction<CalendarWrite>) => {
      state.undoableDeletions.push(payload);
    },
    /** The deletion of this item id was undone, or has entered the outbox. */
    deletionEnded: (state, { payload }: PayloadAction<string>) => {
      state.undoableDeletions = state.undoableDeletions.filter(({ item }) => item.id !== payload);
    },
    remindersScheduled: (state, { payload }: PayloadAction<Reminder[]>) => {
      state.scheduledReminders = payload;
    }
  }
});

export const calendarReducer = slice.reducer;
export const { deletionStarted, deletionEnded, remindersScheduled } = slice.actions;
