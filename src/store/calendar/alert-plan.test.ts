import { OWNER_ID, createMeeting, createReminder } from "testing/calendar-items";
import { MAX_SCHEDULED_ALERTS, getExpectedAlerts } from "./alert-plan";

const nowMs = Date.parse("2027-03-23T10:10:00Z");
const options = { accountId: OWNER_ID, nowMs, shouldHideTitles: false };

test("a meeting's alert precedes its start by remind_minutes", () => {
  const meeting = createMeeting({ remind_minutes: 15, location: "Room 4" });
  expect(getExpectedAlerts([meeting], options)).toEqual([
    {
      itemKind: "meeting",
      itemId: meeting.id,
      fireAtMs: Date.parse("2027-03-23T10:15:00Z"),
      title: "Launch review",
      body: "Starts in 15 minutes · Room 4"
    }
  ]);
});

test("a meeting in 20 minutes with a 60-minute alert has no alert", () => {
  expect(getExpectedAlerts([createMeeting({ remind_minutes: 60 })], options)).toEqual([]);
});

test("a meeting without remind_minutes has no alert", () => {
  expect(getExpectedAlerts([createMeeting()], options)).toEqual([]);
});

test("another user's meeting has no local alert", () => {
  const meeting = createMeeting({ owner_id: "another-user", remind_minutes: 5 });
  expect(getExpectedAlerts([meeting], options)).toEqual([]);
});

test("shouldHideTitles removes titles and locations", () => {
  const items = [createMeeting({ remind_minutes: 5, location: "Room 4" }), createReminder()];
  const alerts = getExpectedAlerts(items, { ...options, shouldHideTitles: true });
  expect(alerts.map(({ title, body }) => [title, body])).toEqual([
    ["Meeting", "Starts in 5 minutes"],
    ["Reminder", "Open Kithline to see it"]
  ]);
});

test("of 100 future reminders the earliest are expected", () => {
  const reminders = Array.from({ length: 100 }, (_, index) =>
    createReminder({ remind_at: new Date(nowMs + (index + 1) * 60_000).toISOString() })
  );
  const alerts = getExpectedAlerts([...reminders].reverse(), options);
  expect(alerts.map(({ itemId }) => itemId)).toEqual(
    reminders.slice(0, MAX_SCHEDULED_ALERTS).map(({ id }) => id)
  );
});
