import RNCallKeep, { type EventsPayload } from "react-native-callkeep";
import VoipPush from "react-native-voip-push-notification";
import type { SystemCalls } from "core/services/calls/system-calls";
import { CALL_HANDLE, forwardCallActions, reportCallEnded } from "./callkeep";
import { createEventQueue, type EmitEvent } from "./event-queue";

const CALL_CAPABILITIES = {
  ios: {
    supportsHolding: false,
    supportsDTMF: false,
    supportsGrouping: false,
    supportsUngrouping: false
  }
};

/** CallKit and PushKit. The AppDelegate sets both up, and reports each push to CallKit. */
export const createIosSystemCalls = (): SystemCalls => {
  const queue = createEventQueue();
  const incomingCallIds = new Set<string>();
  const ringingCallIds = new Set<string>();
  const outgoingCallIds = new Set<string>();
  const connectedCallIds = new Set<string>();

  const emit: EmitEvent = (event) => {
    if (event.type === "answer") ringingCallIds.delete(event.callId);
    queue.emit(event);
  };

  const addIncomingCall = (callId: string): void => {
    incomingCallIds.add(callId);
    ringingCallIds.add(callId);
  };

  const removeCall = (callId: string): void => {
    for (const callIds of [incomingCallIds, ringingCallIds, outgoingCallIds, connectedCallIds]) {
      callIds.delete(callId);
    }
  };

  const handleDisplay = (call: EventsPayload["didDisplayIncomingCall"]): void => {
    const { callUUID: callId, error, errorCode } = call;
    if (!error && !incomingCallIds.has(callId)) addIncomingCall(callId);
    // CallKit refused the call, as in Do Not Disturb. Answering in the app then starts a new one.
    if (error && errorCode !== "CallUUIDAlreadyExists") removeCall(callId);
    if (call.fromPushKit === "1") emit({ type: "push", callId });
  };

  // Must be the first listener: adding any listener flushes the early events into this one.
  RNCallKeep.addEventListener("didLoadWithEvents", (events) => {
    RNCallKeep.clearInitialEvents();
    for (const event of events) {
      if (event.name === "RNCallKeepDidDisplayIncomingCall") handleDisplay(event.data);
      if (event.name === "RNCallKeepPerformAnswerCallAction") {
        emit({ type: "answer", callId: event.data.callUUID });
      }
      if (event.name === "RNCallKeepPerformEndCallAction") {
        emit({ type: "end", callId: event.data.callUUID });
      }
    }
  });
  RNCallKeep.addEventListener("didDisplayIncomingCall", handleDisplay);
  // CallKit starts an outgoing call asynchronously, and ignores the reports that precede it.
  RNCallKeep.addEventListener("didReceiveStartCallAction", ({ callUUID: callId }) => {
    if (!callId) return;
    if (!outgoingCallIds.has(callId)) reportCallEnded(callId, "ended");
    else if (connectedCallIds.has(callId)) RNCallKeep.reportConnectedOutgoingCallWithUUID(callId);
  });
  RNCallKeep.addEventListener("didResetProvider", () => {
    for (const callId of [...incomingCallIds, ...outgoingCallIds]) emit({ type: "end", callId });
  });
  forwardCallActions(emit);

  // Registering again repeats the last token, which is empty until PushKit has issued one.
  VoipPush.addEventListener("register", (token) => token && emit({ type: "voip_token", token }));
  VoipPush.registerVoipToken();

  return {
    subscribe: queue.subscribe,
    showIncoming: ({ callId, title, media }) => {
      // The push that reported the call has no name in it when the phone hides previews.
      if (incomingCallIds.has(callId)) return RNCallKeep.updateDisplay(callId, title, CALL_HANDLE);
      addIncomingCall(callId);
      const hasVideo = media === "video";
      RNCallKeep.displayIncomingCall(
        callId,
        CALL_HANDLE,
        title,
        "generic",
        hasVideo,
        CALL_CAPABILITIES
      );
    },
    start: ({ callId, title, media }) => {
      if (ringingCallIds.delete(callId)) return RNCallKeep.answerIncomingCall(callId);
      if (incomingCallIds.has(callId)) return;
      outgoingCallIds.add(callId);
      RNCallKeep.startCall(callId, CALL_HANDLE, title, "generic", media === "video");
    },
    setConnected: (callId) => {
      connectedCallIds.add(callId);
      if (outgoingCallIds.has(callId)) RNCallKeep.reportConnectedOutgoingCallWithUUID(callId);
    },
    setMuted: (callId, isMuted) => RNCallKeep.setMutedCall(callId, isMuted),
    end: (callId, reason) => {
      removeCall(callId);
      reportCallEnded(callId, reason);
    }
  };
};
