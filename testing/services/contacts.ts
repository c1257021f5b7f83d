import { createHash } from "node:crypto";
import type {
  AddressBook,
  AddressBookAccess,
  DeviceContact,
  PickedFile,
  TextFiles
} from "core/services/contacts";

class FakeAddressBook implements AddressBook {
  access: AddressBookAccess = "undetermined";
  /** What the user answers when the app asks for access. */
  answer: AddressBookAccess = "granted";
  contacts: DeviceContact[] = [];
  readonly listeners = new Set<() => void>();

  getAccess = async () => this.access;
  requestAccess = async () => (this.access = this.answer);
  presentAccessPicker = jest.fn(async () => {});
  listContacts = jest.fn(async () => this.contacts);

  addChangeListener(listener: () => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  replaceContacts(contacts: DeviceContact[]) {
    this.contacts = contacts;
    this.listeners.forEach((listener) => listener());
  }
}

class FakeTextFiles implements TextFiles {
  /** The content of the file that the user picks, or null to cancel the picker. */
  pickedText: string | null = null;

  shareJson = jest.fn(async (_fileName: string, _text: string) => {});

  async pickFile(): Promise<PickedFile | null> {
    const text = this.pickedText;
    return text === null
      ? null
      : { byteCount: Buffer.byteLength(text), readText: async () => text };
  }
}

export const createFakeContactServices = () => ({
  addressBook: new FakeAddressBook(),
  textFiles: new FakeTextFiles(),
  hashText: async (text: string) => createHash("sha256").update(text).digest("hex")
});
