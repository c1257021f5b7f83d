import { fireEvent, render, screen } from "@testing-library/react-native";
import { createChatStore } from "testing/fake-chat";
import { createReadChat, settleThread, THREAD_NOW } from "testing/thread";
import { App } from "./App";

beforeEach(() => jest.useFakeTimers({ now: THREAD_NOW }));

const renderSignedInApp = async () => {
  const { services, store, http } = await createChatStore(createReadChat(2));
  http.on("GET /calls", () => ({ items: [], next_cursor: null }));
  render(<App services={services} store={store} />);
  await settleThread();
};

it("opens on the list of chats", async () => {
  await renderSignedInApp();

  expect(screen.getByRole("button", { name: /^Ben Okafor/ })).toBeOnTheScreen();
});

it.each(["Calls", "Contacts", "Calendar"])("renders the %s tab", async (name) => {
  await renderSignedInApp();

  fireEvent.press(screen.getByRole("tab", { name }));
  await settleThread();

  expect(screen.getByRole("heading", { name })).toBeOnTheScreen();
});

it("opens a thread from the list of chats", async () => {
  await renderSignedInApp();

  fireEvent.press(screen.getByRole("button", { name: /^Ben Okafor/ }));
  await settleThread();

  expect(screen.getByText("Message 1")).toBeOnTheScreen();
});
