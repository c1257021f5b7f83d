import { DateTime } from "luxon";
import { createDateFormat } from "shared/utils/date-format";
import { getGroupStatusText, getPresenceText, getTypingText } from "./status-text";

it.each([
  [[], ""],
  [["نور"], "\u2068نور\u2069 is typing…"],
  [["Ben", "Cleo"], "\u2068Ben\u2069 and \u2068Cleo\u2069 are typing…"],
  [["Ben", "Cleo", "Dan"], "Several people are typing…"]
])("getTypingText describes %j", (names, expected) => {
  expect(getTypingText(names)).toBe(expected);
});

it.each([
  [5, 2, "5 members, 2 online"],
  [1, 0, "1 member"]
])("getGroupStatusText describes %i members with %i online", (count, onlineCount, expected) => {
  expect(getGroupStatusText(count, onlineCount)).toBe(expected);
});

describe("getPresenceText", () => {
  const settings = { region: "US", uses24HourClock: true, firstWeekday: 1 };
  const format = createDateFormat(settings, DateTime.fromISO("2027-01-12"));

  it.each([
    [true, null, "Online"],
    [false, "2027-01-11T21:05", "Last seen yesterday, 21:05"],
    [false, "2027-01-04T09:00", "Last seen Mon, Jan 4, 9:00"]
  ])("describes online %s, last seen %s", (online, last_seen_at, expected) => {
    expect(getPresenceText({ user_id: "ben", online, last_seen_at }, format)).toBe(expected);
  });

  it("is empty for a person who does not share presence", () => {
    expect(getPresenceText(undefined, format)).toBe("");
  });
});
