import type { DeviceContact } from "core/services/contacts";
import { foldText } from "shared/utils/fold-text";
import { extractDigits } from "shared/utils/phone-number";
import type { AddressBookEntry } from "./types";

const UNNAMED_CONTACT = "No name";
const OTHER_SECTION = "#";
const LAST_SORT_PREFIX = "\uffff";

// Ideographs and kana would each get a section of their own, so they share the last one.
const STARTS_WITH_ALPHABETIC_LETTER = /^(?=[\0-\u2fff])\p{L}/u;

/** Keys compare by code unit: Intl.Collator crosses into native code per comparison in Hermes. */
export const createSortKey = (name: string): string => {
  const foldedName = foldText(name);
  return STARTS_WITH_ALPHABETIC_LETTER.test(foldedName)
    ? foldedName
    : LAST_SORT_PREFIX + foldedName;
};

export const compareSortKeys = (a: { sortKey: string }, b: { sortKey: string }): number =>
  a.sortKey < b.sortKey ? -1 : Number(a.sortKey > b.sortKey);

export const getSectionTitle = (sortKey: string): string =>
  sortKey.startsWith(LAST_SORT_PREFIX) ? OTHER_SECTION : sortKey.charAt(0).toUpperCase();

const createEntry = ({ id, name, phones }: DeviceContact): AddressBookEntry => {
  const displayName = name.trim() || phones[0]?.text || UNNAMED_CONTACT;
  const digits = phones.map((phone) => extractDigits(phone.text));
  return {
    id,
    name: displayName,
    phones,
    sortKey: createSortKey(displayName),
    searchText: `${foldText(displayName)} ${digits.join(" ")}`
  };
};

export const createEntries = (contacts: DeviceContact[]): AddressBookEntry[] =>
  contacts.map(createEntry).sort(compareSortKeys);
