import type { FileChooser, Locator, Page } from "@playwright/test";
import { expect, openTab, pressButton, setAppState } from "../support";

export const getPersonRow = (page: Page, name: string): Locator =>
  page.getByRole("button", { name: new RegExp(`^${name}( |$)`) });

export const checkContacts = async (page: Page, names: string[]): Promise<void> => {
  for (const name of names) await page.getByRole("checkbox", { name }).click();
};

export const createGroupFromSelection = async (page: Page, name: string): Promise<void> => {
  await pressButton(page, "Add to group");
  await pressButton(page, "New group");
  await page.getByLabel("Group name").fill(name);
  await pressButton(page, "Create group");
};

export const searchContacts = (page: Page, query: string): Promise<void> =>
  page.getByRole("searchbox", { name: "Search by name or phone" }).fill(query);

/** Presses the button whose accessible name contains `text`. */
export const pressRow = (page: Page, text: string): Promise<void> =>
  page.getByRole("button", { name: text }).click();

export const closeDrawer = async (page: Page): Promise<void> => {
  await page.getByRole("button", { name: "Close drawer" }).click({ position: { x: 20, y: 20 } });
  await expect(page.getByRole("dialog")).toBeHidden();
};

export const openContacts = async (phone: Promise<Page>): Promise<Page> => {
  const page = await phone;
  await openTab(page, "Contacts");
  return page;
};

/** Returning to the foreground makes the app read the address book again. */
export const returnToForeground = async (page: Page): Promise<void> => {
  await setAppState(page, "background");
  await setAppState(page, "active");
};

export const importFile = async (page: Page, file: Parameters<FileChooser["setFiles"]>[0]) => {
  const fileChooser = page.waitForEvent("filechooser");
  await pressRow(page, "Import from a file");
  await (await fileChooser).setFiles(file);
};
