import { act, screen } from "@testing-library/react-native";
import { FakeChat } from "testing/fake-chat";
import { fillField, pressButton } from "testing/interactions";
import {
  createReadChat,
  failPageRequests,
  renderThread,
  settleThread,
  THREAD_NOW
} from "testing/thread";

beforeEach(() => jest.useFakeTimers({ now: THREAD_NOW }));

it("invites the first message in an empty chat", async () => {
  await renderThread(new FakeChat());

  expect(screen.getByText("No messages yet")).toBeOnTheScreen();
});

it("loads the messages when the user retries after a failure", async () => {
  const chat = createReadChat(1);
  const failure = failPageRequests(chat);
  await renderThread(chat);

  failure.mockRestore();
  await pressButton("Try again");
  await settleThread();

  expect(screen.getByText("Message 1")).toBeOnTheScreen();
});

it("lists an unsent message although the history could not be loaded", async () => {
  const chat = createReadChat(1);
  failPageRequests(chat);
  const { services } = await renderThread(chat);
  act(() => services.network.setOnline(false));
  await settleThread();

  await fillField("Message", "On my way");
  await pressButton("Send");
  await settleThread();

  expect(screen.getByText("On my way")).toBeOnTheScreen();
});

it("shows the cached messages and Connecting… while offline", async () => {
  await renderThread(createReadChat(1), {
    arrange: ({ services }) => services.network.setOnline(false)
  });

  expect(screen.getByText("Message 1")).toBeOnTheScreen();
  expect(screen.getByText("Connecting…")).toBeOnTheScreen();
});

it("replaces the messages when the user is removed from the group", async () => {
  const chat = createReadChat(1);
  await renderThread(chat);

  chat.isMember = false;
  act(() => chat.publish("conversation:removed", { conversation_id: "chat" }));
  await settleThread();

  expect(screen.getByText("You’re no longer in this chat")).toBeOnTheScreen();
  expect(screen.queryByText("Message 1")).toBeNull();
});

it.each([
  ["a deleted account", { read_only: true, peer_id: null }, /account was deleted/],
  ["a blocked person", { blocked: true }, /You blocked this person/]
])("offers no composer and no call to %s", async (_name, fields, expectedNotice) => {
  const chat = createReadChat(1);
  chat.fields = fields;

  await renderThread(chat);

  expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
  expect(screen.queryByLabelText("Message")).toBeNull();
  expect(screen.queryByLabelText("Audio call")).toBeNull();
});

it("opens the chat's info from the header", async () => {
  const { navigation } = await renderThread(createReadChat(1));

  await pressButton(/^Chat info: Ben Okafor/);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: "GroupInfo",
    params: { conversationId: "chat" }
  });
});

describe("opening at a message", () => {
  it("shows the message at a sequence outside the cache", async () => {
    await renderThread(createReadChat(300), { params: { sequence: 100 } });

    expect(screen.getByText("Message 100")).toBeOnTheScreen();
  });

  it("looks up the sequence of a message id", async () => {
    const chat = createReadChat(300);

    await renderThread(chat, {
      params: { messageId: "chat-message-100" },
      arrange: ({ http }) => http.on("GET /messages/chat-message-100", () => chat.messages[99])
    });

    expect(screen.getByText("Message 100")).toBeOnTheScreen();
  });

  it("falls back to the newest messages when the request fails", async () => {
    const chat = createReadChat(300);

    await renderThread(chat, {
      params: { sequence: 100 },
      arrange: () => failPageRequests(chat)
    });

    expect(screen.getByText("Message 300")).toBeOnTheScreen();
    expect(screen.getByText(/Can.t reach server/)).toBeOnTheScreen();
  });

  it("returns to the newest messages when the user sends one", async () => {
    await renderThread(createReadChat(300), { params: { sequence: 100 } });

    await fillField("Message", "Found it");
    await pressButton("Send");
    await settleThread();

    expect(screen.getByText("Found it")).toBeOnTheScreen();
  });
});
