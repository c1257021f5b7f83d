import {
  captureScreen,
  createAccount,
  createDirectChat,
  createGroupChat,
  DEMO_ACCOUNT,
  expect,
  getChatRow,
  openChat,
  postMessage,
  pressButton,
  pressLong,
  swipeLeft,
  test
} from "../support";

const CONVERSATIONS_URL = "**/conversations";

test("chat list and search", async ({ openPhone }) => {
  const page = await openPhone(DEMO_ACCOUNT);
  await expect(getChatRow(page, "Launch team")).toBeVisible();
  await captureScreen(page, "chats", { allLayouts: true });

  await pressButton(page, "New");
  await captureScreen(page, "chats-new-drawer", { allLayouts: true });
  await page.reload();
  await pressLong(getChatRow(page, "Book club"));
  await captureScreen(page, "chats-row-menu");
  await page.reload();
  await swipeLeft(getChatRow(page, "Book club"));
  await captureScreen(page, "chats-row-swiped");

  await page.getByRole("searchbox").fill("la");
  await expect(page.getByRole("heading", { name: "Messages" })).toBeVisible();
  await captureScreen(page, "chats-search");
  await page.getByRole("searchbox").fill("zebra");
  await expect(page.getByText("No results")).toBeVisible();
  await captureScreen(page, "chats-search-empty");

  await page.context().setOffline(true);
  await page.getByRole("searchbox").fill("book");
  await expect(page.getByText("Messages can’t be searched")).toBeVisible();
  await captureScreen(page, "chats-search-offline");
  await pressButton(page, "Clear search");
  await captureScreen(page, "chats-offline");
});

test("chat list before its first load", async ({ openPhone }) => {
  const page = await openPhone(await createAccount("Ana Rivera"), {
    prepare: (phone) => phone.route(CONVERSATIONS_URL, () => {})
  });
  await captureScreen(page, "chats-loading");

  await page.route(CONVERSATIONS_URL, (route) => route.abort());
  await page.reload();
  await expect(page.getByText("Couldn’t load your chats")).toBeVisible();
  await captureScreen(page, "chats-error");

  await page.route(CONVERSATIONS_URL, (route) => route.continue());
  await page.reload();
  await expect(page.getByText("No conversations yet")).toBeVisible();
  await captureScreen(page, "chats-empty", { allLayouts: true });

  await pressButton(page, "Start a chat");
  await captureScreen(page, "new-chat-empty", { allLayouts: true });
  await page.getByRole("searchbox").fill("nobody@example.com");
  await expect(page.getByText("Not on Kithline yet")).toBeVisible();
  await captureScreen(page, "new-chat-not-found");
  await page.context().setOffline(true);
  await page.getByRole("searchbox").fill("someone@example.com");
  await expect(page.getByText("Couldn’t search")).toBeVisible();
  await captureScreen(page, "new-chat-offline");
});

test("new chat and new group", async ({ openPhone }) => {
  const page = await openPhone(DEMO_ACCOUNT);
  await pressButton(page, "New");
  await page.getByRole("button", { name: "New chat" }).click();
  await captureScreen(page, "new-chat");

  await pressButton(page, "New group");
  await page.getByRole("checkbox", { name: "Daniel Kim" }).click();
  await page.getByRole("checkbox", { name: "James Okafor" }).click();
  await captureScreen(page, "new-group-members", { allLayouts: true });
  await pressButton(page, "Next");
  await pressButton(page, "Create group");
  await captureScreen(page, "new-group-name", { allLayouts: true });
});

test("group info, archive and blocked people with long names", async ({ openPhone }) => {
  const title = "Parents and teachers of the fourth grade, spring term 2027";
  const [ana, maximiliana, noor] = await Promise.all([
    createAccount("Ana Rivera"),
    createAccount("Maximiliana Featherstonehaugh-Montgomery"),
    createAccount("نور")
  ]);
  await postMessage(noor, await createGroupChat(ana, title, [maximiliana, noor]), "ok!");
  const directId = await createDirectChat(ana, maximiliana);
  await postMessage(
    maximiliana,
    directId,
    "Do you have the permission slips from last week’s trip?"
  );
  await ana.api.patch(`/conversations/${directId}/preferences`, { archived: true });
  await ana.api.put(`/blocks/${maximiliana.id}`);
  const page = await openPhone(ana, {
    prepare: (phone) =>
      phone.addInitScript(() =>
        localStorage.setItem("preview:notification-permission", "undetermined")
      )
  });
  await expect(getChatRow(page, title)).toBeVisible();
  await captureScreen(page, "chats-long-content", { allLayouts: true });

  await openChat(page, title);
  await page.getByRole("button", { name: "Chat info:" }).click();
  await captureScreen(page, "group-info", { allLayouts: true });
  await page.getByRole("button", { name: maximiliana.name }).click();
  await captureScreen(page, "group-info-member-menu");
  await pressButton(page, "Remove from group");
  await captureScreen(page, "group-info-remove");
  await pressButton(page, "Cancel");
  await pressButton(page, "Add members");
  await captureScreen(page, "group-add-members");
  await pressButton(page, "Back");
  await pressButton(page, "Edit");
  await captureScreen(page, "group-edit");

  await page.reload();
  await page.getByRole("button", { name: "Archived" }).click();
  await captureScreen(page, "chats-archived");
  await openChat(page, maximiliana.name);
  await page.getByRole("button", { name: "Chat info:" }).click();
  await captureScreen(page, "chat-info");

  await page.reload();
  await pressButton(page, "Settings");
  await pressButton(page, "Blocked people");
  await expect(page.getByRole("button", { name: "Unblock" })).toBeVisible();
  await captureScreen(page, "blocked-people");
  await page.getByRole("button", { name: "Unblock" }).click();
  await expect(page.getByText("No one is blocked")).toBeVisible();
  await captureScreen(page, "blocked-people-empty");
});
