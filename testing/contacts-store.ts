import { createHash } from "node:crypto";
import { waitFor } from "@testing-library/react-native";
import type { AddressBookAccess, DeviceContact } from "core/services/contacts";
import type { ProfilePublic } from "shared/api/generated";
import { matchingFinished } from "store/contacts/address-book-slice";
import type { AppStore } from "store/create-store";
import { createFakeHttp } from "./fake-http";
import { createFakeServices } from "./services";
import { createTestStore, signInAs } from "./store";

export const MATCH_ROUTE = "POST /contacts/match";

export const hashNumber = (number: string): string =>
  createHash("sha256").update(number).digest("hex");

export const createHolder = (name: string): ProfilePublic => ({
  id: `user-${name}`,
  display_name: name,
  avatar_path: null,
  masked_email: `${name.charAt(0).toLowerCase()}•••@example.com`
});

/** Resolves when the address book has been read and the matching that follows has ended. */
export const runMatching = async (store: AppStore, trigger: () => unknown): Promise<void> => {
  let hasFinished = false;
  const stopListening = store.startListening({
    actionCreator: matchingFinished,
    effect: () => void (hasFinished = true)
  });
  await trigger();
  await waitFor(() => expect(hasFinished).toBe(true), { interval: 5, timeout: 20_000 });
  stopListening();
};

type Options = {
  contacts: DeviceContact[];
  /** The server's accounts by E.164 number. A test may change them later. */
  holders?: Record<string, ProfilePublic>;
  access?: AddressBookAccess;
};

/** A signed-in store that has read and matched `contacts`. */
export const createContactsStore = async ({ contacts, holders = {}, access }: Options) => {
  const services = createFakeServices();
  services.addressBook.access = access ?? "granted";
  services.addressBook.contacts = contacts;

  const http = createFakeHttp();
  http.on(MATCH_ROUTE, ({ body }) => ({
    items: Object.entries(holders)
      .map(([number, profile]) => ({ hash: hashNumber(number), profile }))
      .filter(({ hash }) => (body as { hashes: string[] }).hashes.includes(hash)),
    remaining_count: 19_000
  }));

  const context = await createTestStore({ services, http, isSignedIn: false });
  await runMatching(context.store, () => signInAs(context.store));
  return { ...context, holders };
};
