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

export const swipeLeft = async (target: Locator): Promise<void> => {
  await target.hover();
  const box = await target.boundingBox();
  if (!box) throw new Error("swipeLeft: target has no bounding box");
  const { mouse } = target.page();
  const [right, middle] = [box.x + box.width - 20, box.y + box.height / 2];
  await mouse.move(right, middle);
  await mouse.down();
  await mouse.move(right - 200, middle, { steps: 8 });
  await mouse.up();
};
