import type { CallParticipantPublic, CallPublic, JoinedCall } from "shared/api/generated";
import { answerCall, startCall } from "store/calls/thunks";
import { toastRequested } from "store/toast";
import { createTestStore, type TestContext } from "./store";

export const CALL_ID = "call-1";

export const buildParticipant = (
  userId: string,
  fields: Partial<CallParticipantPublic> = {}
): CallParticipantPublic => ({
  user_id: userId,
  peer_id: `${userId}-peer`,
  has_video_slot: true,
  is_muted: false,
  is_camera_on: false,
  ...fields
});

/** Ben is calling Ana, who is the signed-in user. */
export const buildCall = (fields: Partial<CallPublic> = {}): CallPublic => ({
  id: CALL_ID,
  conversation_id: "chat",
  group_title: null,
  started_by: "ben",
  media: "audio",
  state: "ringing",
  room_name: "room",
  revision: 1,
  started_at: "2027-01-12T10:00:00Z",
  ended_at: null,
  ring_remaining_ms: 45_000,
  duration_ms: null,
  is_callee_busy: false,
  ringing_user_ids: ["ana"],
  participants: [buildParticipant("ben")],
  profiles: [
    { id: "ben", display_name: "Ben Ito", avatar_path: null, masked_email: "b•••@x.test" }
  ],
  ...fields
});

export const OUTGOING: Partial<CallPublic> = {
  started_by: "ana",
  ringing_user_ids: ["ben"],
  participants: [buildParticipant("ana")]
};

export const ACTIVE: Partial<CallPublic> = {
  state: "active",
  revision: 2,
  duration_ms: 0,
  ringing_user_ids: [],
  participants: [buildParticipant("ben"), buildParticipant("ana")]
};

export const buildFinishedCall = (state: CallPublic["state"]): CallPublic =>
  buildCall({
    state,
    revision: 9,
    ended_at: "2027-01-12T10:01:00Z",
    ringing_user_ids: [],
    participants: []
  });

export const buildJoinedCall = (fields: Partial<CallPublic>): JoinedCall => ({
  ...buildCall(fields),
  peer_id: "ana-peer",
  ice_servers: []
});

/** Requires fake timers. */
export const flushPromises = (): Promise<void> => jest.advanceTimersByTimeAsync(0);

export const createCallContext = async (options?: Parameters<typeof createTestStore>[0]) => {
  const context = await createTestStore(options);
  const toasts: string[] = [];
  context.store.startListening({
    actionCreator: toastRequested,
    effect: ({ payload }) => void toasts.push(payload.message)
  });
  await flushPromises();
  return { ...context, toasts, getSession: () => context.store.getState().calls.session };
};

export const listEmitted = ({ services }: TestContext, name: string): unknown[] =>
  services.socketServer.received
    .filter((event) => event.name === name)
    .map(({ payload }) => payload);

export const placeCall = async (context: TestContext, fields: Partial<CallPublic> = {}) => {
  context.http.on("POST /calls", () => buildJoinedCall({ ...OUTGOING, ...fields }));
  context.store.dispatch(startCall({ conversationId: "chat", media: fields.media ?? "audio" }));
  await flushPromises();
};

export const receiveRing = (context: TestContext, fields: Partial<CallPublic> = {}): void => {
  const { socketServer } = context.services;
  socketServer.on("call:accept", () => buildJoinedCall({ ...ACTIVE, ...fields }));
  socketServer.on("call:decline", () => ({}));
  socketServer.on("call:pong", () => ({}));
  socketServer.emit("call:ring", buildCall({ ...fields, participants: [buildParticipant("ben")] }));
};

export const enterActiveCall = async (context: TestContext, fields: Partial<CallPublic> = {}) => {
  receiveRing(context, fields);
  context.store.dispatch(answerCall(fields.media ?? "audio"));
  await flushPromises();
};
