import { createSlice } from "@reduxjs/toolkit";
import { lockEnabled } from "store/settings/slice";

export type AppLockState = { isVerified: boolean };

// Never persisted: every launch starts unverified, so the first frame is already locked.
const initialState: AppLockState = { isVerified: false };

const appLockSlice = createSlice({
  name: "appLock",
  initialState,
  reducers: {
    appLocked: () => ({ isVerified: false }),
    appUnlocked: () => ({ isVerified: true })
  },
  extraReducers: (builder) => builder.addCase(lockEnabled, () => ({ isVerified: true }))
});

export const appLockReducer = appLockSlice.reducer;
export const { appLocked, appUnlocked } = appLockSlice.actions;
