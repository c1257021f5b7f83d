import { DateTime } from "luxon";
import { postMeeting } from "../calendar/calendar-page";
import { postCall } from "../calls/support";
import {
  captureScreen,
  createAccount,
  createDirectChat,
  createGroupChat,
  DEMO_ACCOUNT,
  expect,
  openChat,
  postMessage,
  pressButton,
  pressLong,
  setDisplay,
  SMALL_DISPLAY,
  test,
  type Account
} from "../support";
import {
  chooseMessageAction,
  createAcquaintances,
  getComposer,
  getMessage,
  getTick,
  openThread,
  postNotes,
  pressDrawerButton,
  scrollMessages,
  sendText
} from "../thread/thread-page";

const MESSAGES_URL = "**/conversations/*/messages*";

const addReaction = (account: Account, messageId: string, emoji: string) =>
  account.api.put(`/messages/${messageId}/reaction`, { emoji });

const createLaunchTeam = async () => {
  const [ana, daniel, priya] = await Promise.all([
    createAccount("Ana Reyes"),
    createAccount("Daniel Kim"),
    createAccount("Priya Shah")
  ]);
  const chatId = await createGroupChat(ana, "Launch team", [daniel, priya]);
  const question = await postMessage(ana, chatId, "Can we go through it once more before we ship?");
  const answer = await postMessage(daniel, chatId, "Works for me. I’ll bring the numbers.");
  await addReaction(ana, answer.id, "👍");
  await addReaction(daniel, answer.id, "👍");
  await addReaction(priya, answer.id, "🎉");
  await postMessage(priya, chatId, "Yes, please.", { reply_to_id: question.id });
  await postMessage(priya, chatId, "I fixed the sign-up copy last night.");
  await postMessage(priya, chatId, "Final screens are ready for a look");
  return { ana, daniel, priya, chatId };
};

test("group thread and its drawers", async ({ openPhone }) => {
  const { ana, daniel } = await createLaunchTeam();
  const danielPage = await openThread(openPhone(daniel), "Launch team");
  const page = await openThread(openPhone(ana), "Launch team");
  await getComposer(danielPage).fill("O");
  await expect(page.getByText(/is typing/)).toBeVisible();
  await captureScreen(page, "thread-group", { allLayouts: true });

  await pressLong(getMessage(page, "Can we go through it"));
  await captureScreen(page, "thread-menu");
  await pressDrawerButton(page, "Message info");
  await expect(page.getByRole("group", { name: "Read by" })).toBeVisible();
  await captureScreen(page, "thread-message-info", { allLayouts: true });
  await page.getByRole("button", { name: "Close drawer" }).click({ position: { x: 9, y: 9 } });

  await pressLong(page.getByRole("button", { name: "🎉 1 reaction" }));
  await captureScreen(page, "thread-reactions", { allLayouts: true });
  await page.getByRole("button", { name: "Close drawer" }).click({ position: { x: 9, y: 9 } });

  await chooseMessageAction(getMessage(page, "Final screens"), "More reactions");
  await captureScreen(page, "thread-all-reactions", { allLayouts: true });
});

test("message menu on a small display", async ({ openPhone }) => {
  const { ana } = await createLaunchTeam();
  const page = await openPhone(ana);
  await setDisplay(page, SMALL_DISPLAY);
  await openChat(page, "Launch team");
  await pressLong(getMessage(page, "Can we go through it"));
  await captureScreen(page, "thread-menu-small");
});

test("deleting a meeting card", async ({ openPhone }) => {
  const { ana, chatId } = await createLaunchTeam();
  const fields = { title: "Launch review", conversation_id: chatId, shared: true };
  await postMeeting(ana, DateTime.now().plus({ hours: 2 }).startOf("hour"), fields);
  const page = await openThread(openPhone(ana), "Launch team");
  await pressLong(getMessage(page, "Launch review").getByText("Launch review"));
  await pressDrawerButton(page, "Delete for everyone");
  await captureScreen(page, "thread-delete-meeting-card");
});

test("composer", async ({ openPhone }) => {
  const { ana, daniel } = await createLaunchTeam();
  await postMessage(ana, await createDirectChat(ana, daniel), "Thanks for the numbers");
  const page = await openThread(openPhone(ana), "Launch team");

  await chooseMessageAction(getMessage(page, "Can we go through it"), "Edit");
  await captureScreen(page, "thread-edit", { allLayouts: true });
  await pressButton(page, "Cancel edit");

  await chooseMessageAction(getMessage(page, "Final screens"), "Reply");
  await getComposer(page).fill("They look great. One thought about the first screen. ".repeat(76));
  await captureScreen(page, "thread-reply-too-long", { allLayouts: true });
  await pressButton(page, "Cancel reply");
  await getComposer(page).clear();

  await chooseMessageAction(getMessage(page, "Final screens"), "Forward");
  await page.getByRole("checkbox", { name: daniel.name }).click();
  await captureScreen(page, "thread-forward", { allLayouts: true });
});

test("photos", async ({ openPhone }) => {
  const { ana, ben } = await createAcquaintances();
  const page = await openThread(openPhone(ana), ben.name);
  await pressButton(page, "Take a photo");
  await expect(page.getByRole("button", { name: "Remove photo 1" })).toBeVisible();
  await captureScreen(page, "thread-attachment", { allLayouts: true });

  await page.context().setOffline(true);
  await sendText(page, "The view from the trailhead");
  await expect(page.getByText("Connecting…").last()).toBeVisible();
  await captureScreen(page, "thread-offline-upload");

  await page.context().setOffline(false);
  await expect(page.getByRole("progressbar", { name: "Uploading" })).toBeHidden();
  await captureScreen(page, "thread-photo", { allLayouts: true });

  await pressButton(page, "Photo");
  await captureScreen(page, "thread-photo-viewer", { allLayouts: true });
});

test("a photo that fails to load", async ({ openPhone }) => {
  const { ana, ben } = await createAcquaintances();
  const page = await openThread(openPhone(ana), ben.name);
  await pressButton(page, "Take a photo");
  await sendText(page, "The view from the trailhead");
  await expect(getTick(getMessage(page, "trailhead"), "Sent")).toBeVisible();

  await page.route("**/media/**", (route) => route.fulfill({ status: 503 }));
  await pressButton(page, "Photo");
  await expect(page.getByText("Couldn’t load the photo")).toBeVisible();
  await captureScreen(page, "thread-photo-viewer-error", { allLayouts: true });
});

test("a message deleted while it is being forwarded", async ({ openPhone }) => {
  const { ana, ben, chatId } = await createAcquaintances();
  const message = await postMessage(ben, chatId, "Wrong chat");
  const page = await openThread(openPhone(ana), ben.name);
  await chooseMessageAction(getMessage(page, "Wrong chat"), "Forward");

  await ben.api.delete(`/messages/${message.id}`);
  await expect(page.getByText("This message is no longer available.")).toBeVisible();
  await captureScreen(page, "thread-message-deleted");
});

test("meeting card, next meeting and a call in progress", async ({ openPhone }) => {
  const { ana, daniel, chatId } = await createLaunchTeam();
  const fields = { title: "Launch review", conversation_id: chatId, shared: true };
  await postMeeting(daniel, DateTime.now().plus({ hours: 2 }).startOf("hour"), fields);
  const page = await openThread(openPhone(ana), "Launch team");
  await page.getByRole("radio", { name: "Going" }).click();
  await expect(page.getByRole("button", { name: /^Next meeting/ })).toBeVisible();

  await postCall(daniel, chatId);
  await pressButton(page, "Decline");
  await expect(page.getByRole("button", { name: "Join", exact: true })).toBeVisible();
  await captureScreen(page, "thread-meeting-and-call", { allLayouts: true });
});

test("unusual content and a failed send", async ({ openPhone }) => {
  const ana = await createAccount("Ana Reyes");
  const noor = await createAccount("نور الهدى");
  const max = await createAccount("Maximiliana Featherstonehaugh-Cholmondel");
  const title = "Neighbourhood association spring fair planning committee";
  const chatId = await createGroupChat(ana, title, [noor, max]);
  const deleted = await postMessage(max, chatId, "Wrong chat");
  await postMessage(noor, chatId, "مرحباً، هل نلتقي الساعة 7؟", { reply_to_id: deleted.id });
  await max.api.delete(`/messages/${deleted.id}`);
  await postMessage(noor, chatId, "ok!");
  const link = await postMessage(max, chatId, "Map");
  await max.api.patch(`/messages/${link.id}`, {
    body: `Map: https://example.com/${"spring-fair".repeat(5)} <b>100%</b>`
  });
  await postMessage(ana, chatId, "🎉🥳");
  const page = await openThread(openPhone(ana), title);
  await captureScreen(page, "thread-content", { allLayouts: true });

  await page.route("**/messages/photo", (route) =>
    route.fulfill({ status: 413, json: { code: "image_too_large", detail: "" } })
  );
  await pressButton(page, "Take a photo");
  await sendText(page, "Last year’s fair");
  await expect(page.getByText("Not sent – tap to retry")).toBeInViewport();
  await captureScreen(page, "thread-not-sent", { allLayouts: true });
});

test("search", async ({ openPhone }) => {
  const { ana, ben, chatId } = await createAcquaintances();
  await postMessage(ben, chatId, "Friday at Café Lisboa, then");
  await postNotes(ana, chatId, 30);
  const page = await openThread(openPhone(ana), ben.name);
  const searchField = page.getByRole("searchbox", { name: "Search this chat" });

  await pressButton(page, "Search in chat");
  await searchField.fill("fri");
  await expect(page.getByText("1 of 2")).toBeVisible();
  await captureScreen(page, "thread-search", { allLayouts: true });

  await searchField.fill("saturday");
  await expect(page.getByText("No results")).toBeVisible();
  await captureScreen(page, "thread-search-empty");
});

test("stranger, blocked and deleted account", async ({ openPhone }) => {
  const [ana, sam] = await Promise.all([createAccount("Ana Reyes"), createAccount("Sam Doyle")]);
  await postMessage(sam, await createDirectChat(sam, ana), "Hi! Is the bike still for sale?");
  const page = await openThread(openPhone(ana), sam.name);
  await captureScreen(page, "thread-stranger", { allLayouts: true });

  await pressButton(page, "Block");
  await pressDrawerButton(page, "Block");
  await expect(page.getByRole("button", { name: "Unblock" })).toBeVisible();
  await captureScreen(page, "thread-blocked", { allLayouts: true });

  await sam.api.delete("/account");
  await expect(page.getByText("This account was deleted")).toBeVisible();
  await captureScreen(page, "thread-deleted-account");
});

test("loading, error and removed", async ({ openPhone }) => {
  const { ana, daniel, chatId } = await createLaunchTeam();
  const page = await openPhone(daniel, { prepare: (page) => page.route(MESSAGES_URL, () => {}) });
  await openChat(page, "Launch team");
  await captureScreen(page, "thread-loading");

  await page.route(MESSAGES_URL, (route) => route.abort());
  await page.reload();
  await openChat(page, "Launch team");
  await expect(page.getByText("Couldn’t load messages")).toBeVisible();
  await captureScreen(page, "thread-error", { allLayouts: true });

  await ana.api.delete(`/conversations/${chatId}/members/${daniel.id}`);
  await expect(page.getByText("You’re no longer in this chat")).toBeVisible();
  await captureScreen(page, "thread-removed");
});

test("missed call", async ({ openPhone }) => {
  const page = await openThread(openPhone(DEMO_ACCOUNT), "Sofia Marino");
  await expect(page.getByRole("button", { name: "Call back" })).toBeVisible();
  await captureScreen(page, "thread-missed-call", { allLayouts: true });
});

test("empty chat", async ({ openPhone }) => {
  const { ana, ben } = await createAcquaintances();
  const page = await openPhone(ana, {
    prepare: (page) =>
      page.route(MESSAGES_URL, async (route) => {
        const json = await (await route.fetch()).json();
        await route.fulfill({ json: { ...json, items: [] } });
      })
  });
  await openChat(page, ben.name);
  await expect(page.getByText("No messages yet")).toBeVisible();
  await captureScreen(page, "thread-empty", { allLayouts: true });
});

test("an older page that fails to load", async ({ openPhone }) => {
  const { ana, daniel, priya } = await createLaunchTeam();
  await postNotes(ana, await createGroupChat(ana, "Notes", [daniel, priya]), 60);
  const page = await openThread(openPhone(ana), "Notes");
  await page.route(MESSAGES_URL, (route) => route.abort());

  await expect(async () => {
    await scrollMessages(page, -1_000);
    await expect(page.getByText("Couldn’t load more")).toBeInViewport({ ratio: 1, timeout: 300 });
  }).toPass({ intervals: [0] });
  await captureScreen(page, "thread-paging-error");
});
