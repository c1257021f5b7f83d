import type { PersistedSlice, RegisterListeners } from "../types";
import { activitySlice } from "./activity-slice";
import { addressBookSlice } from "./address-book-slice";
import { matchesSlice } from "./matches-slice";
import { organizerSlice } from "./organizer-slice";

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

export const registerContactListeners: RegisterListeners = () => {};
