import type { SocketFactory } from "core/services/platform";
import { ApiError, type ErrorBody } from "shared/api/api-error";
import type { ClientEvents } from "shared/api/generated";
import { ACKNOWLEDGEMENT_TIMEOUT_MS } from "shared/api/timeouts";
import { createEmitter } from "shared/utils/emitter";

const MIN_REJECTION_DELAY_MS = 500;
const MAX_REJECTION_DELAY_MS = 10_000;

type ClientPayload = ClientEvents[keyof ClientEvents];

type RealtimeOptions = {
  url: string;
  createSocket: SocketFactory;
  getToken(): string | undefined;
  refreshToken(): Promise<unknown>;
  onConnectionChange(isConnected: boolean): void;
  onEvent(name: string, payload: unknown): void;
};

export type Realtime = {
  connect(): void;
  disconnect(): void;
  isConnected(): boolean;
  /** Returns false, and sends nothing, while disconnected. */
  emit<Name extends keyof ClientEvents>(name: Name, payload: ClientEvents[Name]): boolean;
  /** Resolves with the acknowledgement; rejects with an `ApiError` when it holds an `error`. */
  request<Response>(name: keyof ClientEvents, payload: ClientPayload): Promise<Response>;
};

export const createRealtime = (options: RealtimeOptions): Realtime => {
  const disconnections = createEmitter();
  let isEnabled = false;
  let rejectionCount = 0;
  let rejectionTimer: ReturnType<typeof setTimeout> | undefined;

  // The usual cause is an expired token. A revoked one fails the refresh, which signs out.
  const recoverFromRejection = () => {
    const delay = Math.min(
      MIN_REJECTION_DELAY_MS * (2 ** rejectionCount - 1),
      MAX_REJECTION_DELAY_MS
    );
    rejectionCount += 1;
    clearTimeout(rejectionTimer);
    rejectionTimer = setTimeout(() => {
      options.refreshToken().then(
        () => isEnabled && socket.connect(),
        () => isEnabled && recoverFromRejection()
      );
    }, delay);
  };

  const socket = options.createSocket({
    url: options.url,
    getToken: options.getToken,
    onConnect: () => {
      rejectionCount = 0;
      options.onConnectionChange(true);
    },
    onDisconnect: () => {
      options.onConnectionChange(false);
      disconnections.emit();
    },
    onReject: () => isEnabled && recoverFromRejection(),
    onEvent: options.onEvent
  });

  const request = <Response>(name: string, payload: unknown) =>
    new Promise<Response>((resolve, reject) => {
      const disconnectedError = new ApiError({
        code: "disconnected",
        detail: `the socket is disconnected, so "${name}" was not acknowledged`
      });
      if (!socket.isConnected()) return reject(disconnectedError);

      const settleRequest = (error: ApiError | null, response?: unknown) => {
        clearTimeout(timer);
        unsubscribe();
        if (error) reject(error);
        else resolve(response as Response);
      };
      const unsubscribe = disconnections.subscribe(() => settleRequest(disconnectedError));
      const timer = setTimeout(() => {
        const detail = `"${name}" was not acknowledged in ${ACKNOWLEDGEMENT_TIMEOUT_MS} ms`;
        settleRequest(new ApiError({ code: "timeout", detail }));
        // After a change of network the connection looks open until its ping times out.
        socket.disconnect();
        socket.connect();
      }, ACKNOWLEDGEMENT_TIMEOUT_MS);

      socket.emit(name, payload, (response) => {
        const error = (response as { error?: ErrorBody } | undefined)?.error;
        settleRequest(error ? new ApiError(error) : null, response);
      });
    });

  return {
    connect: () => {
      isEnabled = true;
      socket.connect();
    },
    disconnect: () => {
      isEnabled = false;
      rejectionCount = 0;
      clearTimeout(rejectionTimer);
      socket.disconnect();
    },
    isConnected: socket.isConnected,
    // Socket.IO would buffer the event and replay it on connect, ahead of the outbox.
    emit: (name, payload) => {
      if (socket.isConnected()) socket.emit(name, payload);
      return socket.isConnected();
    },
    request
  };
};
