import { act, screen } from "@testing-library/react-native";
import { enableLock } from "store/app-lock/thunks";
import { lockTimeoutChanged } from "store/settings/slice";
import { FakeChat } from "testing/fake-chat";
import {
  createReadChat,
  failPageRequests,
  renderThread,
  settleThread,
  THREAD_NOW
} from "testing/thread";

beforeEach(() => jest.useFakeTimers({ now: THREAD_NOW }));

const receiveMessage = async (chat: FakeChat) => {
  act(() => void chat.addMessage());
  await settleThread();
};

it("marks the messages read when it opens, and keeps the separator", async () => {
  const chat = createReadChat(1);
  chat.addMessages(2);

  await renderThread(chat);

  expect(chat.lastReadSequence).toBe(3);
  expect(screen.getByText("2 new messages")).toBeOnTheScreen();
});

it("marks a message read that arrives while it is on screen", async () => {
  const chat = createReadChat(1);
  await renderThread(chat);

  await receiveMessage(chat);

  expect(chat.lastReadSequence).toBe(2);
});

it("marks nothing read in the background", async () => {
  const chat = createReadChat(1);
  const { services } = await renderThread(chat);

  act(() => services.appState.setStatus("background"));
  await receiveMessage(chat);

  expect(chat.lastReadSequence).toBe(1);
});

it("separates and marks read what arrived in the background, on return", async () => {
  const chat = createReadChat(1);
  const { services } = await renderThread(chat);
  act(() => services.appState.setStatus("background"));
  await receiveMessage(chat);

  act(() => services.appState.setStatus("active"));
  await settleThread();

  expect(screen.getByText("1 new message")).toBeOnTheScreen();
  expect(chat.lastReadSequence).toBe(2);
});

it("marks nothing read while another screen covers it", async () => {
  const chat = createReadChat(1);
  const { navigation } = await renderThread(chat);

  act(() => navigation.navigate("GroupInfo"));
  await receiveMessage(chat);

  expect(chat.lastReadSequence).toBe(1);
});

it("marks nothing read behind the app lock", async () => {
  const chat = createReadChat(1);
  const { services } = await renderThread(chat, {
    arrange: ({ store }) => {
      store.dispatch(lockTimeoutChanged(0));
      return store.dispatch(enableLock("2580"));
    }
  });

  act(() => services.appState.setStatus("background"));
  act(() => services.appState.setStatus("active"));
  await receiveMessage(chat);

  expect(chat.lastReadSequence).toBe(1);
});

it("marks nothing read when the messages could not be loaded", async () => {
  const chat = new FakeChat();
  chat.addMessages(2);
  failPageRequests(chat);

  await renderThread(chat);

  expect(chat.lastReadSequence).toBe(0);
});
