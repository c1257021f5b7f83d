import type { SocketFactory, SocketOptions } from "core/services/platform";

/** The server's end of an in-process socket. */
export const createFakeSocketServer = () => {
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
