import type { MessageCreate } from "shared/api/generated";
import { ACKNOWLEDGEMENT_TIMEOUT_MS } from "shared/api/timeouts";
import { createChatStore, FakeChat, settleStore } from "testing/fake-chat";
import { failWith } from "testing/fake-http";
import { signInAs } from "testing/store";
import { selectTimeline } from "../messages/selectors";
import { sendMessage } from "../messages/sending";
import { signOut } from "../session/thunks";
import { selectOutboxEntries } from "./selectors";
import { entryRemoved, entryRetried } from "./slice";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const PHOTO = { uri: "file:///cache/photo.jpg", width: 4, height: 3 };

const startChat = async () => {
  const chat = new FakeChat();
  const context = await createChatStore(chat);
  const { store, services } = context;
  return {
    ...context,
    chat,
    queueMessage: (body: string, photo?: typeof PHOTO) =>
      store.dispatch(sendMessage({ conversationId: "chat", body, photo })),
    getStoredBodies: () => chat.messages.map(({ body }) => body),
    getEntries: () => selectOutboxEntries(store.getState()),
    getAttemptCount: () =>
      services.socketServer.received.filter(({ name }) => name === "message:send").length,
    /** Answers the message with this body with an error, and accepts the others. */
    rejectMessage: (body: string, status: number, code: string) =>
      services.socketServer.on("message:send", (request: MessageCreate) =>
        request.body === body
          ? { error: { status, code, detail: code } }
          : chat.acceptMessage(request)
      )
  };
};

it("sends messages queued offline before one typed during the reconnect", async () => {
  const { services, queueMessage, getStoredBodies } = await startChat();
  services.network.setOnline(false);
  await Promise.all([queueMessage("1"), queueMessage("2")]);
  services.network.setOnline(true);
  await queueMessage("3");
  await settleStore();

  expect(getStoredBodies()).toEqual(["1", "2", "3"]);
});

it("writes an entry to storage before sending it", async () => {
  const { services, queueMessage } = await startChat();
  let storedAtSend: string | undefined;
  services.socketServer.on("message:send", () => {
    storedAtSend = services.storage.items.get("kithline:ana:outbox");
  });
  await queueMessage("hello");
  await settleStore();

  expect(storedAtSend).toContain("hello");
});

it("replaces the entry with the stored message in one state change", async () => {
  const { store, queueMessage, getEntries } = await startChat();
  await queueMessage("hello");
  const rowCounts = new Set<number>();
  store.subscribe(() =>
    rowCounts.add(getEntries().length + selectTimeline(store.getState(), "chat").messages.length)
  );
  await settleStore();

  expect([...rowCounts]).toEqual([1]);
});

it("stores one row when the acknowledgement is lost", async () => {
  const { chat, services, queueMessage, getStoredBodies, getEntries } = await startChat();
  services.socketServer.on("message:send", (request: MessageCreate) => {
    chat.acceptMessage(request);
  });
  await queueMessage("hello");
  await jest.advanceTimersByTimeAsync(2 * ACKNOWLEDGEMENT_TIMEOUT_MS);

  expect(getStoredBodies()).toEqual(["hello"]);
  expect(getEntries()).toEqual([]);
});

it("sends the outbox of an app that was killed", async () => {
  const { chat, store, services, queueMessage, getStoredBodies } = await startChat();
  services.network.setOnline(false);
  await Promise.all([queueMessage("1"), queueMessage("2")]);
  await jest.advanceTimersByTimeAsync(10);
  store.stop();
  services.network.setOnline(true);
  await createChatStore(chat, { services });

  expect(getStoredBodies()).toEqual(["1", "2"]);
});

it("does not count time offline as a failure", async () => {
  const { services, queueMessage, getEntries } = await startChat();
  services.socketServer.on("message:send", () => services.network.setOnline(false));
  await queueMessage("hello");
  await jest.advanceTimersByTimeAsync(600_000);

  expect(getEntries()).toMatchObject([{ status: "pending", failureCount: 0 }]);
});

it("fails an entry after three acknowledgement timeouts", async () => {
  const { services, queueMessage, getEntries, getAttemptCount } = await startChat();
  services.socketServer.on("message:send", () => undefined);
  await queueMessage("hello");
  await jest.advanceTimersByTimeAsync(120_000);

  expect(getAttemptCount()).toBe(3);
  expect(getEntries()).toMatchObject([{ status: "failed", errorCode: "timeout" }]);
});

it("blocks the queue while its first entry is being retried", async () => {
  const { queueMessage, rejectMessage, getStoredBodies } = await startChat();
  rejectMessage("1", 503, "unavailable");
  await Promise.all([queueMessage("1"), queueMessage("2")]);
  await settleStore();

  expect(getStoredBodies()).toEqual([]);
});

it("unblocks the queue after the third server error", async () => {
  const { queueMessage, rejectMessage, getStoredBodies, getEntries } = await startChat();
  rejectMessage("1", 503, "unavailable");
  await Promise.all([queueMessage("1"), queueMessage("2")]);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(getStoredBodies()).toEqual(["2"]);
  expect(getEntries()).toMatchObject([{ status: "failed", failureCount: 3 }]);
});

it("fails a refused entry at once, with the reason", async () => {
  const { queueMessage, rejectMessage, getEntries, getAttemptCount } = await startChat();
  rejectMessage("hello", 409, "recipient_blocked");
  await queueMessage("hello");
  await jest.advanceTimersByTimeAsync(60_000);

  expect(getAttemptCount()).toBe(1);
  expect(getEntries()).toMatchObject([{ status: "failed", errorCode: "recipient_blocked" }]);
});

it("keeps retrying an entry that is rate limited", async () => {
  const { queueMessage, rejectMessage, getEntries } = await startChat();
  rejectMessage("hello", 429, "rate_limited");
  await queueMessage("hello");
  await jest.advanceTimersByTimeAsync(20_000);

  expect(getEntries()).toMatchObject([{ status: "pending", failureCount: 0 }]);
});

it("sends a failed entry when the user retries it", async () => {
  const { chat, store, services, queueMessage, rejectMessage, getEntries, getStoredBodies } =
    await startChat();
  rejectMessage("hello", 409, "recipient_blocked");
  await queueMessage("hello");
  await settleStore();
  services.socketServer.on("message:send", (request: MessageCreate) => chat.acceptMessage(request));
  store.dispatch(entryRetried(getEntries()[0]?.id ?? ""));
  await settleStore();

  expect(getStoredBodies()).toEqual(["hello"]);
});

it("does not block one conversation's queue for another", async () => {
  const { store, queueMessage, rejectMessage, getStoredBodies } = await startChat();
  rejectMessage("failing", 503, "unavailable");
  await store.dispatch(sendMessage({ conversationId: "other", body: "failing" }));
  await queueMessage("hello");
  await jest.advanceTimersByTimeAsync(100);

  expect(getStoredBodies()).toEqual(["hello"]);
});

it("returns entries as not sent after a sign-out", async () => {
  const { store, services, queueMessage, getEntries, getStoredBodies } = await startChat();
  services.network.setOnline(false);
  await queueMessage("hello");
  await store.dispatch(signOut());
  services.network.setOnline(true);
  await signInAs(store);
  await settleStore();

  expect(getStoredBodies()).toEqual([]);
  expect(getEntries()).toMatchObject([{ status: "failed", payload: { body: "hello" } }]);
});

describe("a photo's file", () => {
  it("is removed once the photo is sent", async () => {
    const { chat, services, http, queueMessage } = await startChat();
    http.on("POST /messages/photo", () => chat.addMessage({ kind: "photo", sender_id: "ana" }));
    await queueMessage("", PHOTO);
    await settleStore();

    expect(chat.messages).toHaveLength(1);
    expect(services.files.names.size).toBe(0);
  });

  it("is kept for a retry, and across a sign-out", async () => {
    const { store, services, http, queueMessage } = await startChat();
    http.on("POST /messages/photo", failWith(503, "unavailable"));
    await queueMessage("", PHOTO);
    await jest.advanceTimersByTimeAsync(60_000);
    await store.dispatch(signOut());

    expect(services.files.names.size).toBe(1);
  });

  it("is removed when the user discards the entry", async () => {
    const { store, services, queueMessage, getEntries } = await startChat();
    services.network.setOnline(false);
    await queueMessage("", PHOTO);
    store.dispatch(entryRemoved(getEntries()[0]?.id ?? ""));
    await settleStore();

    expect(services.files.names.size).toBe(0);
  });
});
