import { act, screen } from "@testing-library/react-native";
import { messageUpdated, pageReceived } from "store/messages/actions";
import { createMessage, createMessagePage } from "testing/chats";
import { pressButton } from "testing/interactions";
import { createPageProps } from "testing/page-props";
import { renderWithProviders } from "testing/render";
import { createTestStore } from "testing/store";
import { settleThread } from "testing/thread";
import { PhotoViewerPage } from "./PhotoViewerPage";

const MESSAGE = createMessage({
  kind: "photo",
  photo: { path: "photos/1.jpg", width: 800, height: 600 }
});

beforeEach(() => jest.useFakeTimers());

const renderPage = async () => {
  const context = await createTestStore();
  const page = createMessagePage([MESSAGE]);
  context.store.dispatch(
    pageReceived({ conversationId: "chat", request: { kind: "latest" }, page })
  );
  const props = createPageProps("PhotoViewer", { conversationId: "chat", messageId: MESSAGE.id });
  return renderWithProviders(<PhotoViewerPage {...props} />, { context });
};

it("shares the photo, fetched with the access token", async () => {
  const { services } = await renderPage();

  await pressButton("Share");
  await settleThread();

  expect(services.sharing.shareImage).toHaveBeenCalledWith({
    url: expect.stringMatching(/\/media\/photos\/1\.jpg$/),
    headers: { Authorization: "Bearer access-0" }
  });
});

it("reports a share that failed", async () => {
  const { services } = await renderPage();
  services.sharing.shareImage.mockRejectedValue(new Error("download failed"));

  await pressButton("Share");
  await settleThread();

  expect(screen.getByText(/couldn’t be shared/)).toBeOnTheScreen();
});

it("removes the photo when its message is deleted", async () => {
  const { store } = await renderPage();
  const deleted = { ...MESSAGE, revision: 2, deleted: true, photo: null };

  act(() => void store.dispatch(messageUpdated(deleted)));

  expect(screen.queryByLabelText("Full-screen photo")).toBeNull();
  expect(screen.getByText("Message deleted")).toBeOnTheScreen();
});
