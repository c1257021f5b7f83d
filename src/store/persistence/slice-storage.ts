import {
  createMigrate,
  createPersistoid,
  createTransform,
  getStoredState,
  type MigrationManifest,
  type PersistConfig,
  type PersistedState
} from "redux-persist";
import type { KeyValueStorage } from "core/services/platform";
import type { PersistedSlice } from "./persisted-slice";

type StoredRecord = PersistedState & { state: object };

export type SliceWriter = { update(state: object): void; flush(): Promise<void> };

export const getStorageKey = (name: string, accountId: string | null): string =>
  accountId ? `kithline:${accountId}:${name}` : `kithline:${name}`;

/** redux-persist encodes JSON twice by default; this encodes the whole record once. */
const createConfig = (storage: KeyValueStorage, key: string) => ({
  key,
  keyPrefix: "",
  serialize: false,
  deserialize: false,
  storage: {
    getItem: async () => JSON.parse((await storage.getItem(key)) ?? "null"),
    setItem: (_key: string, record: object) => storage.setItem(key, JSON.stringify(record)),
    removeItem: () => storage.removeItem(key)
  }
});

const createManifest = ({ migrations = {} }: PersistedSlice): MigrationManifest =>
  Object.fromEntries(
    Object.entries(migrations).map(([version, migrate]) => [
      version,
      (record) => record && { ...record, state: migrate((record as StoredRecord).state as never) }
    ])
  );

export const readSlice = async (
  storage: KeyValueStorage,
  key: string,
  slice: PersistedSlice
): Promise<object | undefined> => {
  const record = (await getStoredState(createConfig(storage, key))) as StoredRecord | undefined;
  if (slice.scope === "cache" && record?._persist.version !== slice.version) return undefined;
  const migrated = await createMigrate(createManifest(slice))(record, slice.version);
  return (migrated as StoredRecord | undefined)?.state;
};

export const createSliceWriter = (
  storage: KeyValueStorage,
  key: string,
  slice: PersistedSlice,
  onWriteError: () => void
): SliceWriter => {
  const _persist = { version: slice.version, rehydrated: true };
  const selectStoredState = (state: object) => slice.getStoredState?.(state as never) ?? state;
  const config: PersistConfig<StoredRecord> = {
    ...createConfig(storage, key),
    throttle: slice.throttleMs,
    transforms: [createTransform(selectStoredState, null, { whitelist: ["state"] })],
    writeFailHandler: onWriteError
  };
  const persistoid = createPersistoid(config);
  return { update: (state) => persistoid.update({ _persist, state }), flush: persistoid.flush };
};
