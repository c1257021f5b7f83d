import { shallowEqual } from "react-redux";
import { selectProfile } from "../profiles/selectors";
import type { ListenerApi, RegisterListeners } from "../types";
import { accountsDeleted } from "./actions";
import { isAppContact } from "./build-contacts";
import { addressBookNamesChanged } from "./matches-slice";
import { selectAddressBookNames } from "./names";
import { recordsMerged, recordsRelinked } from "./organizer-slice";
import { createIdentity, findSharedNumbers } from "./relink";
import { selectContactRecords, selectContacts, selectMatchedContacts } from "./selectors";
import type { Contact, ContactIdentity } from "./types";

const isSameIdentity = (a: ContactIdentity, b: ContactIdentity) =>
  a.deviceId === b.deviceId &&
  a.name === b.name &&
  a.userId === b.userId &&
  shallowEqual(a.numbers, b.numbers) &&
  shallowEqual(a.sharedNumbers, b.sharedNumbers);

/** A record follows a contact through a rename and a later renumbering only if it is updated. */
const updateIdentities = ({ dispatch, getState }: ListenerApi) => {
  if (selectContactRecords(getState()).length === 0) return;
  const contacts = selectContacts(getState());
  const sharedNumbers = findSharedNumbers(contacts);
  const identities: Record<string, ContactIdentity> = {};
  for (const contact of contacts) {
    if (!contact.record || contact.deviceId === null) continue;
    const identity = createIdentity(contact, sharedNumbers);
    if (!isSameIdentity(identity, contact.record)) identities[contact.record.id] = identity;
  }
  if (Object.keys(identities).length > 0) dispatch(recordsRelinked(identities));
};

/** A chat partner's record and a contact's record turn out to describe the same account. */
const mergeUserRecords = ({ dispatch, getState }: ListenerApi) => {
  const contacts = selectContacts(getState()).filter(isAppContact);
  for (const source of selectContactRecords(getState())) {
    if (source.deviceId !== null) continue;
    const target = contacts.find(({ account }) => account.userId === source.userId)?.record;
    if (target && target.id !== source.id) {
      dispatch(recordsMerged({ targetId: target.id, sourceId: source.id }));
    }
  }
};

const updateNames = ({ dispatch, getState }: ListenerApi) => {
  const names = Object.fromEntries(
    selectMatchedContacts(getState())
      // A contact without a name is listed under its number, which must not replace a real name.
      .filter(({ name, phone }) => name !== phone)
      .map(({ userId, name }) => [userId, name])
  );
  if (!shallowEqual(names, selectAddressBookNames(getState()))) {
    dispatch(addressBookNamesChanged(names));
  }
};

/** A chat learns of an account's deletion long before the next recheck of its number does. */
const removeDeletedAccounts = ({ dispatch, getState }: ListenerApi) => {
  const userIds = selectMatchedContacts(getState())
    .map(({ userId }) => userId)
    .filter((userId) => selectProfile(getState(), userId) === null);
  if (userIds.length > 0) dispatch(accountsDeleted(userIds));
};

export const registerRelinkListeners: RegisterListeners = (startListening) => {
  let handledContacts: Contact[] | undefined;

  startListening({
    predicate: (_action, state) =>
      state.addressBook.status === "ready" && selectContacts(state) !== handledContacts,
    effect: (_action, listener) => {
      handledContacts = selectContacts(listener.getState());
      updateIdentities(listener);
      mergeUserRecords(listener);
      updateNames(listener);
      removeDeletedAccounts(listener);
    }
  });

  startListening({
    predicate: (_action, state, previous) => state.profiles !== previous.profiles,
    effect: (_action, listener) => removeDeletedAccounts(listener)
  });
};
