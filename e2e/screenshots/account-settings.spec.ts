import {
  enterMailedCode,
  fillField,
  pressInDrawer,
  withNotificationPermission
} from "../account/support";
import { createChatPartners } from "../calls/support";
import {
  captureScreen,
  createAccount,
  createEmail,
  expect,
  openChat,
  pressButton,
  test
} from "../support";
import { sendText } from "../thread/thread-page";

const LONG_NAME = "Maximiliana Featherstonehaugh-Montgomery";

test("settings", async ({ openPhone }) => {
  const page = await openPhone(await createAccount("Maya Chen"));
  await pressButton(page, "Settings");
  await captureScreen(page, "settings", { allLayouts: true });

  await pressButton(page, "Sign out");
  await captureScreen(page, "settings-sign-out");
});

test("settings with a long name and notifications refused", async ({ openPhone }) => {
  const page = await openPhone(
    await createAccount(LONG_NAME),
    withNotificationPermission("denied")
  );
  await pressButton(page, "Settings");
  await captureScreen(page, "settings-notifications-refused", { allLayouts: true });
});

test("sign-out with an unsent message", async ({ openPhone }) => {
  const page = await openPhone((await createChatPartners()).ana);
  await openChat(page, "Ben");
  await page.context().setOffline(true);
  await sendText(page, "On my way");
  await pressButton(page, "Back");
  await pressButton(page, "Settings");
  await pressButton(page, "Sign out");
  await expect(page.getByText("hasn’t been sent")).toBeVisible();
  await captureScreen(page, "settings-sign-out-unsent", { allLayouts: true });
});

test("edit profile", async ({ openPhone }) => {
  const page = await openPhone(await createAccount("Maya Chen"));
  await pressButton(page, "Settings");
  await page.getByRole("button", { name: "Edit profile" }).click();
  await fillField(page, "Phone (optional)", "202 555 0199");
  await captureScreen(page, "settings-edit-profile", { allLayouts: true });

  await page.context().setOffline(true);
  await pressButton(page, "Save");
  await expect(page.getByText(/Can.t reach server/)).toBeVisible();
  await captureScreen(page, "settings-edit-profile-offline");

  await pressButton(page, "Back");
  await captureScreen(page, "settings-discard-changes");
});

test("change password", async ({ openPhone }) => {
  const page = await openPhone(await createAccount("Maya Chen"));
  await pressButton(page, "Settings");
  await pressButton(page, "Change password");
  await captureScreen(page, "settings-change-password", { allLayouts: true });

  await fillField(page, "Current password", "not my password");
  await fillField(page, "New password", "a brand new password");
  await pressButton(page, "Save password");
  await expect(page.getByText("isn’t your current password")).toBeVisible();
  await captureScreen(page, "settings-change-password-wrong");
});

test("set a first password", async ({ openPhone }) => {
  const email = createEmail("maya");
  const page = await openPhone();
  await fillField(page, "Email", email);
  await pressButton(page, "Send code instead");
  await enterMailedCode(page, email);
  await fillField(page, "Name", "Maya Chen");
  await pressButton(page, "Start chatting");
  await pressButton(page, "Settings");
  await pressButton(page, "Set a password");
  await captureScreen(page, "settings-set-password");
});

test("delete account", async ({ openPhone }) => {
  const page = await openPhone(await createAccount("Maya Chen"));
  await pressButton(page, "Settings");
  await pressButton(page, "Delete account");
  await captureScreen(page, "settings-delete-account", { allLayouts: true });

  await pressButton(page, "Delete my account");
  await captureScreen(page, "settings-delete-account-confirmation");

  await page.context().setOffline(true);
  await pressInDrawer(page, "Delete forever");
  await expect(page.getByText(/Can.t reach server/)).toBeVisible();
  await captureScreen(page, "settings-delete-account-offline");
});
