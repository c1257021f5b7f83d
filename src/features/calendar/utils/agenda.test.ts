import { createFollowUp, createMeeting, createReminder, createTodo } from "testing/calendar-items";
import { TIME_ZONES, parseLocalTime, setUpTimeZone } from "testing/time-zones";
import { filterByKind, type CalendarItem } from "store/calendar/items";
import { buildAgenda, getDotKinds, groupItemsByDay } from "./agenda";
import { addDays, getMonthOf, type Day } from "./days";

const TODAY = "2027-03-23";

// An ordinary day, then a DST change of New York, Berlin, Lord Howe, Santiago and both autumns.
const DAYS = [
  TODAY,
  "2027-03-14",
  "2027-03-28",
  "2027-04-04",
  "2027-09-05",
  "2027-10-31",
  "2027-11-07"
];

const getIndexedDays = (item: CalendarItem, day: Day): Day[] => [
  ...groupItemsByDay([item], getMonthOf(day)).keys()
];

const getAgenda = (items: CalendarItem[], day: Day) =>
  buildAgenda(groupItemsByDay(items, getMonthOf(day)).get(day) ?? [], filterByKind(items, "todo"), {
    day,
    today: TODAY
  });

describe.each(TIME_ZONES)("in %s", (zone) => {
  setUpTimeZone(zone);

  test("a to-do stays on its due date", () => {
    expect(getIndexedDays(createTodo({ due_date: "2027-03-23" }), TODAY)).toEqual(["2027-03-23"]);
  });

  test.each(DAYS)("a meeting from 22:00 on %s to midnight has one dot", (day) => {
    const meeting = createMeeting({
      starts_at: parseLocalTime(`${day}T22:00`),
      ends_at: parseLocalTime(`${addDays(day, 1)}T00:00`)
    });
    expect(getIndexedDays(meeting, day)).toEqual([day]);
  });

  test.each(DAYS)("a meeting from 23:00 until past midnight on %s has two dots", (day) => {
    const previousDay = addDays(day, -1);
    const meeting = createMeeting({
      starts_at: parseLocalTime(`${previousDay}T23:00`),
      ends_at: parseLocalTime(`${day}T01:30`)
    });
    expect(getIndexedDays(meeting, day)).toEqual([previousDay, day]);
  });

  test.each(DAYS)("a reminder at 23:59 on %s is on that day", (day) => {
    const reminder = createReminder({ remind_at: parseLocalTime(`${day}T23:59`) });
    expect(getIndexedDays(reminder, day)).toEqual([day]);
  });

  test("an overdue to-do that was ticked today stays on today", () => {
    const done_at = parseLocalTime(`${TODAY}T23:30`);
    const todo = createTodo({ due_date: "2027-03-19", done: true, done_at });
    expect(getAgenda([todo], TODAY).overdueTodos).toEqual([todo]);
  });

  test("an overdue to-do that was ticked yesterday has left today", () => {
    const done_at = parseLocalTime("2027-03-22T23:30");
    const todo = createTodo({ due_date: "2027-03-19", done: true, done_at });
    expect(getAgenda([todo], TODAY).overdueTodos).toEqual([]);
  });
});

describe("groupItemsByDay", () => {
  setUpTimeZone("UTC");

  test("indexes only the visible days of a meeting that lasts for years", () => {
    const meeting = createMeeting({
      starts_at: "2000-01-01T00:00:00Z",
      ends_at: "2099-01-01T00:00:00Z"
    });
    expect(getIndexedDays(meeting, TODAY)).toHaveLength(6 + 31 + 6);
  });

  test.each(["declined", null] as const)("omits an invitation with response %s", (response) => {
    expect(getIndexedDays(createMeeting({ response }), TODAY)).toEqual([]);
  });
});

describe("getDotKinds", () => {
  test("returns one dot for each kind, in a fixed order", () => {
    const items = [createTodo(), createFollowUp(), createMeeting(), createMeeting()];
    expect(getDotKinds(items)).toEqual(["meeting", "reminder", "todo"]);
  });
});

describe("buildAgenda", () => {
  setUpTimeZone("UTC");

  test("lists open to-dos from past days on today, oldest first", () => {
    const newer = createTodo({ due_date: "2027-03-22" });
    const older = createTodo({ due_date: "2025-01-01" });
    expect(getAgenda([newer, older], TODAY).overdueTodos).toEqual([older, newer]);
  });

  test("lists no overdue to-dos on another day", () => {
    const todo = createTodo({ due_date: "2027-03-22" });
    expect(getAgenda([todo], "2027-03-24").overdueTodos).toEqual([]);
  });

  test("lists an open to-do with no date on today", () => {
    const todo = createTodo();
    expect(getAgenda([todo], TODAY).undatedTodos).toEqual([todo]);
  });

  test("keeps a completed to-do with no date on the day of its completion", () => {
    const todo = createTodo({ done: true, done_at: "2027-03-10T12:00:00Z" });
    expect(getAgenda([todo], "2027-03-10").undatedTodos).toEqual([todo]);
  });

  test("orders meetings, reminders and follow-ups by time", () => {
    const reminder = createReminder({ remind_at: "2027-03-23T18:00:00Z" });
    const followUp = createFollowUp({ due_at: "2027-03-23T08:00:00Z" });
    const meeting = createMeeting();
    const { timedItems } = getAgenda([reminder, followUp, meeting], TODAY);
    expect(timedItems).toEqual([followUp, meeting, reminder]);
  });
});
