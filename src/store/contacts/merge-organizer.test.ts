import { createRecord } from "testing/contacts";
import { mergeOrganizers } from "./merge-organizer";
import type { Organizer } from "./types";

const numbers = ["+12025550143"];

const existing: Organizer = {
  records: [createRecord("Dan", { numbers, note: "Likes tea" })],
  groups: [{ id: "hiking", name: "Hiking", recordIds: ["record-Dan"] }]
};

const imported: Organizer = {
  records: [
    createRecord("Daniel Kim", { numbers, note: "Born in May", isFavorite: true }),
    createRecord("Elena")
  ],
  groups: [{ id: "other", name: "hiking", recordIds: ["record-Daniel Kim", "record-Elena"] }]
};

it("keeps both notes of one person", () => {
  expect(mergeOrganizers(existing, imported).records[0]).toMatchObject({
    id: "record-Dan",
    note: "Likes tea\n\nBorn in May",
    isFavorite: true
  });
});

it("combines groups that have the same name", () => {
  expect(mergeOrganizers(existing, imported).groups).toEqual([
    { id: "hiking", name: "Hiking", recordIds: ["record-Dan", "record-Elena"] }
  ]);
});

it("changes nothing when the same data is imported again", () => {
  const merged = mergeOrganizers(existing, imported);
  expect(mergeOrganizers(merged, imported)).toEqual(merged);
});
