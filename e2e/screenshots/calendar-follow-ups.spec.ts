import { randomUUID } from "node:crypto";
import {
  MORNING,
  backdateFollowUps,
  chooseInDrawer,
  getRow,
  getTime,
  openCalendar
} from "../calendar/calendar-page";
import {
  captureScreen,
  createAccount,
  createDirectChat,
  expect,
  postMessage,
  pressButton,
  test
} from "../support";

test("follow-ups", async ({ openPhone }) => {
  const [ana, daniel, ...others] = await Promise.all([
    createAccount("Ana Rivera"),
    createAccount("Daniel Kim"),
    createAccount("Éric Lambert"),
    createAccount("James Okafor")
  ]);
  const chatId = await createDirectChat(ana, daniel);
  const answered = await postMessage(ana, chatId, "Which trail shall we take?");
  const recipient_ids = [daniel, ...others].map(({ id }) => id);
  const batch = await ana.api.post("/bulk", {
    client_id: randomUUID(),
    recipient_ids,
    body: "Meeting moved"
  });
  await postMessage(daniel, chatId, "The ridge. And noted!");
  const waiting = await postMessage(ana, chatId, "Can you bring the map?");
  await ana.api.post("/follow-ups", { bulk_batch_id: batch.data.id, due_at: getTime(1).toISO() });
  await backdateFollowUps(ana);
  await ana.api.post("/follow-ups", { message_id: answered.id, due_at: getTime(0, 14).toISO() });
  await ana.api.post("/follow-ups", { message_id: waiting.id, due_at: getTime(0, 18).toISO() });

  const page = await openCalendar(openPhone(ana, MORNING));
  await expect(getRow(page, "Meeting moved")).toBeVisible();
  await captureScreen(page, "calendar-follow-ups");
  await getRow(page, "Meeting moved").click();
  await captureScreen(page, "calendar-follow-up-bulk", { allLayouts: true });
  await pressButton(page, "Back");
  await getRow(page, "Which trail").click();
  await captureScreen(page, "calendar-follow-up-replied");
  await pressButton(page, "Back");
  await getRow(page, "Can you bring").click();
  await captureScreen(page, "calendar-follow-up");
  await getRow(page, "Reminder").click();
  await captureScreen(page, "calendar-quick-times");
  await chooseInDrawer(page, "Choose a time");
  await captureScreen(page, "calendar-custom-time", { allLayouts: true });
});
