import { createDeviceContact } from "testing/contacts";
import { createContactsStore, createHolder, runMatching } from "testing/contacts-store";
import { OWN_PROFILE, signInAs, type TestContext } from "testing/store";
import type { AddressBookAccess, DeviceContact } from "core/services/contacts";
import { ownProfileReceived } from "../session/slice";
import { signOut } from "../session/thunks";
import { addressBookChanged } from "./address-book-slice";
import { selectContactGroups, selectContacts, selectGroupMembers } from "./selectors";
import { createContactGroup, requestAddressBookAccess, updateContact } from "./thunks";

const dan = createDeviceContact("Dan", "(202) 555-0143");

const createOrganizedStore = async () => {
  const context = await createContactsStore({ contacts: [dan] });
  const groupId = context.store.dispatch(createContactGroup("Hiking", ["device:id-Dan"]));
  context.store.dispatch(updateContact("device:id-Dan", { isFavorite: true, note: "Likes tea" }));
  return { ...context, getMembers: () => selectGroupMembers(context.store.getState(), groupId) };
};

const replaceContacts = ({ store, services }: TestContext, contacts: DeviceContact[]) =>
  runMatching(store, () => services.addressBook.replaceContacts(contacts));

const changeAccess = ({ store, services }: TestContext, access: AddressBookAccess) => {
  services.addressBook.access = access;
  return runMatching(store, () => store.dispatch(addressBookChanged()));
};

it("neither reads nor observes the address book without access", async () => {
  const { services } = await createContactsStore({ contacts: [dan], access: "denied" });
  expect(services.addressBook.listContacts).not.toHaveBeenCalled();
  expect(services.addressBook.listeners.size).toBe(0);
});

it("lists the contacts once access is granted", async () => {
  const { store } = await createContactsStore({ contacts: [dan], access: "undetermined" });
  await runMatching(store, () => store.dispatch(requestAddressBookAccess()));
  expect(selectContacts(store.getState())).toMatchObject([{ name: "Dan" }]);
});

it("reads national numbers in the region of the user's own number too", async () => {
  const { store } = await createContactsStore({
    contacts: [createDeviceContact("Liz", "020 7946 0123")],
    holders: { "+442079460123": createHolder("Elizabeth") }
  });
  const profile = { ...OWN_PROFILE, phone_e164: "+442079460958" };
  await runMatching(store, () => store.dispatch(ownProfileReceived(profile)));
  expect(selectContacts(store.getState())).toMatchObject([{ account: { name: "Elizabeth" } }]);
});

it("keeps groups, favorites and notes when device ids change", async () => {
  const context = await createOrganizedStore();
  await replaceContacts(context, [{ ...dan, id: "new-id" }]);
  expect(context.getMembers()).toMatchObject([
    { deviceId: "new-id", record: { isFavorite: true, note: "Likes tea" } }
  ]);
});

it("follows a contact through a new number and a later re-sync", async () => {
  const context = await createOrganizedStore();
  const renumbered = createDeviceContact("Dan", "(202) 555-0190");
  await replaceContacts(context, [renumbered]);
  await replaceContacts(context, [{ ...renumbered, id: "new-id", name: "Daniel Kim" }]);
  expect(context.getMembers()).toMatchObject([{ name: "Daniel Kim" }]);
});

it("keeps a group's members through a period of refused access", async () => {
  const context = await createOrganizedStore();
  await changeAccess(context, "denied");
  await changeAccess(context, "granted");
  expect(context.getMembers()).toMatchObject([{ name: "Dan" }]);
});

it("hides one account's groups from the next account", async () => {
  const { store } = await createOrganizedStore();
  await store.dispatch(signOut());
  await runMatching(store, () => signInAs(store, { ...OWN_PROFILE, id: "ben" }));
  expect(selectContactGroups(store.getState())).toEqual([]);
});

it("restores the groups when their account signs in again", async () => {
  const { store, getMembers } = await createOrganizedStore();
  await store.dispatch(signOut());
  await runMatching(store, () => signInAs(store));
  expect(getMembers()).toMatchObject([{ record: { note: "Likes tea" } }]);
});

it("stops observing the address book at sign-out", async () => {
  const { store, services } = await createOrganizedStore();
  await store.dispatch(signOut());
  expect(services.addressBook.listeners.size).toBe(0);
});
