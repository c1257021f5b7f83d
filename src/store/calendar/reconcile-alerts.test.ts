import { createMeeting, createReminder } from "testing/calendar-items";
import { createCalendarStore, getTimeAfter, setUpCalendarClock } from "testing/calendar-store";
import { createFakeServices } from "testing/services";
import { createTestStore, type TestContext } from "testing/store";
import { selectCalendarEntries } from "../outbox/selectors";
import { signOut } from "../session/thunks";
import { lockEnabled, notificationsToggled } from "../settings/slice";
import { MAX_SCHEDULED_ALERTS } from "./alert-plan";
import { deletionStarted } from "./slice";
import { createDeletion, createItem, undoDeletion, updateItem } from "./thunks";

setUpCalendarClock();

const reminder = createReminder({ remind_at: getTimeAfter(30) });

const getAlerts = async ({ services }: TestContext) => {
  await jest.advanceTimersByTimeAsync(500);
  return services.localAlerts.getScheduled();
};

const returnToForeground = async ({ services }: TestContext, minutes: number) => {
  services.appState.setStatus("background");
  jest.setSystemTime(new Date(getTimeAfter(minutes)));
  services.appState.setStatus("active");
  await jest.advanceTimersByTimeAsync(500);
};

const getFiredReports = ({ http }: TestContext) =>
  http.getRequests(`PATCH /reminders/${reminder.id}`).map(({ body }) => body);

test("signing in schedules the account's alerts", async () => {
  const context = await createCalendarStore([reminder]);
  expect(await getAlerts(context)).toMatchObject([{ itemId: reminder.id, body: "Call Mom" }]);
});

test("a reminder created offline is scheduled at once", async () => {
  const context = await createCalendarStore();
  context.services.network.setOnline(false);
  context.store.dispatch(createItem(reminder));
  expect(await getAlerts(context)).toHaveLength(1);
});

test("an edit moves the alert", async () => {
  const context = await createCalendarStore([reminder]);
  const remind_at = getTimeAfter(90);
  context.store.dispatch(updateItem(reminder, { ...reminder, remind_at }));
  expect(await getAlerts(context)).toMatchObject([{ fireAtMs: Date.parse(remind_at) }]);
});

test("a deletion cancels the alert", async () => {
  const context = await createCalendarStore([reminder]);
  context.store.dispatch(deletionStarted(createDeletion(reminder)));
  expect(await getAlerts(context)).toEqual([]);
});

test("undoing a deletion restores the alert", async () => {
  const context = await createCalendarStore([reminder]);
  context.store.dispatch(deletionStarted(createDeletion(reminder)));
  await getAlerts(context);
  context.store.dispatch(undoDeletion(reminder));
  expect(await getAlerts(context)).toHaveLength(1);
});

test("a deletion on another phone cancels the alert", async () => {
  const items = [reminder];
  const context = await createCalendarStore(items);
  await getAlerts(context);
  items.pop();
  context.services.socketServer.emit("calendar:changed", { item_id: reminder.id });
  expect(await getAlerts(context)).toEqual([]);
});

test("an unchanged alert is not scheduled again", async () => {
  const context = await createCalendarStore([reminder]);
  await getAlerts(context);
  await returnToForeground(context, 1);
  expect(context.services.localAlerts.schedule).toHaveBeenCalledTimes(1);
});

test("a restart without a network keeps the alerts", async () => {
  const first = await createCalendarStore([reminder]);
  await jest.advanceTimersByTimeAsync(3_000);
  first.store.stop();
  expect(await getAlerts(await createTestStore({ services: first.services }))).toHaveLength(1);
});

test("signing out cancels every alert", async () => {
  const context = await createCalendarStore([reminder]);
  await getAlerts(context);
  await context.store.dispatch(signOut());
  expect(await getAlerts(context)).toEqual([]);
});

test("turning notifications off cancels every alert", async () => {
  const context = await createCalendarStore([reminder]);
  await getAlerts(context);
  context.store.dispatch(notificationsToggled(false));
  expect(await getAlerts(context)).toEqual([]);
});

test("turning the app lock on removes titles from scheduled alerts", async () => {
  const meeting = createMeeting({ starts_at: getTimeAfter(60), remind_minutes: 5 });
  const context = await createCalendarStore([meeting]);
  await getAlerts(context);
  context.store.dispatch(lockEnabled({ pinLength: 4 }));
  expect(await getAlerts(context)).toMatchObject([{ title: "Meeting" }]);
});

test("with permission refused, a reminder is saved and not scheduled", async () => {
  const services = createFakeServices();
  services.push.state.permission = "denied";
  const context = await createCalendarStore([], { services });
  context.store.dispatch(createItem(reminder));
  expect(await getAlerts(context)).toEqual([]);
  expect(selectCalendarEntries(context.store.getState())).toHaveLength(1);
});

test("of 100 reminders, the rest are scheduled as the earliest pass", async () => {
  const reminders = Array.from({ length: 100 }, (_, index) =>
    createReminder({ remind_at: getTimeAfter(index + 1) })
  );
  const context = await createCalendarStore(reminders);
  expect(await getAlerts(context)).toHaveLength(MAX_SCHEDULED_ALERTS);

  for (const { id } of reminders.slice(0, 40)) await context.services.localAlerts.cancel(id);
  await returnToForeground(context, 40);

  const scheduledIds = (await getAlerts(context)).map(({ itemId }) => itemId);
  expect(scheduledIds).toEqual(reminders.slice(40).map(({ id }) => id));
});

describe("fired", () => {
  let context: TestContext;

  beforeEach(async () => {
    context = await createCalendarStore([reminder]);
    context.http.on(`PATCH /reminders/${reminder.id}`, () => ({ ...reminder, fired: true }));
    await getAlerts(context);
  });

  test("is reported once after the alert was shown", async () => {
    await context.services.localAlerts.cancel(reminder.id);
    await returnToForeground(context, 31);
    await returnToForeground(context, 32);
    expect(getFiredReports(context)).toEqual([{ fired: true, saved_at: reminder.remind_at }]);
  });

  test("is not reported while a late alert is still scheduled", async () => {
    await returnToForeground(context, 31);
    expect(getFiredReports(context)).toEqual([]);
    expect(await getAlerts(context)).toHaveLength(1);
  });

  test("is not reported when permission was withdrawn", async () => {
    context.services.push.state.permission = "denied";
    await context.services.localAlerts.cancel(reminder.id);
    await returnToForeground(context, 31);
    expect(getFiredReports(context)).toEqual([]);
  });

  test("is not reported when notifications were off at the time", async () => {
    context.store.dispatch(notificationsToggled(false));
    await getAlerts(context);
    await returnToForeground(context, 31);
    expect(getFiredReports(context)).toEqual([]);
  });
});
