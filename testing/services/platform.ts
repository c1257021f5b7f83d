import type {
  AppNotification,
  AppStatus,
  FileStore,
  NotificationPermission,
  PlatformServices,
  PushGateway,
  SocketFactory,
  SocketOptions
} from "core/services/platform";
import { createEmitter } from "shared/utils/emitter";

export const createFakeStorage = () => {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => void items.set(key, value),
    removeItem: async (key: string) => void items.delete(key)
  };
};

const createFakeFileStore = () => {
  const names = new Set<string>();
  const files: FileStore = {
    save: async (name) => void names.add(name),
    getUri: (name) => `file:///outbox/${name}`,
    getUploadPart: async (uri) => new Blob([uri], { type: "image/jpeg" }),
    remove: async (name) => void names.delete(name),
    clearImageCache: async () => {}
  };
  return { ...files, names };
};

const createFakeAppState = () => {
  const changes = createEmitter<AppStatus>();
  let currentStatus: AppStatus = "active";
  return {
    getStatus: () => currentStatus,
    subscribe: changes.subscribe,
    setStatus: (status: AppStatus) => changes.emit((currentStatus = status))
  };
};

const createFakeNetwork = () => {
  const changes = createEmitter<boolean>();
  let isCurrentlyOnline = true;
  return {
    subscribe: (listener: (isOnline: boolean) => void) => {
      listener(isCurrentlyOnline);
      return changes.subscribe(listener);
    },
    setOnline: (isOnline: boolean) => changes.emit((isCurrentlyOnline = isOnline))
  };
};

/** The server's end of an in-process socket. */
const createFakeSocketServer = () => {
  const handlers = new Map<string, (payload: never) => unknown>();
  let client: SocketOptions | undefined;
  let isConnected = false;

  const close = () => {
    if (!isConnected) return;
    isConnected = false;
    client?.onDisconnect();
  };

  const server = {
    /** Every event that the app has emitted, oldest first. */
    received: [] as { name: string; payload: unknown }[],
    isTokenValid: (_token: string | undefined): boolean => true,
    /** The handler's result is the acknowledgement; `undefined` sends none. */
    on: (name: string, handler: (payload: never) => unknown) => void handlers.set(name, handler),
    emit: (name: string, payload: unknown) => void (isConnected && client?.onEvent(name, payload)),
    /** Closes the connection as the server does on token expiry and revocation. */
    reject: () => {
      close();
      client?.onReject();
    }
  };

  const createSocket: SocketFactory = (options) => {
    client = options;
    isConnected = false;
    return {
      connect: () => {
        if (isConnected) return;
        if (!server.isTokenValid(options.getToken())) return options.onReject();
        isConnected = true;
        options.onConnect();
      },
      disconnect: close,
      isConnected: () => isConnected,
      emit: async (name, payload, onAcknowledge) => {
        server.received.push({ name, payload });
        const response = await handlers.get(name)?.(payload as never);
        if (response !== undefined && isConnected) onAcknowledge?.(response);
      }
    };
  };

  return { socketServer: server, createSocket };
};

const createFakePushGateway = () => {
  const received = createEmitter<AppNotification>();
  const opened = createEmitter<AppNotification>();
  const tokenChanges = createEmitter();
  let shouldShow = (_notification: AppNotification) => true;

  const state = {
    permission: "granted" as NotificationPermission,
    /** What the user answers to the system's prompt. */
    promptAnswer: "granted" as NotificationPermission,
    token: "push-token",
    badgeCount: 0,
    presented: [] as AppNotification[]
  };
  const gateway: PushGateway = {
    platform: "ios",
    getPermission: async () => state.permission,
    requestPermission: async () => {
      if (state.permission === "undetermined") state.permission = state.promptAnswer;
      return state.permission;
    },
    register: async () => (state.permission === "granted" ? state.token : null),
    onTokenChange: tokenChanges.subscribe,
    onReceive: received.subscribe,
    onOpen: opened.subscribe,
    setForegroundFilter: (filter) => void (shouldShow = filter),
    setBadgeCount: async (count) => void (state.badgeCount = count),
    dismiss: async (isMatch) => {
      state.presented = state.presented.filter((notification) => !isMatch(notification));
    }
  };

  return {
    ...gateway,
    state,
    deliver: (notification: AppNotification) => {
      if (shouldShow(notification)) state.presented.push(notification);
      received.emit(notification);
    },
    open: opened.emit,
    changeToken: (token: string) => {
      state.token = token;
      tokenChanges.emit();
    }
  };
};

export const createFakePlatformServices = () => {
  const { socketServer, createSocket } = createFakeSocketServer();
  const services = {
    apiUrl: "https://api.test",
    storage: createFakeStorage(),
    secureStorage: createFakeStorage(),
    files: createFakeFileStore(),
    appState: createFakeAppState(),
    network: createFakeNetwork(),
    createSocket,
    push: createFakePushGateway()
  } satisfies PlatformServices;
  return { ...services, socketServer };
};
