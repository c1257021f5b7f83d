import type { RootState } from "../root-reducer";

/**
 * - `device`: one copy for the phone.
 * - `account`: one copy per account, kept at sign-out and erased with the account.
 * - `cache`: one copy per account, cleared at every sign-out.
 */
type PersistenceScope = "device" | "account" | "cache";

type PersistedSliceOf<Name extends keyof RootState> = {
  name: Name;
  scope: PersistenceScope;
  version: number;
  /** `migrations[n]` converts version n - 1 to n. A cache of another version is discarded. */
  migrations?: Record<number, (state: never) => object>;
  /** The shortest time between writes. Leaving the foreground writes at once. */
  throttleMs?: number;
  /** Runs at write time. Fields that it omits are restored to their initial values. */
  getStoredState?(state: RootState[Name]): Partial<RootState[Name]>;
};

export type PersistedSlice = {
  [Name in keyof RootState]: PersistedSliceOf<Name>;
}[keyof RootState];
