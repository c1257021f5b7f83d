import { expect, type Locator, type Page } from "@playwright/test";

export const signIn = async (
  page: Page,
  credentials: { email: string; password: string }
): Promise<void> => {
  await page.getByLabel("Email", { exact: true }).fill(credentials.email);
  await page.getByLabel("Password", { exact: true }).fill(credentials.password);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
  await expect(page.getByRole("tab", { name: "Chats" })).toBeVisible();
};

export const openTab = (
  page: Page,
  name: "Chats" | "Calls" | "Contacts" | "Calendar"
): Promise<void> => page.getByRole("tab", { name }).click();

export const pressButton = (page: Page, name: string): Promise<void> =>
  page.getByRole("button", { name, exact: true }).click();

export const pressLong = (target: Locator): Promise<void> => target.click({ delay: 700 });

/** The preview derives the app's foreground state from the document's visibility. */
export const setAppState = (page: Page, state: "active" | "background"): Promise<void> =>
  page.evaluate(
    (visibilityState) => {
      Object.defineProperty(document, "visibilityState", {
        value: visibilityState,
        configurable: true
      });
      document.dispatchEvent(new Event("visibilitychange"));
    },
    state === "active" ? "visible" : "hidden"
  );
