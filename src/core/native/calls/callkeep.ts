import RNCallKeep, { CONSTANTS } from "react-native-callkeep";
import type { SystemCallEndReason } from "core/services/calls/system-calls";
import type { EmitEvent } from "./event-queue";

const { END_CALL_REASONS } = CONSTANTS;

const END_REASON_CODES: Record<SystemCallEndReason, number> = {
  ended: END_CALL_REASONS.REMOTE_ENDED,
  unanswered: END_CALL_REASONS.MISSED,
  answered_elsewhere: END_CALL_REASONS.ANSWERED_ELSEWHERE,
  failed: END_CALL_REASONS.FAILED
};

/** Shown where the system expects a phone number. It identifies nobody. */
export const CALL_HANDLE = "Kithline";

export const forwardCallActions = (emit: EmitEvent): void => {
  RNCallKeep.addEventListener("answerCall", ({ callUUID }) =>
    emit({ type: "answer", callId: callUUID })
  );
  RNCallKeep.addEventListener("endCall", ({ callUUID }) => emit({ type: "end", callId: callUUID }));
  RNCallKeep.addEventListener("didPerformSetMutedCallAction", ({ callUUID, muted }) =>
    emit({ type: "mute", callId: callUUID, isMuted: muted })
  );
  // The system holds this call when the user takes another one, which the peers must not hear.
  RNCallKeep.addEventListener("didToggleHoldCallAction", ({ callUUID, hold }) => {
    if (hold) emit({ type: "mute", callId: callUUID, isMuted: true });
  });
};

/** Unlike `endCall`, this does not come back as an "endCall" event. */
export const reportCallEnded = (callId: string, reason: SystemCallEndReason): void =>
  RNCallKeep.reportEndCallWithUUID(callId, END_REASON_CODES[reason]);
