import type { SecureStorage } from "core/services/platform";
import type { Credentials } from "shared/api/api";

/** Android cannot decrypt the tokens once the system has invalidated their key. */
export const loadCredentials = async (
  secureStorage: SecureStorage
): Promise<Credentials | null> => {
  try {
    return JSON.parse((await secureStorage.getItem("session")) ?? "null");
  } catch {
    // A launch without a session turns the lock off, so these tokens must never work again.
    await eraseCredentials(secureStorage).catch(() => undefined);
    return null;
  }
};

export const saveCredentials = (
  secureStorage: SecureStorage,
  credentials: Credentials
): Promise<void> => secureStorage.setItem("session", JSON.stringify(credentials));

export const eraseCredentials = (secureStorage: SecureStorage): Promise<void> =>
  secureStorage.removeItem("session");
