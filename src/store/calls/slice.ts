import { createSlice, nanoid, type PayloadAction } from "@reduxjs/toolkit";
import { IDLE_TRANSPORT_STATE, type TransportState } from "core/services/calls/call-transport";
import type { CallPublic } from "shared/api/generated";
import { tapHandled } from "../notifications/slice";
import type { Call, CallMedia, CallSession, SessionEndReason } from "./types";

type CallsState = {
  byId: Record<string, Call>;
  session: CallSession | null;
  transport: TransportState;
  /** Calls that must not ring again, even though the server may not know of the decline yet. */
  dismissedIds: string[];
};

const initialState: CallsState = {
  byId: {},
  session: null,
  transport: IDLE_TRANSPORT_STATE,
  dismissedIds: []
};

const createSession = (
  fields: Pick<CallSession, "phase" | "conversationId" | "callId" | "media">
): { payload: CallSession } => ({
  payload: {
    id: nanoid(),
    peerId: null,
    isMuted: false,
    isCameraOn: fields.media === "video",
    isSpeakerOn: false,
    cameraFacing: "user",
    isMinimized: false,
    permissions: { camera: false, microphone: false },
    ...fields
  }
});

const openSession = (state: CallsState, { payload }: PayloadAction<CallSession>) => {
  state.session = payload;
};

const slice = createSlice({
  name: "calls",
  initialState,
  reducers: {
    callReceived: {
      prepare: (call: CallPublic): { payload: Call } => {
        const now = Date.now();
        const answeredAt = call.duration_ms === null ? null : now - call.duration_ms;
        return { payload: { ...call, answeredAt, ringExpiresAt: now + call.ring_remaining_ms } };
      },
      reducer: (state, { payload: call }: PayloadAction<Call>) => {
        if (call.revision > (state.byId[call.id]?.revision ?? -1)) state.byId[call.id] = call;
      }
    },
    callRemoved: (state, { payload: callId }: PayloadAction<string>) => {
      delete state.byId[callId];
    },
    callDismissed: (state, { payload: callId }: PayloadAction<string>) => {
      state.dismissedIds.push(callId);
    },
    callPlaced: {
      prepare: (target: { conversationId: string; media: CallMedia }) =>
        createSession({ ...target, phase: "joining", callId: null }),
      reducer: openSession
    },
    ringingStarted: {
      prepare: ({ id, conversation_id, media }: Call) =>
        createSession({ phase: "incoming", conversationId: conversation_id, callId: id, media }),
      reducer: openSession
    },
    callAnswered: (state, { payload }: PayloadAction<{ isCameraOn: boolean }>) => {
      if (state.session) Object.assign(state.session, payload, { phase: "joining" });
    },
    sessionChanged: (state, { payload }: PayloadAction<Partial<Omit<CallSession, "id">>>) => {
      if (state.session) Object.assign(state.session, payload);
    },
    sessionEnded: (state, _action: PayloadAction<SessionEndReason>) => {
      if (state.session?.callId) state.dismissedIds.push(state.session.callId);
      state.session = null;
    },
    transportChanged: (state, { payload }: PayloadAction<TransportState>) => {
      state.transport = payload;
    }
  },
  // The screen that a notification opens would be hidden behind the call.
  extraReducers: (builder) =>
    builder.addCase(tapHandled, ({ session }) => {
      if (session?.phase === "joined") session.isMinimized = true;
    })
});

export const callsReducer = slice.reducer;
export const {
  callAnswered,
  callDismissed,
  callPlaced,
  callReceived,
  callRemoved,
  ringingStarted,
  sessionChanged,
  sessionEnded,
  transportChanged
} = slice.actions;
