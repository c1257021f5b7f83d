import {
  createContactAccount,
  createContacts,
  createDeviceContact,
  createMatch
} from "testing/contacts";
import { createBulkAudience } from "./bulk-audience";

const NUMBER = "+12025550143";
const daniel = createContactAccount("Daniel");
const matches = { [NUMBER]: createMatch(daniel) };

it("sends one message to two contacts with one number", () => {
  const addressBook = [
    createDeviceContact("Dan", NUMBER),
    createDeviceContact("Daniel Kim", "(202) 555-0143")
  ];
  expect(createBulkAudience(createContacts(addressBook, { matches })).recipients).toMatchObject([
    { account: daniel }
  ]);
});

it("neither messages nor invites the user's own number", () => {
  const contacts = createContacts([createDeviceContact("Me", NUMBER)], {
    matches,
    ownNumber: NUMBER
  });
  expect(createBulkAudience(contacts)).toMatchObject({ recipients: [], invitees: [] });
});

it("offers an invite for a contact without an account", () => {
  const contacts = createContacts([createDeviceContact("Elena", "(202) 555-0119")], { matches });
  expect(createBulkAudience(contacts)).toMatchObject({
    recipients: [],
    invitees: [{ name: "Elena" }]
  });
});

it("sends nothing to a number's new holder before the user accepts it", () => {
  const contacts = createContacts([createDeviceContact("Dan", NUMBER)], {
    matches: { [NUMBER]: { trusted: daniel, current: createContactAccount("Stranger") } }
  });
  expect(createBulkAudience(contacts)).toMatchObject({
    recipients: [],
    unconfirmed: [{ name: "Dan" }]
  });
});

it("leaves out a person whom the user has blocked", () => {
  const contacts = createContacts([createDeviceContact("Dan", NUMBER)], { matches });
  expect(createBulkAudience(contacts, [daniel.userId])).toMatchObject({
    recipients: [],
    blocked: [{ name: "Dan" }]
  });
});
