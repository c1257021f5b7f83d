import { createSelector } from "@reduxjs/toolkit";
import { hasAllTerms } from "features/thread/utils/text-matches";
import type { Profile } from "shared/api/models";
import { extractDigits, normalizePhoneNumber } from "shared/utils/phone-number";
import { selectMatchedContacts } from "store/contacts/selectors";
import { selectChatPartners } from "store/conversations/selectors";

export type Person = { id: string; name: string; photoPath: string | null; subtitle: string };

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@.]{2,}$/;
const LETTER_PATTERN = /\p{L}/u;

export const toPerson = (profile: Profile): Person => ({
  id: profile.id,
  name: profile.display_name,
  photoPath: profile.avatar_path,
  subtitle: profile.masked_email
});

/** Matched contacts and the people with whom the user has a direct chat, by name. */
export const selectKnownPeople = createSelector(
  [selectMatchedContacts, selectChatPartners],
  (contacts, partners): Person[] => {
    const peopleById = new Map(partners.map((profile) => [profile.id, toPerson(profile)]));
    for (const { userId: id, name, avatarPath, phone } of contacts) {
      peopleById.set(id, { id, name, photoPath: avatarPath, subtitle: phone ?? "" });
    }
    const { compare } = new Intl.Collator();
    return [...peopleById.values()].sort((first, second) => compare(first.name, second.name));
  }
);

export const filterPeople = (people: Person[], query: string): Person[] => {
  if (query === "") return people;
  const digits = LETTER_PATTERN.test(query) ? "" : extractDigits(query);
  return people.filter(
    ({ name, subtitle }) =>
      hasAllTerms(name, query) || (digits !== "" && extractDigits(subtitle).includes(digits))
  );
};

/** Returns the complete email address or E.164 number in `query`, which the server can look up. */
export const parseAddress = (query: string, regions: string[]): string | null => {
  if (query.includes("@")) return EMAIL_PATTERN.test(query) ? query.toLowerCase() : null;
  return normalizePhoneNumber(query, regions);
};
