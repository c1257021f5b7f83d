import type { Page } from "@playwright/test";
import type { FakeCallTransport } from "../../dev/call-fake";
import { createChatPartners, enableMesh, getCallScreen, postCall } from "../calls/support";
import { captureScreen, expect, openChat, pressButton, test } from "../support";

const setPeerStatus = (page: Page, status: "connecting" | "connected" | "reconnecting") =>
  page.evaluate(
    (value) => (Reflect.get(window, "callTransport") as FakeCallTransport).setPeerStatus(value),
    status
  );

test("ringing", async ({ openPhone }) => {
  const page = await openPhone((await createChatPartners("Ben Ortiz")).ana);
  await openChat(page, "Ben Ortiz");
  await pressButton(page, "Audio call");
  await expect(page.getByText("Ringing…")).toBeVisible();
  await captureScreen(page, "call-ringing", { allLayouts: true });
});

test("incoming", async ({ openPhone }) => {
  const { ana, ben, conversationId } = await createChatPartners("Ben Ortiz");
  const page = await openPhone(ana);
  await postCall(ben, conversationId, "video");
  await expect(page.getByText("Incoming video call")).toBeVisible();
  await captureScreen(page, "call-incoming", { allLayouts: true });
});

for (const [status, text] of [
  ["connecting", "Connecting…"],
  ["connected", /^0:\d\d$/],
  ["reconnecting", "Reconnecting…"]
] as const) {
  test(status, async ({ openPhone }) => {
    const { ana, ben, conversationId } = await createChatPartners("Ben Ortiz");
    const page = await openPhone(ana);
    await setPeerStatus(page, status);
    await postCall(ben, conversationId);
    await pressButton(page, "Accept");
    await expect(getCallScreen(page).getByText(text)).toBeVisible();
    await captureScreen(page, `call-${status}`);
  });
}

test("permission refused and minimized", async ({ openPhone }) => {
  const { ana, ben, conversationId } = await createChatPartners("Ben Ortiz");
  const page = await openPhone(ana);
  await page.evaluate(() => localStorage.setItem("preview.refusedDevices", "microphone"));
  await openChat(page, "Ben Ortiz");
  await postCall(ben, conversationId);
  await pressButton(page, "Accept");
  await expect(page.getByText("Microphone access is off")).toBeVisible();
  await captureScreen(page, "call-microphone-refused");
  await pressButton(page, "Minimize call");
  await captureScreen(page, "call-banner", { allLayouts: true });
});

test("direct video call", async ({ openPhone }) => {
  const { ana, ben } = await createChatPartners("Ben Ortiz");
  const page = await openPhone(ana, { prepare: enableMesh });
  const peerPage = await openPhone(ben, { prepare: enableMesh });
  await openChat(page, "Ben Ortiz");
  await pressButton(page, "Video call");
  await pressButton(peerPage, "Accept");
  await expect(page.locator("video")).toHaveCount(2);
  await captureScreen(page, "call-video", { allLayouts: true });
});

test("a video call that is reconnecting", async ({ openPhone }) => {
  const { ana, ben, conversationId } = await createChatPartners("Ben Ortiz");
  const page = await openPhone(ana);
  await setPeerStatus(page, "reconnecting");
  await postCall(ben, conversationId, "video");
  await pressButton(page, "Accept");
  await expect(page.getByRole("img", { name: "Ben Ortiz, Reconnecting…" })).toBeVisible();
  await captureScreen(page, "call-video-reconnecting");
});

test("a muted peer with a long name", async ({ openPhone }) => {
  const { ana, ben } = await createChatPartners("Maximiliane von Hohenberg-Waldenburg");
  const [page, peerPage] = await Promise.all([openPhone(ana), openPhone(ben)]);
  await openChat(page, ben.name);
  await pressButton(page, "Audio call");
  await pressButton(peerPage, "Accept");
  await peerPage.getByRole("switch", { name: "Mute" }).click();
  await expect(page.getByText("Their microphone is off")).toBeVisible();
  await captureScreen(page, "call-peer-muted", { allLayouts: true });
});

test("camera refused", async ({ openPhone }) => {
  const { ana, ben } = await createChatPartners("Ben Ortiz");
  const page = await openPhone(ana);
  await page.evaluate(() => localStorage.setItem("preview.refusedDevices", "camera"));
  await openChat(page, ben.name);
  await pressButton(page, "Video call");
  await expect(page.getByText("Camera access is off")).toBeVisible();
  await captureScreen(page, "call-camera-refused");
});
