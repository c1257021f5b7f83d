import { createChatPartners } from "../calls/support";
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
import { getComposer, sendText } from "../thread/thread-page";

const CONVERSATIONS_URL = "**/conversations/changes";

test("chat list", async ({ openPhone }) => {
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
});

test("search", async ({ openPhone }) => {
  const page = await openPhone(DEMO_ACCOUNT);
  await page.getByRole("searchbox").fill("la");
  await expect(page.getByRole("heading", { name: "Messages" })).toBeVisible();
  await captureScreen(page, "chats-search", { allLayouts: true });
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
});

test("typing, draft and unsent previews", async ({ openPhone }) => {
  const { ana, ben } = await createChatPartners("Ben Ortiz");
  const [cleo, dara] = await Promise.all([createAccount("Cleo Diaz"), createAccount("Dara Bell")]);
  await postMessage(cleo, await createDirectChat(ana, cleo), "Could you send me the lease?");
  await postMessage(dara, await createDirectChat(ana, dara), "Are you close?");
  const [page, benPage] = await Promise.all([openPhone(ana), openPhone(ben)]);
  await openChat(page, cleo.name);
  await getComposer(page).fill("About the lease, could we");
  await pressButton(page, "Back");
  await openChat(benPage, ana.name);
  await getComposer(benPage).fill("O");
  await expect(getChatRow(page, ben.name)).toContainText("typing…");
  await captureScreen(page, "chats-typing-and-draft");

  await openChat(page, dara.name);
  await page.context().setOffline(true);
  await sendText(page, "Five minutes away");
  await pressButton(page, "Back");
  await captureScreen(page, "chats-unsent");
});

test("long names", async ({ openPhone }) => {
  const title = "Parents and teachers of the fourth grade, spring term 2027";
  const { ana, ben } = await createChatPartners("Maximiliana Featherstonehaugh-Montgomery");
  const noor = await createAccount("نور");
  await postMessage(noor, await createGroupChat(ana, title, [ben, noor]), "ok!");
  const page = await openPhone(ana);
  await expect(getChatRow(page, title)).toBeVisible();
  await captureScreen(page, "chats-long-content", { allLayouts: true });
});

test("archive", async ({ openPhone }) => {
  const { ana, ben } = await createChatPartners("Ben Ortiz");
  const page = await openPhone(ana);
  await pressLong(getChatRow(page, ben.name));
  await pressButton(page, "Archive");
  await expect(page.getByText("All clear")).toBeVisible();
  await captureScreen(page, "chats-all-archived");

  await page.getByRole("button", { name: "Archived" }).click();
  await captureScreen(page, "chats-archived");

  await pressLong(getChatRow(page, ben.name));
  await pressButton(page, "Unarchive");
  await expect(page.getByText("No archived chats")).toBeVisible();
  await captureScreen(page, "chats-archived-empty");
});
