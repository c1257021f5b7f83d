import type { AddressBook } from "./address-book";
import type { TextFiles } from "./text-files";

export type * from "./address-book";
export type * from "./text-files";

export type ContactServices = {
  addressBook: AddressBook;
  textFiles: TextFiles;
  /** Resolves to the lowercase hexadecimal SHA-256 of the UTF-8 text. */
  hashText: (text: string) => Promise<string>;
};
