import type { Page } from "@playwright/test";
import { expect, getLatestCode, pressButton, setAppState } from "../support";

/** Pages lower in the stack stay in the document, so fields are found by role, which skips them. */
export const fillField = (page: Page, name: string, text: string): Promise<void> =>
  page.getByRole("textbox", { name, exact: true }).fill(text);

export const enterMailedCode = async (page: Page, email: string): Promise<void> => {
  await expect.poll(() => getLatestCode(email)).toBeDefined();
  await fillField(page, "6-digit code", String(await getLatestCode(email)));
};

export const pressInDrawer = (page: Page, name: string): Promise<void> =>
  page.getByRole("dialog").getByRole("button", { name, exact: true }).click();

export const enterPin = async (page: Page, pin: string): Promise<void> => {
  await expect(page.getByRole("img", { name: "0 digits entered" })).toBeVisible();
  for (const digit of pin) await pressButton(page, digit);
};

/** Starts and ends on Settings. */
export const enableAppLock = async (page: Page, pin: string): Promise<void> => {
  await page.getByRole("switch", { name: "App lock" }).click();
  await enterPin(page, pin);
  await pressButton(page, "Continue");
  await enterPin(page, pin);
  await page.getByRole("button", { name: /^Lock after/ }).click();
  await page.getByRole("radio", { name: "Immediately" }).click();
};

export const leaveAndReturn = async (page: Page): Promise<void> => {
  await setAppState(page, "background");
  await setAppState(page, "active");
};

/** Options for `openPhone`. */
export const withNotificationPermission = (permission: "undetermined" | "denied") => ({
  prepare: (page: Page) =>
    page.addInitScript(
      (value) => localStorage.setItem("preview:notification-permission", value),
      permission
    )
});

export const signOut = async (page: Page): Promise<void> => {
  await pressButton(page, "Settings");
  await pressButton(page, "Sign out");
  await pressInDrawer(page, "Sign out");
  await expect(page.getByRole("heading", { name: "Welcome to Kithline" })).toBeVisible();
};
