import { createDeviceContact } from "testing/contacts";
import {
  createContactsStore,
  createHolder,
  hashNumber,
  MATCH_ROUTE,
  runMatching
} from "testing/contacts-store";
import { failWith, failWithNetworkError } from "testing/fake-http";
import { createTestStore, type TestContext } from "testing/store";
import { socketConnected } from "../connection/slice";
import { addressBookChanged, contactsRefreshRequested } from "./address-book-slice";
import { changedMatchAccepted } from "./matches-slice";
import { selectAddressBookNames } from "./names";
import { selectAddressBook, selectContacts } from "./selectors";

const NUMBER = "+12025550143";
const OTHER_NUMBER = "+12025550119";
const dan = createDeviceContact("Dan", "(202) 555-0143");
const elena = createDeviceContact("Elena", OTHER_NUMBER);

const createMatchedStore = () =>
  createContactsStore({ contacts: [dan], holders: { [NUMBER]: createHolder("Daniel") } });

const getSentHashes = ({ http }: TestContext) =>
  http.getRequests(MATCH_ROUTE).map(({ body }) => (body as { hashes: string[] }).hashes);

const getNames = ({ store }: TestContext) => selectAddressBookNames(store.getState());

const addElena = ({ store, services }: TestContext) =>
  runMatching(store, () => services.addressBook.replaceContacts([dan, elena]));

const refreshLater = ({ store }: TestContext) => {
  jest.spyOn(Date, "now").mockReturnValue(Date.now() + 1_000);
  return runMatching(store, () => store.dispatch(contactsRefreshRequested()));
};

afterEach(() => jest.restoreAllMocks());

it("names a matched account after its address book entry", async () => {
  expect(getNames(await createMatchedStore())).toEqual({ "user-Daniel": "Dan" });
});

it("does not name an account after an entry that has only a number", async () => {
  const context = await createContactsStore({
    contacts: [createDeviceContact("", NUMBER)],
    holders: { [NUMBER]: createHolder("Daniel") }
  });
  expect(getNames(context)).toEqual({});
});

it("sends a large address book in requests of 1,000 hashes", async () => {
  const contacts = Array.from({ length: 1_200 }, (_, index) =>
    createDeviceContact(`Person ${index}`, `+1202555${1_000 + index}`)
  );
  const context = await createContactsStore({ contacts });
  expect(getSentHashes(context).map((hashes) => hashes.length)).toEqual([1_000, 200]);
});

it("sends only the new number when a contact is added", async () => {
  const context = await createMatchedStore();
  await addElena(context);
  expect(getSentHashes(context)).toEqual([[hashNumber(NUMBER)], [hashNumber(OTHER_NUMBER)]]);
});

it("spends no quota after a restart", async () => {
  const context = await createMatchedStore();
  await context.store.dependencies.persistence.flush();
  context.store.stop();

  const { store } = await createTestStore(context);
  await runMatching(store, () => store.dispatch(addressBookChanged()));

  expect(getSentHashes(context)).toHaveLength(1);
});

it("matches a number after reconnecting when the first attempt failed", async () => {
  const context = await createMatchedStore();
  context.http.on(MATCH_ROUTE, failWithNetworkError);
  await addElena(context);
  expect(selectAddressBook(context.store.getState()).hasMatchFailed).toBe(true);

  context.http.on(MATCH_ROUTE, () => ({ items: [], remaining_count: 19_000 }));
  await runMatching(context.store, () => context.store.dispatch(socketConnected()));

  expect(selectAddressBook(context.store.getState()).hasMatchFailed).toBe(false);
});

it("waits for the quota to refill after a 429", async () => {
  const context = await createMatchedStore();
  context.http.on(MATCH_ROUTE, failWith(429, "rate_limited"));
  await addElena(context);

  await refreshLater(context);

  expect(getSentHashes(context)).toHaveLength(2);
});

describe("when the number passes to another account", () => {
  const createChangedStore = async () => {
    const context = await createMatchedStore();
    delete context.holders[NUMBER];
    await refreshLater(context);
    context.holders[NUMBER] = createHolder("Stranger");
    await refreshLater(context);
    return context;
  };

  it("gives the new holder neither the badge nor the address-book name", async () => {
    const context = await createChangedStore();
    expect(selectContacts(context.store.getState())).toMatchObject([{ account: null }]);
    expect(getNames(context)).toEqual({});
  });

  it("uses the new holder once the user accepts it", async () => {
    const context = await createChangedStore();
    context.store.dispatch(changedMatchAccepted(NUMBER));
    expect(getNames(context)).toEqual({ "user-Stranger": "Dan" });
  });
});
