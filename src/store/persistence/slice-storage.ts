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

/**
 * - `corrupt`: the record is not JSON. It is copied to another key, and the slice is reset.
 * - `unavailable`: a later launch or release may read the record, so it must not be overwritten.
 */
export type ReadResult = { state?: object; failure?: "corrupt" | "unavailable" };

export const getCorruptCopyKey = (key: string): string => `${key}:corrupt`;

const readRecord = async (
  storage: KeyValueStorage,
  key: string,
  slice: PersistedSlice
): Promise<ReadResult> => {
  const record = (await getStoredState(createConfig(storage, key))) as StoredRecord | undefined;
  if (!record || record._persist.version === slice.version) return { state: record?.state };
  if (slice.scope === "cache") return {};
  if (record._persist.version > slice.version) return { failure: "unavailable" };
  const migrated = await createMigrate(createManifest(slice))(record, slice.version);
  return { state: (migrated as StoredRecord).state };
};

const backUpCorruptRecord = async (storage: KeyValueStorage, key: string): Promise<void> => {
  await storage.setItem(getCorruptCopyKey(key), (await storage.getItem(key)) ?? "");
  await storage.removeItem(key);
};

/** Never rejects, since an unreadable record must not stop the app from opening. */
export const readSlice = (
  storage: KeyValueStorage,
  key: string,
  slice: PersistedSlice
): Promise<ReadResult> =>
  readRecord(storage, key, slice)
    .catch(async (error: unknown): Promise<ReadResult> => {
      if (slice.scope === "cache") return {};
      if (!(error instanceof SyntaxError)) throw error;
      await backUpCorruptRecord(storage, key);
      return { failure: "corrupt" };
    })
    .catch(() => ({ failure: "unavailable" }));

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
    transforms: [createTransform(selectStoredState, null, { whitelist: ["state"] })],
    writeFailHandler: onWriteError
  };
  const persistoid = createPersistoid(config);
  let pendingState: object | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  // redux-persist's own throttle waits once per field, and its timer outlives a flush.
  const flush = (): Promise<void> => {
    clearTimeout(timer);
    if (pendingState) persistoid.update({ _persist, state: pendingState });
    timer = pendingState = undefined;
    return persistoid.flush();
  };

  return {
    update: (state) => {
      pendingState = state;
      timer ??= setTimeout(flush, slice.throttleMs ?? 0);
    },
    flush
  };
};

/** Never writes the stored record, and reports the first change that is therefore not saved. */
export const createReadOnlyWriter = (onFirstChange: () => void): SliceWriter => {
  let hasChanged = false;
  return {
    update: () => {
      if (hasChanged) return;
      hasChanged = true;
      onFirstChange();
    },
    flush: async () => {}
  };
};
