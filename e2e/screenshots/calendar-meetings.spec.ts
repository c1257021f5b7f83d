import { MORNING, getRow, getTime, openCalendar, postMeeting } from "../calendar/calendar-page";
import { createSampleCalendar } from "../calendar/sample-calendar";
import { captureScreen, expect, holdRequests, pressButton, test } from "../support";

test("the organizer's meeting", async ({ openPhone }) => {
  const { ana } = await createSampleCalendar();
  const page = await openCalendar(openPhone(ana, MORNING));
  await getRow(page, "Launch review").click();
  await expect(page.getByText("Organizer")).toBeVisible();
  await captureScreen(page, "calendar-meeting", { allLayouts: true });

  await pressButton(page, "Cancel meeting");
  await captureScreen(page, "calendar-meeting-cancel");
  await pressButton(page, "Keep meeting");
  await pressButton(page, "Edit");
  await captureScreen(page, "calendar-meeting-editor-shared");
});

test("a private meeting with a linked chat", async ({ openPhone }) => {
  const { ana, chatId } = await createSampleCalendar();
  await postMeeting(ana, getTime(0, 14), { title: "Budget", conversation_id: chatId });
  const page = await openCalendar(openPhone(ana, MORNING));
  await getRow(page, "Budget").click();
  await captureScreen(page, "calendar-meeting-private");

  await pressButton(page, "Invite this chat");
  await captureScreen(page, "calendar-meeting-invite");
});

test("attendees that are loading or failed to load", async ({ openPhone }) => {
  const { ana } = await createSampleCalendar();
  const page = await openCalendar(openPhone(ana, MORNING));
  const failRequests = await holdRequests(page, "**/attendees");
  await getRow(page, "Launch review").click();
  await captureScreen(page, "calendar-attendees-loading");

  failRequests();
  await expect(page.getByText("Couldn’t load who is going.")).toBeVisible();
  await captureScreen(page, "calendar-attendees-error");
});

test("invitation", async ({ openPhone }) => {
  const { ana, daniel, meeting } = await createSampleCalendar();
  await postMeeting(daniel, getTime(0, 10, 15), { title: "Dentist" });
  const page = await openCalendar(openPhone(daniel, MORNING));
  await getRow(page, "Launch review").click();
  await expect(page.getByText("Organizer")).toBeVisible();
  await captureScreen(page, "calendar-invitation", { allLayouts: true });

  await ana.api.delete(`/meetings/${meeting.id}`);
  await expect(page.getByText("This meeting is off")).toBeVisible();
  await captureScreen(page, "calendar-meeting-gone");
});
