import { createContacts, createDeviceContact } from "testing/contacts";
import { createContactSearch } from "./search";

const { findContacts } = createContactSearch(
  createContacts([
    createDeviceContact("Éric Lambert", "+44 20 7946 0958"),
    createDeviceContact("Łukasz O’Neil", "(202) 555-0123"),
    createDeviceContact("Taxi 24/7"),
    createDeviceContact("نور"),
    createDeviceContact("", "*611#")
  ])
);

const findNames = (query: string) => findContacts(query).map(({ name }) => name);

it.each([
  ["eric", "Éric Lambert"],
  ["  LAMB éri ", "Éric Lambert"],
  ["020 7946", "Éric Lambert"],
  ["lukasz o'neil", "Łukasz O’Neil"],
  ["5550123", "Łukasz O’Neil"],
  ["+1 (202) 555-01", "Łukasz O’Neil"],
  ["٥٥٥٠١٢٣", "Łukasz O’Neil"],
  ["24/7", "Taxi 24/7"],
  ["نور", "نور"],
  ["*611#", "*611#"]
])("finds %j in %s", (query, expectedName) => {
  expect(findNames(query)).toEqual([expectedName]);
});

it.each(["!eric", "^eric", "=", "eric | taxi", "lambert$"])(
  "does not read %j as search syntax",
  (query) => {
    expect(findNames(query)).toEqual([]);
  }
);

it("lists everyone for a blank query", () => {
  expect(findNames(" ")).toHaveLength(5);
});
