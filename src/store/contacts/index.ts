import type { PersistedSlice, RegisterListeners } from "../types";
import { registerActivityListeners } from "./activity-listeners";
import { activitySlice } from "./activity-slice";
import { registerAddressBookListeners } from "./address-book-listeners";
import { addressBookSlice } from "./address-book-slice";
import { registerMatchListeners } from "./match-listeners";
import { matchesSlice } from "./matches-slice";
import { organizerSlice } from "./organizer-slice";
import { registerRelinkListeners } from "./relink-listeners";

export const contactReducers = {
  addressBook: addressBookSlice.reducer,
  contactActivity: activitySlice.reducer,
  contactMatches: matchesSlice.reducer,
  contactOrganizer: organizerSlice.reducer
};

export const contactPersistence: PersistedSlice[] = [
  { name: "contactActivity", scope: "account", version: 1, throttleMs: 1_000 },
  { name: "contactMatches", scope: "account", version: 1, throttleMs: 1_000 },
  { name: "contactOrganizer", scope: "account", version: 1 }
];

export const registerContactListeners: RegisterListeners = (startListening) => {
  registerAddressBookListeners(startListening);
  registerMatchListeners(startListening);
  registerRelinkListeners(startListening);
  registerActivityListeners(startListening);
};
