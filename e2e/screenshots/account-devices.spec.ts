import type { Route } from "@playwright/test";
import axios from "axios";
import { pressInDrawer } from "../account/support";
import { captureScreen, createAccount, expect, pressButton, SERVER_URL, test } from "../support";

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

  await pressButton(page, "Sign out iPhone 16 Pro");
  await captureScreen(page, "settings-devices-sign-out");
});

test("no other devices", async ({ openPhone }) => {
  const page = await openPhone(await createAccount("Maya Chen"));
  await pressButton(page, "Settings");
  await pressButton(page, "Devices");
  await page.getByRole("button", { name: /^Sign out ./ }).click();
  await pressInDrawer(page, "Sign out");
  await expect(page.getByText("You aren’t signed in anywhere else")).toBeVisible();
  await captureScreen(page, "settings-devices-empty");
});
