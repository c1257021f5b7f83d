import {
  createAccount,
  createDirectChat,
  expect,
  postMessage,
  pressButton,
  test
} from "../support";
import {
  createAcquaintances,
  getMessage,
  openThread,
  postNotes,
  scrollMessages
} from "./thread-page";

test("a quote jumps to an old message, and the button returns to the newest", async ({
  openPhone
}) => {
  const { ana, ben, chatId } = await createAcquaintances();
  const original = await postMessage(ana, chatId, "The door code is 4821");
  await postNotes(ana, chatId, 130);
  const page = await openThread(openPhone(ben), ana.name);
  await pressButton(page, "Jump to newest");
  await postMessage(ana, chatId, "Still the same code", { reply_to_id: original.id });

  await page.getByRole("button", { name: "Reply to Ana Reyes" }).click();
  await expect(getMessage(page, "The door code is 4821")).toBeInViewport();

  await pressButton(page, "Jump to newest");
  await expect(getMessage(page, "Still the same code")).toBeInViewport();
});

test("a thread opens at the first unread message, and pages forward to the newest", async ({
  openPhone
}) => {
  const { ana, ben, chatId } = await createAcquaintances();
  await postNotes(ben, chatId, 120);

  const page = await openThread(openPhone(ana), ben.name);
  await expect(page.getByText("121 new messages")).toBeInViewport();

  await expect(async () => {
    await scrollMessages(page, 1_000);
    await expect(getMessage(page, "Note 120.")).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await expect(page.getByRole("button", { name: "Jump to newest" })).toBeHidden();
});

test("a message that arrives while the user pages back waits behind the button", async ({
  openPhone
}) => {
  const [ana, ben] = await Promise.all([createAccount("Ana Reyes"), createAccount("Ben Okafor")]);
  const chatId = await createDirectChat(ana, ben);
  await postNotes(ana, chatId, 120);
  const page = await openThread(openPhone(ana), ben.name);

  await expect(async () => {
    await scrollMessages(page, -1_000);
    await expect(getMessage(page, "Note 1.")).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await postMessage(ben, chatId, "That is a lot of notes");
  await pressButton(page, "Jump to newest, 1 unread");

  await expect(getMessage(page, "That is a lot of notes")).toBeInViewport();
});

test("search highlights each match and steps to older ones", async ({ openPhone }) => {
  const { ana, ben, chatId } = await createAcquaintances();
  await postMessage(ben, chatId, "Meet at Café Lisboa");
  await postNotes(ana, chatId, 90);
  await postMessage(ana, chatId, "The cafeteria is closed");
  const page = await openThread(openPhone(ana), ben.name);

  await pressButton(page, "Search in chat");
  await page.getByRole("searchbox", { name: "Search this chat" }).fill("cafe");
  await expect(page.getByText("1 of 2")).toBeVisible();
  await expect(getMessage(page, "The cafeteria is closed")).toBeInViewport();

  await pressButton(page, "Older result");
  const match = getMessage(page, "Meet at Café Lisboa").getByTestId("search-match");
  await expect(match).toHaveText("Café");
  await expect(match).toBeInViewport();
});
