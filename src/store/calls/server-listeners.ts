import { defineServerEvent } from "core/realtime/server-event";
import { selectIsForeground } from "../connection/selectors";
import { isCatchUpAction } from "../connection/slice";
import { conversationRemoved } from "../conversations/actions";
import { selectConversation } from "../conversations/selectors";
import { selectAccountId } from "../session/selectors";
import { selectAreNotificationsEnabled } from "../settings/selectors";
import type { RegisterListeners, RootState } from "../types";
import { isLive } from "./rules";
import { selectCallSession, selectCallTitle, selectLiveCall } from "./selectors";
import { callReceived, callRemoved, ringingStarted } from "./slice";
import { receiveCall, refreshCall, refreshLiveCalls, sendLeave } from "./thunks";
import type { Call } from "./types";

export const CALL_HISTORY_QUERY_KEY = "callHistory";

const callRang = defineServerEvent("call:ring");
const callStateChanged = defineServerEvent("call:state");
const signalReceived = defineServerEvent("call:signal");
const pingReceived = defineServerEvent("call:ping");

const shouldRing = (state: RootState, call: Call): boolean => {
  const session = selectCallSession(state);
  const isSilenced =
    !selectAreNotificationsEnabled(state) || selectConversation(state, call.conversation_id)?.muted;
  return (
    call.ringing_user_ids.includes(selectAccountId(state) ?? "") &&
    call.ringExpiresAt > Date.now() &&
    !state.calls.dismissedIds.includes(call.id) &&
    (session === null || session.phase === "full") &&
    (selectIsForeground(state) || !isSilenced)
  );
};

export const registerServerListeners: RegisterListeners = (startListening) => {
  for (const actionCreator of [callRang, callStateChanged]) {
    startListening({
      actionCreator,
      effect: ({ payload }, { dispatch }) => dispatch(receiveCall(payload))
    });
  }

  startListening({
    actionCreator: callReceived,
    effect: ({ payload }, { dispatch, getState, extra }) => {
      // The stored call can be newer than the one that was just received.
      const call = getState().calls.byId[payload.id] ?? payload;
      if (!isLive(call)) {
        void extra.queryClient.invalidateQueries({ queryKey: [CALL_HISTORY_QUERY_KEY] });
      } else if (shouldRing(getState(), call)) {
        dispatch(ringingStarted(call));
        const title = selectCallTitle(getState());
        extra.systemCalls.showIncoming({ callId: call.id, media: call.media, title });
      }
    }
  });

  startListening({
    actionCreator: signalReceived,
    effect: ({ payload: { room_name, peer_id, signal } }, { extra }) =>
      extra.callTransport.receiveSignal(room_name, peer_id, signal)
  });

  startListening({
    actionCreator: pingReceived,
    effect: async ({ payload: { call_id, revision } }, { dispatch, getState, extra }) => {
      const { byId, session } = getState().calls;
      // The app was restarted, or hung up while offline, and the server still lists it as a participant.
      if (!session) return dispatch(sendLeave(call_id));
      if (session.callId !== call_id) return;
      extra.realtime.emit("call:pong", { call_id });
      if (revision > (byId[call_id]?.revision ?? -1)) await dispatch(refreshCall(call_id));
    }
  });

  startListening({
    actionCreator: conversationRemoved,
    effect: ({ payload }, { dispatch, getState, extra }) => {
      const call = selectLiveCall(getState(), payload.conversation_id);
      if (call) dispatch(callRemoved(call.id));
      void extra.queryClient.invalidateQueries({ queryKey: [CALL_HISTORY_QUERY_KEY] });
    }
  });

  startListening({
    matcher: isCatchUpAction,
    effect: async (_action, { dispatch, extra }) => {
      void extra.queryClient.invalidateQueries({ queryKey: [CALL_HISTORY_QUERY_KEY] });
      await dispatch(refreshLiveCalls());
    }
  });
};
