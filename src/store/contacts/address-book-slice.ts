import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { AddressBookAccess } from "core/services/contacts";
import type { AddressBookEntry } from "./types";

type AddressBookState = {
  access: AddressBookAccess | "unknown";
  status: "loading" | "loaded" | "failed";
  entries: AddressBookEntry[];
  hasMatchFailed: boolean;
};

const initialState: AddressBookState = {
  access: "unknown",
  status: "loading",
  entries: [],
  hasMatchFailed: false
};

/** The phone's address book. It is read at every launch and never stored. */
export const addressBookSlice = createSlice({
  name: "addressBook",
  initialState,
  reducers: {
    addressBookLoaded: (
      state,
      { payload }: PayloadAction<{ access: AddressBookAccess; entries: AddressBookEntry[] }>
    ) => ({ ...state, ...payload, status: "loaded" }),
    addressBookFailed: (state) => {
      state.status = "failed";
    },
    matchingFinished: (state, { payload }: PayloadAction<{ hasFailed: boolean }>) => {
      state.hasMatchFailed = payload.hasFailed;
    }
  }
});

export const { addressBookLoaded, addressBookFailed, matchingFinished } = addressBookSlice.actions;
