import type { Page } from "@playwright/test";
import type { PreviewAddressBookState } from "../../dev/services/contacts/address-book";
import type { DeviceContact } from "../../src/core/services/contacts";
import { createAccount, createPhoneNumber, type Account } from "../support";

const STORAGE_KEY = "preview:address-book";

type State = Partial<PreviewAddressBookState>;
type Person = { name: string; phone?: string };

export const createUser = (name: string): Promise<Account> =>
  createAccount(name, { phone: createPhoneNumber() });

export const createNonUser = (name: string): Person => ({ name, phone: createPhoneNumber() });

/** Writes the numbers in the national format, as people type them. */
export const toDeviceContacts = (people: Person[], idPrefix = "id"): DeviceContact[] =>
  people.map(({ name, phone }, index) => ({
    id: `${idPrefix}-${index}`,
    name,
    phones: phone
      ? [{ label: "mobile", text: phone.replace(/^\+1(\d{3})(\d{3})/, "($1) $2-") }]
      : []
  }));

/** Options for `openPhone`. Access is granted unless `state` says otherwise. */
export const withAddressBook = (state: State) => ({
  prepare: (page: Page) =>
    page.addInitScript(
      ({ key, value }) => localStorage.setItem(key, localStorage.getItem(key) ?? value),
      { key: STORAGE_KEY, value: JSON.stringify({ access: "granted", ...state }) }
    )
});

export const withContacts = (people: Person[]) =>
  withAddressBook({ contacts: toDeviceContacts(people) });

export const changeAddressBook = (page: Page, changes: State): Promise<void> =>
  page.evaluate(
    ({ key, changes }) => {
      const state = JSON.parse(localStorage.getItem(key) ?? "{}");
      localStorage.setItem(key, JSON.stringify({ ...state, ...changes }));
      window.dispatchEvent(new Event(key));
    },
    { key: STORAGE_KEY, changes }
  );

export const getDeviceRecords = (
  page: Page
): Promise<{ sharedTexts: string[]; systemSettingsOpenCount: number }> =>
  page.evaluate(() => Reflect.get(window, "deviceFake"));
