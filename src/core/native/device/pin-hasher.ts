import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";
import type { PinHasher } from "core/services/device";

// No work factor makes a million candidates expensive; the keychain is what protects the hash.
export const pinHasher: PinHasher = {
  hashPin: (pin, salt) => digestStringAsync(CryptoDigestAlgorithm.SHA256, `${salt}:${pin}`)
};
