import { createFollowUp } from "testing/calendar-items";
import { TIME_ZONES, setUpTimeZone } from "testing/time-zones";
import { formatAgendaHeading, formatFollowUpStatus, formatOverdueLabel } from "./labels";

const TODAY = "2027-03-23";

describe.each(TIME_ZONES)("in %s", (zone) => {
  setUpTimeZone(zone);

  test.each([
    ["2027-03-23", "Today · Tuesday 23"],
    ["2027-03-24", "Tomorrow · Wednesday 24"],
    ["2027-03-28", "Sunday, March 28"]
  ])("the heading of %s is %s", (day, expected) => {
    expect(formatAgendaHeading(day, TODAY)).toBe(expected);
  });

  test.each([
    ["2027-03-22", "Open since yesterday"],
    ["2027-03-17", "Open since Wednesday"],
    ["2027-03-16", "Open since Mar 16"],
    ["2026-12-31", "Open since Dec 31, 2026"]
  ])("a to-do due %s is %s", (dueDay, expected) => {
    expect(formatOverdueLabel(dueDay, TODAY)).toBe(expected);
  });
});

test.each([
  { replies: [false], offsetMs: -1, expected: "Waiting for a reply" },
  { replies: [false], offsetMs: 0, expected: "No reply yet" },
  { replies: [true], offsetMs: 0, expected: "Replied" },
  { replies: [true, true, false, false, false], offsetMs: 0, expected: "2 of 5 replied" }
])("a follow-up reads $expected", ({ replies, offsetMs, expected }) => {
  const followUp = createFollowUp({
    bulk_batch_id: replies.length > 1 ? "batch" : null,
    threads: replies.map((replied) => ({
      conversation_id: "c",
      message_id: "m",
      sequence: 1,
      replied
    }))
  });
  expect(formatFollowUpStatus(followUp, Date.parse(followUp.due_at) + offsetMs)).toBe(expected);
});
