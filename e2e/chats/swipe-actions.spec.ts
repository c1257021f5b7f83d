import type { Page } from "@playwright/test";
import { expect, getChatRow, pressButton, swipeLeft, test } from "../support";
import { createAcquaintances } from "../thread/thread-page";

const getArchiveButton = (page: Page) => page.getByRole("button", { name: "Archive", exact: true });

const expectClosedRow = async (page: Page, title: string) => {
  await expect(getArchiveButton(page)).toBeHidden();
  await expect.poll(async () => (await getChatRow(page, title).boundingBox())?.x).toBe(0);
};

test("a tap on a swiped row closes it and does not open the chat", async ({ openPhone }) => {
  const { ana, ben } = await createAcquaintances();
  const page = await openPhone(ana);
  await swipeLeft(getChatRow(page, ben.name));

  await pressButton(page, "Hide actions");

  await expectClosedRow(page, ben.name);
});

test("a swipe to the right closes a swiped row", async ({ openPhone }) => {
  const { ana, ben } = await createAcquaintances();
  const page = await openPhone(ana);
  await swipeLeft(getChatRow(page, ben.name));
  const target = getArchiveButton(page);

  await page
    .getByRole("button", { name: "Hide actions" })
    .dragTo(target, { force: true, steps: 8 });

  await expectClosedRow(page, ben.name);
});
