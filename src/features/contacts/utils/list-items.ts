import { getSectionTitle } from "store/contacts/entries";
import type { Contact, ContactGroup } from "store/contacts/types";

/** A section title or a contact. */
export type ContactListItem = string | Contact;

export const ALL_FILTER = "all";
export const APP_FILTER = "app";
export const FAVORITES_FILTER = "favorites";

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
