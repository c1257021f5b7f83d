import { countCodePoints, formatCount, getInitials } from "./text";

describe("getInitials", () => {
  it.each([
    ["Ana Rivera", "AR"],
    ["Éric Lambert", "ÉL"],
    ["E\u0301ric Lambert", "E\u0301L"],
    ["Mom", "MO"],
    ["Mom ❤️", "MO"],
    ["Q", "Q"],
    ["Spring term 2027", "ST"],
    ["李明", "李"],
    ["Ana María de la Cruz", "AC"],
    ["  Dr.   Walsh ", "DW"],
    ["Sam (work)", "SW"],
    ["👩‍🚀 Crew", "👩‍🚀"],
    ["🇮🇹 Trip", "🇮🇹"],
    ["Book club 📚", "BC"],
    ["نور", "ن"],
    ["+1 202 555 0123", ""],
    ["---", ""],
    ["", ""]
  ])("returns the initials of %j as %j", (name, expected) => {
    expect(getInitials(name)).toBe(expected);
  });
});

it("counts an emoji as one code point", () => {
  expect(countCodePoints("😀".repeat(4_000))).toBe(4_000);
});

it.each([
  [0, "0 members"],
  [1, "1 member"],
  [1_200, "1,200 members"]
])("formats a count of %i as %s", (count, expected) => {
  expect(formatCount(count, "member")).toBe(expected);
});
