import type { DeviceContact } from "core/services/contacts";

/** A device contact with the text that sorting and searching need, computed once per load. */
export type AddressBookEntry = DeviceContact & { sortKey: string; searchText: string };

export type ContactAccount = {
  userId: string;
  name: string;
  maskedEmail: string;
  avatarPath: string | null;
};

/** Numbers are unverified, so a match is used only while its first known holder still has it. */
export type NumberMatch = { trusted: ContactAccount; current: ContactAccount | null };

export const KEEP_IN_TOUCH_INTERVALS = ["week", "month", "quarter"] as const;
export type KeepInTouchInterval = (typeof KEEP_IN_TOUCH_INTERVALS)[number];
export type KeepInTouch = { interval: KeepInTouchInterval; startedAt: string };

/** What identifies a record's person after device ids have changed. */
export type ContactIdentity = {
  deviceId: string | null;
  name: string;
  /** E.164 numbers that no other contact had. */
  numbers: string[];
  /** E.164 numbers that other contacts also had, such as a household's landline. */
  sharedNumbers: string[];
  userId: string | null;
};

export type ContactPreferences = {
  isFavorite: boolean;
  note: string;
  keepInTouch: KeepInTouch | null;
  /** An account that the user chose by email. It takes precedence over number matches. */
  linkedAccount: ContactAccount | null;
  /** A matched account that the user said is somebody else. */
  rejectedUserId: string | null;
};

/** Exists only for contacts that the user has annotated or put in a group. */
export type ContactRecord = { id: string } & ContactIdentity & ContactPreferences;

export type ContactGroup = { id: string; name: string; recordIds: string[] };

export type Organizer = { records: ContactRecord[]; groups: ContactGroup[] };

export type ChangedMatch = { number: string; previous: ContactAccount; current: ContactAccount };

/** One row of the Contacts tab: an address book entry, or a chat partner who has none. */
export type Contact = {
  /** `device:<device id>` or `user:<user id>`. Not stable across launches; never stored. */
  key: string;
  deviceId: string | null;
  name: string;
  sortKey: string;
  searchText: string;
  phones: DeviceContact["phones"];
  numbers: string[];
  account: ContactAccount | null;
  changedMatch: ChangedMatch | null;
  isSelf: boolean;
  record: ContactRecord | null;
};

export type AppContact = Contact & { account: ContactAccount };
