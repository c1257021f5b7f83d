import { io } from "socket.io-client";
import type { SocketFactory } from "core/services/platform";

export const createSocketIoSocket: SocketFactory = (options) => {
  const socket = io(options.url, {
    transports: ["websocket"],
    autoConnect: false,
    forceNew: true,
    reconnectionDelay: 500,
    reconnectionDelayMax: 5_000,
    timeout: 10_000,
    auth: (provide) => provide({ token: options.getToken() })
  });

  // `active` is false exactly when the client will not reconnect by itself.
  socket.on("connect", options.onConnect);
  socket.on("connect_error", () => {
    if (!socket.active) options.onReject();
  });
  socket.on("disconnect", (reason) => {
    options.onDisconnect();
    if (reason === "io server disconnect") options.onReject();
  });
  socket.onAny(options.onEvent);

  return {
    connect: () => void socket.connect(),
    disconnect: () => void socket.disconnect(),
    isConnected: () => socket.connected,
    emit: (name, payload, onAcknowledge) => {
      if (onAcknowledge) socket.emit(name, payload, onAcknowledge);
      else socket.emit(name, payload);
    }
  };
};
