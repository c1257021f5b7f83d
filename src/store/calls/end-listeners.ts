import type { SystemCallEndReason } from "core/services/calls/system-calls";
import { selectAccountId } from "../session/selectors";
import { toastRequested } from "../toast";
import type { RegisterListeners, RootState } from "../types";
import { requestWhenConnected } from "./request-when-connected";
import { getEndReason } from "./rules";
import {
  selectCallSession,
  selectCallStatus,
  selectCallTitle,
  selectJoinedCall,
  selectSessionCall
} from "./selectors";
import { sessionEnded } from "./slice";
import { sendLeave } from "./thunks";
import type { SessionEndReason } from "./types";
import { watchSelector } from "./watch-selector";

export const CONNECTION_TIMEOUT_MS = 60_000;

const SYSTEM_END_REASONS: Partial<Record<SessionEndReason, SystemCallEndReason>> = {
  missed: "unanswered",
  answered_elsewhere: "answered_elsewhere",
  connection_lost: "failed",
  join_failed: "failed"
};

const getEndMessage = (reason: SessionEndReason, title: string): string | undefined => {
  const messages: Partial<Record<SessionEndReason, string>> = {
    ended: "Call ended",
    declined: "Call declined",
    busy: `${title} is on another call`,
    no_answer: "No answer",
    answered_elsewhere: "Answered on another phone",
    connection_lost: "Call dropped. Check your connection and call again."
  };
  return messages[reason];
};

const selectEndReason = (state: RootState): SessionEndReason | null => {
  const session = selectCallSession(state);
  const accountId = selectAccountId(state);
  return session && accountId ? getEndReason(session, selectSessionCall(state), accountId) : null;
};

const selectRingExpiry = (state: RootState): number | undefined =>
  selectCallStatus(state) === "incoming" ? selectSessionCall(state)?.ringExpiresAt : undefined;

const selectIsStalled = (state: RootState): boolean => {
  const status = selectCallStatus(state);
  return !!selectJoinedCall(state) && (status === "connecting" || status === "reconnecting");
};

export const registerEndListeners: RegisterListeners = (startListening) => {
  watchSelector(startListening, selectEndReason, (reason, { dispatch }) => {
    if (reason) dispatch(sessionEnded(reason));
  });

  // The server owns both timeouts. These cover a phone that can no longer hear from it.
  watchSelector(startListening, selectRingExpiry, async (expiresAt, { delay, dispatch }) => {
    if (expiresAt === undefined) return;
    await delay(expiresAt - Date.now());
    dispatch(sessionEnded("missed"));
  });
  watchSelector(startListening, selectIsStalled, async (isStalled, { delay, dispatch }) => {
    if (!isStalled) return;
    await delay(CONNECTION_TIMEOUT_MS);
    dispatch(sessionEnded("connection_lost"));
  });

  startListening({
    // A sign-out ends the session too, by resetting the slice.
    predicate: (_action, state, previous) =>
      selectCallSession(previous) !== null && selectCallSession(state) === null,
    effect: async (action, api) => {
      const previous = api.getOriginalState();
      const { callId, phase } = selectCallSession(previous) ?? {};
      const reason = sessionEnded.match(action) ? action.payload : "hung_up";
      const { callAudio, callTransport, systemCalls } = api.extra;
      callTransport.leave();
      callAudio.stop();
      // When two people call each other, the system can ring for a call that has no id here yet.
      const systemCallId = callId ?? selectSessionCall(previous)?.id;
      if (systemCallId) systemCalls.end(systemCallId, SYSTEM_END_REASONS[reason] ?? "ended");

      const message = getEndMessage(reason, selectCallTitle(previous));
      if (message) api.dispatch(toastRequested({ message }));

      if (!callId || !sessionEnded.match(action)) return;
      if (phase === "joined" && (reason === "hung_up" || reason === "connection_lost")) {
        await api.dispatch(sendLeave(callId));
      } else if (phase === "incoming" && reason === "hung_up") {
        // If the decline is lost, the caller's phone rings until the timeout.
        await requestWhenConnected(api, "call:decline", callId).catch(() => undefined);
      }
    }
  });
};
