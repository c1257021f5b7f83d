import { getErrorCode } from "shared/api";
import { selectIsConnected } from "../connection/selectors";
import type { ListenerApi } from "../types";

const CONNECTION_WAIT_MS = 10_000;
const STALE_SOCKET_CODES = ["disconnected", "timeout"];

/**
 * Sends an answer or a decline, which a push can trigger before the socket has connected, or
 * while the socket of a suspended app only looks open. Both events are safe to repeat.
 */
export const requestWhenConnected = async <Response>(
  { condition, getState, extra }: ListenerApi,
  name: "call:accept" | "call:decline",
  callId: string
): Promise<Response> => {
  const sendRequest = async () => {
    if (!selectIsConnected(getState())) {
      await condition((_action, state) => selectIsConnected(state), CONNECTION_WAIT_MS);
    }
    return extra.realtime.request<Response>(name, { call_id: callId });
  };

  try {
    return await sendRequest();
  } catch (error) {
    if (!STALE_SOCKET_CODES.includes(getErrorCode(error))) throw error;
    return sendRequest();
  }
};
