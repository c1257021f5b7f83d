import { createConversation, createMessage } from "testing/chats";
import { failWith } from "testing/fake-http";
import { createTestStore } from "testing/store";
import { conversationReceived } from "./actions";
import { selectArchivedIds } from "./selectors";
import { updatePreferences } from "./thunks";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const ROUTE = "PATCH /conversations/chat/preferences";

const startChat = async () => {
  const context = await createTestStore();
  const { store } = context;
  store.dispatch(conversationReceived(createConversation({ last_message: createMessage() })));
  const archiveChat = () =>
    store.dispatch(updatePreferences({ conversationId: "chat", archived: true }));
  return { ...context, archiveChat };
};

it("applies a preference before the server answers", async () => {
  const { store, http, archiveChat } = await startChat();
  http.on(ROUTE, () => new Promise(() => {}));
  void archiveChat();

  expect(selectArchivedIds(store.getState())).toEqual(["chat"]);
});

it("reverts a preference when its request fails", async () => {
  const { store, http, archiveChat } = await startChat();
  http.on(ROUTE, failWith(503, "unavailable"));

  await expect(archiveChat()).rejects.toMatchObject({ status: 503 });
  expect(selectArchivedIds(store.getState())).toEqual([]);
});
