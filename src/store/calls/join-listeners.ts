import type { MediaDevice } from "core/services/calls/media-permissions";
import { getErrorCode, getErrorMessage } from "shared/api";
import { startCall as postCall, type JoinedCall } from "shared/api/generated";
import { toastRequested } from "../toast";
import type { ListenerApi, RegisterListeners } from "../types";
import { requestWhenConnected } from "./request-when-connected";
import { selectCallSession, selectCallTitle } from "./selectors";
import { callAnswered, callPlaced, sessionChanged, sessionEnded } from "./slice";
import { receiveCall, requestDevices, sendLeave } from "./thunks";
import type { CallSession } from "./types";

const JOIN_ERROR_MESSAGES = {
  call_ended: "This call has ended.",
  in_call_elsewhere: "You’re in a call on another phone.",
  recipient_blocked: "Unblock this person to call them.",
  conversation_read_only: "This account was deleted.",
  rate_limited: "You’ve made a lot of calls. Try again in a few minutes."
};

const listNeededDevices = ({ isCameraOn }: CallSession): MediaDevice[] =>
  isCameraOn ? ["microphone", "camera"] : ["microphone"];

const isCurrent = (api: ListenerApi, session: CallSession): boolean =>
  selectCallSession(api.getState())?.id === session.id;

const reportToSystem = (api: ListenerApi, callId: string, { media }: CallSession): void =>
  api.extra.systemCalls.start({ callId, media, title: selectCallTitle(api.getState()) });

const enterCall = (api: ListenerApi, session: CallSession, joinedCall: JoinedCall): void => {
  const { callAudio, callTransport, realtime } = api.extra;
  const { peer_id: peerId, ice_servers: iceServers, ...call } = joinedCall;
  api.dispatch(receiveCall(call));
  // A call to somebody who is busy is over before it starts.
  if (call.ended_at === null) {
    if (!session.callId) reportToSystem(api, call.id, session);
    callAudio.start(call.id, session.isCameraOn ? "video" : "audio");
    callTransport.join(call.room_name, {
      localPeerId: peerId,
      iceServers,
      sendSignal: (recipientId, signal) =>
        realtime.emit("call:signal", { room_name: call.room_name, peer_id: recipientId, signal })
    });
  }
  api.dispatch(sessionChanged({ phase: "joined", callId: call.id, peerId }));
};

const joinCall = async (
  api: ListenerApi,
  session: CallSession,
  request: Promise<JoinedCall>
): Promise<void> => {
  try {
    const call = await request;
    if (isCurrent(api, session)) enterCall(api, session, call);
    else await api.dispatch(sendLeave(call.id));
  } catch (error) {
    if (!isCurrent(api, session)) return;
    if (getErrorCode(error) === "call_full") {
      if (session.callId) api.extra.systemCalls.end(session.callId, "failed");
      api.extra.callTransport.leave();
      const permissions = { camera: false, microphone: false };
      return void api.dispatch(sessionChanged({ phase: "full", isMinimized: false, permissions }));
    }
    api.dispatch(sessionEnded("join_failed"));
    const message = getErrorMessage(error, JOIN_ERROR_MESSAGES);
    api.dispatch(toastRequested({ message, tone: "error" }));
  }
};

export const registerJoinListeners: RegisterListeners = (startListening) => {
  startListening({
    actionCreator: callPlaced,
    effect: async ({ payload: session }, api) => {
      // Nobody's phone rings while the caller is still reading a permission prompt.
      await api.dispatch(requestDevices(listNeededDevices(session)));
      if (!isCurrent(api, session)) return;
      const media = selectCallSession(api.getState())?.isCameraOn ? "video" : "audio";
      const body = { conversation_id: session.conversationId, media } as const;
      const request = postCall({ client: api.extra.client, body }).then(({ data }) => data);
      await joinCall(api, session, request);
    }
  });

  startListening({
    actionCreator: callAnswered,
    effect: async (_action, api) => {
      const session = selectCallSession(api.getState());
      if (!session?.callId) return;
      reportToSystem(api, session.callId, session);
      // Not awaited: a prompt cannot appear on a locked phone, and the caller is waiting.
      void api.dispatch(requestDevices(listNeededDevices(session)));
      await joinCall(api, session, requestWhenConnected(api, "call:accept", session.callId));
    }
  });
};
