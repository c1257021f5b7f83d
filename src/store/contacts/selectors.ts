import { createSelector, lruMemoize } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
import type { AddressBookAccess } from "core/services/contacts";
import { selectChatPartners } from "../conversations/selectors";
import { selectOwnProfile } from "../session/selectors";
import type { RootState } from "../types";
import type { Invitee } from "./activity-slice";
import {
  buildContacts,
  createAccount,
  createDeviceContacts,
  getUserContactKey,
  isAppContact
} from "./build-contacts";
import { compareSortKeys, createSortKey } from "./entries";
import type { Contact, ContactAccount, ContactGroup, ContactRecord } from "./types";

export const selectAddressBook = (state: RootState): RootState["addressBook"] => state.addressBook;

export const selectAddressBookAccess = (state: RootState): AddressBookAccess | "unknown" =>
  state.addressBook.access;

export const selectOwnNumber = (state: RootState): string | null =>
  selectOwnProfile(state)?.phone_e164 ?? null;

/** The device's region, then the region of the user's own number. */
export const selectPhoneRegions = (state: RootState): string[] => state.contactMatches.regions;

export const selectContactRecords = (state: RootState): ContactRecord[] =>
  state.contactOrganizer.records;

export const selectContactGroups = createSelector(
  (state: RootState) => state.contactOrganizer.groups,
  (groups) =>
    groups
      .map((group) => ({ group, sortKey: createSortKey(group.name) }))
      .sort(compareSortKeys)
      .map(({ group }) => group)
);

export const selectContactGroup = (state: RootState, groupId: string): ContactGroup | undefined =>
  state.contactOrganizer.groups.find((group) => group.id === groupId);

const selectDeviceContacts = createSelector(
  (state: RootState) => state.addressBook.entries,
  (state: RootState) => state.contactMatches.numbersByText,
  createDeviceContacts
);

const areAccountsEqual = (a: ContactAccount[], b: ContactAccount[]) =>
  a.length === b.length && a.every((account, index) => shallowEqual(account, b[index]));

/** Keeps its reference while messages arrive, so that they do not rebuild the contact list. */
const selectPartnerAccounts = createSelector(
  selectChatPartners,
  (profiles) => profiles.map(createAccount).sort((a, b) => (a.userId < b.userId ? -1 : 1)),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: areAccountsEqual } }
);

export const selectContacts = createSelector(
  selectDeviceContacts,
  (state: RootState) => state.contactMatches.matches,
  selectContactRecords,
  selectPartnerAccounts,
  selectOwnNumber,
  (deviceContacts, matches, records, chatPartners, ownNumber) =>
    buildContacts({ deviceContacts, matches, records, chatPartners, ownNumber })
);

/** Finds a contact by its own key, or by the key of its account. */
export const selectContactsByKey = createSelector(selectContacts, (contacts) => {
  const contactsByKey = new Map(contacts.map((contact) => [contact.key, contact]));
  for (const contact of contacts.filter(isAppContact)) {
    const userKey = getUserContactKey(contact.account.userId);
    if (!contactsByKey.has(userKey)) contactsByKey.set(userKey, contact);
  }
  return contactsByKey;
});

export const selectContact = (state: RootState, contactKey: string): Contact | undefined =>
  selectContactsByKey(state).get(contactKey);

/** Address book contacts who use the app, one per account. */
export const selectMatchedContacts = createSelector(
  selectContacts,
  selectContactsByKey,
  (contacts, contactsByKey) =>
    contacts
      .filter(isAppContact)
      .filter((contact) => contact.deviceId !== null)
      .filter((contact) => contactsByKey.get(getUserContactKey(contact.account.userId)) === contact)
      .map(({ account, name, phones }) => ({
        userId: account.userId,
        name,
        avatarPath: account.avatarPath,
        phone: phones[0]?.text ?? null
      }))
);

/** The members of a group that this phone can currently list. */
export const selectGroupMembers = createSelector(
  selectContacts,
  selectContactGroup,
  (contacts, group) => {
    const recordIds = new Set(group?.recordIds);
    return contacts.filter(({ record }) => record && recordIds.has(record.id));
  }
);

export const selectKeepInTouchContacts = createSelector(selectContacts, (contacts) =>
  contacts.filter(isAppContact).filter(({ record }) => record?.keepInTouch)
);

export const selectLastTalkedTimes = (state: RootState): Record<string, string> =>
  state.contactActivity.lastTalkedAtByUserId;

export const selectInvitees = (state: RootState, batchId: string): Invitee[] | undefined =>
  state.contactActivity.batches.find((batch) => batch.batchId === batchId)?.invitees;
