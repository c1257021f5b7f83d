import * as Notifications from "expo-notifications";
import InCallManager from "react-native-incall-manager";
import type { CallEvent, SystemCall } from "core/services/calls/system-calls";

const CHANNEL_ID = "incoming-calls";
const CATEGORY_ID = "incomingCall";
const MAX_RING_SECONDS = 45;
const VIBRATION_PATTERN_MS = [0, ...Array<number>(MAX_RING_SECONDS).fill(1000)];

type Ringer = { start: (call: SystemCall) => void; stop: (callId: string) => void };

const EVENT_TYPE_BY_ACTION: Record<string, "answer" | "end"> = { answer: "answer", decline: "end" };

/** The event for a press on Answer or Decline. The notification's identifier is the call id. */
export const getActionEvent = (response: Notifications.NotificationResponse): CallEvent | null => {
  const type = EVENT_TYPE_BY_ACTION[response.actionIdentifier];
  return type ? { type, callId: response.notification.request.identifier } : null;
};

const presentNotification = async ({ callId, title, media }: SystemCall): Promise<void> => {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Incoming calls",
    importance: Notifications.AndroidImportance.MAX,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
    sound: null
  });
  await Notifications.setNotificationCategoryAsync(CATEGORY_ID, [
    { identifier: "decline", buttonTitle: "Decline", options: { opensAppToForeground: false } },
    { identifier: "answer", buttonTitle: "Answer", options: { opensAppToForeground: true } }
  ]);
  await Notifications.scheduleNotificationAsync({
    identifier: callId,
    content: {
      title,
      body: `Incoming ${media} call`,
      categoryIdentifier: CATEGORY_ID,
      sticky: true,
      data: { type: "call", call_id: callId, title, media }
    },
    trigger: { channelId: CHANNEL_ID }
  });
};

/** Telecom draws nothing for a self-managed call, so the app rings and posts the notification. */
export const createRinger = (): Ringer => {
  let currentRing: { callId: string; presentation: Promise<void> } | null = null;
  return {
    start: (call) => {
      InCallManager.startRingtone("_DEFAULT_", VIBRATION_PATTERN_MS, "default", MAX_RING_SECONDS);
      // Without notification permission the ringtone and the in-app screen remain.
      const presentation = presentNotification(call).catch(() => undefined);
      currentRing = { callId: call.callId, presentation };
    },
    stop: (callId) => {
      const stoppedRing = currentRing?.callId === callId ? currentRing : null;
      if (stoppedRing) {
        currentRing = null;
        InCallManager.stopRingtone();
      }
      // Also without `stoppedRing`: a sticky notification outlives a killed process.
      void Promise.resolve(stoppedRing?.presentation).then(() =>
        Notifications.dismissNotificationAsync(callId)
      );
    }
  };
};
