import { screen } from "@testing-library/react-native";
import { selectUnsentCount } from "store/outbox/selectors";
import { failWith } from "testing/fake-http";
import { fillField, pressButton } from "testing/interactions";
import type { TestContext } from "testing/store";
import {
  createReadChat,
  openMessageMenu,
  renderThread,
  settleThread,
  THREAD_NOW
} from "testing/thread";

beforeEach(() => jest.useFakeTimers({ now: THREAD_NOW }));

const getSendButton = () => screen.getByRole("button", { name: "Send" });

const sendText = async (text: string) => {
  await fillField("Message", text);
  await pressButton("Send");
  await settleThread();
};

describe("text", () => {
  it("empties the input after sending", async () => {
    const chat = createReadChat(1);
    await renderThread(chat);

    await sendText("  See you  ");

    expect(chat.messages.at(-1)?.body).toBe("See you");
    expect(screen.getByLabelText("Message")).toHaveDisplayValue("");
  });

  it("does not send whitespace", async () => {
    await renderThread(createReadChat(1));

    await fillField("Message", " \n ");

    expect(getSendButton()).toBeDisabled();
  });

  it("keeps a text over the limit, and says how much is too long", async () => {
    await renderThread(createReadChat(1));

    await fillField("Message", "😀".repeat(4_001));

    expect(screen.getByText("1 character too long")).toBeOnTheScreen();
    expect(getSendButton()).toBeDisabled();
  });
});

describe("a refused message", () => {
  const refuseMessages = ({ services }: TestContext) =>
    services.socketServer.on("message:send", () => ({
      error: { code: "recipient_blocked", detail: "", status: 403 }
    }));

  it("says why it was not sent", async () => {
    await renderThread(createReadChat(1), { arrange: refuseMessages });

    await sendText("Hello");

    expect(screen.getByText("Unblock this person to send them messages.")).toBeOnTheScreen();
  });

  it("is sent by a tap on its notice", async () => {
    const chat = createReadChat(1);
    const { services } = await renderThread(chat, { arrange: refuseMessages });
    await sendText("Hello");

    services.socketServer.on("message:send", (request) => chat.acceptMessage(request));
    await pressButton("Not sent – tap to retry");
    await settleThread();

    expect(screen.getByLabelText("Sent")).toBeOnTheScreen();
  });

  it("leaves the outbox when the user deletes it", async () => {
    const { store } = await renderThread(createReadChat(1), { arrange: refuseMessages });
    await sendText("Hello");

    await pressButton("Delete");
    await pressButton("Delete");

    expect(selectUnsentCount(store.getState())).toBe(0);
  });
});

describe("photos", () => {
  const pickTwoPhotos = ({ services }: TestContext) =>
    services.imagePicker.pickImages.mockResolvedValue({
      status: "picked",
      images: ["a", "b"].map((name) => ({ uri: `file:///${name}.jpg`, width: 8, height: 6 }))
    });

  it("queues one message per photo, with the caption on the first", async () => {
    const { store, services } = await renderThread(createReadChat(1), { arrange: pickTwoPhotos });
    await pressButton("Choose photos");

    await sendText("Our weekend");

    expect(store.getState().outbox.entries).toMatchObject([
      { payload: { body: "Our weekend" } },
      { payload: { body: "" } }
    ]);
    expect(services.files.names.size).toBe(2);
  });

  it("keeps the caption and the photos when they cannot be stored", async () => {
    const { services } = await renderThread(createReadChat(1), { arrange: pickTwoPhotos });
    jest.spyOn(services.files, "save").mockRejectedValue(new Error("no space left on device"));
    await pressButton("Choose photos");

    await sendText("Our weekend");

    expect(screen.getByLabelText("Message")).toHaveDisplayValue("Our weekend");
    expect(screen.getByLabelText("Remove photo 2")).toBeOnTheScreen();
  });
});

describe("editing", () => {
  const startEditing = async () => {
    const chat = createReadChat(1);
    chat.addMessage({ sender_id: "ana", body: "Table for two" });
    const context = await renderThread(chat);
    await fillField("Message", "My draft");
    await openMessageMenu("Table for two");
    await pressButton("Edit");
    await fillField("Edited message", "Table for four");
    return context;
  };

  it("leaves the draft untouched", async () => {
    await startEditing();

    await pressButton("Cancel edit");

    expect(screen.getByLabelText("Message")).toHaveDisplayValue("My draft");
  });

  it("keeps the new text when the server refuses it", async () => {
    const { http } = await startEditing();
    http.on("PATCH /messages/chat-message-2", failWith(409, "message_window_expired"));

    await pressButton("Save");
    await settleThread();

    expect(screen.getByText(/only be changed for 24 hours/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Edited message")).toHaveDisplayValue("Table for four");
  });

  it("is not replaced by a reply", async () => {
    await startEditing();

    await openMessageMenu("Message 1");
    await pressButton("Reply");

    expect(screen.getByLabelText("Edited message")).toHaveDisplayValue("Table for four");
  });
});
