import type { Route } from "@playwright/test";
import axios from "axios";
import {
  enableAppLock,
  enterMailedCode,
  enterPin,
  fillField,
  pressInDrawer
} from "../account/support";
import {
  captureScreen,
  createAccount,
  createEmail,
  expect,
  pressButton,
  SERVER_URL,
  setAppState,
  test
} from "../support";

test("sign-in", async ({ openPhone }) => {
  const page = await openPhone();
  await expect(page.getByText("Welcome to Kithline")).toBeVisible();
  await captureScreen(page, "auth-sign-in", { allLayouts: true });

  await pressButton(page, "Sign in");
  await captureScreen(page, "auth-sign-in-invalid");

  await fillField(page, "Email", "maya@example.com");
  await fillField(page, "Password", "correct horse");
  await page.context().setOffline(true);
  await pressButton(page, "Sign in");
  await expect(page.getByText("Can't reach server")).toBeVisible();
  await captureScreen(page, "auth-sign-in-unreachable");

  await page.context().setOffline(false);
  await pressButton(page, "Forgot password?");
  await captureScreen(page, "auth-forgot-password");
});

test("sign-up", async ({ openPhone }) => {
  const email = createEmail("maya");
  const page = await openPhone();
  await pressButton(page, "Create an account");
  await fillField(page, "Email", email);
  await fillField(page, "Choose a password", "correct horse battery");
  await captureScreen(page, "auth-sign-up", { allLayouts: true });

  await pressButton(page, "Continue");
  await fillField(page, "6-digit code", "481");
  await captureScreen(page, "auth-code", { allLayouts: true });
  await fillField(page, "6-digit code", "000000");
  await expect(page.getByText("That code is wrong")).toBeVisible();
  await captureScreen(page, "auth-code-wrong");

  await enterMailedCode(page, email);
  await expect(page.getByText("Set up your profile")).toBeVisible();
  await captureScreen(page, "auth-profile-setup", { allLayouts: true });
  await pressButton(page, "Add photo");
  await captureScreen(page, "auth-profile-photo-menu");
  await pressInDrawer(page, "Take a photo");
  await fillField(page, "Name", "Maya Alexandra Chen-Fitzgerald of Northumberland");
  await fillField(page, "Phone (optional)", "555");
  await pressButton(page, "Start chatting");
  await captureScreen(page, "auth-profile-setup-invalid");
});

test("sign-up with a registered email", async ({ openPhone }) => {
  const { email } = await createAccount("Maya Chen");
  const page = await openPhone();
  await pressButton(page, "Create an account");
  await fillField(page, "Email", email);
  await fillField(page, "Choose a password", "correct horse battery");
  await pressButton(page, "Continue");
  await enterMailedCode(page, email);
  await expect(page.getByText("already has an account")).toBeVisible();
  await captureScreen(page, "auth-code-email-taken");
});

test("settings", async ({ openPhone }) => {
  const page = await openPhone(await createAccount("Maya Chen"));
  await pressButton(page, "Settings");
  await captureScreen(page, "settings", { allLayouts: true });

  await page.getByRole("button", { name: "Edit profile" }).click();
  await fillField(page, "Phone (optional)", "202 555 0199");
  await captureScreen(page, "settings-edit-profile");
  await pressButton(page, "Back");
  await captureScreen(page, "settings-discard-changes");
  await pressInDrawer(page, "Discard");

  await pressButton(page, "Sign out");
  await captureScreen(page, "settings-sign-out");
  await pressInDrawer(page, "Cancel");

  await pressButton(page, "Delete account");
  await captureScreen(page, "settings-delete-account", { allLayouts: true });
  await pressButton(page, "Delete my account");
  await captureScreen(page, "settings-delete-account-confirmation");
  await pressInDrawer(page, "Keep my account");
  await pressButton(page, "Back");

  await pressButton(page, "Change password");
  await fillField(page, "Current password", "not my password");
  await fillField(page, "New password", "a brand new password");
  await pressButton(page, "Save password");
  await expect(page.getByText("isn’t your current password")).toBeVisible();
  await captureScreen(page, "settings-change-password");
});

test("settings with notifications refused", async ({ openPhone }) => {
  const page = await openPhone(await createAccount("Maya Chen"), {
    prepare: (phone) =>
      phone.addInitScript(() => localStorage.setItem("preview:notification-permission", "denied"))
  });
  await pressButton(page, "Settings");
  await captureScreen(page, "settings-notifications-refused");
});

test("devices", async ({ openPhone }) => {
  const account = await createAccount("Maya Chen");
  await account.api.put("/devices/current", { platform: "ios", name: "iPhone 16 Pro" });
  const { email, password } = account;
  const { data } = await axios.post(`${SERVER_URL}/auth/login`, { email, password });
  await account.api.put(
    "/devices/current",
    { platform: "android", name: "Samsung Galaxy S25 Ultra Enterprise Edition" },
    { headers: { Authorization: `Bearer ${data.access_token}` } }
  );
  const page = await openPhone(account);
  await pressButton(page, "Settings");

  const pendingRequest = new Promise<Route>((resolve) => page.route("**/devices", resolve));
  await pressButton(page, "Devices");
  await captureScreen(page, "settings-devices-loading");

  await (await pendingRequest).abort();
  await expect(page.getByText("Couldn’t load your devices")).toBeVisible();
  await captureScreen(page, "settings-devices-error");

  await page.unroute("**/devices");
  await pressButton(page, "Try again");
  await expect(page.getByText("iPhone 16 Pro")).toBeVisible();
  await captureScreen(page, "settings-devices", { allLayouts: true });
});

test("app lock", async ({ openPhone }) => {
  const page = await openPhone(await createAccount("Maya Chen"));
  await pressButton(page, "Settings");
  await page.getByRole("switch", { name: "App lock" }).click();
  await enterPin(page, "25801");
  await captureScreen(page, "lock-choose-pin", { allLayouts: true });
  await pressButton(page, "Back");
  await enableAppLock(page, "2580");
  await captureScreen(page, "settings-lock-on");
  await page.getByRole("button", { name: /^Lock after/ }).click();
  await captureScreen(page, "settings-lock-timeout");

  await page.evaluate(() =>
    Object.assign(window.deviceFake, { biometricKind: "face", isBiometricMatch: false })
  );
  await setAppState(page, "background");
  await setAppState(page, "active");
  await captureScreen(page, "lock", { allLayouts: true });
  await enterPin(page, "1111");
  await captureScreen(page, "lock-wrong-pin");
  await pressButton(page, "Forgot PIN?");
  await captureScreen(page, "lock-forgot-pin");
  await pressInDrawer(page, "Cancel");
  for (let attempt = 1; attempt < 5; attempt += 1) await enterPin(page, "1111");
  await captureScreen(page, "lock-blocked");
});

// The preview has no inactive state. A lock turned on outside the foreground shows the same cover.
test("app switcher cover", async ({ openPhone }) => {
  const page = await openPhone(await createAccount("Maya Chen"));
  await pressButton(page, "Settings");
  await page.getByRole("switch", { name: "App lock" }).click();
  await enterPin(page, "2580");
  await pressButton(page, "Continue");
  await setAppState(page, "background");
  await enterPin(page, "2580");
  await expect(page.getByRole("heading")).toHaveCount(0);
  await captureScreen(page, "lock-app-switcher");
});

test("recovery from a render error", async ({ openPhone }) => {
  const page = await openPhone(await createAccount("Maya Chen"));
  await page.route("**/devices", (route) => route.fulfill({ json: { items: [null] } }));
  await pressButton(page, "Settings");
  await pressButton(page, "Devices");
  await expect(page.getByRole("heading", { name: "Something went wrong" })).toBeVisible();
  await captureScreen(page, "render-error", { allLayouts: true });

  await pressButton(page, "Try again");
  await expect(page.getByRole("tab", { name: "Chats" })).toBeVisible();
});
