import type { CameraFacing } from "core/services/calls/call-transport";
import type { MediaDevice } from "core/services/calls/media-permissions";
import type { CallMedia, CallPublic } from "shared/api/generated";

export type { CallMedia };

/** A call as the server last described it, with its durations converted to this phone's clock. */
export type Call = CallPublic & { ringExpiresAt: number; answeredAt: number | null };

/** This phone's part in a call. There is at most one. */
export type CallSession = {
  id: string;
  phase: "incoming" | "joining" | "joined" | "full";
  conversationId: string;
  /** Null until the server has created an outgoing call. */
  callId: string | null;
  peerId: string | null;
  media: CallMedia;
  isMuted: boolean;
  isCameraOn: boolean;
  isSpeakerOn: boolean;
  cameraFacing: CameraFacing;
  isMinimized: boolean;
  permissions: Record<MediaDevice, boolean>;
};

export type SessionEndReason =
  | "hung_up"
  | "ended"
  | "declined"
  | "busy"
  | "no_answer"
  | "missed"
  | "answered_elsewhere"
  | "connection_lost"
  | "join_failed";

export type CallStatus =
  | "incoming"
  | "calling"
  | "ringing"
  | "connecting"
  | "connected"
  | "reconnecting"
  | "waiting"
  | "full";
