import type { Store } from "@reduxjs/toolkit";
import type { QueryClient } from "@tanstack/react-query";
import type { KeyValueStorage } from "core/services/platform";
import type { RootState } from "../root-reducer";
import { toastRequested } from "../toast";
import { stateRestored } from "./actions";
import type { PersistedSlice } from "./persisted-slice";
import { persistQueries } from "./query-persistence";
import { createSliceWriter, getStorageKey, readSlice } from "./slice-storage";

const QUERY_CACHE_NAME = "queries";
const WRITE_ERROR_MESSAGE = "Couldn't save to this phone. Free up some storage and try again.";

type PersistenceOptions = {
  getStore(): Store<RootState>;
  storage: KeyValueStorage;
  queryClient: QueryClient;
  slices: readonly PersistedSlice[];
  queryKeys: readonly string[];
};

type OpenScope = { flush(name?: keyof RootState): Promise<unknown>; close(): void };

export type Persistence = {
  /** Restores the device's slices, and saves their changes from then on. */
  openDevice(): Promise<void>;
  openAccount(accountId: string): Promise<void>;
  /** Writes the account's kept slices one last time, and stops saving. */
  closeAccount(): Promise<unknown>;
  /** Removes the account's cache, and with `isErased` its kept slices too. */
  clearAccount(accountId: string, options: { isErased: boolean }): Promise<unknown>;
  /** Resolves when the named slice, or every slice, is written. */
  flush(name?: keyof RootState): Promise<unknown>;
  /** Stops saving without a last write. */
  stop(): void;
};

export const createPersistence = (options: PersistenceOptions): Persistence => {
  const { getStore, storage, queryClient, queryKeys } = options;
  const deviceSlices = options.slices.filter(({ scope }) => scope === "device");
  const accountSlices = options.slices.filter(({ scope }) => scope !== "device");
  let device: OpenScope | undefined;
  let account: OpenScope | undefined;

  const openScope = async (slices: PersistedSlice[], accountId: string | null) => {
    const store = getStore();
    let isOpen = true;
    // A throttled write that fires after sign-out would put the cleared cache back.
    const scopeStorage: KeyValueStorage = {
      getItem: (key) => storage.getItem(key),
      setItem: async (key, value) => (isOpen ? storage.setItem(key, value) : undefined),
      removeItem: (key) => storage.removeItem(key)
    };
    const getKey = (name: string) => getStorageKey(name, accountId);
    const reportWriteError = () =>
      store.dispatch(toastRequested({ message: WRITE_ERROR_MESSAGE, tone: "error" }));

    const queries = accountId
      ? persistQueries(queryClient, scopeStorage, getKey(QUERY_CACHE_NAME), queryKeys)
      : undefined;
    // An unreadable record must not stop the app from opening. It stays until its slice changes.
    const [entries] = await Promise.all([
      Promise.all(
        slices.map(async (slice) => [
          slice.name,
          await readSlice(storage, getKey(slice.name), slice).catch(() => undefined)
        ])
      ),
      queries?.restored.catch(() => undefined)
    ]);
    store.dispatch(stateRestored(Object.fromEntries(entries)));

    const writers = slices.map((slice) => ({
      name: slice.name,
      lastState: store.getState()[slice.name] as object,
      ...createSliceWriter(scopeStorage, getKey(slice.name), slice, reportWriteError)
    }));
    const unsubscribe = store.subscribe(() => {
      for (const writer of writers) {
        const state = store.getState()[writer.name];
        if (state !== writer.lastState) writer.update(state);
        writer.lastState = state;
      }
    });

    return {
      flush: (name?: keyof RootState) =>
        Promise.all(
          writers.filter((writer) => !name || writer.name === name).map(({ flush }) => flush())
        ),
      close: () => {
        isOpen = false;
        unsubscribe();
        queries?.stop();
        // Flushing a closed scope writes nothing, and lets the writers' timers end.
        writers.forEach(({ flush }) => flush());
      }
    };
  };

  return {
    openDevice: async () => {
      device = await openScope(deviceSlices, null);
    },
    openAccount: async (accountId) => {
      account = await openScope(accountSlices, accountId);
    },
    closeAccount: async () => {
      const lastWrite = account?.flush();
      account?.close();
      account = undefined;
      return lastWrite;
    },
    clearAccount: (accountId, { isErased }) => {
      const slices = accountSlices.filter(({ scope }) => isErased || scope === "cache");
      const names = [QUERY_CACHE_NAME, ...slices.map(({ name }) => name)];
      return Promise.all(names.map((name) => storage.removeItem(getStorageKey(name, accountId))));
    },
    flush: (name) => Promise.all([device?.flush(name), account?.flush(name)]),
    stop: () => {
      device?.close();
      account?.close();
    }
  };
};
