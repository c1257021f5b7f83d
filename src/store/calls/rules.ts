import type { TransportState } from "core/services/calls/call-transport";
import type { Call, CallSession, CallStatus, SessionEndReason } from "./types";

export const isLive = (call: Call): boolean => call.ended_at === null;

/** Why the server's view of `call` ends `session`, or null if it continues. */
export const getEndReason = (
  session: CallSession,
  call: Call | undefined,
  accountId: string
): SessionEndReason | null => {
  if (session.phase === "incoming") {
    if (call?.ringing_user_ids.includes(accountId)) return null;
    const isAnswered = call?.participants.some(({ user_id }) => user_id === accountId);
    return isAnswered ? "answered_elsewhere" : "missed";
  }
  if (session.phase !== "joined") return null;
  if (call?.participants.some(({ peer_id }) => peer_id === session.peerId)) return null;
  if (call?.state === "declined") return "declined";
  if (call?.state === "missed") return call.is_callee_busy ? "busy" : "no_answer";
  return call && isLive(call) ? "connection_lost" : "ended";
};

export const getCallStatus = (
  session: CallSession,
  call: Call | undefined,
  { peers, isSocketConnected }: Pick<TransportState, "peers"> & { isSocketConnected: boolean }
): CallStatus => {
  if (session.phase === "incoming" || session.phase === "full") return session.phase;
  if (session.phase === "joining") return call ? "connecting" : "calling";
  const statuses = Object.values(peers).map(({ status }) => status);
  // Media flows between the phones, so a call outlives a short outage of the server.
  if (statuses.includes("connected")) return "connected";
  if (!isSocketConnected || statuses.includes("reconnecting")) return "reconnecting";
  if (call?.state === "ringing") return "ringing";
  return call?.participants.length === 1 ? "waiting" : "connecting";
};
