import type { AddressBook, AddressBookAccess, DeviceContact } from "core/services/contacts";
import { SAMPLE_CONTACTS } from "./sample-contacts";

export type PreviewAddressBookState = {
  access: AddressBookAccess;
  /** What the user answers when the app asks for access. */
  answer: AddressBookAccess;
  contacts: DeviceContact[];
  /** How many of `contacts` are shared under limited access. */
  sharedCount: number;
  readResult: "success" | "failure" | "pending";
};

// Tests write a partial state to this localStorage key, then dispatch an event of the same name.
const STORAGE_KEY = "preview:address-book";

const DEFAULT_STATE: PreviewAddressBookState = {
  access: "undetermined",
  answer: "granted",
  contacts: SAMPLE_CONTACTS,
  sharedCount: 3,
  readResult: "success"
};

const readState = (): PreviewAddressBookState => ({
  ...DEFAULT_STATE,
  ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? "{}")
});

const updateState = (changes: Partial<PreviewAddressBookState>) =>
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...readState(), ...changes }));

export const createPreviewAddressBook = (): AddressBook => ({
  getAccess: async () => readState().access,

  requestAccess: async () => {
    const { access, answer } = readState();
    if (access !== "undetermined") return access;
    updateState({ access: answer });
    return answer;
  },

  presentAccessPicker: async () => updateState({ sharedCount: readState().contacts.length }),

  listContacts: async () => {
    const { access, contacts, sharedCount, readResult } = readState();
    if (readResult === "failure") throw new Error('readResult is "failure"');
    if (readResult === "pending") return new Promise(() => {});
    return access === "limited" ? contacts.slice(0, sharedCount) : contacts;
  },

  addChangeListener: (listener) => {
    window.addEventListener(STORAGE_KEY, listener);
    return () => window.removeEventListener(STORAGE_KEY, listener);
  }
});
