import * as Notifications from "expo-notifications";
import * as TaskManager from "expo-task-manager";
import { AppRegistry } from "react-native";
import type { CallEvent } from "core/services/calls/system-calls";
import { getActionEvent } from "./android-ringer";
import type { EmitEvent } from "./event-queue";

const NOTIFICATION_TASK_NAME = "incoming-call";
/** The patched callkeep starts this headless task in `setCurrentCallActive`. */
const ACTIVE_CALL_TASK_NAME = "RNCallKeepActiveCall";
/** Time for the store to tell the server about a decline, before the runtime may be destroyed. */
export const TASK_GRACE_PERIOD_MS = 15_000;

type CallTaskOptions = { emit: EmitEvent; isCallStarted: (callId: string) => boolean };

const getTaskEvent = (payload: Notifications.NotificationTaskPayload): CallEvent | null => {
  if ("actionIdentifier" in payload) return getActionEvent(payload);
  const { type, call_id: callId } = JSON.parse(payload.data.dataString ?? "{}");
  return type === "call" && typeof callId === "string" ? { type: "push", callId } : null;
};

/**
 * In the background, Android runs timers only during a task, and destroys a headless runtime when
 * its last task finishes. Each task of a call therefore runs until `finishTasks` is called for it.
 */
export const registerCallTasks = ({
  emit,
  isCallStarted
}: CallTaskOptions): { finishTasks: (callId: string) => void } => {
  let runningTasks: { callId: string; finish: () => void }[] = [];

  const waitForCallEnd = (callId: string) =>
    new Promise<void>((finish) => runningTasks.push({ callId, finish }));

  AppRegistry.registerHeadlessTask(ACTIVE_CALL_TASK_NAME, () => async ({ callUUID }) => {
    if (isCallStarted(callUUID)) await waitForCallEnd(callUUID);
  });

  TaskManager.defineTask<Notifications.NotificationTaskPayload>(
    NOTIFICATION_TASK_NAME,
    async ({ data }) => {
      const event = getTaskEvent(data);
      if (!event) return;
      // Registered first, because the listener can end the call synchronously.
      const callEnd = waitForCallEnd(event.callId);
      emit(event);
      await callEnd;
    }
  );
  void Notifications.registerTaskAsync(NOTIFICATION_TASK_NAME);

  return {
    finishTasks: (callId) => {
      for (const task of runningTasks) {
        if (task.callId === callId) setTimeout(task.finish, TASK_GRACE_PERIOD_MS);
      }
      runningTasks = runningTasks.filter((task) => task.callId !== callId);
    }
  };
};
