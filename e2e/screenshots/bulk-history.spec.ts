import { randomUUID } from "node:crypto";
import { openContacts, pressRow } from "../contacts/contacts-page";
import {
  captureScreen,
  createAccount,
  expect,
  holdRequests,
  pressButton,
  test,
  type Account
} from "../support";

const postBatch = (sender: Account, recipients: Account[], body: string) =>
  sender.api.post("/bulk", {
    client_id: randomUUID(),
    recipient_ids: recipients.map(({ id }) => id),
    body
  });

test("history: loading, error and empty", async ({ openPhone }) => {
  const page = await openContacts(openPhone(await createAccount("Ana Rivera")));
  const failRequests = await holdRequests(page, "**/bulk");
  await pressButton(page, "Bulk messages");
  await captureScreen(page, "bulk-history-loading");

  failRequests();
  await expect(page.getByText("Couldn’t load bulk messages")).toBeVisible();
  await captureScreen(page, "bulk-history-failed");

  await page.unroute("**/bulk");
  await pressButton(page, "Try again");
  await expect(page.getByText("No bulk messages yet")).toBeVisible();
  await captureScreen(page, "bulk-history-empty");
});

test("a past batch: loading, error and partly sent", async ({ openPhone }) => {
  const [ana, daniel, james] = await Promise.all([
    createAccount("Ana Rivera"),
    createAccount("Daniel Kim"),
    createAccount("James Okafor")
  ]);
  await postBatch(ana, [daniel, james], "Meeting moved");
  await ana.api.put(`/blocks/${james.id}`);
  const body = "The trail is closed after the storm, so let’s meet at the north gate instead.";
  await postBatch(ana, [daniel, james], body);
  const page = await openContacts(openPhone(ana));
  await pressButton(page, "Bulk messages");
  await expect(page.getByText("Sent to 1/2")).toBeVisible();
  await captureScreen(page, "bulk-history", { allLayouts: true });

  const failRequests = await holdRequests(page, "**/bulk/*");
  await pressRow(page, "Sent to 1/2");
  await captureScreen(page, "bulk-summary-loading");

  failRequests();
  await expect(page.getByText("Couldn’t load this message")).toBeVisible();
  await captureScreen(page, "bulk-summary-failed");

  await page.unroute("**/bulk/*");
  await pressButton(page, "Try again");
  await expect(page.getByText("Not sent")).toBeVisible();
  await captureScreen(page, "bulk-summary-partial");

  await pressButton(page, "Remind me if anyone doesn’t reply");
  await pressRow(page, "In an hour");
  await expect(page.getByRole("button", { name: "Follow-up ·" })).toBeVisible();
  await captureScreen(page, "bulk-summary-follow-up");
});

test("an older page that fails to load", async ({ openPhone }) => {
  const [ana, daniel] = [await createAccount("Ana Rivera"), await createAccount("Daniel Kim")];
  await postBatch(ana, [daniel], "Meeting moved");
  const json = { ...(await ana.api.get("/bulk")).data, next_cursor: "older" };
  const page = await openContacts(openPhone(ana));
  await page.route("**/bulk", (route) => route.fulfill({ json }));
  await page.route(/\/bulk\?cursor=/, (route) => route.abort());

  await pressButton(page, "Bulk messages");

  await expect(page.getByText("Couldn’t load older messages.")).toBeVisible();
  await captureScreen(page, "bulk-history-older-failed");
});
