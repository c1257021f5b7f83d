import type { Message } from "shared/api/models";
import { createChatStore, FakeChat, settleStore } from "testing/fake-chat";
import { failWith } from "testing/fake-http";
import { createFakeServices } from "testing/services";
import { signInAs } from "testing/store";
import { markRead, setActiveConversation } from "../conversations/slice";
import { signOut } from "../session/thunks";
import { lockEnabled, notificationsToggled } from "../settings/slice";
import { RETRY_DELAY_MS } from "./device-listeners";
import { requestNotificationPermission } from "./thunks";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const DEVICE_ROUTE = "PUT /devices/current";

const createPush = ({ id, conversation_id, sequence, body }: Message) => ({
  id: `push-${id}`,
  title: "Ben",
  body,
  data: { type: "message", conversation_id, message_id: id, sequence }
});

const startChat = async (services = createFakeServices()) => {
  const chat = new FakeChat();
  const context = await createChatStore(chat, { services });
  return {
    ...context,
    chat,
    push: services.push,
    receiveMessage: () => services.push.deliver(createPush(chat.addMessage())),
    getPresentedBodies: () => services.push.state.presented.map(({ body }) => body),
    /** The fields that the server holds after every request so far. */
    getDevice: () =>
      Object.assign({}, ...context.http.getRequests(DEVICE_ROUTE).map(({ body }) => body))
  };
};

describe("the device row", () => {
  it("gets the token and the settings at sign-in", async () => {
    const { getDevice } = await startChat();

    expect(getDevice()).toMatchObject({
      platform: "ios",
      push_token: "push-token",
      notifications_enabled: true,
      hide_previews: false
    });
  });

  const startWithoutPermission = () => {
    const services = createFakeServices();
    services.push.state.permission = "undetermined";
    return startChat(services);
  };

  it("gets no token without permission", async () => {
    const { getDevice } = await startWithoutPermission();

    expect(getDevice().push_token).toBeNull();
  });

  it("gets the token when the user grants permission", async () => {
    const { store, getDevice } = await startWithoutPermission();
    await store.dispatch(requestNotificationPermission());
    await settleStore();

    expect(getDevice().push_token).toBe("push-token");
  });

  it("follows a new token", async () => {
    const { push, getDevice } = await startChat();
    push.changeToken("rotated");
    await settleStore();

    expect(getDevice().push_token).toBe("rotated");
  });

  it("follows the notification switch", async () => {
    const { store, getDevice } = await startChat();
    store.dispatch(notificationsToggled(false));
    await settleStore();

    expect(getDevice().notifications_enabled).toBe(false);
  });

  it("hides previews when the lock is turned on, even if the first request fails", async () => {
    const { store, http } = await startChat();
    http.on(DEVICE_ROUTE, failWith(503, "unavailable"));
    store.dispatch(lockEnabled({ pinLength: 4 }));
    await settleStore();
    const saveDevice = jest.fn();
    http.on(DEVICE_ROUTE, ({ body }) => saveDevice(body));
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

    expect(saveDevice).toHaveBeenCalledWith(expect.objectContaining({ hide_previews: true }));
  });

  it("is not sent again while nothing changes", async () => {
    const { services, http } = await startChat();
    const requestCount = http.getRequests(DEVICE_ROUTE).length;
    [false, true].forEach(services.network.setOnline);
    await settleStore();

    expect(http.getRequests(DEVICE_ROUTE)).toHaveLength(requestCount);
  });

  it("is sent again for a new session", async () => {
    const { store, http } = await startChat();
    const requestCount = http.getRequests(DEVICE_ROUTE).length;
    await store.dispatch(signOut());
    await signInAs(store);
    await settleStore();

    expect(http.getRequests(DEVICE_ROUTE)).toHaveLength(2 * requestCount);
  });
});

describe("in the foreground", () => {
  it("shows a push for another chat", async () => {
    const { store, receiveMessage, getPresentedBodies } = await startChat();
    store.dispatch(setActiveConversation("other"));
    receiveMessage();

    expect(getPresentedBodies()).toEqual(["Message 1"]);
  });

  it("shows no push for the open chat", async () => {
    const { store, receiveMessage, getPresentedBodies } = await startChat();
    store.dispatch(setActiveConversation("chat"));
    receiveMessage();

    expect(getPresentedBodies()).toEqual([]);
  });

  it("shows a repeated push once", async () => {
    const { chat, push, getPresentedBodies } = await startChat();
    const notification = createPush(chat.addMessage());
    push.deliver(notification);
    push.deliver({ ...notification, id: "retry" });

    expect(getPresentedBodies()).toEqual(["Message 1"]);
  });

  it("shows no push after sign-out", async () => {
    const { store, receiveMessage, getPresentedBodies } = await startChat();
    await store.dispatch(signOut());
    receiveMessage();

    expect(getPresentedBodies()).toEqual([]);
  });
});

describe("a presented notification is cleared", () => {
  type Context = Awaited<ReturnType<typeof startChat>>;

  it.each<[string, (context: Context) => unknown]>([
    [
      "on reading",
      ({ store }) => store.dispatch(markRead({ conversationId: "chat", sequence: 1 }))
    ],
    ["on reading on another phone", ({ chat }) => chat.markRead(1)],
    ["when its message is deleted", ({ chat }) => chat.changeMessage(1, { deleted: true })]
  ])("%s", async (_name, act) => {
    const context = await startChat();
    context.receiveMessage();
    context.receiveMessage();
    act(context);
    await settleStore();

    expect(context.getPresentedBodies()).toEqual(["Message 2"]);
  });

  it("at sign-out, with the badge", async () => {
    const { store, push, receiveMessage } = await startChat();
    receiveMessage();
    await store.dispatch(signOut());

    expect(push.state).toMatchObject({ presented: [], badgeCount: 0 });
  });
});

it("sets the app icon's badge to the unread count", async () => {
  const { chat, push } = await startChat();
  chat.addMessages(2);
  await settleStore();

  expect(push.state.badgeCount).toBe(2);
});
