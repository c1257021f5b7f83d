import type { Locator, Page } from "@playwright/test";
import { openChat } from "../support";

export const getPeopleSearchField = (page: Page): Locator =>
  page.getByRole("searchbox", { name: "Name, email or phone number" });

export const openChatInfo = async (page: Page, title: string): Promise<void> => {
  await openChat(page, title);
  await page.getByRole("button", { name: "Chat info:" }).click();
};
