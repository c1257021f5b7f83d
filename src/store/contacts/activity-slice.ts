import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

const MAX_REMEMBERED_BATCHES = 50;
export const MAX_INVITEES_PER_BATCH = 50;

/** A selected contact who has no account. The server never learns about them. */
export type Invitee = { key: string; name: string };

type ActivityState = {
  lastTalkedAtByUserId: Record<string, string>;
  /** Newest first. */
  batches: { batchId: string; invitees: Invitee[] }[];
};

const initialState: ActivityState = { lastTalkedAtByUserId: {}, batches: [] };

export const activitySlice = createSlice({
  name: "contactActivity",
  initialState,
  reducers: {
    lastTalkedTimesReceived: (state, { payload }: PayloadAction<Record<string, string>>) => {
      for (const [userId, talkedAt] of Object.entries(payload)) {
        const previous = state.lastTalkedAtByUserId[userId];
        if (!previous || Date.parse(talkedAt) > Date.parse(previous)) {
          state.lastTalkedAtByUserId[userId] = talkedAt;
        }
      }
    },
    bulkBatchSent: (
      state,
      { payload }: PayloadAction<{ batchId: string; invitees: Invitee[] }>
    ) => {
      const batch = { ...payload, invitees: payload.invitees.slice(0, MAX_INVITEES_PER_BATCH) };
      state.batches = [batch, ...state.batches].slice(0, MAX_REMEMBERED_BATCHES);
    }
  }
});

export const { lastTalkedTimesReceived, bulkBatchSent } = activitySlice.actions;
