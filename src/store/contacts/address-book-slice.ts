import { createAction, createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { AddressBookAccess } from "core/services/contacts";
import type { AddressBookEntry } from "./types";

type AddressBookState = {
  access: AddressBookAccess | "unknown";
  /** The entries can be listed from "loaded" on. At "ready", their numbers are normalized too. */
  status: "loading" | "loaded" | "ready" | "failed";
  entries: AddressBookEntry[];
  /** The user asked for a refresh, and it has not finished. */
  isRefreshing: boolean;
  hasMatchFailed: boolean;
};

const initialState: AddressBookState = {
  access: "unknown",
  status: "loading",
  entries: [],
  isRefreshing: false,
  hasMatchFailed: false
};

/** The phone's address book. It is read at every launch and never stored. */
export const addressBookSlice = createSlice({
  name: "addressBook",
  initialState,
  reducers: {
    contactsRefreshRequested: (state) => {
      state.isRefreshing = true;
    },
    addressBookLoaded: (
      state,
      { payload }: PayloadAction<{ access: AddressBookAccess; entries: AddressBookEntry[] }>
    ) => {
      state.access = payload.access;
      state.entries = payload.entries;
      state.status = "loaded";
    },
    addressBookReady: (state) => {
      state.status = "ready";
    },
    addressBookFailed: (state) => {
      state.status = "failed";
      state.isRefreshing = false;
    },
    matchingFinished: (state, { payload }: PayloadAction<{ hasFailed: boolean }>) => {
      state.hasMatchFailed = payload.hasFailed;
      state.isRefreshing = false;
    }
  }
});

export const {
  contactsRefreshRequested,
  addressBookLoaded,
  addressBookReady,
  addressBookFailed,
  matchingFinished
} = addressBookSlice.actions;

/** The phone's contacts, or the app's access to them, changed. */
export const addressBookChanged = createAction("addressBook/changed");
