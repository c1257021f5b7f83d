export type SocketOptions = {
  url: string;
  /** Called for every connection attempt, so that a reconnect uses the newest token. */
  getToken(): string | undefined;
  onConnect(): void;
  /** The connection dropped or was closed locally. A dropped connection reconnects by itself. */
  onDisconnect(): void;
  /** The server refused or closed the connection. It stays closed until `connect` is called. */
  onReject(): void;
  onEvent(name: string, payload: unknown): void;
};

export type RealtimeSocket = {
  connect(): void;
  disconnect(): void;
  isConnected(): boolean;
  emit(name: string, payload: unknown, onAcknowledge?: (response: unknown) => void): void;
};

export type SocketFactory = (options: SocketOptions) => RealtimeSocket;
