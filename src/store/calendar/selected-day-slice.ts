import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** The day that the Calendar tab shows. Null follows today, also past midnight. */
const slice = createSlice({
  name: "selectedDay",
  initialState: { day: null as string | null },
  reducers: {
    daySelected: (_state, { payload }: PayloadAction<string | null>) => ({ day: payload })
  }
});

export const selectedDayReducer = slice.reducer;
export const { daySelected } = slice.actions;
