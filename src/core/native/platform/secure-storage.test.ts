import * as SecureStore from "expo-secure-store";
import { createFakeStorage } from "testing/services/platform";
import { createSecureStorage } from "./secure-storage";

const mockKeychain = new Map<string, string>();

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "after first unlock",
  getItemAsync: async (key: string) => mockKeychain.get(key) ?? null,
  // Slower than a deletion, as encryption makes it on a phone.
  setItemAsync: jest.fn(async (key: string, value: string) => {
    await new Promise(setImmediate);
    mockKeychain.set(key, value);
  }),
  deleteItemAsync: async (key: string) => void mockKeychain.delete(key)
}));

beforeEach(() => mockKeychain.clear());

it("keeps a value across launches", async () => {
  const storage = createFakeStorage();
  await createSecureStorage(storage).setItem("session", "tokens");

  expect(await createSecureStorage(storage).getItem("session")).toBe("tokens");
});

it("clears the values of a previous install", async () => {
  await createSecureStorage(createFakeStorage()).setItem("session", "tokens");

  expect(await createSecureStorage(createFakeStorage()).getItem("session")).toBeNull();
});

it("stores values so that a locked phone can answer a call", async () => {
  await createSecureStorage(createFakeStorage()).setItem("session", "tokens");

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith("session", "tokens", {
    keychainAccessible: "after first unlock"
  });
});

it("applies a removal after the write that preceded it", async () => {
  const secureStorage = createSecureStorage(createFakeStorage());
  await Promise.all([
    secureStorage.setItem("session", "tokens"),
    secureStorage.removeItem("session")
  ]);

  expect(mockKeychain.size).toBe(0);
});
