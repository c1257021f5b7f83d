import { createRecord } from "testing/contacts";
import { linkRecords } from "./relink";
import type { ContactRecord } from "./types";

const MOBILE = "+12025550143";
const LANDLINE = "+12025550100";

const createCandidate = (deviceId: string, name: string, ...numbers: string[]) => ({
  deviceId,
  name,
  numbers
});

const getLinkedIds = (record: ContactRecord, ...candidates: ReturnType<typeof createCandidate>[]) =>
  [...linkRecords([record], candidates).keys()].map(({ deviceId }) => deviceId);

const record = createRecord("Dan", { deviceId: "1", numbers: [MOBILE] });

it("follows the number when the device id changes", () => {
  expect(getLinkedIds(record, createCandidate("2", "Dan", MOBILE))).toEqual(["2"]);
});

it("follows the number when the device id and the name change", () => {
  expect(getLinkedIds(record, createCandidate("2", "Daniel Kim", MOBILE))).toEqual(["2"]);
});

it("follows the device id when the number changes", () => {
  expect(getLinkedIds(record, createCandidate("1", "Dan", LANDLINE))).toEqual(["1"]);
});

it("does not follow a device id that now belongs to another person", () => {
  expect(getLinkedIds(record, createCandidate("1", "Elena", LANDLINE))).toEqual([]);
});

it("does not take a namesake with another number for the same person", () => {
  expect(getLinkedIds(record, createCandidate("2", "Dan", LANDLINE))).toEqual([]);
});

it("follows the name of a contact without a number", () => {
  expect(getLinkedIds(createRecord("Ben"), createCandidate("2", "Ben"))).toEqual(["2"]);
});

describe("a number that two contacts share", () => {
  const father = createRecord("Dad", { sharedNumbers: [LANDLINE] });
  const mother = createCandidate("2", "Mom", LANDLINE);

  it("links by name", () => {
    expect(getLinkedIds(father, mother, createCandidate("3", "Dad", LANDLINE))).toEqual(["3"]);
  });

  it("does not move the record of a deleted contact to the other one", () => {
    expect(getLinkedIds(father, mother)).toEqual([]);
  });
});
