import { createChatStore, FakeChat, settleStore } from "testing/fake-chat";
import { selectConversation } from "./selectors";
import { markRead } from "./slice";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const startChat = async (messageCount: number) => {
  const chat = new FakeChat();
  chat.addMessages(messageCount);
  const context = await createChatStore(chat);
  const getUnreadCount = () => selectConversation(context.store.getState(), "chat")?.unread_count;
  return { ...context, chat, getUnreadCount };
};

it("acknowledges a burst of messages with one delivery receipt", async () => {
  const { chat, services } = await startChat(0);
  chat.addMessages(3);
  await settleStore();

  expect(services.socketServer.received).toEqual([
    { name: "receipt:delivered", payload: { conversation_id: "chat", sequence: 3 } }
  ]);
});

it("clears the badge before the server answers", async () => {
  const { store, getUnreadCount } = await startChat(2);
  store.dispatch(markRead({ conversationId: "chat", sequence: 2 }));

  expect(getUnreadCount()).toBe(0);
});

it("sends a receipt for what was read offline, after a restart", async () => {
  const { chat, store, services } = await startChat(2);
  services.network.setOnline(false);
  store.dispatch(markRead({ conversationId: "chat", sequence: 2 }));
  await store.dependencies.persistence.flush();
  store.stop();
  services.network.setOnline(true);
  await createChatStore(chat, { services });

  expect(chat.lastReadSequence).toBe(2);
});

it("takes the count from the server when another phone reads part of a chat", async () => {
  const { chat, getUnreadCount } = await startChat(3);
  chat.markRead(2);
  await settleStore();

  expect(getUnreadCount()).toBe(1);
});

it("does not count a message from the account's other phone", async () => {
  const { chat, getUnreadCount } = await startChat(1);
  chat.addMessage({ sender_id: "ana" });

  expect(getUnreadCount()).toBe(1);
});

it("never lowers read_sequence", async () => {
  const { store, services } = await startChat(2);
  for (const sequence of [2, 1]) {
    const watermarks = { delivered_sequence: sequence, read_sequence: sequence };
    services.socketServer.emit("receipt:update", { conversation_id: "chat", ...watermarks });
  }

  expect(selectConversation(store.getState(), "chat")?.read_sequence).toBe(2);
});
