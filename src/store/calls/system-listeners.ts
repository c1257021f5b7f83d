import { createAction, isAnyOf } from "@reduxjs/toolkit";
import type { CallEvent, SystemCallEvent } from "core/services/calls/system-calls";
import type { AppNotification } from "core/services/platform";
import { updateCurrentDevice } from "shared/api/generated";
import { socketConnected } from "../connection/slice";
import { sessionNotFound, signedIn } from "../session/actions";
import { selectAccountId } from "../session/selectors";
import type { ListenerApi, RegisterListeners } from "../types";
import { requestWhenConnected } from "./request-when-connected";
import { selectCallSession, selectSessionCall } from "./selectors";
import { callDismissed, sessionChanged, transportChanged } from "./slice";
import { answerCall, hangUp, refreshCall, requestDevices } from "./thunks";

const systemEventReceived = createAction<SystemCallEvent>("calls/systemEventReceived");

const isSessionCall = ({ getState }: ListenerApi, callId: string): boolean =>
  selectSessionCall(getState())?.id === callId && selectCallSession(getState())?.phase !== "full";

/** A push may be stale, so the server decides. Receiving a call that still rings shows it. */
const verifyCall = async (api: ListenerApi, callId: string): Promise<boolean> => {
  const state = api.getState();
  const mayRing = selectAccountId(state) && !state.calls.dismissedIds.includes(callId);
  if (mayRing && !isSessionCall(api, callId)) {
    await api.dispatch(refreshCall(callId));
  }
  if (isSessionCall(api, callId)) return true;
  api.extra.systemCalls.end(callId, "unanswered");
  return false;
};

const handleCallEvent = async (api: ListenerApi, event: CallEvent): Promise<void> => {
  const { dispatch, getState } = api;
  const { callId } = event;
  switch (event.type) {
    case "push":
      // A suspended app's socket only looks open. A request that times out reconnects it.
      api.extra.realtime.request("connection:ping", {}).catch(() => undefined);
      return void (await verifyCall(api, callId));
    case "answer":
      if (!(await verifyCall(api, callId))) return;
      return dispatch(answerCall(selectSessionCall(getState())?.media ?? "audio"));
    case "end":
      if (isSessionCall(api, callId)) return dispatch(hangUp());
      dispatch(callDismissed(callId));
      api.extra.systemCalls.end(callId, "ended");
      return void (await requestWhenConnected(api, "call:decline", callId).catch(() => undefined));
    case "mute":
      if (!isSessionCall(api, callId)) return;
      dispatch(sessionChanged({ isMuted: event.isMuted }));
      if (!event.isMuted) await dispatch(requestDevices(["microphone"]));
  }
};

export const registerSystemListeners: RegisterListeners = (startListening) => {
  let voipToken: string | null = null;
  let isVoipTokenSent = false;

  const sendVoipToken = async ({ getState, extra: { client } }: ListenerApi) => {
    if (!voipToken || isVoipTokenSent || !selectAccountId(getState())) return;
    const body = { platform: "ios", voip_token: voipToken } as const;
    try {
      await updateCurrentDevice({ client, body });
      isVoipTokenSent = true;
    } catch {
      // The next connection of the socket tries again.
    }
  };

  // The adapters hold early events until now, when it is known who is signed in.
  startListening({
    matcher: isAnyOf(signedIn, sessionNotFound),
    effect: (_action, { dispatch, extra, unsubscribe }) => {
      unsubscribe();
      const handleNotification = ({ data }: AppNotification) => {
        if (data.type !== "call" || typeof data.call_id !== "string") return;
        dispatch(systemEventReceived({ type: "push", callId: data.call_id }));
      };
      extra.callTransport.subscribe((state) => dispatch(transportChanged(state)));
      extra.systemCalls.subscribe((event) => dispatch(systemEventReceived(event)));
      extra.push.onReceive(handleNotification);
      extra.push.onOpen(handleNotification);
    }
  });

  startListening({
    actionCreator: systemEventReceived,
    effect: ({ payload: event }, api) => {
      if (event.type !== "voip_token") return handleCallEvent(api, event);
      voipToken = event.token;
      isVoipTokenSent = false;
      return sendVoipToken(api);
    }
  });

  startListening({
    matcher: isAnyOf(signedIn, socketConnected),
    effect: (action, api) => {
      if (signedIn.match(action)) isVoipTokenSent = false;
      return sendVoipToken(api);
    }
  });
};
