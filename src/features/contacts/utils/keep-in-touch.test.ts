import { DateTime } from "luxon";
import { formatOverdueText, getDueDay } from "./keep-in-touch";

const startedAt = "2027-03-10T12:00";

describe("getDueDay", () => {
  it.each([
    ["week", "2027-02-07"],
    ["month", "2027-02-28"],
    ["quarter", "2027-04-30"]
  ] as const)("is one %s after the last conversation", (interval, expected) => {
    expect(getDueDay({ interval, startedAt }, "2027-01-31T23:30").toISODate()).toBe(expected);
  });

  it("counts from the day of the setting when there was no conversation", () => {
    expect(getDueDay({ interval: "week", startedAt }, undefined).toISODate()).toBe("2027-03-17");
  });
});

describe("formatOverdueText", () => {
  const today = DateTime.fromISO("2027-03-10");

  it.each([
    ["2027-03-03T18:00", "for a week"],
    ["2027-02-03T18:00", "for 5 weeks"],
    ["2026-11-01T18:00", "for 4 months"],
    ["2024-01-01T18:00", "for 3 years"],
    [undefined, "yet"]
  ])("describes a last conversation at %s", (lastTalkedAt, expected) => {
    expect(formatOverdueText("Sofia Marino", lastTalkedAt, today)).toBe(
      `You haven’t talked to Sofia ${expected}`
    );
  });

  it("does not shorten a name to its title", () => {
    expect(formatOverdueText("Dr. Walsh", undefined, today)).toContain("Dr. Walsh");
  });
});
