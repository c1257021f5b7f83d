import type { AppStatus } from "core/services/platform";
import type { RootState } from "../types";

export const selectAppStatus = (state: RootState): AppStatus => state.connection.appStatus;

export const selectIsForeground = (state: RootState): boolean =>
  state.connection.appStatus === "active";

/** Whether the phone has a network, which says nothing about the server. */
export const selectIsOnline = (state: RootState): boolean => state.connection.isOnline;

export const selectIsConnected = (state: RootState): boolean => state.connection.isConnected;
