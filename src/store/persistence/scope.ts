import type { Store } from "@reduxjs/toolkit";
import type { KeyValueStorage } from "core/services/platform";
import type { RootState } from "../root-reducer";
import { toastRequested } from "../toast";
import { stateRestored } from "./actions";
import type { PersistedSlice } from "./persisted-slice";
import { createReadOnlyWriter, createSliceWriter, getStorageKey, readSlice } from "./slice-storage";

const WRITE_ERROR_MESSAGE = "Couldn’t save to this phone. Free up some storage and try again.";
const READ_ERROR_MESSAGE =
  "Couldn’t open your saved data, so changes on this phone won’t be kept. Restart or update the app.";

export type SliceName = keyof RootState;

/** The slices of the device, or of one account, while their changes are being saved. */
export type Scope = {
  unreadableNames: SliceName[];
  flush(name?: SliceName): Promise<unknown>;
  /** Writes whatever is pending, unless `storage` is closed by then. */
  close(): void;
};

/** A throttled write that fired after sign-out would restore the cleared cache. */
export const createClosableStorage = (
  storage: KeyValueStorage
): KeyValueStorage & { close(): void } => {
  let isOpen = true;
  return {
    getItem: (key) => storage.getItem(key),
    setItem: async (key, value) => (isOpen ? storage.setItem(key, value) : undefined),
    removeItem: (key) => storage.removeItem(key),
    close: () => void (isOpen = false)
  };
};

export const openScope = async (
  store: Store<RootState>,
  storage: KeyValueStorage,
  slices: readonly PersistedSlice[],
  accountId: string | null
): Promise<Scope> => {
  const results = await Promise.all(
    slices.map(async (slice) => {
      const key = getStorageKey(slice.name, accountId);
      return { slice, key, ...(await readSlice(storage, key, slice)) };
    })
  );
  const states = Object.fromEntries(results.map(({ slice, state }) => [slice.name, state]));
  store.dispatch(stateRestored(states));

  const reportError = (message: string) =>
    store.dispatch(toastRequested({ message, tone: "error" }));
  const writers = results.map(({ slice, key, failure }) => ({
    name: slice.name,
    lastState: store.getState()[slice.name] as object,
    ...(failure === "unavailable"
      ? createReadOnlyWriter(() => reportError(READ_ERROR_MESSAGE))
      : createSliceWriter(storage, key, slice, () => reportError(WRITE_ERROR_MESSAGE)))
  }));
  const unsubscribe = store.subscribe(() => {
    for (const writer of writers) {
      const state = store.getState()[writer.name];
      if (state === writer.lastState) continue;
      writer.lastState = state;
      writer.update(state);
    }
  });

  const flush = (name?: SliceName) =>
    Promise.all(
      writers.filter((writer) => !name || writer.name === name).map((writer) => writer.flush())
    );

  return {
    unreadableNames: results.flatMap(({ slice, failure }) => (failure ? slice.name : [])),
    flush,
    close: () => {
      unsubscribe();
      void flush();
    }
  };
};
