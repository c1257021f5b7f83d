import { createRecord } from "testing/contacts";
import { parseExportFile, serializeExportFile } from "./export-file";
import type { Organizer } from "./types";

const linkedAccount = {
  userId: "3f0c8f0e-5d0b-4f6e-9d55-0d3c1a2b4c5d",
  name: "Dan",
  maskedEmail: "d***@example.com",
  avatarPath: null
};

const organizer: Organizer = {
  records: [
    createRecord("Dan", {
      numbers: ["+12025550143"],
      note: 'Says "hi" 👋',
      isFavorite: true,
      keepInTouch: { interval: "month", startedAt: "2027-01-05T10:00:00.000Z" },
      linkedAccount
    }),
    createRecord("Elena")
  ],
  groups: [{ id: "hiking", name: "Hiking", recordIds: ["record-Dan"] }]
};

const createFile = (changes: object) =>
  JSON.stringify({ ...JSON.parse(serializeExportFile(organizer)), ...changes });

it("reads back what it wrote", () => {
  expect(parseExportFile(serializeExportFile(organizer))).toEqual(organizer);
});

it.each([
  ["an empty file", ""],
  ["a vCard", "BEGIN:VCARD"],
  ["other JSON", '{"name": "kithline"}'],
  ["a truncated file", serializeExportFile(organizer).slice(0, -5)],
  ["a record with a missing field", createFile({ records: [{ id: "1" }] })],
  ["a group without a name", createFile({ groups: [{ id: "1", name: "", recordIds: [] }] })]
])("refuses %s", (_description, text) => {
  expect(parseExportFile(text)).toBe("invalid");
});

it("reports a file of a newer version", () => {
  expect(parseExportFile(createFile({ version: 2 }))).toBe("newer_version");
});

it("discards image paths", () => {
  const record = createRecord("Dan", { linkedAccount: { ...linkedAccount, avatarPath: "/x" } });
  expect(parseExportFile(createFile({ records: [record] }))).toMatchObject({
    records: [{ linkedAccount }]
  });
});
