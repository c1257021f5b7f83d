import { isAnyOf } from "@reduxjs/toolkit";
import { getPhoneRegion } from "shared/utils/phone-number";
import { appForegrounded } from "../connection/slice";
import { signedIn, signedOut } from "../session/actions";
import { selectAccountId } from "../session/selectors";
import type { ListenerApi, RegisterListeners } from "../types";
import {
  addressBookChanged,
  addressBookFailed,
  addressBookLoaded,
  addressBookReady,
  contactsRefreshRequested
} from "./address-book-slice";
import { createEntries } from "./entries";
import { numbersNormalized } from "./matches-slice";
import { normalizeNumbers } from "./normalize-numbers";
import { selectOwnNumber } from "./selectors";
import { yieldToEventLoop } from "./time-slices";

const isReloadAction = isAnyOf(
  signedIn,
  signedOut,
  appForegrounded,
  addressBookChanged,
  contactsRefreshRequested
);

/** Lists the entries first: normalizing thousands of numbers takes seconds on a slow phone. */
const loadAddressBook = async ({ dispatch, getState, pause, signal, extra }: ListenerApi) => {
  const access = await pause(extra.addressBook.getAccess());
  const isReadable = access === "granted" || access === "limited";
  if (isReadable) {
    const removeListener = extra.addressBook.addChangeListener(() =>
      dispatch(addressBookChanged())
    );
    signal.addEventListener("abort", removeListener);
  }

  const entries = createEntries(isReadable ? await pause(extra.addressBook.listContacts()) : []);
  dispatch(addressBookLoaded({ access, entries }));

  const regions = new Set([
    extra.locale.getSettings().region,
    getPhoneRegion(selectOwnNumber(getState()))
  ]);
  const previous = getState().contactMatches;
  const numbers = await pause(
    normalizeNumbers(
      entries,
      [...regions].filter((region) => typeof region === "string"),
      previous
    )
  );
  if (numbers !== previous) {
    // This action rebuilds every contact, so it gets a task of its own.
    await pause(yieldToEventLoop());
    dispatch(numbersNormalized(numbers));
    await pause(yieldToEventLoop());
  }
  dispatch(addressBookReady());
};

export const registerAddressBookListeners: RegisterListeners = (startListening) => {
  startListening({
    predicate: (action, state, previous) =>
      isReloadAction(action) || selectOwnNumber(state) !== selectOwnNumber(previous),
    effect: async (_action, listener) => {
      listener.cancelActiveListeners();
      if (!selectAccountId(listener.getState())) return;
      try {
        await loadAddressBook(listener);
      } catch {
        if (!listener.signal.aborted) listener.dispatch(addressBookFailed());
      }
      // The change subscription lasts as long as this effect, so until the next reload.
      await listener.condition(() => false);
    }
  });
};
