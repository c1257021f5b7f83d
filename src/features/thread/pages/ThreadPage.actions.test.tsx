import { act, fireEvent, screen } from "@testing-library/react-native";
import type { Message } from "shared/api/models";
import { FakeChat } from "testing/fake-chat";
import { fillField, pressButton } from "testing/interactions";
import { openMessageMenu, renderThread, settleThread, THREAD_NOW } from "testing/thread";

beforeEach(() => jest.useFakeTimers({ now: THREAD_NOW }));

const renderMessage = (fields: Partial<Message>) => {
  const chat = new FakeChat();
  chat.addMessage(fields);
  return renderThread(chat);
};

it("copies the text of a message", async () => {
  const { services } = await renderMessage({ body: "100% <b>sure</b>" });

  await openMessageMenu("100% <b>sure</b>");
  await pressButton("Copy");

  expect(services.clipboard.copyText).toHaveBeenCalledWith("100% <b>sure</b>");
});

it("opens a link", async () => {
  const { services } = await renderMessage({ body: "The menu is at example.com/menu." });

  await act(async () => fireEvent.press(screen.getByRole("link")));

  expect(services.links.openUrl).toHaveBeenCalledWith("https://example.com/menu");
});

it("offers the menu to a screen reader", async () => {
  await renderMessage({ body: "Hello" });

  await act(async () => fireEvent(screen.getByText("Hello"), "accessibilityAction"));

  expect(screen.getByRole("button", { name: "Reply" })).toBeOnTheScreen();
});

it("offers a meeting card's menu to a screen reader", async () => {
  await renderMessage({ kind: "meeting", body: "Launch review" });
  const menuButton = screen.getByRole("button", { name: "Message options" });

  await act(async () => fireEvent(menuButton, "accessibilityTap"));

  expect(screen.getByRole("button", { name: "Reply" })).toBeOnTheScreen();
});

it("has no menu for a deleted message", async () => {
  await renderMessage({ deleted: true, body: "" });

  await openMessageMenu("Message deleted");

  expect(screen.queryByRole("button", { name: "Reply" })).toBeNull();
});

it("deletes nothing when the confirmation is cancelled", async () => {
  const { http } = await renderMessage({ sender_id: "ana", body: "Hello" });

  await openMessageMenu("Hello");
  await pressButton("Delete for everyone");
  await pressButton("Cancel");

  expect(http.getRequests("DELETE /messages/chat-message-1")).toEqual([]);
});

it("warns that deleting a meeting card cancels the meeting", async () => {
  await renderMessage({ sender_id: "ana", kind: "meeting", body: "Launch review" });

  await act(async () => fireEvent(screen.getByLabelText("Message options"), "accessibilityTap"));
  await pressButton("Delete for everyone");

  expect(screen.getByText(/The meeting will be cancelled/)).toBeOnTheScreen();
});

it("removes the user's own reaction by a tap on its chip", async () => {
  const { http } = await renderMessage({ reactions: [{ emoji: "👍", user_ids: ["ana", "ben"] }] });

  await pressButton("👍 2 reactions, including yours");

  expect(http.getRequests("DELETE /messages/chat-message-1/reaction")).toHaveLength(1);
});

it("says that the original of a reply is unavailable", async () => {
  await renderMessage({ reply_to_id: "deleted-message", quote: null });

  expect(screen.getByText("Original message unavailable")).toBeOnTheScreen();
});

it("calls back from a missed call with the same media", async () => {
  const { http } = await renderMessage({
    kind: "system",
    system_event: {
      type: "call_missed",
      actor_id: "ben",
      user_ids: [],
      title: null,
      call_media: "video"
    }
  });

  await pressButton("Call back");
  await settleThread();

  expect(http.getRequests("POST /calls")).toMatchObject([
    { body: { conversation_id: "chat", media: "video" } }
  ]);
});

it("offers to repeat a search that failed", async () => {
  const { http } = await renderMessage({});
  await pressButton("Search in chat");
  await fillField("Search this chat", "lease");
  await settleThread();
  await settleThread();

  http.on("GET /search/messages", () => ({ items: [], next_cursor: null, profiles: [] }));
  await pressButton("Try again");
  await settleThread();

  expect(screen.getByText("No results")).toBeOnTheScreen();
});
