import { getSectionTitle } from "store/contacts/entries";
import type { Contact, ContactGroup } from "store/contacts/types";

/** A section title or a contact. */
export type ContactListItem = string | Contact;

export const ALL_FILTER = "all";
export const APP_FILTER = "app";
export const FAVORITES_FILTER = "favorites";

export const BUILT_IN_FILTERS = [
  { id: ALL_FILTER, name: "All" },
  { id: APP_FILTER, name: "On the app" },
  { id: FAVORITES_FILTER, name: "Favorites" }
];

export const isBuiltInFilter = (filter: string): boolean =>
  BUILT_IN_FILTERS.some(({ id }) => id === filter);

/** `filter` is one of the constants above or the id of a group. */
export const filterContacts = (
  contacts: Contact[],
  filter: string,
  groups: ContactGroup[]
): Contact[] => {
  if (filter === ALL_FILTER) return contacts;
  if (filter === APP_FILTER) return contacts.filter(({ account }) => account);
  if (filter === FAVORITES_FILTER) return contacts.filter(({ record }) => record?.isFavorite);
  const recordIds = new Set(groups.find((group) => group.id === filter)?.recordIds);
  return contacts.filter(({ record }) => record && recordIds.has(record.id));
};

export const insertSectionTitles = (sortedContacts: Contact[]): ContactListItem[] => {
  const items: ContactListItem[] = [];
  let previousTitle = "";
  for (const contact of sortedContacts) {
    const title = getSectionTitle(contact.sortKey);
    if (title !== previousTitle) items.push(title);
    items.push(contact);
    previousTitle = title;
  }
  return items;
};

/** Maps a record id to the names of its groups, such as "Family, Hiking". */
export const getGroupNamesByRecordId = (groups: ContactGroup[]): Map<string, string> => {
  const groupNames = new Map<string, string>();
  for (const { name, recordIds } of groups) {
    for (const id of recordIds) {
      groupNames.set(id, groupNames.has(id) ? `${groupNames.get(id)}, ${name}` : name);
    }
  }
  return groupNames;
};
