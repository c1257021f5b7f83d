import { addContactsChangeListener, Contact, getPermissionsAsync } from "expo-contacts";
import { createNativeAddressBook } from "./address-book";

jest.mock("expo-contacts", () => ({
  Contact: { getAllDetails: jest.fn() },
  ContactField: { FULL_NAME: "fullName", COMPANY: "company", PHONES: "phones" },
  addContactsChangeListener: jest.fn(),
  getPermissionsAsync: jest.fn()
}));

const addressBook = createNativeAddressBook();

const listContacts = (details: object) => {
  (Contact.getAllDetails as jest.Mock).mockResolvedValue([{ id: "1", phones: [], ...details }]);
  return addressBook.listContacts();
};

it.each([
  [{ granted: true, status: "granted", accessPrivileges: "all" }, "granted"],
  [{ granted: true, status: "granted" }, "granted"],
  [{ granted: true, status: "granted", accessPrivileges: "limited" }, "limited"],
  [{ granted: false, status: "denied" }, "denied"],
  [{ granted: false, status: "undetermined" }, "undetermined"]
])("maps the permission %j to %s", async (permission, expected) => {
  (getPermissionsAsync as jest.Mock).mockResolvedValue(permission);
  expect(await addressBook.getAccess()).toBe(expected);
});

it("names a contact after its company when it has no name", async () => {
  expect(await listContacts({ fullName: null, company: "Acme" })).toMatchObject([{ name: "Acme" }]);
});

it("skips phone entries without a number", async () => {
  const phones = [{ label: "home" }, { number: "555" }];
  expect(await listContacts({ phones })).toMatchObject([{ phones: [{ label: "", text: "555" }] }]);
});

it("removes the change subscription", () => {
  const remove = jest.fn();
  jest.mocked(addContactsChangeListener).mockReturnValue({ remove });
  addressBook.addChangeListener(jest.fn())();
  expect(remove).toHaveBeenCalled();
});
