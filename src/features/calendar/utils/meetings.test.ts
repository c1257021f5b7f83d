import { DateTime } from "luxon";
import { createMeeting } from "testing/calendar-items";
import { setUpTimeZone } from "testing/time-zones";
import { findNextMeeting, findOverlaps, shiftEnd } from "./meetings";

const createRange = (start: string, end: string) => ({
  starts_at: `2027-03-23T${start}:00Z`,
  ends_at: `2027-03-23T${end}:00Z`
});

describe("findOverlaps", () => {
  const meeting = createMeeting(createRange("10:00", "11:00"));

  test.each([
    ["10:30", "11:30", 1],
    ["09:00", "12:00", 1],
    ["11:00", "12:00", 0],
    ["09:00", "10:00", 0]
  ])("%s to %s overlaps 10:00 to 11:00 %i times", (start, end, overlapCount) => {
    expect(findOverlaps([meeting], createRange(start, end))).toHaveLength(overlapCount);
  });

  test("a meeting does not overlap itself", () => {
    expect(findOverlaps([meeting], meeting)).toEqual([]);
  });

  test("a declined invitation overlaps nothing", () => {
    const declined = { ...meeting, response: "declined" as const };
    expect(findOverlaps([declined], createRange("10:00", "11:00"))).toEqual([]);
  });
});

describe("findNextMeeting", () => {
  const nowMs = Date.parse("2027-03-23T10:05:00Z");

  test("skips a meeting that has ended", () => {
    expect(findNextMeeting([createMeeting(createRange("09:00", "10:05"))], nowMs)).toBeUndefined();
  });

  test("prefers a meeting that has just begun to a later one", () => {
    const current = createMeeting(createRange("10:00", "11:00"));
    const later = createMeeting(createRange("11:00", "12:00"));
    expect(findNextMeeting([later, current], nowMs)).toBe(current);
  });

  test("prefers a meeting that starts soon to one that has run for hours", () => {
    const allDay = createMeeting(createRange("00:00", "23:00"));
    const soon = createMeeting(createRange("10:30", "11:00"));
    expect(findNextMeeting([allDay, soon], nowMs)).toBe(soon);
  });
});

describe("shiftEnd", () => {
  setUpTimeZone("Europe/Berlin");

  const formatShiftedEnd = (start: string, end: string, newStart: string) =>
    shiftEnd(DateTime.fromISO(start), DateTime.fromISO(end), DateTime.fromISO(newStart)).toFormat(
      "dd HH:mm"
    );

  test("keeps the duration", () => {
    expect(formatShiftedEnd("2027-03-23T10:00", "2027-03-23T10:45", "2027-03-24T23:30")).toBe(
      "25 00:15"
    );
  });

  test("keeps the elapsed duration across a DST change", () => {
    expect(formatShiftedEnd("2027-03-23T01:30", "2027-03-23T02:30", "2027-03-28T01:30")).toBe(
      "28 03:30"
    );
  });

  test("keeps an end that precedes the start, so that moving the start can fix the range", () => {
    expect(formatShiftedEnd("2027-03-23T10:00", "2027-03-23T09:00", "2027-03-23T08:00")).toBe(
      "23 09:00"
    );
  });
});
