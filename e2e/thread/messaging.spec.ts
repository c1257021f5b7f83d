import { expect, openChat, postMessage, pressButton, test } from "../support";
import {
  chooseMessageAction,
  createAcquaintances,
  getComposer,
  getMessage,
  getTick,
  openThread,
  pressDrawerButton,
  sendText
} from "./thread-page";

test("a message appears on the other phone, and its tick moves from sent to read", async ({
  openPhone
}) => {
  const { ana, ben } = await createAcquaintances();
  const anaPage = await openThread(openPhone(ana), ben.name);

  await sendText(anaPage, "hi");
  const message = anaPage.getByRole("article").filter({ has: anaPage.getByText(/^hi$/) });
  await expect(getTick(message, "Sent")).toBeVisible();

  const benPage = await openPhone(ben);
  await expect(getTick(message, "Delivered")).toBeVisible();

  await openChat(benPage, ana.name);
  await expect(getTick(message, "Read")).toBeVisible();

  await sendText(anaPage, "See you then");
  await expect(getMessage(benPage, "See you then")).toBeVisible({ timeout: 2_000 });
});

test("the other person sees the typing indicator until the message arrives", async ({
  openPhone
}) => {
  const { ana, ben } = await createAcquaintances();
  const anaPage = await openThread(openPhone(ana), ben.name);
  const benPage = await openThread(openPhone(ben), ana.name);

  await getComposer(anaPage).fill("Seven works");
  await expect(benPage.getByText(/Ana. is typing/)).toBeVisible();

  await pressButton(anaPage, "Send");
  await expect(getMessage(benPage, "Seven works")).toBeVisible();
  await expect(benPage.getByText(/is typing/)).toBeHidden();
});

test("a draft survives a restart and can then be sent", async ({ openPhone }) => {
  const { ana, ben } = await createAcquaintances();
  const anaPage = await openThread(openPhone(ana), ben.name);
  const benPage = await openThread(openPhone(ben), ana.name);

  await getComposer(anaPage).fill("About the lease");
  await anaPage.waitForFunction(() => JSON.stringify(localStorage).includes("About the lease"));
  await anaPage.reload();
  await expect(anaPage.getByText("Draft:")).toBeVisible();
  await openChat(anaPage, ben.name);
  await pressButton(anaPage, "Send");

  await expect(getMessage(benPage, "About the lease")).toBeVisible();
});

test("an edit and then a deletion reach the other phone", async ({ openPhone }) => {
  const { ana, ben, chatId } = await createAcquaintances();
  await postMessage(ana, chatId, "Table for two");
  const anaPage = await openThread(openPhone(ana), ben.name);
  const benPage = await openThread(openPhone(ben), ana.name);

  await chooseMessageAction(getMessage(anaPage, "Table for two"), "Edit");
  await anaPage.getByRole("textbox", { name: "Edited message" }).fill("Table for four");
  await pressButton(anaPage, "Save");
  await expect(getMessage(benPage, "Table for four (edited)")).toBeVisible();

  await chooseMessageAction(getMessage(anaPage, "Table for four"), "Delete for everyone");
  await expect(anaPage.getByText("Delete this message?")).toBeVisible();
  await pressDrawerButton(anaPage, "Delete for everyone");
  await expect(getMessage(benPage, "Message deleted")).toBeVisible();
  await expect(getMessage(benPage, "Table for")).toBeHidden();
});
