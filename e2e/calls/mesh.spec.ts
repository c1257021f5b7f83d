import type { Page } from "@playwright/test";
import { createAccount, createGroupChat, expect, openChat, pressButton, test } from "../support";
import { enableMesh, getInboundCounters } from "./support";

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
