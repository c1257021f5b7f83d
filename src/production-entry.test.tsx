import { render, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import { createElement } from "react";
import { NativeModules } from "react-native";

jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  registerRootComponent: jest.fn()
}));
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock")
);
// jest-expo's mocks lack native parts that these two packages use at import.
jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  AndroidNotificationVisibility: {},
  PermissionStatus: jest.requireActual("expo").PermissionStatus,
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  addPushTokenListener: () => ({ remove: jest.fn() }),
  getAllScheduledNotificationsAsync: async () => [],
  getLastNotificationResponse: () => null,
  getPermissionsAsync: async () => ({ status: "undetermined", canAskAgain: true }),
  registerTaskAsync: async () => null,
  setBadgeCountAsync: async () => true,
  setNotificationCategoryAsync: async () => null,
  setNotificationChannelAsync: async () => null,
  setNotificationHandler: jest.fn()
}));
jest.mock("expo-contacts", () => ({
  ContactField: {},
  addContactsChangeListener: () => ({ remove: jest.fn() })
}));

// jest-expo mocks only Expo's native modules. The JavaScript of these libraries runs unchanged.
const THIRD_PARTY_NATIVE_MODULES = [
  "ImagePicker",
  "InCallManager",
  "RNCallKeep",
  "RNCDatePicker",
  "RNCTimePicker",
  "RNCMaterialDatePicker",
  "RNCMaterialTimePicker",
  "RNVoipPushNotificationManager",
  "WebRTCModule"
];

const createNativeModule = () =>
  new Proxy({}, { get: (methods, name) => (methods[name] ??= jest.fn(async () => undefined)) });

it("renders the sign-in screen on the production adapters", async () => {
  process.env.EXPO_PUBLIC_API_URL = "https://kithline.invalid";
  for (const name of THIRD_PARTY_NATIVE_MODULES) NativeModules[name] = createNativeModule();

  jest.requireActual("../index");
  render(createElement(registerRootComponent.mock.calls[0][0]));

  expect(await screen.findByText("Welcome to Kithline", {}, { timeout: 10_000 })).toBeOnTheScreen();
}, 180_000);
