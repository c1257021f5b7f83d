import {
  createAccount,
  expect,
  openTab,
  pressButton,
  pressLong,
  setAppState,
  swipeLeft,
  test
} from "../support";
import {
  MORNING,
  chooseInDrawer,
  getDay,
  getNotification,
  getRow,
  getScheduledAlerts,
  getTime,
  openCalendar,
  openEditor,
  pickValue,
  postTodo
} from "./calendar-page";

test("a meeting that ends before it starts is blocked, and a valid one gets a dot", async ({
  openPhone
}) => {
  const ana = await createAccount("Ana Reyes");
  const page = await openCalendar(openPhone(ana, MORNING));
  await expect(page.getByText("Nothing planned")).toBeVisible();
  await openEditor(page, "meeting", "Launch review");

  await pickValue(page, "Starts time", "15:00");
  await pickValue(page, "Ends time", "14:00");
  await pressButton(page, "Save");
  await expect(page.getByText("The meeting must end after it starts.")).toBeVisible();
  await expect(page.getByText("Fix the marked fields to save.")).toBeVisible();

  await pickValue(page, "Ends time", "16:00");
  await pressButton(page, "Save");
  await expect(getDay(page, 0)).toHaveAccessibleName(/has meetings/);
  await expect(getRow(page, "Launch review")).toBeVisible();
  await expect.poll(async () => (await ana.api.get("/meetings")).data.items).toHaveLength(1);
  await expect.poll(() => getScheduledAlerts(page)).toMatchObject([{ title: "Launch review" }]);
});

test("changes made offline survive a restart and apply once", async ({ openPhone }) => {
  const ana = await createAccount("Ana Reyes");
  await postTodo(ana, "Renew passport", -3);
  const page = await openCalendar(openPhone(ana, MORNING));
  await expect(getRow(page, "Renew passport")).toContainText("Open since");
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain("Renew passport");

  await page.context().setOffline(true);
  await page.getByLabel("Done: Renew passport").click();
  await openEditor(page, "to-do", "Buy stamps");
  await pressButton(page, "Save");
  await expect(getRow(page, "Buy stamps")).toContainText("Syncs when you’re back online");
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain("Buy stamps");

  // A reload needs the preview's own files, so only the API stays unreachable across it.
  const apiUrl = /\/(calendar|todos)\b/;
  await page.route(apiUrl, (route) => route.abort());
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.context().setOffline(false);
  await page.reload();
  await openCalendar(page);
  await expect(getRow(page, "Buy stamps")).toBeVisible();
  await expect(getRow(page, "Renew passport")).toContainText("Done");

  await page.unroute(apiUrl);
  await page.routeWebSocket(/socket\.io/, (socket) => void socket.connectToServer());
  await expect
    .poll(async () => (await ana.api.get("/todos")).data.items, { timeout: 40_000 })
    .toMatchObject([
      { title: "Renew passport", done: true },
      { title: "Buy stamps", done: false }
    ]);
});

test("a reminder from another phone alerts, opens on a tap and is marked fired", async ({
  openPhone
}) => {
  const ana = await createAccount("Ana Reyes");
  const page = await openPhone(ana, MORNING);
  await openTab(page, "Calls");
  const remindAt = getTime(0, 11);
  const { data } = await ana.api.post("/reminders", {
    title: "Call Mom",
    remind_at: remindAt.toISO()
  });
  await expect.poll(() => getScheduledAlerts(page)).toHaveLength(1);

  await setAppState(page, "background");
  await page.clock.setFixedTime(remindAt.toJSDate());
  await getNotification(page, "Reminder: Call Mom").click();
  await setAppState(page, "active");

  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue("Call Mom");
  await expect.poll(async () => (await ana.api.get(`/reminders/${data.id}`)).data.fired).toBe(true);
});

test("a deleted to-do returns with Undo", async ({ openPhone }) => {
  const ana = await createAccount("Ana Reyes");
  await postTodo(ana, "Buy stamps");
  const page = await openCalendar(openPhone(ana, MORNING));

  await pressLong(getRow(page, "Buy stamps"));
  await chooseInDrawer(page, "Delete to-do");
  await expect(page.getByText("Nothing planned")).toBeVisible();
  await pressButton(page, "Undo");

  await expect(getRow(page, "Buy stamps")).toBeVisible();
});

test("a to-do that was edited offline and deleted elsewhere can be saved as new", async ({
  openPhone
}) => {
  const ana = await createAccount("Ana Reyes");
  const todo = await postTodo(ana, "Buy stamps", 0);
  const page = await openCalendar(openPhone(ana, MORNING));
  await expect(getRow(page, "Buy stamps")).toBeVisible();
  await page.context().setOffline(true);
  await page.getByLabel("Done: Buy stamps").click();
  await ana.api.delete(`/todos/${todo.id}`);
  await page.context().setOffline(false);

  await pressButton(page, "Review");
  await pressButton(page, "Save as new");

  await expect
    .poll(async () => (await ana.api.get("/todos")).data.items)
    .toMatchObject([{ title: "Buy stamps", done: true }]);
});

test("a swipe shows the next month, and Today returns", async ({ openPhone }) => {
  const page = await openCalendar(openPhone(await createAccount("Ana Reyes"), MORNING));
  const nextMonth = getTime(0).plus({ months: 1 }).toFormat("MMMM yyyy");

  await swipeLeft(page.getByRole("button", { name: /day, \w+ 15\b/ }).locator("../.."));
  await expect(page.getByRole("heading", { name: nextMonth })).toBeVisible();
  await pressButton(page, "Today");

  await expect(getDay(page, 0)).toHaveAccessibleName(/^Today.*selected/);
});
