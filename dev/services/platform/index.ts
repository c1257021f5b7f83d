import { createSocketIoSocket } from "core/realtime/socket-io";
import type { PlatformServices } from "core/services/platform";
import { createPreviewPushGateway } from "../../push-fake";
import { appStateMonitor, networkMonitor } from "./monitors";
import { createLocalStorage, fileStore } from "./storage";
import { API_URL } from "./api-url";

export const createPreviewPlatformServices = (): PlatformServices => ({
  apiUrl: API_URL,
  storage: createLocalStorage(""),
  secureStorage: createLocalStorage("secure:"),
  files: fileStore,
  appState: appStateMonitor,
  network: networkMonitor,
  createSocket: createSocketIoSocket,
  push: createPreviewPushGateway()
});
