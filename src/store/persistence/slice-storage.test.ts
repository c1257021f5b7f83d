import { createFakeStorage } from "testing/services/platform";
import type { PersistedSlice } from "./persisted-slice";
import { readSlice } from "./slice-storage";

const SLICE: PersistedSlice = {
  name: "drafts",
  scope: "account",
  version: 3,
  migrations: {
    2: (state: { steps: number[] }) => ({ steps: [...state.steps, 2] }),
    3: (state: { steps: number[] }) => ({ steps: [...state.steps, 3] })
  }
};

const readStoredVersion = async (version: number, slice: PersistedSlice) => {
  const storage = createFakeStorage();
  await storage.setItem("key", JSON.stringify({ _persist: { version }, state: { steps: [] } }));
  return readSlice(storage, "key", slice);
};

it.each([
  [1, [2, 3]],
  [2, [3]],
  [3, []]
])("migrates version %d through %j", async (version, steps) => {
  expect(await readStoredVersion(version, SLICE)).toEqual({ state: { steps } });
});

it("discards a cache of another version", async () => {
  expect(await readStoredVersion(2, { ...SLICE, scope: "cache" })).toEqual({});
});

it("reports a migration that throws", async () => {
  const migrations = { 3: (state: { missing: object[] }) => state.missing.slice() };

  expect(await readStoredVersion(2, { ...SLICE, migrations })).toEqual({ failure: "unavailable" });
});
