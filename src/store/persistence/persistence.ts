import type { Store } from "@reduxjs/toolkit";
import type { QueryClient } from "@tanstack/react-query";
import type { KeyValueStorage } from "core/services/platform";
import type { RootState } from "../root-reducer";
import type { PersistedSlice } from "./persisted-slice";
import { persistQueries } from "./query-persistence";
import { createClosableStorage, openScope, type Scope, type SliceName } from "./scope";
import { getCorruptCopyKey, getStorageKey } from "./slice-storage";

const QUERY_CACHE_NAME = "queries";

type PersistenceOptions = {
  getStore(): Store<RootState>;
  storage: KeyValueStorage;
  queryClient: QueryClient;
  slices: readonly PersistedSlice[];
  queryKeys: readonly string[];
};

export type Persistence = {
  /** Restores the device's slices, and saves their changes from then on. */
  openDevice(): Promise<{ unreadableNames: SliceName[] }>;
  openAccount(accountId: string): Promise<void>;
  /** Writes the account's slices one last time, and stops saving. */
  closeAccount(): Promise<unknown>;
  /** Removes the account's cache, and with `isErased` its kept slices too. */
  clearAccount(accountId: string, options: { isErased: boolean }): Promise<unknown>;
  /** Resolves when the named slice, or every slice, is written. */
  flush(name?: SliceName): Promise<unknown>;
  /** Stops saving without a last write. */
  stop(): void;
};

export const createPersistence = (options: PersistenceOptions): Persistence => {
  const { getStore, storage, queryClient, queryKeys } = options;
  const deviceSlices = options.slices.filter(({ scope }) => scope === "device");
  const accountSlices = options.slices.filter(({ scope }) => scope !== "device");
  let device: Scope | undefined;
  let account: Scope | undefined;

  const openSlices = async (slices: PersistedSlice[], accountId: string | null): Promise<Scope> => {
    const scopeStorage = createClosableStorage(storage);
    const queryKey = getStorageKey(QUERY_CACHE_NAME, accountId);
    const queries = accountId
      ? persistQueries(queryClient, scopeStorage, queryKey, queryKeys)
      : undefined;
    const [scope] = await Promise.all([
      openScope(getStore(), scopeStorage, slices, accountId),
      queries?.restored.catch(() => undefined)
    ]);
    return {
      ...scope,
      close: () => {
        scopeStorage.close();
        queries?.stop();
        scope.close();
      }
    };
  };

  return {
    openDevice: async () => (device = await openSlices(deviceSlices, null)),
    openAccount: async (accountId) => {
      account = await openSlices(accountSlices, accountId);
    },
    closeAccount: async () => {
      const lastWrite = account?.flush();
      account?.close();
      account = undefined;
      return lastWrite;
    },
    clearAccount: (accountId, { isErased }) => {
      const slices = accountSlices.filter(({ scope }) => isErased || scope === "cache");
      const keys = [QUERY_CACHE_NAME, ...slices.map(({ name }) => name)]
        .map((name) => getStorageKey(name, accountId))
        .flatMap((key) => [key, getCorruptCopyKey(key)]);
      return Promise.all(keys.map((key) => storage.removeItem(key)));
    },
    flush: (name) => Promise.all([device?.flush(name), account?.flush(name)]),
    stop: () => {
      device?.close();
      account?.close();
    }
  };
};
