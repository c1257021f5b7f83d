import { act, fireEvent, screen } from "@testing-library/react-native";
import { createFollowUp, createMeeting, createTodo } from "testing/calendar-items";
import { advanceTime, renderWithCalendar } from "testing/calendar-screens";
import { getTimeAfter, setUpCalendarClock } from "testing/calendar-store";
import { createConversation } from "testing/chats";
import { pressButton } from "testing/interactions";
import { createFakeServices } from "testing/services";
import { CalendarPage } from "./CalendarPage";

setUpCalendarClock();

const group = createConversation({
  id: "team",
  kind: "group",
  title: "Launch team",
  unread_count: 3
});

const advancePastMidnight = async () => {
  jest.setSystemTime(new Date("2027-03-23T23:59:30"));
  await advanceTime(120_000);
};

test("Today advances past midnight", async () => {
  await renderWithCalendar(<CalendarPage />);
  await advancePastMidnight();
  expect(screen.getByRole("heading", { name: "Today · Wednesday 24" })).toBeOnTheScreen();
});

test("a day that the user chose stays selected past midnight", async () => {
  await renderWithCalendar(<CalendarPage />);
  await pressButton("Monday, March 29");
  await advancePastMidnight();
  expect(screen.getByRole("heading", { name: "Monday, March 29" })).toBeOnTheScreen();
});

test("the agenda shows the selected day's items", async () => {
  await renderWithCalendar(<CalendarPage />, [createTodo({ due_date: "2027-03-25" })]);
  expect(screen.queryByText("Renew passport")).toBeNull();
  await pressButton("Thursday, March 25, has to-dos");
  expect(screen.getByText("Renew passport")).toBeOnTheScreen();
});

test("a tick shows before the server answers", async () => {
  await renderWithCalendar(<CalendarPage />, [createTodo({ due_date: "2027-03-19" })]);
  await act(async () => fireEvent.press(screen.getByLabelText("Done: Renew passport")));
  expect(screen.getByLabelText("Done: Renew passport")).toBeChecked();
});

describe("a linked meeting", () => {
  const times = { starts_at: getTimeAfter(60), ends_at: getTimeAfter(90) };
  const items = [createMeeting({ ...times, conversation_id: group.id })];
  const renderPage = () => renderWithCalendar(<CalendarPage />, items, { conversations: [group] });

  test("shows its chat's unread count", async () => {
    await renderPage();

    expect(screen.getByText("· 3 unread")).toBeOnTheScreen();
  });

  test("opens its chat", async () => {
    const { navigation } = await renderPage();

    await pressButton("Open chat");

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: "Thread",
      params: { conversationId: "team" }
    });
  });
});

test("a to-do from a chat that the user has left has no link", async () => {
  const source = { source_conversation_id: "left", source_message_id: "m1", source_sequence: 4 };
  await renderWithCalendar(<CalendarPage />, [createTodo(source)]);
  expect(screen.getByText("Renew passport")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Open the message/ })).toBeNull();
});

test("a due bulk follow-up offers to message only those who have not replied", async () => {
  const peerIds = ["ben", "cleo", "dev"];
  const conversations = peerIds.map((id) =>
    createConversation({ id, kind: "direct", peer_id: id })
  );
  const threads = peerIds.map((id) => ({
    conversation_id: id,
    message_id: id,
    sequence: 1,
    replied: id === "ben"
  }));
  const followUp = createFollowUp({ bulk_batch_id: "batch", due_at: getTimeAfter(-5), threads });
  const { navigation } = await renderWithCalendar(<CalendarPage />, [followUp], { conversations });
  await pressButton("Message the other 2");
  expect(navigation.getCurrentRoute()?.params).toEqual({ userIds: ["cleo", "dev"] });
});

test("with permission refused, the page says that alerts are off", async () => {
  const services = createFakeServices();
  services.push.state.permission = "denied";
  await renderWithCalendar(<CalendarPage />, [], { services });
  expect(screen.getByText(/Alerts are off/)).toBeOnTheScreen();
});
