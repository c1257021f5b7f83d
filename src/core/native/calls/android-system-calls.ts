import * as Notifications from "expo-notifications";
import { AppState } from "react-native";
import RNCallKeep from "react-native-callkeep";
import InCallManager from "react-native-incall-manager";
import type { SystemCalls } from "core/services/calls/system-calls";
import { registerCallTasks } from "./android-call-tasks";
import { createRinger, getActionEvent } from "./android-ringer";
import { CALL_HANDLE, forwardCallActions, reportCallEnded } from "./callkeep";
import { createEventQueue } from "./event-queue";

// A self-managed account needs no phone permissions and no switch in the system's settings.
// The alert texts belong to the other mode, and are required by the library's types only.
const CALLKEEP_OPTIONS = {
  ios: { appName: "Kithline" },
  android: {
    selfManaged: true,
    additionalPermissions: [],
    alertTitle: "",
    alertDescription: "",
    cancelButton: "",
    okButton: "",
    foregroundService: {
      channelId: "ongoing-calls",
      channelName: "Ongoing calls",
      notificationTitle: "Call in progress",
      // Without the prefix callkeep looks in mipmap, whose adaptive icon is not a valid small icon.
      notificationIcon: "drawable/notification_icon"
    }
  }
};

const answerConnection = (callId: string): void => {
  RNCallKeep.answerIncomingCall(callId);
  RNCallKeep.setCurrentCallActive(callId);
};

export const createAndroidSystemCalls = (): SystemCalls => {
  const { emit, subscribe } = createEventQueue();
  const ringer = createRinger();
  const incomingCallIds = new Set<string>();
  let startedCallId: string | null = null;
  let connectedCallId: string | null = null;
  const tasks = registerCallTasks({ emit, isCallStarted: (callId) => callId === startedCallId });

  Notifications.addNotificationResponseReceivedListener((response) => {
    const event = getActionEvent(response);
    if (event) emit(event);
  });
  forwardCallActions(emit);
  RNCallKeep.addEventListener("silenceIncomingCall", () => InCallManager.stopRingtone());

  // Telecom creates a connection asynchronously, and callkeep drops the commands that precede it.
  // These two events report the creation, so their listeners repeat what may have been dropped.
  RNCallKeep.addEventListener("showIncomingCallUi", ({ callUUID: callId }) => {
    if (!incomingCallIds.has(callId)) reportCallEnded(callId, "unanswered");
    else if (callId === startedCallId) answerConnection(callId);
  });
  RNCallKeep.addEventListener("didReceiveStartCallAction", ({ callUUID: callId }) => {
    if (!callId) return;
    if (callId !== startedCallId) reportCallEnded(callId, "ended");
    else if (callId === connectedCallId) RNCallKeep.setCurrentCallActive(callId);
  });
  void RNCallKeep.setup(CALLKEEP_OPTIONS);

  // The foreground service can gain the microphone only while the app is visible and permitted.
  AppState.addEventListener("change", (status) => {
    if (status === "active" && connectedCallId) RNCallKeep.setCurrentCallActive(connectedCallId);
  });

  return {
    subscribe,
    showIncoming: (call) => {
      incomingCallIds.add(call.callId);
      const hasVideo = call.media === "video";
      RNCallKeep.displayIncomingCall(call.callId, CALL_HANDLE, call.title, "generic", hasVideo);
      ringer.start(call);
    },
    start: ({ callId, title, media }) => {
      startedCallId = callId;
      ringer.stop(callId);
      if (incomingCallIds.has(callId)) answerConnection(callId);
      else RNCallKeep.startCall(callId, CALL_HANDLE, title, "generic", media === "video");
    },
    setConnected: (callId) => {
      connectedCallId = callId;
      RNCallKeep.setCurrentCallActive(callId);
    },
    // Telecom has no mute control of its own to synchronize.
    setMuted: () => undefined,
    end: (callId, reason) => {
      ringer.stop(callId);
      incomingCallIds.delete(callId);
      if (callId === startedCallId) startedCallId = null;
      if (callId === connectedCallId) connectedCallId = null;
      reportCallEnded(callId, reason);
      tasks.finishTasks(callId);
    }
  };
};
