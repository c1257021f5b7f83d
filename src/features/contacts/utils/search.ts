import Fuse from "fuse.js";
import { foldText } from "shared/utils/fold-text";
import { extractDigits } from "shared/utils/phone-number";
import type { Contact } from "store/contacts/types";

// Characters that Fuse's extended syntax would read as operators.
const SEPARATORS = /[\s|"\\]+/;
const LETTER = /\p{L}/u;
// The trunk or exit prefix of a number that is long enough to have one.
const LEADING_ZEROS = /^0+(?=\d{4})/;

/** Builds a Fuse pattern in which every word, or the digits of a number, must occur. */
const createPattern = (query: string): string => {
  const words = foldText(query).split(SEPARATORS).filter(Boolean);
  const wordPattern = words.map((word) => `'${word}`).join(" ");
  const digits = LETTER.test(query) ? "" : extractDigits(query).replace(LEADING_ZEROS, "");
  if (!digits) return wordPattern;
  return words.length > 1 || words[0] === digits ? `'${digits}` : `'${digits} | ${wordPattern}`;
};

type ContactSearch = {
  /** Optional. Takes the cost of indexing away from the first keystroke. */
  prepareIndex: () => void;
  /** Keeps the contacts' order. */
  findContacts: (query: string) => Contact[];
};

export const createContactSearch = (contacts: Contact[]): ContactSearch => {
  let fuse: Fuse<string> | undefined;
  // searchText is already folded, which spares Fuse doing so per contact and keystroke.
  const getFuse = () =>
    (fuse ??= new Fuse(
      contacts.map((contact) => contact.searchText),
      { useExtendedSearch: true, isCaseSensitive: true, shouldSort: false }
    ));

  return {
    prepareIndex: getFuse,
    findContacts: (query) => {
      const pattern = createPattern(query);
      if (!pattern) return contacts;
      return getFuse()
        .search(pattern)
        .map(({ refIndex }) => contacts[refIndex])
        .filter((contact) => contact !== undefined);
    }
  };
};
