export type SystemCall = { callId: string; title: string; media: "audio" | "video" };

export type SystemCallEndReason = "ended" | "unanswered" | "answered_elsewhere" | "failed";

export type CallEvent =
  /** A call push arrived. The listener must check it, then call `showIncoming` or `end`. */
  | { type: "push"; callId: string }
  | { type: "answer"; callId: string }
  /** The user declined or hung up. The listener must call `end`. */
  | { type: "end"; callId: string }
  | { type: "mute"; callId: string; isMuted: boolean };

export type SystemCallEvent = CallEvent | { type: "voip_token"; token: string };

/** The operating system's view of calls: CallKit on iOS, Telecom on Android. */
export interface SystemCalls {
  /** Events from before the first subscription, such as an early answer, are delivered to it. */
  subscribe(listener: (event: SystemCallEvent) => void): () => void;
  showIncoming(call: SystemCall): void;
  /** Answers the call if it is ringing on this phone, and otherwise reports it as outgoing. */
  start(call: SystemCall): void;
  setConnected(callId: string): void;
  setMuted(callId: string, isMuted: boolean): void;
  end(callId: string, reason: SystemCallEndReason): void;
}
