import { act, screen } from "@testing-library/react-native";
import { fillField, pressButton } from "testing/interactions";
import { createReadChat, renderThread, settleThread, THREAD_NOW } from "testing/thread";
import * as displayedContent from "../utils/displayed-content";

// A row calls this once per render, with its message.
const getDisplayedContent = jest.spyOn(displayedContent, "getDisplayedContent");

const getRenderedBodies = () => [
  ...new Set(getDisplayedContent.mock.results.map(({ value }) => value.body))
];

const renderIdleThread = async () => {
  const chat = createReadChat(5);
  chat.addMessage({ sender_id: "ana", body: "Own message" });
  const context = await renderThread(chat);
  expect(getRenderedBodies()).toHaveLength(6);
  getDisplayedContent.mockClear();
  return { chat, ...context };
};

beforeEach(() => {
  jest.useFakeTimers({ now: THREAD_NOW });
  getDisplayedContent.mockClear();
});

it("renders no message row for a keystroke", async () => {
  await renderIdleThread();

  await fillField("Message", "H");
  await settleThread();

  expect(screen.getByDisplayValue("H")).toBeOnTheScreen();
  expect(getRenderedBodies()).toEqual([]);
});

it("renders only the new row for an incoming message", async () => {
  const { chat } = await renderIdleThread();

  act(() => void chat.addMessage({ body: "Incoming" }));
  await settleThread();

  expect(getRenderedBodies()).toEqual(["Incoming"]);
});

it("renders only the changed row for an edit", async () => {
  const { chat } = await renderIdleThread();

  act(() => void chat.changeMessage(2, { body: "Edited" }));
  await settleThread();

  expect(getRenderedBodies()).toEqual(["Edited"]);
});

it("renders only the new row for a sent message", async () => {
  await renderIdleThread();

  await fillField("Message", "Outgoing");
  await pressButton("Send");
  await settleThread();

  expect(getRenderedBodies()).toEqual(["Outgoing"]);
});

it("moves a tick without rendering its row", async () => {
  const { chat } = await renderIdleThread();
  const receipt = { conversation_id: "chat", delivered_sequence: 6, read_sequence: 6 };

  act(() => chat.publish("receipt:update", receipt));

  expect(screen.getByLabelText("Read")).toBeOnTheScreen();
  expect(getRenderedBodies()).toEqual([]);
});
