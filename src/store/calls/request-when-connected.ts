import { selectIsConnected } from "../connection/selectors";
import type { ListenerApi } from "../types";

export const CONNECTION_WAIT_MS = 10_000;

/** A call answered or declined from a cold start is ahead of the socket. */
export const requestWhenConnected = async <Response>(
  { condition, getState, extra }: ListenerApi,
  name: "call:accept" | "call:decline",
  callId: string
): Promise<Response> => {
  if (!selectIsConnected(getState())) {
    await condition((_action, state) => selectIsConnected(state), CONNECTION_WAIT_MS);
  }
  return extra.realtime.request<Response>(name, { call_id: callId });
};
