import { foldText } from "shared/utils/fold-text";
import { linkRecords } from "./relink";
import type { ContactGroup, ContactRecord, Organizer } from "./types";

export const isSameGroupName = (a: string, b: string): boolean =>
  foldText(a.trim()) === foldText(b.trim());

const mergeNotes = (a: string, b: string): string => {
  if (a.includes(b)) return a;
  return b.includes(a) ? b : `${a}\n\n${b}`;
};

/** Keeps the identity and the choices of `target`, and loses no text of either record. */
export const mergeRecords = (target: ContactRecord, source: ContactRecord): ContactRecord => ({
  ...target,
  isFavorite: target.isFavorite || source.isFavorite,
  note: mergeNotes(target.note, source.note),
  keepInTouch: target.keepInTouch ?? source.keepInTouch,
  linkedAccount: target.linkedAccount ?? source.linkedAccount,
  rejectedUserId: target.rejectedUserId ?? source.rejectedUserId
});

export const replaceRecordIds = (recordIds: string[], newIds: Map<string, string>): string[] => [
  ...new Set(recordIds.map((id) => newIds.get(id) ?? id))
];

/** Maps the id of each imported record to the id of the existing record for the same person. */
const findExistingIds = (existing: ContactRecord[], imported: ContactRecord[]) => {
  const existingIds = new Set(existing.map((record) => record.id));
  const importedIds = new Set(imported.map((record) => record.id));
  const newRecords = imported.filter((record) => !existingIds.has(record.id));
  const candidates = existing
    .filter((record) => !importedIds.has(record.id))
    .map((record) => ({ ...record, numbers: [...record.numbers, ...record.sharedNumbers] }));

  const ids = new Map<string, string>();
  linkRecords(newRecords, candidates).forEach((record, { id }) => ids.set(record.id, id));
  for (const record of newRecords.filter(({ deviceId }) => deviceId === null)) {
    const sameUser = candidates.find(({ userId }) => userId !== null && userId === record.userId);
    if (sameUser) ids.set(record.id, sameUser.id);
  }
  return ids;
};

/** Adds `imported` to `existing` and removes nothing, so importing a file twice is harmless. */
export const mergeOrganizers = (existing: Organizer, imported: Organizer): Organizer => {
  const existingIds = findExistingIds(existing.records, imported.records);

  const records = new Map(existing.records.map((record) => [record.id, record]));
  for (const record of imported.records) {
    const id = existingIds.get(record.id) ?? record.id;
    const target = records.get(id);
    records.set(id, target ? mergeRecords(target, record) : record);
  }

  const groups = new Map<string, ContactGroup>(existing.groups.map((group) => [group.id, group]));
  for (const group of imported.groups) {
    const target =
      groups.get(group.id) ??
      [...groups.values()].find(({ name }) => isSameGroupName(name, group.name)) ??
      group;
    const recordIds = replaceRecordIds([...target.recordIds, ...group.recordIds], existingIds);
    groups.set(target.id, { ...target, recordIds });
  }

  return { records: [...records.values()], groups: [...groups.values()] };
};
