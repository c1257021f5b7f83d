import { screen } from "@testing-library/react-native";
import { createMeeting } from "testing/calendar-items";
import { advanceTime, renderWithCalendar } from "testing/calendar-screens";
import { getTimeAfter, setUpCalendarClock } from "testing/calendar-store";
import { createConversation } from "testing/chats";
import { pressButton } from "testing/interactions";
import { UpNextCard } from "./UpNextCard";

setUpCalendarClock();

const group = createConversation({ id: "team", kind: "group", title: "Launch team" });

const renderCard = (minutes: number) => {
  const times = { starts_at: getTimeAfter(minutes), ends_at: getTimeAfter(minutes + 30) };
  const meeting = createMeeting({ ...times, conversation_id: group.id });
  return renderWithCalendar(<UpNextCard />, [meeting], { conversations: [group] });
};

test("counts down to the start", async () => {
  await renderCard(25);
  await advanceTime(60_000);
  expect(screen.getByText("Up next · in 24 min")).toBeOnTheScreen();
});

test("shows the time of a start that is later today", async () => {
  await renderCard(120);

  expect(screen.getByText(/^Up next · at 11:00/)).toBeOnTheScreen();
});

test("is absent when the next meeting is more than a day away", async () => {
  await renderCard(25 * 60);
  expect(screen.queryByText("Launch review")).toBeNull();
});

test("starts a video call in the linked chat", async () => {
  const { http } = await renderCard(5);
  await pressButton("Start call");
  await advanceTime();
  expect(http.getRequests("POST /calls")).toMatchObject([
    { body: { conversation_id: "team", media: "video" } }
  ]);
});
