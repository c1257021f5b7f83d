import type { Route } from "@playwright/test";
import { fillField } from "../account/support";
import { getPeopleSearchField } from "../chats/support";
import { withAddressBook } from "../contacts/address-book";
import { captureScreen, createAccount, DEMO_ACCOUNT, expect, pressButton, test } from "../support";

test("new chat", async ({ openPhone }) => {
  const page = await openPhone(DEMO_ACCOUNT);
  await pressButton(page, "New");
  await page.getByRole("button", { name: "New chat" }).click();
  await captureScreen(page, "new-chat", { allLayouts: true });
});

test("new chat with contacts access refused", async ({ openPhone }) => {
  const account = await createAccount("Ana Rivera");
  const page = await openPhone(account, withAddressBook({ access: "denied" }));
  await pressButton(page, "Start a chat");
  await expect(page.getByText("Allow access in Settings")).toBeVisible();
  await captureScreen(page, "new-chat-contacts-refused");
});

test("searching for a person", async ({ openPhone }) => {
  const [ana, ben] = await Promise.all([createAccount("Ana Rivera"), createAccount("Ben Ortiz")]);
  const page = await openPhone(ana);
  await pressButton(page, "Start a chat");
  await captureScreen(page, "new-chat-empty", { allLayouts: true });

  for (const [query, expectedText, name] of [
    ["Ben", "No one found", "new-chat-no-match"],
    [ben.email, ben.name, "new-chat-found"],
    [ana.email, "That’s you", "new-chat-own-address"],
    ["nobody@example.com", "Not on Kithline yet", "new-chat-not-found"]
  ] as const) {
    await getPeopleSearchField(page).fill(query);
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScreen(page, name);
  }

  const pendingRequest = new Promise<Route>((resolve) => page.route("**/profiles/search", resolve));
  await getPeopleSearchField(page).fill("someone@example.com");
  await captureScreen(page, "new-chat-searching");

  await (await pendingRequest).abort();
  await expect(page.getByText("Couldn’t search")).toBeVisible();
  await captureScreen(page, "new-chat-offline");
});

test("new group", async ({ openPhone }) => {
  const page = await openPhone(DEMO_ACCOUNT);
  await pressButton(page, "New");
  await page.getByRole("button", { name: "New group" }).click();
  await captureScreen(page, "new-group-no-members");

  await page.getByRole("checkbox", { name: "Daniel Kim" }).click();
  await captureScreen(page, "new-group-one-member", { allLayouts: true });

  await page.getByRole("checkbox", { name: "James Okafor" }).click();
  await captureScreen(page, "new-group-members");

  await pressButton(page, "Next");
  await pressButton(page, "Create group");
  await captureScreen(page, "new-group-name", { allLayouts: true });

  await page.context().setOffline(true);
  await fillField(page, "Group name", "Hiking");
  await pressButton(page, "Create group");
  await expect(page.getByText(/Can.t reach server/)).toBeVisible();
  await captureScreen(page, "new-group-offline");
});
