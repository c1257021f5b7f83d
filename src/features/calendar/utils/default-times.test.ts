import { DateTime } from "luxon";
import { TIME_ZONES, setUpTimeZone } from "testing/time-zones";
import { formatInstant } from "./days";
import { getDefaultTime, getQuickTimes } from "./default-times";

const getQuickTime = (now: string, key: string) =>
  getQuickTimes(DateTime.fromISO(now)).find((time) => time.key === key)?.time;

describe("in Europe/Berlin", () => {
  setUpTimeZone("Europe/Berlin");

  test.each([
    ["2027-03-27T15:00", "2027-03-28T06:00:00.000Z"],
    ["2027-10-30T15:00", "2027-10-31T07:00:00.000Z"]
  ])("tomorrow 08:00 chosen at %s is %s", (now, expected) => {
    expect(formatInstant(getQuickTime(now, "tomorrow")!)).toBe(expected);
  });

  test("in an hour is 60 minutes later in the hour that repeats", () => {
    const time = getQuickTime("2027-10-31T00:30:00Z", "hour");
    expect(formatInstant(time!)).toBe("2027-10-31T01:30:00.000Z");
  });
});

describe.each(TIME_ZONES)("in %s", (zone) => {
  setUpTimeZone(zone);

  test("this evening is 18:00", () => {
    expect(getQuickTime("2027-03-14T00:30", "evening")?.toFormat("dd HH:mm")).toBe("14 18:00");
  });

  test("this evening is not offered once it has begun", () => {
    expect(getQuickTime("2027-03-23T18:01", "evening")).toBeUndefined();
  });

  test.each([
    ["2027-03-23", "10:04", "23 10:30"],
    ["2027-03-23", "10:28", "23 11:00"],
    [undefined, "23:40", "24 00:00"],
    ["2027-03-28", "10:04", "28 09:00"]
  ])("the default time for day %s at %s is %s", (day, clockTime, expected) => {
    const now = DateTime.fromISO(`2027-03-23T${clockTime}`);
    expect(getDefaultTime(day, now).toFormat("dd HH:mm")).toBe(expected);
  });
});
