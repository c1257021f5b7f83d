import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";
import type { ContactServices } from "core/services/contacts";
import { createNativeAddressBook } from "./address-book";
import { createNativeTextFiles } from "./text-files";

export const createNativeContactServices = (): ContactServices => ({
  addressBook: createNativeAddressBook(),
  textFiles: createNativeTextFiles(),
  hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text)
});
