import { createChatStore, FakeChat, settleStore } from "testing/fake-chat";
import { failWith } from "testing/fake-http";
import { selectDraft } from "../drafts/selectors";
import { setDraft } from "../drafts/slice";
import { loadNewer, loadOlder, openWindow } from "./paging";
import { selectTimeline } from "./selectors";
import { toQuote } from "./sending";
import { setReaction } from "./thunks";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const startChat = async (messageCount: number) => {
  const chat = new FakeChat();
  chat.addMessages(messageCount);
  const context = await createChatStore(chat);
  const getTimeline = () => selectTimeline(context.store.getState(), "chat");
  return { ...context, chat, getTimeline };
};

it("pages back to the first message", async () => {
  const { chat, store, getTimeline } = await startChat(120);
  await store.dispatch(loadOlder("chat"));
  await store.dispatch(loadOlder("chat"));

  expect(getTimeline()).toMatchObject({ messages: chat.messages, hasOlder: false });
});

it("adds a page once when it is requested twice", async () => {
  const { chat, store, getTimeline } = await startChat(120);
  await Promise.all([store.dispatch(loadOlder("chat")), store.dispatch(loadOlder("chat"))]);

  expect(getTimeline().messages).toEqual(chat.messages.slice(-100));
});

it("ignores an event that is older than the cached message", async () => {
  const { chat, services, getTimeline } = await startChat(1);
  const original = chat.messages[0];
  chat.changeMessage(1, { body: "Edited" });
  services.socketServer.emit("message:new", original);

  expect(getTimeline().messages).toMatchObject([{ body: "Edited" }]);
});

describe("a jump to an old message", () => {
  const jumpToOldMessage = async () => {
    const context = await startChat(200);
    await context.store.dispatch(openWindow({ conversationId: "chat", sequence: 40 }));
    return context;
  };

  it("shows a window around it", async () => {
    const { chat, getTimeline } = await jumpToOldMessage();

    expect(getTimeline()).toMatchObject({ messages: chat.messages.slice(15, 65), hasNewer: true });
  });

  it("applies changes to the window", async () => {
    const { chat, getTimeline } = await jumpToOldMessage();
    const deleted = chat.changeMessage(40, { deleted: true, body: "" });

    expect(getTimeline().messages).toContain(deleted);
  });

  it("keeps new messages out of the window", async () => {
    const { chat, getTimeline } = await jumpToOldMessage();
    const added = chat.addMessage();

    expect(getTimeline().messages).not.toContain(added);
  });

  it("joins the latest messages when the user scrolls down to them", async () => {
    const { chat, store, getTimeline } = await jumpToOldMessage();
    await store.dispatch(loadNewer("chat"));
    await store.dispatch(loadNewer("chat"));

    expect(getTimeline()).toMatchObject({ messages: chat.messages.slice(15), hasNewer: false });
  });
});

describe("a reaction", () => {
  const REACTION = { messageId: "chat-message-1", emoji: "👍" };
  const ROUTE = "PUT /messages/chat-message-1/reaction";

  it("shows before the server answers", async () => {
    const { store, http, getTimeline } = await startChat(1);
    http.on(ROUTE, () => new Promise(() => {}));
    void store.dispatch(setReaction(REACTION));

    expect(getTimeline().messages[0]?.reactions).toEqual([{ emoji: "👍", user_ids: ["ana"] }]);
  });

  it("is reverted when the server refuses it", async () => {
    const { store, http, getTimeline } = await startChat(1);
    http.on(ROUTE, failWith(409, "message_deleted"));

    await expect(store.dispatch(setReaction(REACTION))).rejects.toMatchObject({ status: 409 });
    expect(getTimeline().messages[0]?.reactions).toEqual([]);
  });
});

it("removes a deleted message's quote from the draft and keeps its text", async () => {
  const { chat, store } = await startChat(0);
  const replyTo = toQuote(chat.addMessage());
  store.dispatch(setDraft({ conversationId: "chat", text: "Yes", replyTo }));
  chat.changeMessage(1, { deleted: true, body: "" });
  await settleStore();

  expect(selectDraft(store.getState(), "chat")).toEqual({ text: "Yes", replyTo: null });
});
