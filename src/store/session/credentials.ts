import type { SecureStorage } from "core/services/platform";
import type { Credentials } from "shared/api/api";

export const loadCredentials = async (secureStorage: SecureStorage): Promise<Credentials | null> =>
  JSON.parse((await secureStorage.getItem("session")) ?? "null");

export const saveCredentials = (
  secureStorage: SecureStorage,
  credentials: Credentials
): Promise<void> => secureStorage.setItem("session", JSON.stringify(credentials));

export const eraseCredentials = (secureStorage: SecureStorage): Promise<void> =>
  secureStorage.removeItem("session");
