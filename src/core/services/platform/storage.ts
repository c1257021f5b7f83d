export type KeyValueStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

/** The keychain cannot be enumerated, so clearing it after a reinstall needs every key. */
export const SECURE_KEYS = ["session", "pending-revocations", "pin-hash", "pin-lockout"] as const;

export type SecureKey = (typeof SECURE_KEYS)[number];

export type SecureStorage = {
  getItem(key: SecureKey): Promise<string | null>;
  setItem(key: SecureKey, value: string): Promise<void>;
  removeItem(key: SecureKey): Promise<void>;
};
