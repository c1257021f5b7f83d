import { createProfile } from "testing/chats";
import { createChatStore, FakeChat } from "testing/fake-chat";
import { selectConversation } from "../conversations/selectors";
import { conversationPatched } from "../conversations/slice";
import { selectDisplayName } from "../profiles/selectors";
import { synchronize } from "./synchronize";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** The message is read already, so no receipt changes the conversation after it is stored. */
const startChat = async () => {
  const chat = new FakeChat();
  chat.addMessage();
  chat.markRead(1);
  const deliver = jest.fn((response) => response);
  const context = await createChatStore(chat, { deliver });
  deliver.mockClear();
  return { ...context, chat, deliver };
};

it("downloads no conversation when none has changed", async () => {
  const { store, deliver } = await startChat();

  await store.dispatch(synchronize());

  expect(deliver.mock.calls).toEqual([[{ items: [], outdated_versions: [] }]]);
});

it("leaves the state untouched when no conversation has changed", async () => {
  const { store } = await startChat();
  const state = store.getState();

  await store.dispatch(synchronize());

  expect(store.getState()).toBe(state);
});

it("applies a change that does not advance the revision", async () => {
  const { chat, store } = await startChat();
  chat.fields = { muted: true };

  await store.dispatch(synchronize());

  expect(selectConversation(store.getState(), "chat")?.muted).toBe(true);
});

it("removes a conversation whose version is outdated and has no successor", async () => {
  const { chat, store } = await startChat();
  chat.isMember = false;

  await store.dispatch(synchronize());

  expect(selectConversation(store.getState(), "chat")).toBeUndefined();
});

it("corrects a conversation that changed on the phone only", async () => {
  const { store } = await startChat();
  store.dispatch(conversationPatched({ id: "chat", changes: { muted: true } }));

  await store.dispatch(synchronize());

  expect(selectConversation(store.getState(), "chat")?.muted).toBe(false);
});

it("corrects a name that was changed back without an event", async () => {
  const { store, services } = await startChat();
  services.socketServer.emit("profile:updated", createProfile("ben", "Benjamin"));

  await store.dispatch(synchronize());

  expect(selectDisplayName(store.getState(), "ben")).toBe("Ben Okafor");
});
