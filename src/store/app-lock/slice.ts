import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { appStatusChanged } from "../connection/slice";
import { lockEnabled } from "../settings/slice";

export const PIN_BLOCK_SECONDS = 30;

type AppLockState = { isVerified: boolean; blockSecondsRemaining: number };

// Never persisted: every launch starts unverified, so the first frame is already locked.
const initialState: AppLockState = { isVerified: false, blockSecondsRemaining: 0 };

const slice = createSlice({
  name: "appLock",
  initialState,
  reducers: {
    appUnlocked: (state) => {
      state.isVerified = true;
    },
    pinBlockStarted: (state) => {
      state.blockSecondsRemaining = PIN_BLOCK_SECONDS;
    },
    pinBlockAdvanced: (state, { payload }: PayloadAction<{ secondsRemaining: number }>) => {
      state.blockSecondsRemaining = payload.secondsRemaining;
    }
  },
  extraReducers: (builder) =>
    builder
      .addCase(lockEnabled, (state) => {
        state.isVerified = true;
      })
      // Leaving always locks, and a return within the timeout unlocks, so a fault leaves it locked.
      .addCase(appStatusChanged, (state, { payload }) => {
        if (payload === "background") state.isVerified = false;
      })
});

export const appLockReducer = slice.reducer;
export const { appUnlocked, pinBlockStarted, pinBlockAdvanced } = slice.actions;
