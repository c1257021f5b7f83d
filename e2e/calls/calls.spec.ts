import {
  createAccount,
  createGroupChat,
  expect,
  openChat,
  openTab,
  pressButton,
  test
} from "../support";
import { enableAppLock, leaveAndReturn } from "../account/support";
import { createChatPartners, getCallScreen, postCall } from "./support";

test("a declined video call closes the caller's screen with Call declined", async ({
  openPhone
}) => {
  const { ana, ben } = await createChatPartners();
  const [anaPage, benPage] = await Promise.all([openPhone(ana), openPhone(ben)]);
  await openChat(anaPage, "Ben");

  await pressButton(anaPage, "Video call");
  await expect(benPage.getByText("Incoming video call")).toBeVisible();
  await pressButton(benPage, "Decline");

  await expect(anaPage.getByText("Call declined")).toBeVisible();
  await expect(getCallScreen(anaPage)).toBeHidden();
  const [entry] = (await ana.api.get("/calls")).data.items;
  expect((await ana.api.get(`/calls/${entry.id}`)).data.state).toBe("declined");
});

// The server under test has a shorter CALL_RING_TIMEOUT_SECONDS; see playwright.config.ts.
test("an unanswered call leaves a missed-call line in both chats", async ({ openPhone }) => {
  const { ana, ben } = await createChatPartners();
  const [anaPage, benPage] = await Promise.all([openPhone(ana), openPhone(ben)]);
  await openChat(anaPage, "Ben");
  await openChat(benPage, "Ana");

  await pressButton(anaPage, "Audio call");
  await expect(getCallScreen(benPage)).toBeVisible();
  await expect(getCallScreen(benPage)).toBeHidden({ timeout: 45_000 });

  for (const page of [anaPage, benPage]) {
    await expect(page.getByText(/missed audio call/i).filter({ visible: true })).toBeVisible();
  }
});

test("the Calls tab calls back a missed call with one tap", async ({ openPhone }) => {
  const { ana, ben, conversationId } = await createChatPartners();
  const missedCall = await postCall(ben, conversationId);
  await ben.api.post(`/calls/${missedCall.id}/leave`);
  const page = await openPhone(ana);
  await openTab(page, "Calls");

  await pressButton(page, "Audio call Ben");

  await expect(getCallScreen(page).getByText("Ringing…")).toBeVisible();
});

test("a member of a muted group joins its call from the thread", async ({ openPhone }) => {
  const { ana, ben } = await createChatPartners();
  const groupId = await createGroupChat(ben, "Book club", [ana, await createAccount("Cam")]);
  await ana.api.patch(`/conversations/${groupId}/preferences`, { muted: true });
  const page = await openPhone(ana);
  await openChat(page, "Book club");
  await postCall(ben, groupId);

  await pressButton(page, "Join");

  await expect(getCallScreen(page).getByRole("img", { name: "Ben" })).toBeVisible();
});

test("a call that is minimized while locked shows the lock and no name", async ({ openPhone }) => {
  const { ana, ben, conversationId } = await createChatPartners();
  const page = await openPhone(ana);
  await pressButton(page, "Settings");
  await enableAppLock(page, "1234");
  await leaveAndReturn(page);
  await expect(page.getByRole("heading", { name: "Kithline is locked" })).toBeVisible();
  await postCall(ben, conversationId);

  await pressButton(page, "Accept");
  await pressButton(page, "Minimize call");

  await expect(
    page.getByRole("button", { name: "Return to call: Call in progress" })
  ).toBeVisible();
  await expect(page.getByRole("heading", { name: "Kithline is locked" })).toBeVisible();
});
