import type { Page } from "@playwright/test";
import { createNonUser, createUser, withContacts } from "../contacts/address-book";
import { checkContacts, getPersonRow, openContacts } from "../contacts/contacts-page";
import {
  captureScreen,
  createAccount,
  createDirectChat,
  expect,
  openChat,
  postMessage,
  pressButton,
  test
} from "../support";

const MAX_RECIPIENT_COUNT = 50;

const createRecipients = () =>
  Promise.all([createUser("Daniel Kim"), createUser("Éric Lambert"), createUser("James Okafor")]);

const openComposerForAll = async (page: Page) => {
  await pressButton(page, "Select");
  await pressButton(page, "Select all");
  await page.getByRole("button", { name: /^Message \d/ }).click();
};

test("recipients", async ({ openPhone }) => {
  const ana = await createAccount("Ana Rivera");
  const [daniel, eric, james] = await createRecipients();
  await createDirectChat(ana, james);
  await ana.api.put(`/blocks/${james.id}`);
  const people = [daniel, eric, james, createNonUser("Elena Novak")];
  const page = await openContacts(openPhone(ana, withContacts(people)));
  await pressButton(page, "Bulk messages");
  await pressButton(page, "Choose people");
  await captureScreen(page, "bulk-recipients", { allLayouts: true });

  await checkContacts(page, ["Elena Novak"]);
  await pressButton(page, "Next");
  await captureScreen(page, "bulk-no-recipients");

  await pressButton(page, "Back");
  await pressButton(page, "Select all");
  await pressButton(page, "Next");
  await expect(page.getByText("Blocked", { exact: true })).toBeVisible();
  await captureScreen(page, "bulk-composer-blocked");
});

test("composer and summary", async ({ openPhone }) => {
  const ana = await createAccount("Ana Rivera");
  const [daniel, eric, james] = await createRecipients();
  const people = [daniel, eric, james, createNonUser("Elena Novak")];
  const page = await openContacts(openPhone(ana, withContacts(people)));
  await openComposerForAll(page);
  await page.getByRole("textbox", { name: "Message" }).fill("Meeting moved");
  await captureScreen(page, "bulk-composer", { allLayouts: true });

  await pressButton(page, "Send to 3");
  await expect(page.getByText("Sent to 3/3", { exact: true })).toBeVisible();
  await postMessage(daniel, await createDirectChat(daniel, ana), "Thanks");
  await openChat(await openPhone(eric), "Ana Rivera");
  await expect(getPersonRow(page, "Éric Lambert")).toContainText("Read");
  await captureScreen(page, "bulk-summary", { allLayouts: true });
});

test("a send that is refused or offline", async ({ openPhone }) => {
  const ana = await createAccount("Ana Rivera");
  const page = await openContacts(openPhone(ana, withContacts(await createRecipients())));
  await openComposerForAll(page);
  await page.getByRole("textbox", { name: "Message" }).fill("Meeting moved");
  const json = { code: "rate_limited", detail: "", retry_after_seconds: 900 };
  await page.route("**/bulk", (route) => route.fulfill({ status: 429, json }), { times: 1 });
  await pressButton(page, "Send to 3");
  await expect(page.getByText("Try again at")).toBeVisible();
  await captureScreen(page, "bulk-rate-limited");

  await page.context().setOffline(true);
  await pressButton(page, "Send to 3");
  await expect(page.getByText("reach server")).toBeVisible();
  await captureScreen(page, "bulk-offline");
});

test("more recipients than a batch holds", async ({ openPhone }) => {
  const users = [];
  for (let index = 1; index <= MAX_RECIPIENT_COUNT + 2; index += 1) {
    users.push(await createUser(`Runner ${index}`));
  }
  const page = await openContacts(
    openPhone(await createAccount("Ana Rivera"), withContacts(users))
  );
  await openComposerForAll(page);
  await expect(page.getByText("Remove 2 to send it")).toBeVisible();
  await captureScreen(page, "bulk-too-many-recipients");
});
