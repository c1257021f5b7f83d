import type { Page } from "@playwright/test";
import {
  createAccount,
  createDirectChat,
  expect,
  getChatRow,
  openChat,
  openTab,
  postMessage,
  pressButton,
  test
} from "../support";
import { pressInDrawer } from "./support";

const DARK_TEXT_COLOR = "rgb(250, 250, 250)";

const expectDarkTab = async (page: Page, name: "Chats" | "Calls" | "Contacts" | "Calendar") => {
  await openTab(page, name);
  await expect(page.getByRole("heading", { name, exact: true })).toHaveCSS(
    "color",
    DARK_TEXT_COLOR
  );
};

test("the dark theme redraws every tab and persists after a restart", async ({ openPhone }) => {
  const page = await openPhone(await createAccount("Maya Chen"), { colorScheme: "light" });

  await pressButton(page, "Settings");
  await page.getByRole("radio", { name: "Dark" }).click();
  await pressButton(page, "Back");

  for (const tab of ["Chats", "Calls", "Contacts", "Calendar"] as const)
    await expectDarkTab(page, tab);
  await page.reload();
  await expectDarkTab(page, "Chats");
});

test("a new profile photo reaches the server", async ({ openPhone }) => {
  const account = await createAccount("Maya Chen");
  const page = await openPhone(account);

  await pressButton(page, "Settings");
  await page.getByRole("button", { name: "Edit profile" }).click();
  await pressButton(page, "Add photo");
  await pressInDrawer(page, "Take a photo");
  await pressButton(page, "Save");

  await expect(page.getByText("Profile saved")).toBeVisible();
  expect((await account.api.get("/profile")).data.avatar_path).toMatch(/^avatars\//);
});

test("a phone that is signed out remotely returns to sign-in", async ({ openPhone }) => {
  const account = await createAccount("Maya Chen");
  const lostPhone = await openPhone(account);
  const ownPhone = await openPhone(account);

  await pressButton(ownPhone, "Settings");
  await pressButton(ownPhone, "Devices");
  await pressButton(ownPhone, "Sign out Browser preview");
  await pressInDrawer(ownPhone, "Sign out");

  await expect(lostPhone.getByText("This phone was signed out from another device.")).toBeVisible();
  await expect(lostPhone.getByRole("heading", { name: "Welcome to Kithline" })).toBeVisible();
});

test("a deleted account shows as deleted on a phone that was offline", async ({ openPhone }) => {
  const [maya, omar] = await Promise.all([
    createAccount("Maya Chen"),
    createAccount("Omar Haddad")
  ]);
  const chatId = await createDirectChat(maya, omar);
  await postMessage(omar, chatId, "Lunch tomorrow?");
  await postMessage(maya, chatId, "My address is 12 Elm Street");
  const [mayaPhone, omarPhone] = await Promise.all([openPhone(maya), openPhone(omar)]);
  await expect(getChatRow(omarPhone, "Maya Chen")).toBeVisible();
  await omarPhone.context().setOffline(true);

  await pressButton(mayaPhone, "Settings");
  await pressButton(mayaPhone, "Delete account");
  await pressButton(mayaPhone, "Delete my account");
  await pressInDrawer(mayaPhone, "Delete forever");
  await expect(mayaPhone.getByRole("heading", { name: "Welcome to Kithline" })).toBeVisible();
  await omarPhone.context().setOffline(false);

  await openChat(omarPhone, "Deleted account");
  await expect(omarPhone.getByText("Lunch tomorrow?")).toBeVisible();
  await expect(omarPhone.getByText("12 Elm Street")).toHaveCount(0);
  await expect(omarPhone.getByRole("textbox")).toHaveCount(0);
  await expect
    .poll(() => mayaPhone.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(maya.id);
});
