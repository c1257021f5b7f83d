import AsyncStorage from "@react-native-async-storage/async-storage";
import { createSocketIoSocket } from "core/realtime/socket-io";
import type { PlatformServices } from "core/services/platform";
import { parseApiUrl } from "./api-url";
import { createFileStore } from "./file-store";
import { appStateMonitor, createNetworkMonitor } from "./monitors";
import { createPushGateway } from "./push-gateway";
import { createSecureStorage } from "./secure-storage";

export const createNativePlatformServices = (): PlatformServices => ({
  apiUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { isRelease: !__DEV__ }),
  storage: AsyncStorage,
  secureStorage: createSecureStorage(AsyncStorage),
  files: createFileStore(),
  appState: appStateMonitor,
  network: createNetworkMonitor(),
  createSocket: createSocketIoSocket,
  push: createPushGateway()
});
