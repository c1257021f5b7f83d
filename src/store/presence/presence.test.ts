import { createChatStore, FakeChat } from "testing/fake-chat";
import { TYPING_EXPIRY_MS, TYPING_THROTTLE_MS } from "./listeners";
import { selectIsUserOnline, selectTypingUserIds } from "./selectors";
import { notifyTyping } from "./slice";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const startChat = async () => {
  const chat = new FakeChat();
  const { store, services } = await createChatStore(chat);
  return {
    chat,
    store,
    services,
    reportTyping: () =>
      services.socketServer.emit("typing", { conversation_id: "chat", user_id: "ben" }),
    getTypingIds: () => selectTypingUserIds(store.getState(), "chat")
  };
};

it("reports typing once per throttle interval", async () => {
  const { store, services } = await startChat();
  for (let elapsedMs = 0; elapsedMs < 2 * TYPING_THROTTLE_MS; elapsedMs += 100) {
    store.dispatch(notifyTyping("chat"));
    await jest.advanceTimersByTimeAsync(100);
  }

  expect(services.socketServer.received.map(({ name }) => name)).toEqual([
    "typing:start",
    "typing:start"
  ]);
});

it("expires a typing indicator", async () => {
  const { reportTyping, getTypingIds } = await startChat();
  reportTyping();
  await jest.advanceTimersByTimeAsync(TYPING_EXPIRY_MS);

  expect(getTypingIds()).toEqual([]);
});

it("keeps a typing indicator that is renewed", async () => {
  const { reportTyping, getTypingIds } = await startChat();
  reportTyping();
  await jest.advanceTimersByTimeAsync(TYPING_THROTTLE_MS);
  reportTyping();
  await jest.advanceTimersByTimeAsync(TYPING_EXPIRY_MS - 1);

  expect(getTypingIds()).toEqual(["ben"]);
});

it("ends a typing indicator when the message arrives", async () => {
  const { chat, reportTyping, getTypingIds } = await startChat();
  reportTyping();
  chat.addMessage();

  expect(getTypingIds()).toEqual([]);
});

const BEN_ONLINE = { user_id: "ben", online: true, last_seen_at: null };

it("applies a presence event", async () => {
  const { store, services } = await startChat();
  services.socketServer.emit("presence", BEN_ONLINE);

  expect(selectIsUserOnline(store.getState(), "ben")).toBe(true);
});

it("shows nobody as online without a connection", async () => {
  const { store, services } = await startChat();
  services.socketServer.emit("presence", BEN_ONLINE);
  services.network.setOnline(false);

  expect(selectIsUserOnline(store.getState(), "ben")).toBe(false);
});

it("reports the app as inactive in the background, after a reconnect too", async () => {
  const { services } = await startChat();
  services.appState.setStatus("background");
  [false, true].forEach(services.network.setOnline);
  services.appState.setStatus("active");

  expect(services.socketServer.received).toEqual(
    [false, false, true].map((is_active) => ({ name: "presence:update", payload: { is_active } }))
  );
});
