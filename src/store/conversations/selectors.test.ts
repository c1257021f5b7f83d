import type { Conversation } from "shared/api/models";
import {
  createConversation,
  createMessage,
  createProfile,
  type ConversationFields
} from "testing/chats";
import { createTestStore } from "testing/store";
import { setDraft } from "../drafts/slice";
import { messageCreated } from "../messages/actions";
import { sendMessage } from "../messages/sending";
import { conversationListReceived } from "./actions";
import { selectConversationPreview } from "./preview";
import {
  selectArchivedIds,
  selectArchivedUnreadCount,
  selectChatListIds,
  selectConversation,
  selectConversationAvatar,
  selectTotalUnreadCount
} from "./selectors";

/** A higher `sequence` is a later message. */
const createChat = (id: string, sequence: number, fields: ConversationFields = {}) =>
  createConversation({
    id,
    last_message: createMessage({ conversation_id: id, sequence }),
    ...fields
  });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const createStoreWith = async (...conversations: Conversation[]) => {
  const context = await createTestStore();
  context.services.network.setOnline(false);
  context.store.dispatch(conversationListReceived(conversations));
  return context;
};

describe("the chat list", () => {
  it("has pinned chats first, then the most recent", async () => {
    const pinned = createChat("pinned", 1, { pinned_at: "2027-01-01T00:00:00.123456Z" });
    const { store } = await createStoreWith(createChat("old", 2), createChat("new", 3), pinned);

    expect(selectChatListIds(store.getState())).toEqual(["pinned", "new", "old"]);
  });

  it("lists archived chats separately", async () => {
    const { store } = await createStoreWith(createChat("archived", 1, { archived: true }));

    expect(selectChatListIds(store.getState())).toEqual([]);
    expect(selectArchivedIds(store.getState())).toEqual(["archived"]);
  });

  it("omits an empty direct chat", async () => {
    const { store } = await createStoreWith(createConversation());

    expect(selectChatListIds(store.getState())).toEqual([]);
  });

  it("includes an empty direct chat that has a draft", async () => {
    const { store } = await createStoreWith(createConversation());
    store.dispatch(setDraft({ conversationId: "chat", text: "Hi" }));

    expect(selectChatListIds(store.getState())).toEqual(["chat"]);
  });

  it("leaves muted chats out of the total unread count", async () => {
    const { store } = await createStoreWith(
      createChat("first", 2, { unread_count: 2 }),
      createChat("muted", 5, { unread_count: 5, muted: true })
    );

    expect(selectTotalUnreadCount(store.getState())).toBe(2);
  });

  it("counts the unread messages in the archive", async () => {
    const { store } = await createStoreWith(
      createChat("first", 2, { unread_count: 2 }),
      createChat("archived", 5, { unread_count: 5, archived: true })
    );

    expect(selectArchivedUnreadCount(store.getState())).toBe(5);
  });
});

describe("a row's values keep their identity", () => {
  const ROW_SELECTORS = [selectConversation, selectConversationAvatar, selectConversationPreview];

  it.each([
    [
      "another chat's message",
      messageCreated(createMessage({ conversation_id: "b", sequence: 3 }))
    ],
    ["another chat's draft", setDraft({ conversationId: "b", text: "Hi" })],
    ["an unchanged list", conversationListReceived([createChat("a", 1), createChat("b", 2)])]
  ])("after %s", async (_name, action) => {
    const { store } = await createStoreWith(createChat("a", 1), createChat("b", 2));
    const before = store.getState();
    store.dispatch(action);

    for (const select of ROW_SELECTORS) {
      expect(select(store.getState(), "a")).toBe(select(before, "a"));
    }
  });
});

describe("a preview", () => {
  it("names the sender of a group message apart from its text", async () => {
    const { store } = await createStoreWith(
      createConversation({
        kind: "group",
        peer_id: null,
        profiles: [createProfile("noor", "نور حداد")],
        last_message: createMessage({ sender_id: "noor", body: "ok!" })
      })
    );

    expect(selectConversationPreview(store.getState(), "chat")).toMatchObject({
      senderName: "نور",
      text: "ok!"
    });
  });

  it("shows an unsent message with its status", async () => {
    const { store } = await createStoreWith(createChat("chat", 1));
    await store.dispatch(sendMessage({ conversationId: "chat", body: "On my way" }));

    expect(selectConversationPreview(store.getState(), "chat")).toMatchObject({
      text: "On my way",
      status: "pending"
    });
  });
});
