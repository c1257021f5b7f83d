import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";
import type { ContactServices } from "core/services/contacts";
import { createPreviewAddressBook } from "./address-book";
import { createPreviewTextFiles } from "./text-files";

export const createPreviewContactServices = (): ContactServices => ({
  addressBook: createPreviewAddressBook(),
  textFiles: createPreviewTextFiles(),
  hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text)
});
