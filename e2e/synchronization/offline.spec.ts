import type { Page } from "@playwright/test";
import { expect, getChatRow, openChat, test, type Account } from "../support";
import {
  createAcquaintances,
  getMessage,
  getTick,
  openThread,
  sendText
} from "../thread/thread-page";

const fetchBodies = async (account: Account, chatId: string): Promise<string[]> => {
  const { data } = await account.api.get(`/conversations/${chatId}/messages?after=0`);
  return data.items.map(({ body }: { body: string }) => body);
};

/** An installed app starts without the server; the preview needs it for its own files. */
const createNetworkStub = () => {
  const network = {
    isServerReachable: true,
    installRoutes: async (page: Page) => {
      await page.routeWebSocket(/socket\.io/, (socket) =>
        network.isServerReachable ? void socket.connectToServer() : socket.close()
      );
      await page.route("**/*", (route) =>
        !network.isServerReachable && route.request().resourceType() === "xhr"
          ? route.abort()
          : route.continue()
      );
    }
  };
  return network;
};

test("two messages sent offline arrive once each and in order", async ({ openPhone }) => {
  const { ana, ben, chatId } = await createAcquaintances();
  const anaPage = await openThread(openPhone(ana), ben.name);
  const benPage = await openThread(openPhone(ben), ana.name);

  await anaPage.context().setOffline(true);
  await sendText(anaPage, "Offline one");
  await sendText(anaPage, "Offline two");
  await expect(getTick(getMessage(anaPage, "Offline two"), "Sending")).toBeVisible();
  await anaPage.context().setOffline(false);

  await expect(getTick(getMessage(anaPage, "Offline two"), "Read")).toBeVisible();
  await expect(getMessage(benPage, "Offline one")).toHaveCount(1);
  await expect(getMessage(benPage, "Offline two")).toHaveCount(1);
  expect((await fetchBodies(ben, chatId)).slice(2)).toEqual(["Offline one", "Offline two"]);
});

test("cached chats and the outbox survive a restart without the server", async ({ openPhone }) => {
  const { ana, ben, chatId } = await createAcquaintances();
  const network = createNetworkStub();
  const page = await openThread(openPhone(ana, { prepare: network.installRoutes }), ben.name);
  await expect(getMessage(page, "After six, yes")).toBeVisible();
  network.isServerReachable = false;
  await page.reload();
  await expect(page.getByText("Connecting…")).toBeVisible();
  await openChat(page, ben.name);
  await sendText(page, "Seven, then");

  await page.reload();
  await openChat(page, ben.name);
  await expect(getMessage(page, "After six, yes")).toBeVisible();
  await expect(getTick(getMessage(page, "Seven, then"), "Sending")).toBeVisible();

  network.isServerReachable = true;
  await expect(getTick(getMessage(page, "Seven, then"), "Sent")).toBeVisible();
  expect((await fetchBodies(ben, chatId)).slice(2)).toEqual(["Seven, then"]);
});

test("reading and writing on one phone show on the account's other phone", async ({
  openPhone
}) => {
  const { ana, ben } = await createAcquaintances();
  const otherPage = await openPhone(ana);
  const row = getChatRow(otherPage, ben.name);
  await expect(row).toHaveAccessibleName(/1 unread/);

  const page = await openThread(openPhone(ana), ben.name);
  await expect(row).not.toHaveAccessibleName(/unread/);

  await sendText(page, "Seven, then");
  await expect(row).toContainText("Seven, then");
});
