import * as Notifications from "expo-notifications";
import * as TaskManager from "expo-task-manager";
import { AppRegistry, AppState } from "react-native";
import RNCallKeep from "react-native-callkeep";
import InCallManager from "react-native-incall-manager";
import type { SystemCallEvent, SystemCalls } from "core/services/calls/system-calls";
import { createRinger, getActionEvent, getPushedCallId } from "./android-ringer";
import { CALL_HANDLE, createEventQueue, forwardCallActions, reportCallEnded } from "./callkeep";

const BACKGROUND_TASK_NAME = "incoming-call";
/** The patched callkeep starts this headless task in `setCurrentCallActive`. */
const ACTIVE_CALL_TASK_NAME = "RNCallKeepActiveCall";
/** Time for the store to tell the server about a decline, before the runtime may be destroyed. */
export const TASK_LINGER_MS = 15_000;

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
      notificationIcon: "ic_launcher"
    }
  }
};

const getTaskEvent = (payload: Notifications.NotificationTaskPayload): SystemCallEvent | null => {
  if ("actionIdentifier" in payload) return getActionEvent(payload);
  const callId = getPushedCallId(JSON.parse(payload.data.dataString ?? "null"));
  return callId ? { type: "push", callId } : null;
};

export const createAndroidSystemCalls = (): SystemCalls => {
  const { emit, subscribe } = createEventQueue();
  const ringer = createRinger();
  const incomingCallIds = new Set<string>();
  let startedCallId: string | null = null;
  let connectedCallId: string | null = null;
  let runningTasks: { callId: string; finish: () => void }[] = [];

  const waitForCallEnd = (callId: string) =>
    new Promise<void>((finish) => runningTasks.push({ callId, finish }));

  // In the background, timers run only during a task. Token renewal and reconnection need them.
  AppRegistry.registerHeadlessTask(ACTIVE_CALL_TASK_NAME, () => async ({ callUUID }) => {
    if (callUUID === startedCallId) await waitForCallEnd(callUUID);
  });

  TaskManager.defineTask<Notifications.NotificationTaskPayload>(
    BACKGROUND_TASK_NAME,
    async ({ data }) => {
      const event = getTaskEvent(data);
      if (!event || !("callId" in event)) return;
      // A headless runtime is destroyed when its last task finishes, so this lasts until `end`.
      const callEnd = waitForCallEnd(event.callId);
      emit(event);
      await callEnd;
    }
  );
  void Notifications.registerTaskAsync(BACKGROUND_TASK_NAME);
  Notifications.addNotificationResponseReceivedListener((response) => {
    const event = getActionEvent(response);
    if (event) emit(event);
  });

  forwardCallActions(emit);
  RNCallKeep.addEventListener("silenceIncomingCall", () => InCallManager.stopRingtone());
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
      if (!incomingCallIds.has(callId)) {
        return RNCallKeep.startCall(callId, CALL_HANDLE, title, "generic", media === "video");
      }
      RNCallKeep.answerIncomingCall(callId);
      RNCallKeep.setCurrentCallActive(callId);
    },
    setConnected: (callId) => {
      connectedCallId = callId;
      RNCallKeep.setCurrentCallActive(callId);
    },
    // Telecom has no mute control of its own to keep in step.
    setMuted: () => undefined,
    end: (callId, reason) => {
      ringer.stop(callId);
      incomingCallIds.delete(callId);
      if (callId === startedCallId) startedCallId = null;
      if (callId === connectedCallId) connectedCallId = null;
      reportCallEnded(callId, reason);
      for (const task of runningTasks) {
        if (task.callId === callId) setTimeout(task.finish, TASK_LINGER_MS);
      }
      runningTasks = runningTasks.filter((task) => task.callId !== callId);
    }
  };
};
