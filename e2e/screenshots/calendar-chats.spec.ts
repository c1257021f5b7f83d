import { MORNING, getTime, postMeeting } from "../calendar/calendar-page";
import { createSampleCalendar } from "../calendar/sample-calendar";
import { captureScreen, expect, holdRequests, openChat, test } from "../support";
import {
  chooseMessageAction,
  createAcquaintances,
  getMessage,
  openThread
} from "../thread/thread-page";

test("Up next, the organizer's card and a to-do from a message", async ({ openPhone }) => {
  const { ana } = await createSampleCalendar();
  const page = await openPhone(ana, MORNING);
  await expect(page.getByText("Up next")).toBeVisible();
  await captureScreen(page, "calendar-up-next", { allLayouts: true });

  await openChat(page, "Launch team");
  await expect(page.getByText("No answer")).toBeVisible();
  await captureScreen(page, "calendar-card-owner");

  await chooseMessageAction(getMessage(page, "Final screens"), "Add to-do");
  await captureScreen(page, "calendar-todo-from-message");
});

test("an invitee's card", async ({ openPhone }) => {
  const { ana, priya, meeting } = await createSampleCalendar();
  await postMeeting(priya, getTime(0, 10, 15), { title: "Dentist" });
  const page = await openThread(openPhone(priya, MORNING), "Launch team");
  await page.getByRole("radio", { name: "Going" }).click();
  await captureScreen(page, "calendar-card-invitee", { allLayouts: true });

  await ana.api.delete(`/meetings/${meeting.id}`);
  await expect(getMessage(page, "Launch review")).toContainText("Cancelled");
  await captureScreen(page, "calendar-card-cancelled");
});

test("the card of a past meeting: loading, error and ended", async ({ openPhone }) => {
  const { ana, ben, chatId } = await createAcquaintances();
  const fields = { title: "Viewing", location: "12 Elm Street", conversation_id: chatId };
  const meeting = await postMeeting(ben, getTime(-90, 17), { ...fields, shared: true });
  const page = await openPhone(ana, MORNING);
  const meetingUrl = `**/meetings/${meeting.id}`;
  const failRequests = await holdRequests(page, meetingUrl);
  await openChat(page, "Ben Okafor");
  await captureScreen(page, "calendar-card-loading");

  failRequests();
  const retryButton = page.getByRole("button", { name: "Tap to try again" });
  await expect(retryButton).toBeVisible();
  await captureScreen(page, "calendar-card-error");

  await page.unroute(meetingUrl);
  await retryButton.click();
  await expect(getMessage(page, "Viewing")).toContainText("Ended");
  await captureScreen(page, "calendar-card-ended");
});
