import { DateTime } from "luxon";
import {
  MORNING,
  chooseInDrawer,
  denyNotifications,
  getRow,
  getTime,
  openCalendar,
  postMeeting,
  postTodo,
  setUnitedStatesLocale
} from "../calendar/calendar-page";
import { createSampleCalendar } from "../calendar/sample-calendar";
import {
  captureScreen,
  createAccount,
  createGroupChat,
  expect,
  holdRequests,
  postMessage,
  pressButton,
  pressLong,
  test
} from "../support";

test("agenda", async ({ openPhone }) => {
  const { ana } = await createSampleCalendar();
  const page = await openCalendar(openPhone(ana, MORNING));
  await expect(getRow(page, "Launch review")).toBeVisible();
  await captureScreen(page, "calendar", { allLayouts: true });

  await page.getByLabel("Done: Renew passport").click();
  await pressLong(getRow(page, "Find a present"));
  await captureScreen(page, "calendar-item-menu");
  await chooseInDrawer(page, "Delete to-do");
  await captureScreen(page, "calendar-undo");
});

test("loading, error and empty", async ({ openPhone }) => {
  const page = await openPhone(await createAccount("Ana Rivera"), MORNING);
  const monthUrl = /\/calendar\?/;
  const failRequests = await holdRequests(page, monthUrl);
  await openCalendar(page);
  await captureScreen(page, "calendar-loading");

  failRequests();
  await expect(page.getByText("This month couldn’t be loaded")).toBeVisible();
  await captureScreen(page, "calendar-error");

  await page.unroute(monthUrl);
  await pressButton(page, "Try again");
  await expect(page.getByText("Nothing planned")).toBeVisible();
  await captureScreen(page, "calendar-empty", { allLayouts: true });
});

test("alerts off, offline and a refused change", async ({ openPhone }) => {
  const ana = await createAccount("Ana Rivera");
  const todo = await postTodo(ana, "Buy stamps", 0);
  const page = await openCalendar(openPhone(ana, { ...MORNING, prepare: denyNotifications }));
  await expect(getRow(page, "Buy stamps")).toBeVisible();
  await page.context().setOffline(true);
  await page.getByLabel("Done: Buy stamps").click();
  await captureScreen(page, "calendar-offline-alerts-off");

  await ana.api.delete(`/todos/${todo.id}`);
  await page.context().setOffline(false);
  await expect(getRow(page, "Buy stamps")).toContainText("Not saved");
  await captureScreen(page, "calendar-not-saved");
  await pressButton(page, "Review");
  await captureScreen(page, "calendar-not-saved-item");
});

test("long content, with a 12-hour clock and weeks from Sunday", async ({ openPhone }) => {
  const [ana, ...others] = await Promise.all([
    createAccount("Ana Rivera"),
    createAccount("Daniel Kim"),
    createAccount("Priya Shah")
  ]);
  const title =
    "Quarterly planning with the regional partners, their suppliers and everybody else who is around";
  const chatId = await createGroupChat(
    ana,
    "The Thursday evening hiking and board game association",
    others
  );
  const message = await postMessage(ana, chatId, title);
  await postTodo(ana, title, 0, { source_message_id: message.id });
  await postMeeting(ana, DateTime.now(), {
    title,
    ends_at: getTime(3, 17).toISO(),
    location: "Conference centre by the old harbour, building C, fourth floor, behind the lifts",
    notes: "Bring the printouts.\nBook the train by Thursday.",
    conversation_id: chatId
  });
  await ana.api.post("/reminders", { title, remind_at: getTime(0, 22, 30).toISO() });
  const page = await openPhone(ana, MORNING);
  await setUnitedStatesLocale(page);
  await openCalendar(page);
  await captureScreen(page, "calendar-long", { allLayouts: true });
  await getRow(page, "Quarterly.*Conference").click();
  await captureScreen(page, "calendar-meeting-long", { allLayouts: true });
});
