import { randomUUID } from "node:crypto";
import {
  createAccount,
  createDirectChat,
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
  openThread
} from "../thread/thread-page";
import {
  MORNING,
  backdateFollowUps,
  chooseInDrawer,
  getNotification,
  getRow,
  openCalendar,
  type OpenPhone
} from "./calendar-page";

/** Ana's calendar, after she has asked Ben a question and set a follow-up on it. */
const setFollowUp = async (openPhone: OpenPhone) => {
  const { ana, ben, chatId } = await createAcquaintances();
  await postMessage(ana, chatId, "Did you book the table?");
  const page = await openThread(openPhone(ana, MORNING), "Ben Okafor");
  await chooseMessageAction(getMessage(page, "book the table"), "Remind me if no one replies");
  await chooseInDrawer(page, "In an hour");
  await pressButton(page, "Back");
  await openCalendar(page);
  await expect(getRow(page, "Did you book")).toContainText("Waiting for a reply");
  return { page, ana, ben, chatId };
};

test("a follow-up is pushed when nobody replies", async ({ openPhone }) => {
  const { page, ana } = await setFollowUp(openPhone);
  await setAppState(page, "background");

  await backdateFollowUps(ana);
  await getNotification(page, "No reply yet: Did you book the table?").click();
  await setAppState(page, "active");

  await expect(page.getByRole("heading", { name: "No reply yet" })).toBeVisible();
});

test("a reply settles a follow-up", async ({ openPhone }) => {
  const { page, ben, chatId } = await setFollowUp(openPhone);

  await postMessage(ben, chatId, "Yes, for seven");

  await expect(getRow(page, "Did you book")).toContainText("Replied");
});

test("a bulk follow-up leads to a message for only those who have not replied", async ({
  openPhone
}) => {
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
  await backdateFollowUps(ana);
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
