import { createChatStore, FakeChat, settleStore } from "testing/fake-chat";
import { failWith } from "testing/fake-http";
import { createFakeServices } from "testing/services";
import { createTestStore } from "testing/store";
import { selectConversationPreview } from "../conversations/preview";
import {
  selectConversation,
  selectConversationsStatus,
  selectConversationTitle,
  selectIsConversationRemoved
} from "../conversations/selectors";
import type { AppStore } from "../create-store";
import { selectTimeline } from "../messages/selectors";
import { selectDisplayName } from "../profiles/selectors";
import { MAX_CHANGE_COUNT } from "./catch-up";
import { POLL_INTERVAL_MS } from "./listeners";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const startChat = async (messageCount: number) => {
  const chat = new FakeChat();
  chat.addMessages(messageCount);
  return { chat, ...(await createChatStore(chat)) };
};

const getBodies = (store: AppStore) =>
  selectTimeline(store.getState(), "chat").messages.map(({ body }) => body);

const runWithoutEvents = (chat: FakeChat, change: () => void) => {
  const { publish } = chat;
  chat.publish = () => {};
  change();
  chat.publish = publish;
};

it("applies consecutive events without a request", async () => {
  const { chat, store, http } = await startChat(1);
  chat.addMessage();
  chat.changeMessage(1, { body: "Edited" });
  await settleStore();

  expect(getBodies(store)).toEqual(["Edited", "Message 2"]);
  expect(http.getRequests("GET /conversations/chat")).toEqual([]);
  expect(http.getRequests("GET /conversations/chat/messages")).toHaveLength(1);
});

it("fetches the missed changes after a gap in revision", async () => {
  const { chat, store } = await startChat(1);
  runWithoutEvents(chat, () => chat.addMessage());
  chat.addMessage();
  await settleStore();

  expect(getBodies(store)).toEqual(["Message 1", "Message 2", "Message 3"]);
  expect(selectConversation(store.getState(), "chat")?.unread_count).toBe(3);
});

it("finds a dropped last event at the next poll", async () => {
  const { chat, store } = await startChat(1);
  runWithoutEvents(chat, () => chat.addMessage());
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS + 5_000);

  expect(getBodies(store)).toEqual(["Message 1", "Message 2"]);
});

it("does not poll in the background", async () => {
  const { services, http } = await startChat(1);
  services.appState.setStatus("background");
  await jest.advanceTimersByTimeAsync(3 * POLL_INTERVAL_MS);

  expect(http.getRequests("POST /conversations/changes")).toHaveLength(1);
});

it("catches up on return to the foreground", async () => {
  const { chat, store, services } = await startChat(1);
  services.appState.setStatus("background");
  runWithoutEvents(chat, () => chat.changeMessage(1, { body: "Edited" }));
  services.appState.setStatus("active");
  await settleStore();

  expect(getBodies(store)).toEqual(["Edited"]);
});

it("replaces the range with the newest page after too many changes", async () => {
  const { chat, store, services } = await startChat(1);
  services.network.setOnline(false);
  chat.addMessages(MAX_CHANGE_COUNT + 1);
  services.network.setOnline(true);
  await settleStore();

  const { messages, hasOlder } = selectTimeline(store.getState(), "chat");
  expect({ messages, hasOlder }).toEqual({ messages: chat.messages.slice(-50), hasOlder: true });
});

it("drops the earlier messages of a member who was removed and added again", async () => {
  const { chat, store, services } = await startChat(2);
  services.network.setOnline(false);
  chat.addMessage();
  chat.fields = { joined_sequence: 2 };
  services.network.setOnline(true);
  await settleStore();

  expect(getBodies(store)).toEqual(["Message 3"]);
});

it("resets the cache when the server was restored from a backup", async () => {
  const { chat, store, services } = await startChat(3);
  services.network.setOnline(false);
  Object.assign(chat, { messages: chat.messages.slice(0, 1), revision: 1 });
  services.network.setOnline(true);
  await settleStore();
  chat.addMessage({ body: "After the restore" });

  expect(getBodies(store)).toEqual(["Message 1", "After the restore"]);
});

it("lowers the unread count when the sender deletes an unread message", async () => {
  const { chat, store } = await startChat(2);
  chat.changeMessage(2, { deleted: true, body: "" });
  await settleStore();

  expect(selectConversation(store.getState(), "chat")?.unread_count).toBe(1);
});

it("hides the preview's text when the sender deletes the last message", async () => {
  const { chat, store } = await startChat(2);
  chat.changeMessage(2, { deleted: true, body: "" });

  expect(selectConversationPreview(store.getState(), "chat").text).toBe("Message deleted");
});

it("fetches a conversation that an event names for the first time", async () => {
  const chat = Object.assign(new FakeChat(), { isMember: false });
  const { store } = await createChatStore(chat);
  chat.isMember = true;
  chat.addMessage();
  await settleStore();

  expect(selectConversationTitle(store.getState(), "chat")).toBe("Ben Okafor");
  expect(getBodies(store)).toEqual(["Message 1"]);
});

it("removes a conversation that the user was removed from while offline", async () => {
  const { chat, store, services } = await startChat(1);
  services.network.setOnline(false);
  chat.isMember = false;
  services.network.setOnline(true);
  await settleStore();

  expect(selectIsConversationRemoved(store.getState(), "chat")).toBe(true);
  expect(getBodies(store)).toEqual([]);
});

it("stops naming a peer who deleted their account while the phone was offline", async () => {
  const { chat, store, services } = await startChat(1);
  services.network.setOnline(false);
  chat.changeMessage(1, { sender_id: null, deleted: true, body: "" });
  chat.fields = { peer_id: null, read_only: true, profiles: [] };
  services.network.setOnline(true);
  await settleStore();

  expect(selectConversationTitle(store.getState(), "chat")).toBe("Deleted account");
  expect(selectDisplayName(store.getState(), "ben")).toBe("Deleted account");
});

it("retries a failed synchronization while connected", async () => {
  const { chat, store, services, http } = await startChat(1);
  http.on("GET /conversations/chat", failWith(503, "unavailable"));
  runWithoutEvents(chat, () => chat.addMessage());
  services.socketServer.emit("conversation:changed", { conversation_id: "chat" });
  await settleStore();

  expect(getBodies(store)).toEqual(["Message 1", "Message 2"]);
});

it("reports an error when the first list cannot load and the socket never connects", async () => {
  const services = createFakeServices();
  services.socketServer.isTokenValid = () => false;
  const { store } = await createTestStore({ services });
  await jest.advanceTimersByTimeAsync(5_000);

  expect(selectConversationsStatus(store.getState())).toBe("error");
});
