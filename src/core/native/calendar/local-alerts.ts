import * as Notifications from "expo-notifications";
import type { LocalAlert, LocalAlerts } from "core/services/calendar";

/** The push gateway creates this Android channel; calendar pushes from the server use it too. */
const CHANNEL_ID = "reminders";
const IDENTIFIER_PREFIX = "calendar-alert:";

const isAlert = (request: Notifications.NotificationRequest): boolean =>
  request.identifier.startsWith(IDENTIFIER_PREFIX);

// iOS reports a date trigger as a relative interval, so the time is read from `data`.
const parseAlert = ({ content }: Notifications.NotificationRequest): LocalAlert => ({
  itemKind: content.data?.item_kind === "meeting" ? "meeting" : "reminder",
  itemId: String(content.data?.item_id),
  fireAtMs: Number(content.data?.fire_at_ms),
  title: content.title ?? "",
  body: content.body ?? ""
});

export const createLocalAlerts = (): LocalAlerts => ({
  async getScheduled() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.filter(isAlert).map(parseAlert);
  },

  async schedule({ itemKind, itemId, fireAtMs, title, body }) {
    await Notifications.scheduleNotificationAsync({
      identifier: IDENTIFIER_PREFIX + itemId,
      content: {
        title,
        body,
        sound: true,
        data: { type: "calendar", item_kind: itemKind, item_id: itemId, fire_at_ms: fireAtMs }
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: fireAtMs,
        channelId: CHANNEL_ID
      }
    });
  },

  cancel: (itemId) => Notifications.cancelScheduledNotificationAsync(IDENTIFIER_PREFIX + itemId)
});
