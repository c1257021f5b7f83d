import type { Page } from "@playwright/test";
import type { FakeCallTransport } from "../../dev/call-fake";
import { createAccounts, enableMesh, getCallScreen, postCall } from "../calls/support";
import {
  captureScreen,
  createAccount,
  createDirectChat,
  createGroupChat,
  DEMO_ACCOUNT,
  expect,
  openChat,
  openTab,
  postMessage,
  pressButton,
  test
} from "../support";

const MEMBER_NAMES = [
  ...["Priya Shah", "Daniel Kim", "Sofia Marino", "James Okafor", "Éric Lambert", "Julia Park"],
  ...["Maximiliane von Hohenberg-Waldenburg", "Noor Haddad", "Elena Novak"],
  ...Array.from({ length: 7 }, (_, index) => `Guest ${index + 1}`)
];

const setPeerStatus = (page: Page, status: "connecting" | "connected" | "reconnecting") =>
  page.evaluate(
    (value) => (Reflect.get(window, "callTransport") as FakeCallTransport).setPeerStatus(value),
    status
  );

const createPair = async () => {
  const [ana, daniel] = await Promise.all([
    createAccount("Ana Rivera"),
    createAccount("Daniel Kim")
  ]);
  const conversationId = await createDirectChat(ana, daniel);
  await postMessage(daniel, conversationId, "Got a minute?");
  return { ana, daniel, conversationId };
};

/** Ana has muted the group, so that its call waits for her instead of ringing. */
const createGroupCall = async (memberCount: number) => {
  const ana = await createAccount("Ana Rivera");
  const members = await createAccounts(...MEMBER_NAMES.slice(0, memberCount));
  const groupId = await createGroupChat(ana, "Launch team", members);
  await ana.api.patch(`/conversations/${groupId}/preferences`, { muted: true });
  const joinMembers = async () => {
    for (const member of members) await postCall(member, groupId, "video");
  };
  return { ana, joinMembers };
};

test("ringing", async ({ openPhone }) => {
  const page = await openPhone((await createPair()).ana);
  await openChat(page, "Daniel Kim");
  await pressButton(page, "Audio call");
  await expect(page.getByText("Ringing…")).toBeVisible();
  await captureScreen(page, "call-ringing", { allLayouts: true });
});

test("incoming", async ({ openPhone }) => {
  const { ana, daniel, conversationId } = await createPair();
  const page = await openPhone(ana);
  await postCall(daniel, conversationId, "video");
  await expect(page.getByText("Incoming video call")).toBeVisible();
  await captureScreen(page, "call-incoming", { allLayouts: true });
});

for (const [status, text] of [
  ["connecting", "Connecting…"],
  ["connected", /^0:\d\d$/],
  ["reconnecting", "Reconnecting…"]
] as const) {
  test(status, async ({ openPhone }) => {
    const { ana, daniel, conversationId } = await createPair();
    const page = await openPhone(ana);
    await setPeerStatus(page, status);
    await postCall(daniel, conversationId);
    await pressButton(page, "Accept");
    await expect(getCallScreen(page).getByText(text)).toBeVisible();
    await captureScreen(page, `call-${status}`);
  });
}

test("permission refused and minimized", async ({ openPhone }) => {
  const { ana, daniel, conversationId } = await createPair();
  const page = await openPhone(ana);
  await page.evaluate(() => localStorage.setItem("preview.refusedDevices", "microphone"));
  await openChat(page, "Daniel Kim");
  await postCall(daniel, conversationId);
  await pressButton(page, "Accept");
  await expect(page.getByText("Microphone access is off")).toBeVisible();
  await captureScreen(page, "call-microphone-refused");
  await pressButton(page, "Minimize call");
  await captureScreen(page, "call-banner", { allLayouts: true });
});

test("direct video call", async ({ openPhone }) => {
  const { ana, daniel } = await createPair();
  const page = await openPhone(ana, { prepare: enableMesh });
  const peerPage = await openPhone(daniel, { prepare: enableMesh });
  await openChat(page, "Daniel Kim");
  await pressButton(page, "Video call");
  await pressButton(peerPage, "Accept");
  await expect(page.locator("video")).toHaveCount(2);
  await captureScreen(page, "call-video");
});

for (const participantCount of [2, 3, 4, 8, 10]) {
  test(`${participantCount} participants`, async ({ openPhone }) => {
    const ana = await createAccount("Ana Rivera");
    const members = await createAccounts(...MEMBER_NAMES);
    const groupId = await createGroupChat(ana, "Launch team", members);
    const page = await openPhone(ana);
    await openChat(page, "Launch team");
    await pressButton(page, "Video call");
    await expect(page.getByText("Ringing…")).toBeVisible();
    for (const member of members.slice(0, participantCount - 1)) await postCall(member, groupId);
    await page.getByRole("switch", { name: "Camera" }).click();
    await expect(getCallScreen(page).getByRole("img")).toHaveCount(Math.min(participantCount, 8));
    await captureScreen(page, `call-${participantCount}-tiles`, { allLayouts: true });
  });
}

test("join and full", async ({ openPhone }) => {
  const { ana, joinMembers } = await createGroupCall(16);
  const page = await openPhone(ana);
  await openChat(page, "Launch team");
  await joinMembers();
  await expect(page.getByText("16 people in the call")).toBeVisible();
  await captureScreen(page, "call-join");
  await pressButton(page, "Join");
  await expect(page.getByText("This call is full")).toBeVisible();
  await captureScreen(page, "call-full");
});

test("history", async ({ openPhone }) => {
  const page = await openPhone(DEMO_ACCOUNT);
  await openTab(page, "Calls");
  await expect(page.getByText("Outgoing · 12 min")).toBeVisible();
  await captureScreen(page, "calls", { allLayouts: true });
  await pressButton(page, "New");
  await expect(page.getByRole("heading", { name: "New call" })).toBeVisible();
  await captureScreen(page, "new-call");
});

test("empty history with a call in progress", async ({ openPhone }) => {
  const { ana, joinMembers } = await createGroupCall(2);
  const page = await openPhone(ana);
  await openTab(page, "Calls");
  await expect(page.getByText("No calls yet")).toBeVisible();
  await captureScreen(page, "calls-empty", { allLayouts: true });
  await joinMembers();
  await page.getByRole("radio", { name: "Missed" }).click();
  await expect(page.getByText("No missed calls")).toBeVisible();
  await captureScreen(page, "calls-missed-empty");
});

test("history loading and failing", async ({ openPhone }) => {
  const page = await openPhone(await createAccount("Ana Rivera"));
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(/\/calls\?/, (route) => failure.then(() => route.abort()));
  await openTab(page, "Calls");
  await captureScreen(page, "calls-loading");
  failRequests();
  await expect(page.getByText("Couldn’t load calls")).toBeVisible();
  await captureScreen(page, "calls-error");
});
