import { enterMailedCode, fillField, pressInDrawer } from "../account/support";
import { captureScreen, createAccount, createEmail, expect, pressButton, test } from "../support";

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
  await captureScreen(page, "auth-forgot-password", { allLayouts: true });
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

test("a code entered offline", async ({ openPhone }) => {
  const page = await openPhone();
  await fillField(page, "Email", createEmail("maya"));
  await pressButton(page, "Send code instead");
  await expect(page.getByText("Preview mail")).toBeVisible();
  await page.context().setOffline(true);
  await fillField(page, "6-digit code", "481516");
  await expect(page.getByText(/Can.t reach server/)).toBeVisible();
  await captureScreen(page, "auth-code-offline");
});
