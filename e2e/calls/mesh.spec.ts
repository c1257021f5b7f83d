import type { Page } from "@playwright/test";
import type { CallTransport } from "core/services/calls/call-transport";
import { createAccount, createGroupChat, expect, openChat, pressButton, test } from "../support";
import { createChatPartners, enableMesh, getInboundCounters } from "./support";

const MEDIA_TIMEOUT_MS = 60_000;

const expectMediaToGrow = async (page: Page, peerCount: number): Promise<void> => {
  const before = await getInboundCounters(page);
  const listGrowth = async () =>
    (await getInboundCounters(page)).map(({ framesDecoded, audioBytes }, index) => ({
      frames: framesDecoded > (before[index]?.framesDecoded ?? 0),
      audio: audioBytes > (before[index]?.audioBytes ?? 0)
    }));
  const expected = Array(peerCount).fill({ frames: true, audio: true });
  await expect.poll(listGrowth, { timeout: MEDIA_TIMEOUT_MS }).toEqual(expected);
};

test("a three-person video call carries frames and audio between every pair", async ({
  openPhone
}) => {
  test.slow();
  const accounts = [createAccount("Ana"), createAccount("Ben"), createAccount("Cam")] as const;
  const [ana, ben, cam] = await Promise.all(accounts);
  await createGroupChat(ana, "Launch team", [ben, cam]);
  const anaPage = await openPhone(ana, { prepare: enableMesh });
  const benPage = await openPhone(ben, { prepare: enableMesh });
  const camPage = await openPhone(cam, { prepare: enableMesh });
  const pages = [anaPage, benPage, camPage];
  await openChat(anaPage, "Launch team");

  await pressButton(anaPage, "Video call");
  await Promise.all([pressButton(benPage, "Accept"), pressButton(camPage, "Accept")]);

  // The first round waits for media to start, and the second shows that it keeps flowing.
  for (const page of [...pages, ...pages]) await expectMediaToGrow(page, 2);
  for (const page of pages) await expect(page.locator("video")).toHaveCount(3);
});

const getIceUsername = (page: Page) =>
  page.evaluate(
    () => window.peerConnections[0]?.remoteDescription?.sdp.match(/ice-ufrag:\S+/)?.[0]
  );

test("video that is switched on in an audio call survives an ICE restart", async ({
  openPhone
}) => {
  test.slow();
  const { ana, ben } = await createChatPartners();
  const anaPage = await openPhone(ana, { prepare: enableMesh });
  const benPage = await openPhone(ben, { prepare: enableMesh });
  await openChat(anaPage, "Ben");
  await pressButton(anaPage, "Audio call");
  await pressButton(benPage, "Accept");
  await benPage.getByRole("switch", { name: "Camera" }).click();
  await expectMediaToGrow(anaPage, 1);
  const firstUsername = await getIceUsername(anaPage);

  await anaPage.evaluate(() =>
    (Reflect.get(window, "callTransport") as CallTransport).restartIce()
  );

  await expect.poll(() => getIceUsername(anaPage)).not.toBe(firstUsername);
  await expectMediaToGrow(anaPage, 1);
});
