import * as Notifications from "expo-notifications";
import type { LocalAlert } from "core/services/calendar";
import { createLocalAlerts } from "./local-alerts";

jest.mock("expo-notifications", () => ({
  SchedulableTriggerInputTypes: { DATE: "date" },
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn()
}));

const alert: LocalAlert = {
  itemKind: "meeting",
  itemId: "meeting-1",
  fireAtMs: Date.parse("2027-03-23T10:15:00Z"),
  title: "Launch review",
  body: "Starts in 15 minutes"
};

const scheduleAlert = async () => {
  await createLocalAlerts().schedule(alert);
  return jest.mocked(Notifications.scheduleNotificationAsync).mock.lastCall?.[0];
};

const setScheduledRequests = (...requests: unknown[]) =>
  jest
    .mocked(Notifications.getAllScheduledNotificationsAsync)
    .mockResolvedValue(requests as Notifications.NotificationRequest[]);

test("schedule sets a date trigger on the reminders channel", async () => {
  const { trigger } = (await scheduleAlert()) ?? {};
  expect(trigger).toEqual({ type: "date", date: alert.fireAtMs, channelId: "reminders" });
});

test("schedule adds the data by which a tap opens the item", async () => {
  const { content } = (await scheduleAlert()) ?? {};
  expect(content?.data).toMatchObject({
    type: "calendar",
    item_kind: "meeting",
    item_id: "meeting-1"
  });
});

test("getScheduled returns the alert that was scheduled", async () => {
  setScheduledRequests(await scheduleAlert());
  expect(await createLocalAlerts().getScheduled()).toEqual([alert]);
});

test("getScheduled omits other features' notifications", async () => {
  setScheduledRequests({ identifier: "incoming-call", content: {} });
  expect(await createLocalAlerts().getScheduled()).toEqual([]);
});

test("cancel uses the identifier that schedule set", async () => {
  const request = await scheduleAlert();
  await createLocalAlerts().cancel(alert.itemId);
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(request?.identifier);
});
