import type { ProfilePublic } from "shared/api/generated";
import { foldText } from "shared/utils/fold-text";
import { compareSortKeys, createSortKey } from "./entries";
import { linkRecords } from "./relink";
import type {
  AddressBookEntry,
  AppContact,
  Contact,
  ContactAccount,
  ContactRecord,
  NumberMatch
} from "./types";

export type ContactSources = {
  /** The result of `createDeviceContacts`. */
  deviceContacts: Contact[];
  matches: Record<string, NumberMatch>;
  records: ContactRecord[];
  chatPartners: ContactAccount[];
  ownNumber: string | null;
};

const UNRESOLVED = { account: null, changedMatch: null, isSelf: false, record: null };

export const getUserContactKey = (userId: string): string => `user:${userId}`;

export const createAccount = (profile: ProfilePublic): ContactAccount => ({
  userId: profile.id,
  name: profile.display_name,
  maskedEmail: profile.masked_email,
  avatarPath: profile.avatar_path
});

export const isAppContact = (contact: Contact): contact is AppContact => contact.account !== null;

export const createDeviceContacts = (
  entries: AddressBookEntry[],
  numbersByText: Record<string, string | null>
): Contact[] =>
  entries.map(({ id, name, phones, sortKey, searchText }) => {
    const numbers = phones
      .map((phone) => numbersByText[phone.text])
      .filter((number) => typeof number === "string")
      .filter((number, index, all) => all.indexOf(number) === index);
    return {
      key: `device:${id}`,
      deviceId: id,
      name,
      phones,
      numbers,
      sortKey,
      searchText: `${searchText} ${numbers.join(" ")}`,
      ...UNRESOLVED
    };
  });

const resolveAccount = (
  contact: Contact,
  record: ContactRecord | null,
  { matches, ownNumber }: ContactSources
): Contact => {
  if (record?.linkedAccount) return { ...contact, record, account: record.linkedAccount };

  let changedMatch: Contact["changedMatch"] = null;
  for (const number of contact.numbers) {
    const match = number === ownNumber ? undefined : matches[number];
    if (!match?.current || match.current.userId === record?.rejectedUserId) continue;
    const { trusted, current } = match;
    if (current.userId === trusted.userId) return { ...contact, record, account: current };
    changedMatch ??= { number, previous: trusted, current };
  }
  const isSelf = ownNumber !== null && contact.numbers.includes(ownNumber);
  // An unchanged object lets memoized rows skip rendering.
  return record || changedMatch || isSelf ? { ...contact, record, changedMatch, isSelf } : contact;
};

export const createUserContact = (account: ContactAccount): Contact => ({
  key: getUserContactKey(account.userId),
  deviceId: null,
  name: account.name,
  phones: [],
  numbers: [],
  sortKey: createSortKey(account.name),
  searchText: foldText(account.name),
  ...UNRESOLVED,
  account
});

/** Merges the address book, number matches, chat partners and the user's own annotations. */
export const buildContacts = (sources: ContactSources): Contact[] => {
  const links = linkRecords(sources.records, sources.deviceContacts);
  const contacts = sources.deviceContacts.map((contact) =>
    resolveAccount(contact, links.get(contact) ?? null, sources)
  );

  const listedUserIds = new Set(contacts.map((contact) => contact.account?.userId));
  const userContacts = sources.chatPartners
    .filter((account) => !listedUserIds.has(account.userId))
    .map(createUserContact);

  // A record without an address book entry still belongs to its account, for example while
  // access is refused, or when a chat partner is added to the address book later.
  const linkedRecords = new Set(links.values());
  const recordsByUserId = new Map(
    sources.records
      .filter((record) => !linkedRecords.has(record))
      .map((record) => [record.userId, record])
  );
  const attachRecord = (contact: Contact): Contact => {
    const record =
      contact.account && !contact.record && recordsByUserId.get(contact.account.userId);
    if (!record || record.rejectedUserId === contact.account?.userId) return contact;
    recordsByUserId.delete(record.userId);
    return { ...contact, record };
  };

  return [...contacts, ...userContacts].map(attachRecord).sort(compareSortKeys);
};
