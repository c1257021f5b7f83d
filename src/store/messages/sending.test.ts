import { createChatStore, FakeChat, settleStore } from "testing/fake-chat";
import { selectOutboxEntries } from "../outbox/selectors";
import { forwardMessage, sendMessage } from "./sending";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Resolves with the outbox's entries. */
const queueText = async (body: string) => {
  const { store } = await createChatStore(new FakeChat());
  await store.dispatch(sendMessage({ conversationId: "chat", body }));
  return selectOutboxEntries(store.getState());
};

it("does not queue a message of only whitespace", async () => {
  expect(await queueText(" \n\t\u00a0")).toEqual([]);
});

it("accepts 4,000 emoji", async () => {
  expect(await queueText("😀".repeat(4_000))).toHaveLength(1);
});

it("refuses 4,001 emoji", async () => {
  await expect(queueText("😀".repeat(4_001))).rejects.toMatchObject({ code: "message_too_long" });
});

it("forwards to each conversation with an id of its own", async () => {
  const chat = new FakeChat();
  const { store, http } = await createChatStore(chat);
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
