import type { DeviceContact } from "core/services/contacts";
import { normalizePhoneNumber } from "shared/utils/phone-number";
import {
  buildContacts,
  createDeviceContacts,
  type ContactSources
} from "store/contacts/build-contacts";
import { createEntries } from "store/contacts/entries";
import type { Contact, ContactAccount, ContactRecord, NumberMatch } from "store/contacts/types";

export const createDeviceContact = (name: string, ...numbers: string[]): DeviceContact => ({
  id: `id-${name}`,
  name,
  phones: numbers.map((text) => ({ label: "mobile", text }))
});

export const createContactAccount = (name: string): ContactAccount => ({
  userId: `user-${name}`,
  name,
  maskedEmail: `${name.charAt(0).toLowerCase()}***@example.com`,
  avatarPath: null
});

export const createMatch = (account: ContactAccount): NumberMatch => ({
  trusted: account,
  current: account
});

export const createRecord = (name: string, fields: Partial<ContactRecord> = {}): ContactRecord => ({
  id: `record-${name}`,
  deviceId: `id-${name}`,
  name,
  numbers: [],
  sharedNumbers: [],
  userId: null,
  isFavorite: false,
  note: "",
  keepInTouch: null,
  linkedAccount: null,
  rejectedUserId: null,
  ...fields
});

/** Runs an address book of the US region through the same steps as the store. */
export const createContacts = (
  addressBook: DeviceContact[],
  sources: Partial<ContactSources> = {}
): Contact[] => {
  const numbersByText = Object.fromEntries(
    addressBook.flatMap(({ phones }) =>
      phones.map(({ text }) => [text, normalizePhoneNumber(text, ["US"])])
    )
  );
  return buildContacts({
    deviceContacts: createDeviceContacts(createEntries(addressBook), numbersByText),
    matches: {},
    records: [],
    chatPartners: [],
    ownNumber: null,
    ...sources
  });
};
