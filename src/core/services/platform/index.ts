import type { FileStore } from "./file-store";
import type { AppStateMonitor, NetworkMonitor } from "./monitors";
import type { PushGateway } from "./push-gateway";
import type { SocketFactory } from "./socket";
import type { KeyValueStorage, SecureStorage } from "./storage";

export * from "./file-store";
export * from "./monitors";
export * from "./push-gateway";
export * from "./socket";
export * from "./storage";

export type PlatformServices = {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  files: FileStore;
  appState: AppStateMonitor;
  network: NetworkMonitor;
  createSocket: SocketFactory;
  push: PushGateway;
};
