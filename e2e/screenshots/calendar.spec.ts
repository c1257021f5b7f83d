import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";
import { DateTime } from "luxon";
import {
  MORNING,
  chooseInDrawer,
  getRow,
  getTime,
  makeFollowUpsDue,
  openCalendar,
  openEditor,
  pickValue,
  postMeeting,
  postTodo
} from "../calendar/calendar-page";
import {
  captureScreen,
  createAccount,
  createDirectChat,
  createGroupChat,
  expect,
  postMessage,
  pressButton,
  pressLong,
  test
} from "../support";
import { chooseMessageAction, getMessage, openThread } from "../thread/thread-page";

const createPlans = async () => {
  const [ana, daniel, priya, james] = await Promise.all([
    createAccount("Ana Rivera"),
    createAccount("Daniel Kim"),
    createAccount("Priya Shah"),
    createAccount("James Okafor")
  ]);
  const chatId = await createGroupChat(ana, "Launch team", [daniel, priya, james]);
  await postMessage(ana, chatId, "Can we go through it once more before we ship?");
  const meeting = await postMeeting(ana, getTime(0, 10, 30), {
    title: "Launch review",
    notes: "Ask Priya about the sign-up copy.",
    conversation_id: chatId,
    remind_minutes: 5,
    shared: true
  });
  await daniel.api.put(`/meetings/${meeting.id}/response`, { response: "going" });
  await james.api.put(`/meetings/${meeting.id}/response`, { response: "declined" });
  await postMessage(priya, chatId, "Final screens are ready for a look");
  const request = await postMessage(
    james,
    await createDirectChat(ana, james),
    "Could you send me the lease?"
  );
  await postTodo(ana, "Renew passport", -4);
  await postTodo(ana, "Send the lease to James", 0, { source_message_id: request.id });
  await postTodo(ana, "Finish the book", 9);
  await postTodo(ana, "Find a present for Daniel");
  await postMeeting(ana, getTime(4, 12), { title: "Lunch with Mom", location: "Casa Lola" });
  await postMeeting(ana, getTime(9, 19), { title: "Book club" });
  for (const [title, time] of [
    ["Call Mom about Saturday", getTime(0, 18)],
    ["Pick up the dry cleaning", getTime(2, 17)]
  ] as const) {
    await ana.api.post("/reminders", { title, remind_at: time.toISO() });
  }
  return { ana, daniel, priya, james, chatId, meeting };
};

test("calendar and its items", async ({ openPhone }) => {
  const { ana } = await createPlans();
  const page = await openCalendar(openPhone(ana, MORNING));
  await expect(getRow(page, "Launch review")).toBeVisible();
  await captureScreen(page, "calendar", { allLayouts: true });

  await getRow(page, "Send the lease").click();
  await captureScreen(page, "calendar-todo");
  await pressButton(page, "Back");

  await getRow(page, "Launch review").click();
  await expect(page.getByText("Organizer")).toBeVisible();
  await captureScreen(page, "calendar-meeting", { allLayouts: true });
  await pressButton(page, "Cancel meeting");
  await captureScreen(page, "calendar-meeting-cancel");
  await pressButton(page, "Keep meeting");
  await pressButton(page, "Back");

  await page.getByLabel("Done: Renew passport").click();
  await pressLong(getRow(page, "Find a present"));
  await captureScreen(page, "calendar-item-menu");
  await chooseInDrawer(page, "Delete to-do");
  await captureScreen(page, "calendar-undo");
});

test("editors", async ({ openPhone }) => {
  const { ana } = await createPlans();
  const page = await openCalendar(openPhone(ana, MORNING));
  await pressButton(page, "New");
  await captureScreen(page, "calendar-new");
  await chooseInDrawer(page, "New meeting");
  await pickValue(page, "Ends time", "08:00");
  await pressButton(page, "Save");
  await captureScreen(page, "calendar-meeting-editor-errors", { allLayouts: true });

  await page.getByRole("textbox", { name: "Title" }).fill("Release planning");
  await pickValue(page, "Ends time", "11:30");
  await getRow(page, "Linked chat").click();
  await captureScreen(page, "calendar-chat-picker");
  await chooseInDrawer(page, "Launch team");
  await page.getByRole("switch", { name: "Invite this chat" }).click();
  await captureScreen(page, "calendar-meeting-editor");
  await pressButton(page, "Back");
  await pressButton(page, "Discard");

  await openEditor(page, "reminder", "Water the plants");
  await getRow(page, "When time").click();
  await page.getByLabel("When time picker").fill("07:00");
  await captureScreen(page, "calendar-reminder-editor");
});

test("invitation", async ({ openPhone }) => {
  const { ana, daniel, meeting } = await createPlans();
  await postMeeting(daniel, getTime(0, 10, 15), { title: "Dentist" });
  const page = await openCalendar(openPhone(daniel, MORNING));
  await getRow(page, "Launch review").click();
  await expect(page.getByText("Organizer")).toBeVisible();
  await captureScreen(page, "calendar-invitation", { allLayouts: true });

  await ana.api.delete(`/meetings/${meeting.id}`);
  await expect(page.getByText("This meeting is off")).toBeVisible();
  await captureScreen(page, "calendar-meeting-gone");
});

test("plans in a chat", async ({ openPhone }) => {
  const { ana, priya, meeting } = await createPlans();
  await postMeeting(priya, getTime(0, 10, 15), { title: "Dentist" });
  const anaPage = await openPhone(ana, MORNING);
  await expect(anaPage.getByText("Up next")).toBeVisible();
  await captureScreen(anaPage, "calendar-up-next");
  await openThread(Promise.resolve(anaPage), "Launch team");
  await expect(anaPage.getByText("No answer")).toBeVisible();
  await captureScreen(anaPage, "calendar-card-owner");
  await chooseMessageAction(getMessage(anaPage, "Final screens"), "Add to-do");
  await captureScreen(anaPage, "calendar-todo-from-message");

  const priyaPage = await openThread(openPhone(priya, MORNING), "Launch team");
  await priyaPage.getByRole("radio", { name: "Going" }).click();
  await captureScreen(priyaPage, "calendar-card-invitee", { allLayouts: true });
  await ana.api.delete(`/meetings/${meeting.id}`);
  await expect(getMessage(priyaPage, "Launch review")).toContainText("Cancelled");
  await captureScreen(priyaPage, "calendar-card-cancelled");
});

test("follow-ups", async ({ openPhone }) => {
  const [ana, daniel, ...others] = await Promise.all([
    createAccount("Ana Rivera"),
    createAccount("Daniel Kim"),
    createAccount("Éric Lambert"),
    createAccount("James Okafor")
  ]);
  const chatId = await createDirectChat(ana, daniel);
  const answered = await postMessage(ana, chatId, "Which trail shall we take?");
  const recipient_ids = [daniel, ...others].map(({ id }) => id);
  const batch = await ana.api.post("/bulk", {
    client_id: randomUUID(),
    recipient_ids,
    body: "Meeting moved"
  });
  await postMessage(daniel, chatId, "The ridge. And noted!");
  const waiting = await postMessage(ana, chatId, "Can you bring the map?");
  await ana.api.post("/follow-ups", { bulk_batch_id: batch.data.id, due_at: getTime(1).toISO() });
  await makeFollowUpsDue(ana);
  await ana.api.post("/follow-ups", { message_id: answered.id, due_at: getTime(0, 14).toISO() });
  await ana.api.post("/follow-ups", { message_id: waiting.id, due_at: getTime(0, 18).toISO() });

  const page = await openCalendar(openPhone(ana, MORNING));
  await expect(getRow(page, "Meeting moved")).toBeVisible();
  await captureScreen(page, "calendar-follow-ups");
  await getRow(page, "Meeting moved").click();
  await captureScreen(page, "calendar-follow-up-bulk", { allLayouts: true });
  await pressButton(page, "Back");
  await getRow(page, "Can you bring").click();
  await captureScreen(page, "calendar-follow-up");
  await getRow(page, "Reminder").click();
  await captureScreen(page, "calendar-quick-times");
  await chooseInDrawer(page, "Choose a time");
  await captureScreen(page, "calendar-custom-time");
});

test("loading, error and empty", async ({ openPhone }) => {
  const page = await openPhone(await createAccount("Ana Rivera"), MORNING);
  const monthUrl = /\/calendar\?/;
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(monthUrl, (route) => failure.then(() => route.abort()));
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
  const prepare = (page: Page) =>
    page.addInitScript(() => localStorage.setItem("preview:notification-permission", "denied"));
  const page = await openCalendar(openPhone(ana, { ...MORNING, prepare }));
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
  const locale = { region: "US", uses24HourClock: false, firstWeekday: 7 };
  await page.evaluate(
    (value) => Object.assign(Reflect.get(window, "deviceFake").locale, value),
    locale
  );
  await openCalendar(page);
  await captureScreen(page, "calendar-long");
  await getRow(page, "Quarterly.*Conference").click();
  await captureScreen(page, "calendar-meeting-long", { allLayouts: true });
});
