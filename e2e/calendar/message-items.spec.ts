import { expect, postMessage, pressButton, test } from "../support";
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
  getRow,
  getScheduledAlerts,
  openCalendar,
  type OpenPhone
} from "./calendar-page";

const REQUEST_TEXT = "Could you send me the lease?";

/** Ana's thread with Ben, after she has added his request as a to-do for today. */
const addTodoFromMessage = async (openPhone: OpenPhone) => {
  const { ana, ben, chatId } = await createAcquaintances();
  const request = await postMessage(ben, chatId, REQUEST_TEXT);
  const page = await openThread(openPhone(ana, MORNING), "Ben Okafor");
  await chooseMessageAction(getMessage(page, REQUEST_TEXT), "Add to-do");
  await chooseInDrawer(page, "Today");
  return { page, ben, chatId, request };
};

test("a to-do from a message opens the thread at that message", async ({ openPhone }) => {
  const { page, ben, chatId } = await addTodoFromMessage(openPhone);
  await pressButton(page, "Back");
  await postNotes(ben, chatId, 25);
  await openCalendar(page);

  await getRow(page, "Open the message for Could you").click();

  await expect(getMessage(page, REQUEST_TEXT)).toBeInViewport();
});

test("a to-do keeps its title and chat when its message is deleted", async ({ openPhone }) => {
  const { page, ben, request } = await addTodoFromMessage(openPhone);

  await ben.api.delete(`/messages/${request.id}`);
  await expect(getMessage(page, REQUEST_TEXT)).toBeHidden();

  await pressButton(page, "Back");
  await openCalendar(page);
  await expect(getRow(page, "Could you send me the lease")).toContainText(
    /From your chat with .Ben Okafor/
  );
});

test("a reminder from a message schedules an alert with its text", async ({ openPhone }) => {
  const { ana } = await createAcquaintances();
  const page = await openThread(openPhone(ana, MORNING), "Ben Okafor");

  await chooseMessageAction(getMessage(page, "After six, yes"), "Remind me");
  await chooseInDrawer(page, "This evening");

  await expect.poll(() => getScheduledAlerts(page)).toMatchObject([{ body: "After six, yes" }]);
});
