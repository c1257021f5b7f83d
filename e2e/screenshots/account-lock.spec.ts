import { enableAppLock, enterPin, leaveAndReturn, pressInDrawer } from "../account/support";
import { captureScreen, createAccount, expect, pressButton, setAppState, test } from "../support";

test("choosing a PIN", async ({ openPhone }) => {
  const page = await openPhone(await createAccount("Maya Chen"));
  await pressButton(page, "Settings");
  await page.getByRole("switch", { name: "App lock" }).click();
  await enterPin(page, "25801");
  await captureScreen(page, "lock-choose-pin", { allLayouts: true });

  await pressButton(page, "Continue");
  await captureScreen(page, "lock-confirm-pin");

  await enterPin(page, "11111");
  await expect(page.getByText("didn’t match")).toBeVisible();
  await captureScreen(page, "lock-pin-mismatch");
});

test("lock settings", async ({ openPhone }) => {
  const page = await openPhone(await createAccount("Maya Chen"));
  await pressButton(page, "Settings");
  await enableAppLock(page, "2580");
  await captureScreen(page, "settings-lock-on", { allLayouts: true });

  await pressButton(page, "Change PIN");
  await captureScreen(page, "lock-change-pin");

  await pressButton(page, "Back");
  await page.getByRole("button", { name: /^Lock after/ }).click();
  await captureScreen(page, "settings-lock-timeout");
});

test("locked", async ({ openPhone }) => {
  const page = await openPhone(await createAccount("Maya Chen"));
  await pressButton(page, "Settings");
  await enableAppLock(page, "2580");
  await page.evaluate(() =>
    Object.assign(window.deviceFake, { biometricKind: "face", isBiometricMatch: false })
  );
  await leaveAndReturn(page);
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
