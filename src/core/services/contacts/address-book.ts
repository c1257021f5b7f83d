export type AddressBookAccess = "undetermined" | "denied" | "limited" | "granted";

export type DevicePhone = {
  /** Such as "mobile", or an empty string. */
  label: string;
  /** As the user typed it. */
  text: string;
};

export type DeviceContact = {
  /** Can change when the address book is re-synced. */
  id: string;
  /** Empty when the contact has neither a name nor a company. */
  name: string;
  phones: DevicePhone[];
};

export interface AddressBook {
  getAccess(): Promise<AddressBookAccess>;
  requestAccess(): Promise<AddressBookAccess>;
  /** Under limited access, lets the user share more contacts with the app. */
  presentAccessPicker(): Promise<void>;
  listContacts(): Promise<DeviceContact[]>;
  /** Requires limited or granted access. Returns a function that removes the listener. */
  addChangeListener(listener: () => void): () => void;
}
