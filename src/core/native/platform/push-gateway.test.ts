import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { createPushGateway } from "./push-gateway";

jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  AndroidNotificationVisibility: {},
  PermissionStatus: { GRANTED: "granted" },
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn()
}));

const library = jest.mocked(Notifications);
const GRANTED = { status: "granted", granted: true, canAskAgain: true };

const setPermission = (response: object) =>
  library.getPermissionsAsync.mockResolvedValue(response as never);

const createNotification = (identifier: string) =>
  ({
    request: { identifier, content: { title: "Ben", body: "Hi", data: { type: "message" } } }
  }) as unknown as Notifications.Notification;

beforeEach(() => jest.resetAllMocks());

it.each([
  ["granted", "granted", GRANTED],
  ["not asked on iOS", "undetermined", { status: "undetermined", canAskAgain: true }],
  ["not asked on Android 13", "undetermined", { status: "denied", canAskAgain: true }],
  ["refused", "denied", { status: "denied", canAskAgain: false }],
  ["switched off in Android's settings", "denied", { ...GRANTED, status: "denied" }]
])("reports a permission that is %s as %s", async (_name, expectedPermission, response) => {
  setPermission(response);

  expect(await createPushGateway().getPermission()).toBe(expectedPermission);
});

it("creates Android's channels before the prompt", async () => {
  let channelIds: string[] = [];
  library.requestPermissionsAsync.mockImplementation(async () => {
    channelIds = library.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    return GRANTED as never;
  });
  await createPushGateway().requestPermission();

  expect(channelIds).toEqual(Platform.OS === "android" ? ["messages", "reminders"] : []);
});

it("registers with the device's own token", async () => {
  setPermission(GRANTED);
  library.getDevicePushTokenAsync.mockResolvedValue({ type: "ios", data: "device-token" });

  expect(await createPushGateway().register()).toBe("device-token");
});

it("has no token in a build without push credentials", async () => {
  setPermission(GRANTED);
  library.getDevicePushTokenAsync.mockRejectedValue(new Error("no credentials"));

  expect(await createPushGateway().register()).toBeNull();
});

it("reports a token only when it differs from the last", () => {
  const listener = jest.fn();
  createPushGateway().onTokenChange(listener);
  for (const data of ["first", "first", "second"]) {
    library.addPushTokenListener.mock.lastCall?.[0]({ type: "ios", data });
  }

  expect(listener).toHaveBeenCalledTimes(2);
});

describe("the tap that launched the app", () => {
  beforeEach(() => {
    const response = { actionIdentifier: "default", notification: createNotification("push") };
    library.getLastNotificationResponse.mockReturnValueOnce(response);
  });

  it("is reported to every subscriber", () => {
    const gateway = createPushGateway();
    const listener = jest.fn();
    gateway.onOpen(listener);
    gateway.onOpen(listener);

    expect(listener.mock.calls).toMatchObject([[{ id: "push" }], [{ id: "push" }]]);
  });

  it("is cleared in the library", () => {
    createPushGateway();

    expect(library.clearLastNotificationResponse).toHaveBeenCalled();
  });
});

it("shows nothing for a notification that the filter refuses", async () => {
  createPushGateway().setForegroundFilter(() => false);
  const handler = library.setNotificationHandler.mock.lastCall?.[0];

  expect(await handler?.handleNotification(createNotification("push"))).toMatchObject({
    shouldShowBanner: false,
    shouldShowList: false,
    shouldPlaySound: false
  });
});

it("sets the badge on iOS only, since 0 cancels every notification on Android", async () => {
  await createPushGateway().setBadgeCount(0);

  expect(library.setBadgeCountAsync.mock.calls).toEqual(Platform.OS === "ios" ? [[0]] : []);
});

it("dismisses only the matching notifications", async () => {
  library.getPresentedNotificationsAsync.mockResolvedValue(["a", "b"].map(createNotification));
  await createPushGateway().dismiss(({ id }) => id === "b");

  expect(library.dismissNotificationAsync.mock.calls).toEqual([["b"]]);
});
