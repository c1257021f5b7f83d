import {
  captureScreen,
  createAccount,
  DEMO_ACCOUNT,
  expect,
  openTab,
  pressButton,
  test
} from "../support";

test("history", async ({ openPhone }) => {
  const page = await openPhone(DEMO_ACCOUNT);
  await openTab(page, "Calls");
  await expect(page.getByText("Outgoing · 12 min")).toBeVisible();
  await captureScreen(page, "calls", { allLayouts: true });
  await pressButton(page, "New");
  await expect(page.getByRole("heading", { name: "New call" })).toBeVisible();
  await captureScreen(page, "new-call", { allLayouts: true });

  await page.getByRole("searchbox").fill("zebra");
  await expect(page.getByText("No one by that name")).toBeVisible();
  await captureScreen(page, "new-call-no-match");
});

test("empty history", async ({ openPhone }) => {
  const page = await openPhone(await createAccount("Ana Rivera"));
  await openTab(page, "Calls");
  await expect(page.getByText("No calls yet")).toBeVisible();
  await captureScreen(page, "calls-empty", { allLayouts: true });

  await page.getByRole("radio", { name: "Missed" }).click();
  await expect(page.getByText("No missed calls")).toBeVisible();
  await captureScreen(page, "calls-missed-empty");

  await pressButton(page, "New");
  await expect(page.getByText("No one to call yet")).toBeVisible();
  await captureScreen(page, "new-call-empty");
});

test("history that failed to refresh", async ({ openPhone }) => {
  const page = await openPhone(DEMO_ACCOUNT);
  await openTab(page, "Calls");
  await expect(page.getByText("Outgoing · 12 min")).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole("radio", { name: "Missed" }).click();
  await page.getByRole("radio", { name: "All" }).click();
  await expect(page.getByText("This list may be out of date.")).toBeVisible();
  await captureScreen(page, "calls-offline");
});

test("history loading and failing", async ({ openPhone }) => {
  const page = await openPhone(await createAccount("Ana Rivera"));
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(/\/calls\?/, (route) => failure.then(() => route.abort()));
  await openTab(page, "Calls");
  await captureScreen(page, "calls-loading");
  failRequests();
  await expect(page.getByText("Couldn’t load calls")).toBeVisible();
  await captureScreen(page, "calls-error");
});
