import { createConversation, createMessage, createMessagePage } from "testing/chats";
import { createFakeServices } from "testing/services";
import { createTestStore } from "testing/store";
import { conversationListReceived } from "../conversations/actions";
import { selectAllConversations } from "../conversations/selectors";
import { selectDraftText } from "../drafts/selectors";
import { setDraft } from "../drafts/slice";
import { pageReceived } from "../messages/actions";
import { selectTimeline } from "../messages/selectors";
import { toastRequested } from "../toast";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const encodeRecord = (version: number, state: object) =>
  JSON.stringify({ _persist: { version }, state });

describe("a kept record that cannot be read", () => {
  const KEY = "kithline:ana:drafts";

  const changeDraft = async (services: ReturnType<typeof createFakeServices>) => {
    const { store } = await createTestStore({ services });
    const showToast = jest.fn();
    store.startListening({ actionCreator: toastRequested, effect: showToast });
    for (const text of ["N", "New"]) store.dispatch(setDraft({ conversationId: "chat", text }));
    await store.dependencies.persistence.flush();
    return { showToast };
  };

  it("is backed up and replaced when it is corrupt", async () => {
    const services = createFakeServices();
    await services.storage.setItem(KEY, "{truncated");
    await changeDraft(services);

    expect(services.storage.items.get(`${KEY}:corrupt`)).toBe("{truncated");
    expect(services.storage.items.get(KEY)).toContain("New");
  });

  it("is not overwritten when a newer release wrote it", async () => {
    const services = createFakeServices();
    await services.storage.setItem(KEY, encodeRecord(99, {}));
    await changeDraft(services);

    expect(services.storage.items.get(KEY)).toBe(encodeRecord(99, {}));
  });

  const createServicesWithReadError = () => {
    const services = createFakeServices();
    const { items } = services.storage;
    items.set(KEY, encodeRecord(1, {}));
    services.storage.getItem = async (key) =>
      key === KEY ? Promise.reject(new Error("database is locked")) : (items.get(key) ?? null);
    return services;
  };

  it("is not overwritten after a storage error", async () => {
    const services = createServicesWithReadError();
    await changeDraft(services);

    expect(services.storage.items.get(KEY)).toBe(encodeRecord(1, {}));
  });

  it("is reported to the user once", async () => {
    const { showToast } = await changeDraft(createServicesWithReadError());

    expect(showToast).toHaveBeenCalledTimes(1);
  });
});

it("writes a draft as soon as the app leaves the foreground", async () => {
  const { store: previous, services } = await createTestStore();
  previous.dispatch(setDraft({ conversationId: "chat", text: "Unfinished" }));
  services.appState.setStatus("background");
  previous.stop();
  const { store } = await createTestStore({ services });

  expect(selectDraftText(store.getState(), "chat")).toBe("Unfinished");
});

it("writes only the drafts, once, for a burst of keystrokes", async () => {
  const { store, services } = await createTestStore();
  await jest.advanceTimersByTimeAsync(10_000);
  const setItem = jest.spyOn(services.storage, "setItem");
  for (const text of ["H", "He", "Hey"]) store.dispatch(setDraft({ conversationId: "chat", text }));
  await jest.advanceTimersByTimeAsync(1_000);

  expect(setItem.mock.calls.map(([key]) => key)).toEqual(["kithline:ana:drafts"]);
});

it("tells the user when a write fails", async () => {
  const { store, services } = await createTestStore();
  const showToast = jest.fn();
  store.startListening({ actionCreator: toastRequested, effect: showToast });
  await store.dependencies.persistence.flush();
  // redux-persist also logs the failure outside release builds.
  const logError = jest.spyOn(console, "error").mockImplementation(() => {});
  jest.spyOn(services.storage, "setItem").mockRejectedValue(new Error("disk full"));
  store.dispatch(setDraft({ conversationId: "chat", text: "Unfinished" }));
  await store.dependencies.persistence.flush();
  logError.mockRestore();

  expect(showToast).toHaveBeenCalledTimes(1);
});

it("restores only the queries that opt in", async () => {
  const { store: previous, services } = await createTestStore();
  previous.dependencies.queryClient.setQueryData(["calendar", "example"], "Dentist");
  previous.dependencies.queryClient.setQueryData(["search"], "Secret");
  await jest.advanceTimersByTimeAsync(2_000);
  previous.stop();
  const { queryClient } = (await createTestStore({ services })).store.dependencies;

  expect(queryClient.getQueryData(["calendar", "example"])).toBe("Dentist");
  expect(queryClient.getQueryData(["search"])).toBeUndefined();
});

describe("the cache", () => {
  const restartWith = async (chatCount: number, messageCount: number, body: string) => {
    const { store: previous, services } = await createTestStore();
    const ids = Array.from({ length: chatCount }, (_, index) => `chat-${index}`);
    const createHistory = (conversation_id: string) =>
      Array.from({ length: messageCount }, (_, index) =>
        createMessage({ conversation_id, sequence: index + 1, body })
      );
    const conversations = ids.map((id) =>
      createConversation({ id, last_message: createHistory(id).at(-1) })
    );
    previous.dispatch(conversationListReceived(conversations));
    for (const conversationId of ids.slice(0, 30)) {
      const page = createMessagePage(createHistory(conversationId));
      previous.dispatch(pageReceived({ conversationId, request: { kind: "latest" }, page }));
    }
    await previous.dependencies.persistence.flush();
    previous.stop();
    return createTestStore({ services });
  };

  it("holds 500 ordinary chats", async () => {
    const { store } = await restartWith(500, 1, "An ordinary message of an ordinary length.");

    expect(selectAllConversations(store.getState())).toHaveLength(500);
  });

  it("keeps the newest 50 messages of a thread, with hasOlder set", async () => {
    const { store } = await restartWith(1, 80, "Hello");
    const { messages, hasOlder } = selectTimeline(store.getState(), "chat-0");

    expect([messages[0]?.sequence, messages.length, hasOlder]).toEqual([31, 50, true]);
  });

  it("stays under 2 MB with the longest messages", async () => {
    const { services } = await restartWith(200, 10, "😀".repeat(4_000));

    expect(Buffer.byteLength([...services.storage.items.values()].join(""))).toBeLessThan(2e6);
  });
});
