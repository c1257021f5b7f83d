import {
  addContactsChangeListener,
  Contact,
  ContactField,
  getPermissionsAsync,
  requestPermissionsAsync,
  type ContactsPermissionResponse
} from "expo-contacts";
import type { AddressBook, AddressBookAccess } from "core/services/contacts";
import { trackSystemDialog } from "../device/system-dialogs";

const FIELDS = [ContactField.FULL_NAME, ContactField.COMPANY, ContactField.PHONES] as const;

const toAccess = (permission: ContactsPermissionResponse): AddressBookAccess => {
  if (permission.granted) return permission.accessPrivileges === "limited" ? "limited" : "granted";
  return permission.status === "undetermined" ? "undetermined" : "denied";
};

export const createNativeAddressBook = (): AddressBook => ({
  getAccess: async () => toAccess(await getPermissionsAsync()),

  requestAccess: async () => toAccess(await trackSystemDialog(requestPermissionsAsync)),

  presentAccessPicker: async () => {
    await Contact.presentAccessPicker();
  },

  listContacts: async () => {
    const contacts = await Contact.getAllDetails(FIELDS);
    return contacts.map(({ id, fullName, company, phones }) => ({
      id,
      name: fullName || company || "",
      phones: (phones ?? []).flatMap(({ label, number }) =>
        number ? [{ label: label ?? "", text: number }] : []
      )
    }));
  },

  addChangeListener: (listener) => {
    const subscription = addContactsChangeListener(listener);
    return () => subscription.remove();
  }
});
