import { act, fireEvent, screen } from "@testing-library/react-native";
import { conversationReceived } from "store/conversations/actions";
import { pageReceived } from "store/messages/actions";
import { createConversation, createMessage, createMessagePage } from "testing/chats";
import { fillField } from "testing/interactions";
import { createPageProps } from "testing/page-props";
import { renderWithProviders } from "testing/render";
import { createTestStore } from "testing/store";
import { ForwardPage } from "./ForwardPage";

const TITLES = ["Book club", "Choir", "Dinner", "Family", "Garden", "Hiking"];

beforeEach(() => jest.useFakeTimers());

const renderPage = async (message = createMessage()) => {
  const context = await createTestStore();
  const { dispatch } = context.store;
  dispatch(conversationReceived(createConversation({ last_message: message, blocked: true })));
  const page = createMessagePage([message]);
  dispatch(pageReceived({ conversationId: "chat", request: { kind: "latest" }, page }));
  for (const title of TITLES) {
    const group = createConversation({ id: title, kind: "group", title, peer_id: null });
    dispatch(conversationReceived(group));
  }
  const props = createPageProps("Forward", { conversationId: "chat", messageId: message.id });
  await renderWithProviders(<ForwardPage {...props} />, { context });
};

it("selects at most five chats", async () => {
  await renderPage();

  for (const title of TITLES) await act(async () => fireEvent.press(screen.getByText(title)));

  expect(screen.getAllByRole("checkbox", { checked: true })).toHaveLength(5);
  expect(screen.getByText("You can forward to up to 5 chats at a time.")).toBeOnTheScreen();
});

it("leaves out a chat in which the user cannot write", async () => {
  await renderPage();

  expect(screen.getAllByRole("checkbox")).toHaveLength(TITLES.length);
});

it("filters the chats by title", async () => {
  await renderPage();

  await fillField("Search chats", "club");

  expect(screen.getByRole("checkbox")).toHaveAccessibleName(/Book club/);
});

it("offers nothing to forward once the message is deleted", async () => {
  await renderPage(createMessage({ deleted: true, body: "" }));

  expect(screen.getByText("Message deleted")).toBeOnTheScreen();
  expect(screen.queryByRole("checkbox")).toBeNull();
});
