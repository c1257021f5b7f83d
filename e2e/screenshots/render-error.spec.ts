import { captureScreen, createAccount, expect, pressButton, test } from "../support";

test("recovery from a render error", async ({ openPhone }) => {
  const page = await openPhone(await createAccount("Maya Chen"));
  await page.route("**/devices", (route) => route.fulfill({ json: { items: [null] } }));
  await pressButton(page, "Settings");
  await pressButton(page, "Devices");
  await expect(page.getByRole("heading", { name: "Something went wrong" })).toBeVisible();
  await captureScreen(page, "render-error", { allLayouts: true });

  await pressButton(page, "Try again");
  await expect(page.getByRole("tab", { name: "Chats" })).toBeVisible();
});
