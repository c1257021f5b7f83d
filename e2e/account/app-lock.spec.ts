import type { Page } from "@playwright/test";
import {
  createAccount,
  createDirectChat,
  expect,
  openChat,
  postMessage,
  pressButton,
  setAppState,
  test
} from "../support";
import { enableAppLock, enterPin } from "./support";

const PIN = "2580";

const leaveAndReturn = async (page: Page) => {
  await setAppState(page, "background");
  await setAppState(page, "active");
};

test("the lock shows on return, and five wrong PINs block input for 30 s", async ({
  openPhone
}) => {
  const page = await openPhone(await createAccount("Maya Chen"), {
    prepare: (phone) => phone.clock.install()
  });
  await pressButton(page, "Settings");
  await enableAppLock(page, PIN);

  await leaveAndReturn(page);
  await expect(page.getByRole("heading", { name: "Kithline is locked" })).toBeVisible();
  await expect(page.getByRole("heading", { name: "Settings" })).toBeHidden();

  for (let attempt = 0; attempt < 5; attempt += 1) await enterPin(page, "1111");
  await expect(page.getByRole("timer")).toHaveText(/Try again in (30|2\d) seconds/);
  await expect(page.getByRole("button", { name: "1", exact: true })).toBeDisabled();

  await page.clock.fastForward(30_000);
  await enterPin(page, PIN);
  await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();
});

test("unlocking returns to the same chat with the typed text intact", async ({ openPhone }) => {
  const [maya, omar] = await Promise.all([
    createAccount("Maya Chen"),
    createAccount("Omar Haddad")
  ]);
  await postMessage(maya, await createDirectChat(maya, omar), "Lunch tomorrow?");
  const page = await openPhone(maya);
  await pressButton(page, "Settings");
  await enableAppLock(page, PIN);
  await pressButton(page, "Back");
  await openChat(page, "Omar Haddad");
  await page.getByRole("textbox").fill("Or maybe dinn");

  await leaveAndReturn(page);
  await expect(page.getByRole("textbox")).toHaveCount(0);
  await enterPin(page, PIN);

  await expect(page.getByRole("textbox")).toHaveValue("Or maybe dinn");
});
