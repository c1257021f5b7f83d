import NetInfo from "@react-native-community/netinfo";
import { AppState, type AppStateStatus } from "react-native";
import type { AppStateMonitor, AppStatus, NetworkMonitor } from "core/services/platform";

const toAppStatus = (state: AppStateStatus): AppStatus =>
  state === "active" || state === "background" ? state : "inactive";

export const appStateMonitor: AppStateMonitor = {
  getStatus: () => toAppStatus(AppState.currentState),
  subscribe: (listener) => {
    const subscription = AppState.addEventListener("change", (state) =>
      listener(toAppStatus(state))
    );
    return () => subscription.remove();
  }
};

export const createNetworkMonitor = (): NetworkMonitor => {
  // By default NetInfo polls a Google address. The socket already shows whether the server answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false))
  };
};
