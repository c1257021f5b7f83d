import {
  createContactAccount,
  createContacts,
  createDeviceContact,
  createMatch,
  createRecord
} from "testing/contacts";

const NUMBER = "+12025550143";
const daniel = createContactAccount("Daniel");
const otherAccount = createContactAccount("Stranger");
const addressBook = [createDeviceContact("Dan", "(202) 555-0143")];

describe("listing", () => {
  it("sorts by name, ignoring case and accents, with numbers and symbols last", () => {
    const names = ["Zoe", "7-Eleven", "Éric", "elena", "Øystein", "Fay"];
    const contacts = createContacts(names.map((name) => createDeviceContact(name)));
    expect(contacts.map(({ name }) => name)).toEqual([
      "elena",
      "Éric",
      "Fay",
      "Øystein",
      "Zoe",
      "7-Eleven"
    ]);
  });

  it.each([
    ["no name", createDeviceContact("", "(202) 555-0123"), "(202) 555-0123"],
    ["no phone", createDeviceContact("Ben"), "Ben"],
    ["neither", createDeviceContact(" "), "No name"],
    ["a service code", createDeviceContact("", "*123#"), "*123#"]
  ])("lists a contact with %s", (_description, deviceContact, expectedName) => {
    expect(createContacts([deviceContact])).toMatchObject([{ name: expectedName }]);
  });

  it("lists a chat partner who is not in the address book", () => {
    const contacts = createContacts([], { chatPartners: [daniel] });
    expect(contacts).toMatchObject([{ name: "Daniel", account: daniel }]);
  });

  it("lists a matched chat partner once, under the address-book name", () => {
    const matches = { [NUMBER]: createMatch(daniel) };
    const contacts = createContacts(addressBook, { matches, chatPartners: [daniel] });
    expect(contacts).toMatchObject([{ name: "Dan", account: daniel }]);
  });
});

describe("accounts", () => {
  it("does not use a number's new holder until the user accepts it", () => {
    const matches = { [NUMBER]: { trusted: daniel, current: otherAccount } };
    expect(createContacts(addressBook, { matches })).toMatchObject([
      { account: null, changedMatch: { previous: daniel, current: otherAccount } }
    ]);
  });

  it("drops the account when the number is released", () => {
    const matches = { [NUMBER]: { trusted: daniel, current: null } };
    expect(createContacts(addressBook, { matches })).toMatchObject([
      { account: null, changedMatch: null }
    ]);
  });

  it("ignores a match that the user rejected", () => {
    const matches = { [NUMBER]: createMatch(otherAccount) };
    const records = [createRecord("Dan", { rejectedUserId: otherAccount.userId })];
    expect(createContacts(addressBook, { matches, records })).toMatchObject([{ account: null }]);
  });

  it("prefers an account linked by email to a number match", () => {
    const matches = { [NUMBER]: createMatch(otherAccount) };
    const records = [createRecord("Dan", { linkedAccount: daniel })];
    expect(createContacts(addressBook, { matches, records })).toMatchObject([{ account: daniel }]);
  });

  it("marks the entry with the user's own number and gives it no account", () => {
    const matches = { [NUMBER]: createMatch(daniel) };
    expect(createContacts(addressBook, { matches, ownNumber: NUMBER })).toMatchObject([
      { isSelf: true, account: null }
    ]);
  });

  it("keeps a record on the chat partner's row while the address book is unreadable", () => {
    const record = createRecord("Dan", { numbers: [NUMBER], userId: daniel.userId });
    const contacts = createContacts([], { records: [record], chatPartners: [daniel] });
    expect(contacts).toMatchObject([{ record }]);
  });
});
