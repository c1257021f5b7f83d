import type { Page } from "@playwright/test";
import { postCall } from "../calls/support";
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
import { getMessage } from "../thread/thread-page";
import { enableAppLock, enterPin, leaveAndReturn } from "./support";

const PIN = "2580";

const createChat = async () => {
  const [maya, omar] = await Promise.all([
    createAccount("Maya Chen"),
    createAccount("Omar Haddad")
  ]);
  const chatId = await createDirectChat(maya, omar);
  await postMessage(maya, chatId, "Lunch tomorrow?");
  return { maya, omar, chatId };
};

const enableAppLockFromChats = async (page: Page) => {
  await pressButton(page, "Settings");
  await enableAppLock(page, PIN);
  await pressButton(page, "Back");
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
  const { maya } = await createChat();
  const page = await openPhone(maya);
  await enableAppLockFromChats(page);
  await openChat(page, "Omar Haddad");
  await page.getByRole("textbox").fill("Or maybe dinn");

  await leaveAndReturn(page);
  await expect(page.getByRole("textbox")).toHaveCount(0);
  await enterPin(page, PIN);

  await expect(page.getByRole("textbox")).toHaveValue("Or maybe dinn");
});

test("with the lock on, a push has no text and its tap leads to the lock first", async ({
  openPhone
}) => {
  const { maya, omar, chatId } = await createChat();
  const page = await openPhone(maya);
  const deviceUpdate = page.waitForResponse(
    (response) => response.request().postData()?.includes('"hide_previews":true') ?? false
  );
  await enableAppLockFromChats(page);
  await deviceUpdate;
  await setAppState(page, "background");

  await postMessage(omar, chatId, "The door code is 4471");
  const banner = page.getByRole("button", { name: /^Notification:/ });
  await expect(banner).toHaveAccessibleName("Notification: Kithline: New message");
  await banner.click();
  await setAppState(page, "active");

  await enterPin(page, PIN);
  await expect(getMessage(page, "The door code is 4471")).toBeVisible();
});

test("a call is answered while locked, and ends at the lock", async ({ openPhone }) => {
  const { maya, omar, chatId } = await createChat();
  const page = await openPhone(maya);
  await enableAppLockFromChats(page);
  await leaveAndReturn(page);

  await postCall(omar, chatId);
  await pressButton(page, "Accept");
  await expect(page.getByRole("tab")).toHaveCount(0);
  await pressButton(page, "Hang up");

  await expect(page.getByRole("heading", { name: "Kithline is locked" })).toBeVisible();
});
