import {
  checkContacts,
  createNonUser,
  createUser,
  getPersonRow,
  withContacts
} from "../contacts/address-book";
import {
  captureScreen,
  createAccount,
  createDirectChat,
  expect,
  openChat,
  openTab,
  postMessage,
  pressButton,
  test
} from "../support";

test("bulk message", async ({ openPhone }) => {
  const ana = await createAccount("Ana Rivera");
  const daniel = await createUser("Daniel Kim");
  const eric = await createUser("Éric Lambert");
  const james = await createUser("James Okafor");
  const page = await openPhone(
    ana,
    withContacts([daniel, eric, james, createNonUser("Elena Novak")])
  );
  await openTab(page, "Contacts");
  await pressButton(page, "Bulk messages");
  await expect(page.getByText("No bulk messages yet")).toBeVisible();
  await captureScreen(page, "bulk-history-empty");
  await pressButton(page, "Choose people");
  await captureScreen(page, "bulk-recipients", { allLayouts: true });
  await checkContacts(page, ["Elena Novak"]);
  await pressButton(page, "Next");
  await captureScreen(page, "bulk-no-recipients");
  await pressButton(page, "Back");
  await pressButton(page, "Select all");
  await pressButton(page, "Next");
  await page.getByRole("textbox", { name: "Message" }).fill("Meeting moved");
  await captureScreen(page, "bulk-composer", { allLayouts: true });

  const limitError = { code: "rate_limited", detail: "", retry_after_seconds: 900 };
  await page.route("**/bulk", (route) => route.fulfill({ status: 429, json: limitError }), {
    times: 1
  });
  await pressButton(page, "Send to 3");
  await expect(page.getByText("Try again at")).toBeVisible();
  await captureScreen(page, "bulk-rate-limited");

  await pressButton(page, "Send to 3");
  await expect(page.getByText("Sent to 3/3", { exact: true })).toBeVisible();
  await postMessage(daniel, await createDirectChat(daniel, ana), "Thanks");
  await openChat(await openPhone(eric), "Ana Rivera");
  await expect(getPersonRow(page, "Éric Lambert")).toContainText("Read");
  await captureScreen(page, "bulk-summary", { allLayouts: true });

  await ana.api.put(`/blocks/${james.id}`);
  await ana.api.post("/bulk", {
    client_id: crypto.randomUUID(),
    recipient_ids: [daniel.id, james.id],
    body: "The trail is closed after the storm, so let’s meet at the north gate instead."
  });
  await page.reload();
  await openTab(page, "Contacts");
  await page.route("**/bulk", (route) => route.abort(), { times: 1 });
  await pressButton(page, "Bulk messages");
  await expect(page.getByText("Couldn’t load bulk messages")).toBeVisible();
  await captureScreen(page, "bulk-history-failed");
  await pressButton(page, "Try again");
  await expect(page.getByText("Sent to 1/2")).toBeVisible();
  await captureScreen(page, "bulk-history");
  await page.getByRole("button", { name: "Sent to 1/2" }).click();
  await expect(page.getByText("Not sent")).toBeVisible();
  await captureScreen(page, "bulk-summary-partial");

  await pressButton(page, "Done");
  await pressButton(page, "New bulk message");
  await pressButton(page, "Select all");
  await pressButton(page, "Next");
  await expect(page.getByText("Blocked", { exact: true })).toBeVisible();
  await captureScreen(page, "bulk-composer-blocked");
});
