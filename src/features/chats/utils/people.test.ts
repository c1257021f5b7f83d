import { filterPeople, parseAddress } from "./people";

const PEOPLE = [
  { id: "1", name: "Éric Lambert", photoPath: null, subtitle: "(202) 555-0123" },
  { id: "2", name: "Eric Stone", photoPath: null, subtitle: "e•••@example.com" }
];

describe("filterPeople", () => {
  it.each([
    ["", ["1", "2"]],
    ["eric", ["1", "2"]],
    ["eric lam", ["1"]],
    ["555 0123", ["1"]],
    ["eric@example.com", []]
  ])("matches %j to the ids %j", (query, expectedIds) => {
    expect(filterPeople(PEOPLE, query).map(({ id }) => id)).toEqual(expectedIds);
  });
});

describe("parseAddress", () => {
  it.each([
    ["Ana@Example.com", "ana@example.com"],
    ["(202) 555-0123", "+12025550123"],
    ["+44 20 7946 0123", "+442079460123"]
  ])("normalizes %j to %j", (query, expected) => {
    expect(parseAddress(query, ["US"])).toBe(expected);
  });

  it.each(["ana", "ana@example", "202 555"])("finds no complete address in %j", (query) => {
    expect(parseAddress(query, ["US"])).toBeNull();
  });
});
