import type { Locator, Page } from "@playwright/test";
import {
  createAccount,
  createDirectChat,
  expect,
  openChat,
  postMessage,
  pressButton,
  pressLong,
  type Account
} from "../support";

export const getComposer = (page: Page): Locator =>
  page.getByRole("textbox", { name: "Message", exact: true });

/** Finds a row by its own text. A quote of that text in another row does not match. */
export const getMessage = (page: Page, text: string): Locator =>
  page.getByRole("article").filter({
    has: page.getByText(text),
    hasNot: page.getByRole("button", { name: /^Reply to/ }).getByText(text)
  });

export const getTick = (message: Locator, name: string): Locator =>
  message.getByRole("img", { name, exact: true });

export const sendText = async (page: Page, text: string): Promise<void> => {
  await getComposer(page).fill(text);
  await pressButton(page, "Send");
};

export const pressDrawerButton = (page: Page, name: string): Promise<void> =>
  page.getByRole("dialog").getByRole("button", { name, exact: true }).click();

export const chooseMessageAction = async (message: Locator, action: string): Promise<void> => {
  await pressLong(message);
  await pressDrawerButton(message.page(), action);
};

export const scrollMessages = async (page: Page, deltaY: number): Promise<void> => {
  await page.getByRole("region", { name: "Messages" }).hover();
  await page.mouse.wheel(0, deltaY);
};

/** Posts "Note 1." to "Note <count>." in order. */
export const postNotes = async (sender: Account, chatId: string, count: number): Promise<void> => {
  for (let number = 1; number <= count; number += 1) {
    await postMessage(sender, chatId, `Note ${number}.`);
  }
};

/** Ana and Ben, with a direct chat in which both have written. */
export const createAcquaintances = async () => {
  const [ana, ben] = await Promise.all([createAccount("Ana Reyes"), createAccount("Ben Okafor")]);
  const chatId = await createDirectChat(ana, ben);
  await postMessage(ana, chatId, "Are you free on Friday?");
  await postMessage(ben, chatId, "After six, yes");
  return { ana, ben, chatId };
};

export const openThread = async (phone: Promise<Page>, title: string): Promise<Page> => {
  const page = await phone;
  await openChat(page, title);
  await expect(page.getByRole("region", { name: "Messages" })).toBeVisible();
  return page;
};
