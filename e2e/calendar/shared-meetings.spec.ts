import {
  createAccount,
  createGroupChat,
  expect,
  pressButton,
  pressLong,
  setAppState,
  test
} from "../support";
import { createAcquaintances, getMessage, openThread } from "../thread/thread-page";
import {
  MORNING,
  chooseInDrawer,
  getNotification,
  getRow,
  getTime,
  pickValue,
  postMeeting,
  type OpenPhone
} from "./calendar-page";

const INVITEE_ZONE = "Asia/Kathmandu";

const formatInviteeTime = (hour: number) => getTime(0, hour).setZone(INVITEE_ZONE).toFormat("H:mm");

/** Ana invites her group to a meeting at 15:00. She and Ben both have its thread open. */
const shareMeeting = async (openPhone: OpenPhone) => {
  const [ana, ben, cleo] = await Promise.all([
    createAccount("Ana Reyes"),
    createAccount("Ben Okafor"),
    createAccount("Cleo Park")
  ]);
  await createGroupChat(ana, "Launch team", [ben, cleo]);
  const anaPage = await openThread(openPhone(ana, MORNING), "Launch team");
  const benPage = await openThread(openPhone(ben, { timezoneId: INVITEE_ZONE }), "Launch team");

  await pressButton(anaPage, "Schedule a meeting");
  await anaPage.getByRole("textbox", { name: "Title" }).fill("Launch review");
  await pickValue(anaPage, "Starts time", "15:00");
  await anaPage.getByRole("switch", { name: "Invite this chat" }).click();
  await anaPage.getByRole("textbox", { name: "Notes" }).fill("Ask for a raise");
  await pressButton(anaPage, "Save");

  const anaCard = getMessage(anaPage, "Launch review");
  const benCard = getMessage(benPage, "Launch review");
  await expect(benCard).toContainText(formatInviteeTime(15));
  return { ben, anaPage, benPage, anaCard, benCard };
};

const acceptMeeting = async (openPhone: OpenPhone) => {
  const phones = await shareMeeting(openPhone);
  await phones.benCard.getByRole("radio", { name: "Going" }).click();
  await expect(phones.anaCard).toContainText(/Going: You, .Ben.No answer: .Cleo/);
  return phones;
};

test("only the invitee is warned of an overlap in their calendar", async ({ openPhone }) => {
  const { ben, anaCard, benCard } = await shareMeeting(openPhone);

  await postMeeting(ben, getTime(0, 15), { title: "Dentist" });

  await expect(benCard).toContainText("Overlaps with “Dentist”");
  await expect(anaCard).not.toContainText("Dentist");
});

test("an attendee does not see the organizer's notes", async ({ openPhone }) => {
  const { benPage } = await acceptMeeting(openPhone);

  await getRow(benPage, "Next meeting: Launch review").click();

  await expect(benPage.getByText("Organizer")).toBeVisible();
  await expect(benPage.getByText("Ask for a raise")).toBeHidden();
});

test("a move is pushed in the attendee's time zone", async ({ openPhone }) => {
  const { anaPage, benPage } = await acceptMeeting(openPhone);
  await setAppState(benPage, "background");

  await pressButton(anaPage, "Edit meeting");
  await pickValue(anaPage, "Starts time", "17:00");
  await pressButton(anaPage, "Save");

  await expect(getNotification(benPage, "Launch review: Moved to")).toContainText(
    formatInviteeTime(17)
  );
});

test("a cancellation reaches an attendee who has the meeting open", async ({ openPhone }) => {
  const { anaPage, benPage, anaCard } = await acceptMeeting(openPhone);
  await getRow(benPage, "Next meeting: Launch review").click();
  await setAppState(benPage, "background");

  await getRow(anaPage, "Next meeting: Launch review").click();
  await pressButton(anaPage, "Cancel meeting");
  await chooseInDrawer(anaPage, "Cancel meeting");

  await expect(anaCard).toContainText("Cancelled");
  await expect(getNotification(benPage, "Launch review: Cancelled")).toBeVisible();
  await setAppState(benPage, "active");
  await expect(benPage.getByText("This meeting is off")).toBeVisible();
});

test("a long press on a card opens the message's menu", async ({ openPhone }) => {
  const { ana, ben, chatId } = await createAcquaintances();
  await postMeeting(ben, getTime(0, 15), {
    title: "Viewing",
    conversation_id: chatId,
    shared: true
  });
  const page = await openThread(openPhone(ana, MORNING), "Ben Okafor");

  await pressLong(getRow(getMessage(page, "Viewing"), "Viewing"));

  await expect(getRow(page.getByRole("dialog"), "Reply")).toBeVisible();
});
