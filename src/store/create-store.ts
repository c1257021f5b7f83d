import {
  configureStore,
  createListenerMiddleware,
  type Store,
  type UnknownAction
} from "@reduxjs/toolkit";
import type { AxiosAdapter } from "axios";
import { createRealtime } from "core/realtime/realtime";
import { getServerEventType } from "core/realtime/server-event";
import type { Services } from "core/services";
import { createApi } from "shared/api/api";
import { createQueryClient } from "shared/api/query-client";
import {
  appStatusChanged,
  networkChanged,
  socketConnected,
  socketDisconnected
} from "./connection/slice";
import { subscribeToNotifications } from "./notifications/thunks";
import { createPersistence } from "./persistence/persistence";
import { LISTENERS, PERSISTED_QUERY_KEYS, PERSISTED_SLICES } from "./registry";
import { createRootReducer } from "./root-reducer";
import { saveCredentials } from "./session/credentials";
import { createRevocations } from "./session/revocations";
import { endRevokedSession, restoreSession } from "./session/thunks";
import type { AppDispatch, RootState, StartListening, StoreDependencies } from "./types";

export type AppStore = Omit<Store<RootState, UnknownAction>, "dispatch"> & {
  dispatch: AppDispatch;
  dependencies: StoreDependencies;
  startListening: StartListening;
  /** Restores the persisted state and the session. Later calls return the same promise. */
  start(): Promise<void>;
  /** Releases the socket, timers and subscriptions, as if the process had ended. */
  stop(): void;
};

const DEVICE_SLICE_NAMES = PERSISTED_SLICES.filter(({ scope }) => scope === "device").map(
  ({ name }) => name
);

export const createAppStore = (services: Services, httpAdapter?: AxiosAdapter): AppStore => {
  const { apiUrl, secureStorage } = services;
  const queryClient = createQueryClient();
  const api = createApi({
    baseUrl: apiUrl,
    adapter: httpAdapter,
    onRefresh: (credentials) => saveCredentials(secureStorage, credentials),
    onRevoke: (error) => void store.dispatch(endRevokedSession(error.code))
  });
  const realtime = createRealtime({
    url: apiUrl,
    createSocket: services.createSocket,
    getToken: () => api.getCredentials()?.accessToken,
    refreshToken: api.refreshCredentials,
    onConnectionChange: (isConnected) =>
      void store.dispatch(isConnected ? socketConnected() : socketDisconnected()),
    onEvent: (name, payload) => void store.dispatch({ type: getServerEventType(name), payload })
  });
  api.subscribeToCredentials(() => {
    const token = api.getCredentials()?.accessToken;
    if (token) realtime.emit("connection:renew", { token });
  });
  const persistence = createPersistence({
    getStore: (): Store<RootState> => store,
    storage: services.storage,
    queryClient,
    slices: PERSISTED_SLICES,
    queryKeys: PERSISTED_QUERY_KEYS
  });
  const dependencies: StoreDependencies = {
    ...services,
    api,
    client: api.client,
    realtime,
    queryClient,
    persistence,
    revocations: createRevocations({ baseUrl: apiUrl, adapter: httpAdapter, secureStorage })
  };

  const listeners = createListenerMiddleware<RootState, AppDispatch, StoreDependencies>({
    extra: dependencies
  });
  LISTENERS.forEach((registerListeners) => registerListeners(listeners.startListening));

  const store = configureStore({
    reducer: createRootReducer(["connection", ...DEVICE_SLICE_NAMES]),
    // Both checks walk the whole cache on every action, which makes development builds stutter.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        immutableCheck: false,
        serializableCheck: false
      }).concat(listeners.middleware)
  });

  let started: Promise<void> | undefined;
  let subscriptions: (() => void)[] = [];

  const start = async () => {
    store.dispatch(appStatusChanged(services.appState.getStatus()));
    subscriptions = [
      services.appState.subscribe((status) => store.dispatch(appStatusChanged(status))),
      services.network.subscribe((isOnline) => store.dispatch(networkChanged(isOnline))),
      store.dispatch(subscribeToNotifications())
    ];
    await store.dispatch(restoreSession());
  };

  return {
    ...store,
    dependencies,
    startListening: listeners.startListening,
    start: () => (started ??= start()),
    stop: () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      listeners.clearListeners();
      persistence.stop();
      realtime.disconnect();
      api.setCredentials(null);
      queryClient.clear();
    }
  };
};
