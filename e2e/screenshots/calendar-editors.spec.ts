import { randomUUID } from "node:crypto";
import {
  MORNING,
  chooseInDrawer,
  denyNotifications,
  getNotification,
  getRow,
  openCalendar,
  openEditor,
  pickValue,
  setUnitedStatesLocale
} from "../calendar/calendar-page";
import { createSampleCalendar } from "../calendar/sample-calendar";
import {
  captureScreen,
  createAccount,
  expect,
  holdRequests,
  pressButton,
  setAppState,
  test
} from "../support";

test("meeting editor", async ({ openPhone }) => {
  const { ana } = await createSampleCalendar();
  const page = await openCalendar(openPhone(ana, MORNING));
  await pressButton(page, "New");
  await captureScreen(page, "calendar-new");

  await chooseInDrawer(page, "New meeting");
  await pickValue(page, "Ends time", "08:00");
  await pressButton(page, "Save");
  await captureScreen(page, "calendar-meeting-editor-errors");

  await page.getByRole("textbox", { name: "Title" }).fill("Release planning");
  await pickValue(page, "Ends time", "11:30");
  await getRow(page, "Linked chat").click();
  await captureScreen(page, "calendar-chat-picker");
  await chooseInDrawer(page, "Launch team");
  await page.getByRole("switch", { name: "Invite this chat" }).click();
  await captureScreen(page, "calendar-meeting-editor", { allLayouts: true });
});

test("meeting editor on a later day, without chats or alerts", async ({ openPhone }) => {
  const ana = await createAccount("Ana Rivera");
  const page = await openCalendar(openPhone(ana, { ...MORNING, prepare: denyNotifications }));
  await setUnitedStatesLocale(page);
  await pressButton(page, "Next month");
  await pressButton(page, "Next month");
  await openEditor(page, "meeting", "Parents’ evening");
  await captureScreen(page, "calendar-meeting-editor-alerts-off", { allLayouts: true });

  await getRow(page, "Linked chat").click();
  await captureScreen(page, "calendar-chat-picker-empty");
});

test("reminder editor", async ({ openPhone }) => {
  const page = await openCalendar(openPhone(await createAccount("Ana Rivera"), MORNING));
  await openEditor(page, "reminder", "Water the plants");
  await captureScreen(page, "calendar-reminder-editor", { allLayouts: true });

  await getRow(page, "When time").click();
  await page.getByLabel("When time picker").fill("07:00");
  await captureScreen(page, "calendar-reminder-editor-error");
});

test("to-do editor", async ({ openPhone }) => {
  const { ana } = await createSampleCalendar();
  const page = await openCalendar(openPhone(ana, MORNING));
  await getRow(page, "Send the lease").click();
  await captureScreen(page, "calendar-todo", { allLayouts: true });

  await pressButton(page, "Back");
  await openEditor(page, "to-do");
  await pressButton(page, "Remove due date");
  await captureScreen(page, "calendar-todo-new");
});

test("an item that opens from an alert: loading, error and deleted", async ({ openPhone }) => {
  const ana = await createAccount("Ana Rivera");
  const page = await openPhone(ana, MORNING);
  const reminderUrl = "**/reminders/*";
  const failRequests = await holdRequests(page, reminderUrl);
  await setAppState(page, "background");
  const alert = { itemKind: "reminder", itemId: randomUUID(), title: "Reminder", body: "Call Mom" };
  await page.evaluate(
    (value) => localStorage.setItem("preview:local-alerts", JSON.stringify([value])),
    { ...alert, fireAtMs: 0 }
  );
  await getNotification(page, "Reminder: Call Mom").click();
  await setAppState(page, "active");
  await captureScreen(page, "calendar-item-loading");

  failRequests();
  await expect(page.getByText("Couldn’t load this reminder")).toBeVisible();
  await captureScreen(page, "calendar-item-error");

  await page.unroute(reminderUrl);
  await pressButton(page, "Try again");
  await expect(page.getByText("This reminder was deleted")).toBeVisible();
  await captureScreen(page, "calendar-item-deleted");
});
