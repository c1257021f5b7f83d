import type { ComponentType } from "react";

export type CameraFacing = "user" | "environment";

export type IceServer = { urls: string[]; username: string; credential: string };

export type Signal =
  | { type: "offer" | "answer"; negotiation: number; sdp: string }
  | { type: "candidate"; candidate: string; mid: string }
  | { type: "restart" };

export type RoomOptions = {
  localPeerId: string;
  iceServers: IceServer[];
  sendSignal: (peerId: string, signal: Signal) => void;
};

export type RoomPeer = { peerId: string; hasVideoSlot: boolean };

export type PeerStatus = "connecting" | "connected" | "reconnecting";

export type TransportState = {
  localStreamUrl: string | null;
  peers: Record<string, { status: PeerStatus; streamUrl: string | null }>;
  speakingPeerId: string | null;
};

export const IDLE_TRANSPORT_STATE: TransportState = {
  localStreamUrl: null,
  peers: {},
  speakingPeerId: null
};

/** Carries the audio and video of one call. The server decides who is in it. */
export interface CallTransport {
  join(roomName: string, options: RoomOptions): void;
  /** `peers` is everybody in the room, the local peer included. */
  setPeers(peers: RoomPeer[]): void;
  receiveSignal(roomName: string, peerId: string, signal: Signal): void;
  /** Opens the microphone at the first unmute, and rejects when it is unavailable. */
  setMuted(isMuted: boolean): Promise<void>;
  /** Opens the camera at its first use, and rejects when it is unavailable. */
  setCameraOn(isCameraOn: boolean): Promise<void>;
  setCameraFacing(facing: CameraFacing): Promise<void>;
  /** Finds new network paths to all peers, after a network change. */
  restartIce(): void;
  /** Closes the connections and releases the camera and microphone. */
  leave(): void;
  subscribe(listener: (state: TransportState) => void): () => void;
}

export type VideoViewProps = {
  streamUrl: string;
  isMirrored?: boolean;
  /** Android draws video on its own surface, so a view that overlaps another has to say so. */
  isOnTop?: boolean;
};

/** Fills its parent with a stream of `TransportState`. */
export type VideoView = ComponentType<VideoViewProps>;
