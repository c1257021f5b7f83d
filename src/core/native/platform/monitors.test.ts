import NetInfo from "@react-native-community/netinfo";
import { AppState, type AppStateStatus } from "react-native";
import { appStateMonitor, createNetworkMonitor } from "./monitors";

jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  addEventListener: jest.fn()
}));

it.each<[AppStateStatus, string]>([
  ["active", "active"],
  ["background", "background"],
  ["unknown", "inactive"]
])("reports the app state %s as %s", (state, expectedStatus) => {
  const listener = jest.fn();
  const addEventListener = jest.spyOn(AppState, "addEventListener");
  appStateMonitor.subscribe(listener);
  addEventListener.mock.lastCall?.[1](state);

  expect(listener).toHaveBeenCalledWith(expectedStatus);
});

it.each([
  [true, true],
  [null, true],
  [false, false]
])("reports isConnected %p as online %p", (isConnected, isOnline) => {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);
  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as never);

  expect(listener).toHaveBeenCalledWith(isOnline);
});

it("turns off NetInfo's requests to a third party", () => {
  createNetworkMonitor();

  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});
