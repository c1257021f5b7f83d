import * as SecureStore from "expo-secure-store";
import { SECURE_KEYS, type KeyValueStorage, type SecureStorage } from "core/services/platform";

const INSTALL_MARKER_KEY = "kithline:installed";

/** Readable while the phone is locked, which answering a call needs, and never in a backup. */
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The iOS keychain outlives an uninstall, and `storage` does not. */
const clearPreviousInstall = async (storage: KeyValueStorage): Promise<void> => {
  if (await storage.getItem(INSTALL_MARKER_KEY)) return;
  await Promise.all(SECURE_KEYS.map((key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS)));
  await storage.setItem(INSTALL_MARKER_KEY, "1");
};

export const createSecureStorage = (storage: KeyValueStorage): SecureStorage => {
  let previousOperation: Promise<unknown> = clearPreviousInstall(storage);

  // The native calls run concurrently, so a token could be saved after sign-out erased it.
  const enqueue = <Result>(operation: () => Promise<Result>): Promise<Result> => {
    const result = previousOperation.then(operation, operation);
    previousOperation = result;
    return result;
  };

  return {
    getItem: (key) => enqueue(() => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS)),
    setItem: (key, value) => enqueue(() => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS)),
    removeItem: (key) => enqueue(() => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS))
  };
};
