import type { Contact, ContactIdentity, ContactRecord } from "./types";

type Candidate = Pick<Contact, "deviceId" | "name" | "numbers">;

/** A rule yields lookup keys for both sides; a record and a candidate with a common key match. */
type Rule = {
  getRecordKeys: (record: ContactIdentity) => string[];
  getCandidateKeys: (candidate: Candidate) => string[];
};

const getAllNumbers = (record: ContactIdentity) => [...record.numbers, ...record.sharedNumbers];
const prefixEach = (prefix: string | null, values: string[]) =>
  values.map((value) => `${prefix}\n${value}`);

/**
 * Strongest evidence first. A device id alone proves nothing: Android reuses ids after a
 * re-sync, and an imported record carries the id of another phone.
 */
const RULES: Rule[] = [
  {
    getRecordKeys: (record) => prefixEach(record.deviceId, [record.name, ...record.numbers]),
    getCandidateKeys: ({ deviceId, name, numbers }) => prefixEach(deviceId, [name, ...numbers])
  },
  {
    getRecordKeys: (record) => prefixEach(record.name, getAllNumbers(record)),
    getCandidateKeys: ({ name, numbers }) => prefixEach(name, numbers)
  },
  {
    getRecordKeys: (record) => record.numbers,
    getCandidateKeys: ({ numbers }) => numbers
  },
  {
    getRecordKeys: (record) => (getAllNumbers(record).length === 0 ? [record.name] : []),
    getCandidateKeys: ({ name, numbers }) => (numbers.length === 0 ? [name] : [])
  }
];

/** Pairs each candidate with at most one record, and each record with at most one candidate. */
export const linkRecords = <T extends Candidate>(
  records: ContactRecord[],
  candidates: T[]
): Map<T, ContactRecord> => {
  const links = new Map<T, ContactRecord>();
  const unlinked = new Set(records.filter((record) => record.deviceId !== null));

  for (const { getRecordKeys, getCandidateKeys } of RULES) {
    if (unlinked.size === 0) break;
    const recordsByKey = new Map<string, ContactRecord>();
    for (const record of unlinked) {
      for (const key of getRecordKeys(record)) recordsByKey.set(key, record);
    }
    for (const candidate of candidates) {
      if (links.has(candidate)) continue;
      const record = getCandidateKeys(candidate)
        .map((key) => recordsByKey.get(key))
        .find((found) => found && unlinked.has(found));
      if (record) {
        links.set(candidate, record);
        unlinked.delete(record);
      }
    }
  }
  return links;
};

export const findSharedNumbers = (contacts: Candidate[]): Set<string> => {
  const seen = new Set<string>();
  const shared = new Set<string>();
  for (const number of contacts.flatMap((contact) => contact.numbers)) {
    (seen.has(number) ? shared : seen).add(number);
  }
  return shared;
};

export const createIdentity = (contact: Contact, sharedNumbers: Set<string>): ContactIdentity => ({
  deviceId: contact.deviceId,
  name: contact.name,
  numbers: contact.numbers.filter((number) => !sharedNumbers.has(number)),
  sharedNumbers: contact.numbers.filter((number) => sharedNumbers.has(number)),
  userId: contact.account?.userId ?? null
});
