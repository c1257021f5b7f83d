import type { Route } from "@playwright/test";
import { pressInDrawer } from "../account/support";
import { createChatPartners } from "../calls/support";
import { openChatInfo } from "../chats/support";
import {
  captureScreen,
  createAccount,
  createDirectChat,
  createGroupChat,
  expect,
  postMessage,
  pressButton,
  test
} from "../support";

const LONG_NAME = "Maximiliana Featherstonehaugh-Montgomery";

/** Ana is the admin. */
const createGroup = async (title: string) => {
  const [ana, maximiliana, noor] = await Promise.all([
    createAccount("Ana Rivera"),
    createAccount(LONG_NAME),
    createAccount("نور")
  ]);
  const groupId = await createGroupChat(ana, title, [maximiliana, noor]);
  return { ana, maximiliana, groupId };
};

test("group info for an admin", async ({ openPhone }) => {
  const title = "Parents and teachers of the fourth grade, spring term 2027";
  const { ana, maximiliana } = await createGroup(title);
  await postMessage(maximiliana, await createDirectChat(ana, maximiliana), "Hello");
  const page = await openPhone(ana);
  await openChatInfo(page, title);
  await captureScreen(page, "group-info", { allLayouts: true });

  await page.getByRole("button", { name: LONG_NAME }).click();
  await captureScreen(page, "group-info-member-menu");
  await pressButton(page, "Remove from group");
  await captureScreen(page, "group-info-remove");
  await pressButton(page, "Cancel");

  await pressButton(page, "Add members");
  await captureScreen(page, "group-add-members", { allLayouts: true });
  await pressButton(page, "Back");

  await pressButton(page, "Edit");
  await captureScreen(page, "group-edit", { allLayouts: true });
  await pressButton(page, "Back");

  await pressButton(page, "Leave group");
  await captureScreen(page, "group-info-last-admin");
});

test("group info for a member", async ({ openPhone }) => {
  const { ana, maximiliana, groupId } = await createGroup("Hiking");
  const page = await openPhone(maximiliana);
  await openChatInfo(page, "Hiking");
  await captureScreen(page, "group-info-member");

  await pressButton(page, "Leave group");
  await captureScreen(page, "group-info-leave");
  await pressButton(page, "Cancel");

  await ana.api.delete(`/conversations/${groupId}/members/${maximiliana.id}`);
  await expect(page.getByRole("heading", { name: "no longer in this group" })).toBeVisible();
  await captureScreen(page, "group-info-removed");
});

test("group info before its members load", async ({ openPhone }) => {
  const { ana, groupId } = await createGroup("Hiking");
  const page = await openPhone(ana, {
    prepare: (phone) => phone.route(`**/conversations/${groupId}`, () => {})
  });
  await openChatInfo(page, "Hiking");
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen(page, "group-info-loading");

  await page.context().setOffline(true);
  await expect(page.getByText("Couldn’t load the members")).toBeVisible();
  await captureScreen(page, "group-info-offline");
});

test("direct chat info", async ({ openPhone }) => {
  const { ana, ben } = await createChatPartners(LONG_NAME);
  const page = await openPhone(ana);
  await openChatInfo(page, LONG_NAME);
  await captureScreen(page, "chat-info", { allLayouts: true });

  await pressButton(page, "Block");
  await captureScreen(page, "chat-info-block");
  await pressInDrawer(page, "Block");
  await expect(page.getByRole("button", { name: "Unblock" })).toBeVisible();
  await captureScreen(page, "chat-info-blocked");

  await ben.api.delete("/account");
  await expect(page.getByText("This person has left Kithline.")).toBeVisible();
  await captureScreen(page, "chat-info-deleted-account");
});

test("blocked people", async ({ openPhone }) => {
  const { ana, ben } = await createChatPartners(LONG_NAME);
  await ana.api.put(`/blocks/${ben.id}`);
  const page = await openPhone(ana);
  await pressButton(page, "Settings");

  const pendingRequest = new Promise<Route>((resolve) => page.route("**/blocks", resolve));
  await pressButton(page, "Blocked people");
  await captureScreen(page, "blocked-people-loading");

  await (await pendingRequest).abort();
  await expect(page.getByText("Couldn’t load blocked people")).toBeVisible();
  await captureScreen(page, "blocked-people-error");

  await page.unroute("**/blocks");
  await pressButton(page, "Try again");
  await expect(page.getByRole("button", { name: "Unblock" })).toBeVisible();
  await captureScreen(page, "blocked-people", { allLayouts: true });

  await page.getByRole("button", { name: "Unblock" }).click();
  await expect(page.getByText("No one is blocked")).toBeVisible();
  await captureScreen(page, "blocked-people-empty");
});
