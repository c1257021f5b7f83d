import { DateTime, Settings } from "luxon";
import type { LocaleSettings } from "core/services/device";
import { createDateFormat, formatDuration } from "./date-format";

beforeAll(() => {
  Settings.defaultZone = "Europe/Berlin";
});

afterAll(() => {
  Settings.defaultZone = "system";
});

const createFormat = (settings: Partial<LocaleSettings> = {}, today = "2027-01-12") =>
  createDateFormat(
    { region: "DE", uses24HourClock: true, firstWeekday: 1, ...settings },
    DateTime.fromISO(today)
  );

it.each([
  [true, "18:05"],
  [false, "6:05 PM"]
])("formats a time with uses24HourClock %s as %s", (uses24HourClock, expected) => {
  expect(createFormat({ uses24HourClock }).formatTime("2027-01-12T17:05:00Z")).toBe(expected);
});

it.each([
  ["2027-01-12T09:41", "9:41"],
  ["2027-01-11T23:59", "Yesterday"],
  ["2027-01-06T12:00", "Wed"],
  ["2027-01-05T12:00", "Jan 5"],
  ["2026-12-31T12:00", "Dec 31, 2026"]
])("formats the timestamp %s as %s", (date, expected) => {
  expect(createFormat().formatTimestamp(date)).toBe(expected);
});

it.each([
  ["2027-01-11T23:30:00Z", "Today"],
  ["2027-01-13", "Tomorrow"],
  ["2027-01-11", "Yesterday"],
  ["2027-01-04", "Mon, Jan 4"],
  ["2028-02-29", "Feb 29, 2028"]
])("formats the day of %s as %s", (date, expected) => {
  expect(createFormat().formatDay(date)).toBe(expected);
});

it("calls the day after a daylight saving change tomorrow", () => {
  expect(createFormat({}, "2027-03-28").formatDay("2027-03-29T00:30")).toBe("Tomorrow");
});

it.each([
  [1, "2027-01-11"],
  [6, "2027-01-09"],
  [7, "2027-01-10"]
])("starts the week with firstWeekday %i on %s", (firstWeekday, expected) => {
  expect(createFormat({ firstWeekday }).getStartOfWeek("2027-01-12").toISODate()).toBe(expected);
});

it.each([
  [-3, "0:00"],
  [7.9, "0:07"],
  [728, "12:08"],
  [3_723, "1:02:03"]
])("formats a duration of %d seconds as %s", (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});
