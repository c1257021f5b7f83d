import { randomUUID } from "node:crypto";
import {
  createAccount,
  createDirectChat,
  createGroupChat,
  expect,
  openTab,
  postMessage,
  pressButton,
  setAppState,
  test
} from "../support";
import {
  chooseMessageAction,
  createAcquaintances,
  getMessage,
  openThread,
  postNotes
} from "../thread/thread-page";
import {
  MORNING,
  chooseInDrawer,
  getNotification,
  getRow,
  getScheduledAlerts,
  getTime,
  makeFollowUpsDue,
  openCalendar,
  pickValue,
  postMeeting
} from "./calendar-page";

test("a message becomes a to-do and a reminder that lead back to it and outlive it", async ({
  openPhone
}) => {
  const { ana, ben, chatId } = await createAcquaintances();
  const request = await postMessage(ben, chatId, "Could you send me the lease?");
  const page = await openThread(openPhone(ana, MORNING), "Ben Okafor");

  await chooseMessageAction(getMessage(page, "send me the lease"), "Add to-do");
  await chooseInDrawer(page, "Today");
  await chooseMessageAction(getMessage(page, "After six, yes"), "Remind me");
  await chooseInDrawer(page, "This evening");
  await pressButton(page, "Back");
  await postNotes(ben, chatId, 25);

  await openCalendar(page);
  await expect(getRow(page, "Could you send me the lease")).toContainText(
    /From your chat with .Ben Okafor/
  );
  await expect.poll(() => getScheduledAlerts(page)).toMatchObject([{ body: "After six, yes" }]);
  await getRow(page, "Open the message for Could you").click();
  await expect(getMessage(page, "send me the lease")).toBeInViewport();

  await ben.api.delete(`/messages/${request.id}`);
  await expect(getMessage(page, "send me the lease")).toBeHidden();
  await pressButton(page, "Back");
  await expect(getRow(page, "Could you send me the lease")).toBeVisible();
});

test("a follow-up is pushed when nobody replies, and a reply settles it", async ({ openPhone }) => {
  const { ana, ben, chatId } = await createAcquaintances();
  await postMessage(ana, chatId, "Did you book the table?");
  const page = await openThread(openPhone(ana, MORNING), "Ben Okafor");

  await chooseMessageAction(getMessage(page, "book the table"), "Remind me if no one replies");
  await chooseInDrawer(page, "In an hour");
  await pressButton(page, "Back");
  await openCalendar(page);
  await expect(getRow(page, "Did you book")).toContainText("Waiting for a reply");

  await setAppState(page, "background");
  await makeFollowUpsDue(ana);
  await getNotification(page, "No reply yet: Did you book the table?").click();
  await setAppState(page, "active");
  await expect(page.getByRole("heading", { name: "No reply yet" })).toBeVisible();

  await postMessage(ben, chatId, "Yes, for seven");
  await expect(page.getByRole("heading", { name: "Replied" })).toBeVisible();
});

test("a bulk follow-up reports who replied and messages only the rest", async ({ openPhone }) => {
  const [ana, ben, ...others] = await Promise.all([
    createAccount("Ana Reyes"),
    createAccount("Ben Okafor"),
    createAccount("Cleo Park"),
    createAccount("Dev Shah")
  ]);
  const recipient_ids = [ben, ...others].map(({ id }) => id);
  await ana.api.post("/bulk", { client_id: randomUUID(), recipient_ids, body: "Lunch?" });
  const page = await openPhone(ana, MORNING);
  await openTab(page, "Contacts");
  await pressButton(page, "Bulk messages");
  await getRow(page, "Lunch").click();

  await pressButton(page, "Remind me if anyone doesn’t reply");
  await chooseInDrawer(page, "This evening");
  await postMessage(ben, await createDirectChat(ben, ana), "Count me in");
  await setAppState(page, "background");
  await makeFollowUpsDue(ana);
  await getNotification(page, "1 of 3 replied: Lunch?").click();
  await setAppState(page, "active");

  await pressButton(page, "Message the other 2");
  await page.getByRole("textbox", { name: "Message" }).fill("Still up for lunch?");
  const [request] = await Promise.all([
    page.waitForRequest((each) => each.method() === "POST" && each.url().endsWith("/bulk")),
    getRow(page, "Send").click()
  ]);
  expect(request.postDataJSON().recipient_ids.sort()).toEqual(others.map(({ id }) => id).sort());
});

test("a shared meeting is answered, moved and cancelled across two time zones", async ({
  openPhone
}) => {
  const [ana, ben, cleo] = await Promise.all([
    createAccount("Ana Reyes"),
    createAccount("Ben Okafor"),
    createAccount("Cleo Park")
  ]);
  await createGroupChat(ana, "Launch team", [ben, cleo]);
  await postMeeting(ben, getTime(0, 15), { title: "Dentist" });
  const benZone = "Asia/Kathmandu";
  const formatForBen = (hour: number) => getTime(0, hour).setZone(benZone).toFormat("H:mm");
  const anaPage = await openThread(openPhone(ana, MORNING), "Launch team");
  const benPage = await openThread(openPhone(ben, { timezoneId: benZone }), "Launch team");

  await pressButton(anaPage, "Schedule a meeting");
  await anaPage.getByRole("textbox", { name: "Title" }).fill("Launch review");
  await pickValue(anaPage, "Starts time", "15:00");
  await anaPage.getByRole("switch", { name: "Invite this chat" }).click();
  await anaPage.getByRole("textbox", { name: "Notes" }).fill("Ask for a raise");
  await pressButton(anaPage, "Save");

  const benCard = getMessage(benPage, "Launch review");
  const anaCard = getMessage(anaPage, "Launch review");
  await expect(benCard).toContainText(formatForBen(15));
  await expect(benCard).toContainText("Overlaps with “Dentist”");
  await benCard.getByRole("radio", { name: "Going" }).click();
  await expect(anaCard).toContainText(/Going: You, .Ben.No answer: .Cleo/);
  await expect(anaCard).not.toContainText("Dentist");
  await getRow(benPage, "Next meeting: Launch review").click();
  await expect(benPage.getByText("Organizer")).toBeVisible();
  await expect(benPage.getByText("Ask for a raise")).toBeHidden();
  expect(await getScheduledAlerts(benPage)).toEqual([]);

  await setAppState(benPage, "background");
  await pressButton(anaPage, "Edit meeting");
  await pickValue(anaPage, "Starts time", "17:00");
  await pressButton(anaPage, "Save");
  await expect(getNotification(benPage, "Launch review: Moved to")).toContainText(formatForBen(17));

  await getRow(anaPage, "Next meeting: Launch review").click();
  await pressButton(anaPage, "Cancel meeting");
  await chooseInDrawer(anaPage, "Cancel meeting");
  await expect(getNotification(benPage, "Launch review: Cancelled")).toBeVisible();
  await expect(anaCard).toContainText("Cancelled");
  await setAppState(benPage, "active");
  await expect(benPage.getByText("This meeting is off")).toBeVisible();
});
