import type { MessageCreate } from "shared/api/generated";
import { ACKNOWLEDGEMENT_TIMEOUT_MS } from "shared/api/timeouts";
import { createChatStore, FakeChat, settleStore } from "testing/fake-chat";
import { failWith } from "testing/fake-http";
import { signInAs } from "testing/store";
import { selectTimeline } from "../messages/selectors";
import { forwardMessage, sendMessage } from "../messages/sending";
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
    send: (body: string, photo?: typeof PHOTO) =>
      store.dispatch(sendMessage({ conversationId: "chat", body, photo })),
    getStoredBodies: () => chat.messages.map(({ body }) => body),
    getEntries: () => selectOutboxEntries(store.getState()),
    getAttemptCount: () =>
      services.socketServer.received.filter(({ name }) => name === "message:send").length,
    /** Answers the message with this body with an error, and accepts the others. */
    refuse: (body: string, status: number, code: string) =>
      services.socketServer.on("message:send", (request: MessageCreate) =>
        request.body === body
          ? { error: { status, code, detail: code } }
          : chat.acceptMessage(request)
      )
  };
};

it("sends messages queued offline before one typed during the reconnect", async () => {
  const { services, send, getStoredBodies } = await startChat();
  services.network.setOnline(false);
  await Promise.all([send("1"), send("2")]);
  services.network.setOnline(true);
  await send("3");
  await settleStore();

  expect(getStoredBodies()).toEqual(["1", "2", "3"]);
});

it("writes an entry to storage before sending it", async () => {
  const { services, send } = await startChat();
  let storedAtSend: string | undefined;
  services.socketServer.on("message:send", () => {
    storedAtSend = services.storage.items.get("kithline:ana:outbox");
  });
  await send("hello");
  await settleStore();

  expect(storedAtSend).toContain("hello");
});

it("replaces the entry with the stored message in one state change", async () => {
  const { store, send, getEntries } = await startChat();
  await send("hello");
  const rowCounts = new Set<number>();
  store.subscribe(() =>
    rowCounts.add(getEntries().length + selectTimeline(store.getState(), "chat").messages.length)
  );
  await settleStore();

  expect([...rowCounts]).toEqual([1]);
});

it("stores one row when the acknowledgement is lost", async () => {
  const { chat, services, send, getStoredBodies, getEntries } = await startChat();
  services.socketServer.on("message:send", (request: MessageCreate) => {
    chat.acceptMessage(request);
  });
  await send("hello");
  await jest.advanceTimersByTimeAsync(2 * ACKNOWLEDGEMENT_TIMEOUT_MS);

  expect(getStoredBodies()).toEqual(["hello"]);
  expect(getEntries()).toEqual([]);
});

it("sends the outbox of an app that was killed", async () => {
  const { chat, store, services, send, getStoredBodies } = await startChat();
  services.network.setOnline(false);
  await Promise.all([send("1"), send("2")]);
  await jest.advanceTimersByTimeAsync(10);
  store.stop();
  services.network.setOnline(true);
  await createChatStore(chat, { services });

  expect(getStoredBodies()).toEqual(["1", "2"]);
});

it("does not count time offline as a failure", async () => {
  const { services, send, getEntries } = await startChat();
  services.socketServer.on("message:send", () => services.network.setOnline(false));
  await send("hello");
  await jest.advanceTimersByTimeAsync(600_000);

  expect(getEntries()).toMatchObject([{ status: "pending", failureCount: 0 }]);
});

it("fails an entry after three acknowledgement timeouts", async () => {
  const { services, send, getEntries, getAttemptCount } = await startChat();
  services.socketServer.on("message:send", () => undefined);
  await send("hello");
  await jest.advanceTimersByTimeAsync(120_000);

  expect(getAttemptCount()).toBe(3);
  expect(getEntries()).toMatchObject([{ status: "failed", errorCode: "timeout" }]);
});

it("holds the queue while its first entry is being retried", async () => {
  const { send, refuse, getStoredBodies } = await startChat();
  refuse("1", 503, "unavailable");
  await Promise.all([send("1"), send("2")]);
  await settleStore();

  expect(getStoredBodies()).toEqual([]);
});

it("releases the queue after the third server error", async () => {
  const { send, refuse, getStoredBodies, getEntries } = await startChat();
  refuse("1", 503, "unavailable");
  await Promise.all([send("1"), send("2")]);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(getStoredBodies()).toEqual(["2"]);
  expect(getEntries()).toMatchObject([{ status: "failed", failureCount: 3 }]);
});

it("fails a refused entry at once, with the reason", async () => {
  const { send, refuse, getEntries, getAttemptCount } = await startChat();
  refuse("hello", 409, "recipient_blocked");
  await send("hello");
  await jest.advanceTimersByTimeAsync(60_000);

  expect(getAttemptCount()).toBe(1);
  expect(getEntries()).toMatchObject([{ status: "failed", errorCode: "recipient_blocked" }]);
});

it("keeps retrying an entry that is rate limited", async () => {
  const { send, refuse, getEntries } = await startChat();
  refuse("hello", 429, "rate_limited");
  await send("hello");
  await jest.advanceTimersByTimeAsync(20_000);

  expect(getEntries()).toMatchObject([{ status: "pending", failureCount: 0 }]);
});

it("sends a failed entry when the user retries it", async () => {
  const { store, send, refuse, getEntries, getStoredBodies } = await startChat();
  refuse("hello", 409, "recipient_blocked");
  await send("hello");
  await settleStore();
  refuse("other", 409, "recipient_blocked");
  store.dispatch(entryRetried(getEntries()[0]?.id ?? ""));
  await settleStore();

  expect(getStoredBodies()).toEqual(["hello"]);
});

it("does not hold one conversation's queue for another", async () => {
  const { store, send, refuse, getStoredBodies } = await startChat();
  refuse("stuck", 503, "unavailable");
  await store.dispatch(sendMessage({ conversationId: "other", body: "stuck" }));
  await send("hello");
  await jest.advanceTimersByTimeAsync(100);

  expect(getStoredBodies()).toEqual(["hello"]);
});

it("returns entries as not sent after a sign-out", async () => {
  const { store, services, send, getEntries, getStoredBodies } = await startChat();
  services.network.setOnline(false);
  await send("hello");
  await store.dispatch(signOut());
  services.network.setOnline(true);
  await signInAs(store);
  await settleStore();

  expect(getStoredBodies()).toEqual([]);
  expect(getEntries()).toMatchObject([{ status: "failed", payload: { body: "hello" } }]);
});

it("does not queue a message of only whitespace", async () => {
  const { send, getEntries } = await startChat();
  await send(" \n\t\u00a0");

  expect(getEntries()).toEqual([]);
});

it("accepts 4,000 emoji", async () => {
  const { send, getEntries } = await startChat();
  await send("😀".repeat(4_000));

  expect(getEntries()).toHaveLength(1);
});

it("refuses 4,001 emoji", async () => {
  const { send } = await startChat();

  await expect(send("😀".repeat(4_001))).rejects.toMatchObject({ code: "message_too_long" });
});

it("forwards to each conversation with an id of its own", async () => {
  const { chat, store, http } = await startChat();
  const message = chat.addMessage();
  const route = `POST /messages/${message.id}/forward`;
  http.on(route, () => ({ items: [] }));
  await store.dispatch(forwardMessage({ message, conversationIds: ["first", "second"] }));
  await settleStore();

  expect(http.getRequests(route).map(({ body }) => body)).toEqual([
    { client_id: expect.any(String), conversation_ids: ["first"] },
    { client_id: expect.any(String), conversation_ids: ["second"] }
  ]);
});

describe("a photo's file", () => {
  it("is removed once the photo is sent", async () => {
    const { chat, services, http, send } = await startChat();
    http.on("POST /messages/photo", () => chat.addMessage({ kind: "photo", sender_id: "ana" }));
    await send("", PHOTO);
    await settleStore();

    expect(chat.messages).toHaveLength(1);
    expect(services.files.names.size).toBe(0);
  });

  it("is kept for a retry, and across a sign-out", async () => {
    const { store, services, http, send } = await startChat();
    http.on("POST /messages/photo", failWith(503, "unavailable"));
    await send("", PHOTO);
    await jest.advanceTimersByTimeAsync(60_000);
    await store.dispatch(signOut());

    expect(services.files.names.size).toBe(1);
  });

  it("is removed when the user discards the entry", async () => {
    const { store, services, send, getEntries } = await startChat();
    services.network.setOnline(false);
    await send("", PHOTO);
    store.dispatch(entryRemoved(getEntries()[0]?.id ?? ""));
    await settleStore();

    expect(services.files.names.size).toBe(0);
  });
});
