import type { AppStatus, FileStore, PlatformServices } from "core/services/platform";
import { createEmitter } from "shared/utils/emitter";
import { createFakePushGateway } from "./push-gateway";
import { createFakeSocketServer } from "./socket-server";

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
