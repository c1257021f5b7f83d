import type { Page } from "@playwright/test";
import type { pushFake } from "../../dev/push-fake";
import {
  createAccount,
  createDirectChat,
  expect,
  getChatRow,
  postMessage,
  setAppState,
  test
} from "../support";
import { getMessage } from "../thread/thread-page";

const getNotificationState = (page: Page) =>
  page.evaluate(() => {
    const { presented, badgeCount } = Reflect.get(window, "pushFake") as typeof pushFake;
    return { presentedCount: presented.length, badgeCount };
  });

test("a message to a phone in the background gives a push and badge 1, and a tap opens it", async ({
  openPhone
}) => {
  const [ana, ben] = await Promise.all([createAccount("Ana Reyes"), createAccount("Ben Okafor")]);
  const chatId = await createDirectChat(ana, ben);
  let registration: Promise<unknown> | undefined;
  const page = await openPhone(ben, {
    prepare: async (newPage) => {
      registration = newPage.waitForResponse(
        (response) => response.request().postData()?.includes("push_token") ?? false,
        { timeout: 60_000 }
      );
    }
  });
  await registration;
  await setAppState(page, "background");

  await postMessage(ana, chatId, "Lunch at one?");

  const banner = page.getByRole("button", { name: "Notification: Ana Reyes: Lunch at one?" });
  await expect(banner).toBeVisible();
  await expect(getChatRow(page, ana.name)).toHaveAccessibleName(/1 unread/);
  expect(await getNotificationState(page)).toEqual({ presentedCount: 1, badgeCount: 1 });

  await banner.click();
  await setAppState(page, "active");
  await expect(getMessage(page, "Lunch at one?")).toBeVisible();
  await expect.poll(() => getNotificationState(page)).toEqual({ presentedCount: 0, badgeCount: 0 });
});
