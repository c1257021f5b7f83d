import type { IceServer } from "../call-transport";

// The part of the WebRTC API that react-native-webrtc and browsers implement alike.

export type TrackKind = "audio" | "video";

export type VideoConstraints = {
  facingMode: string;
  width: number;
  height: number;
  frameRate: number;
};

export interface Track {
  readonly kind: string;
  enabled: boolean;
  applyConstraints(constraints: VideoConstraints): Promise<void>;
}

export interface SendParameters {
  encodings: { maxBitrate?: number | null; scaleResolutionDownBy?: number | null }[];
}

export interface StatsReport {
  forEach(callback: (stats: unknown) => void): void;
}

export interface Transceiver {
  direction: string;
  readonly sender: {
    replaceTrack(track: Track | null): Promise<void>;
    getParameters(): SendParameters;
    setParameters(parameters: SendParameters): Promise<void>;
  };
  readonly receiver: { readonly track: Track | null; getStats(): Promise<StatsReport> };
}

export type PeerConnectionEvents = {
  connectionstatechange: unknown;
  icecandidate: { candidate: { candidate: string; sdpMid?: string | null } | null };
  track: { track: Track | null };
};

export interface PeerConnection {
  readonly connectionState: string;
  readonly localDescription: { sdp: string } | null;
  addEventListener<Name extends keyof PeerConnectionEvents>(
    name: Name,
    listener: (event: PeerConnectionEvents[Name]) => void
  ): void;
  addTransceiver(kind: TrackKind, init: { direction: "sendrecv" }): unknown;
  getTransceivers(): Transceiver[];
  setLocalDescription(): Promise<void>;
  setRemoteDescription(description: { type: "offer" | "answer"; sdp: string }): Promise<void>;
  addIceCandidate(candidate: { candidate: string; sdpMid: string }): Promise<void>;
  restartIce(): void;
  close(): void;
}

/** A track with the URL under which `VideoView` finds it. */
export type MediaSource = { track: Track; streamUrl: string; release(): void };

export interface WebRtc {
  createPeerConnection(iceServers: IceServer[]): PeerConnection;
  capture(constraints: { audio: true } | { video: VideoConstraints }): Promise<MediaSource>;
  wrapRemoteTrack(track: Track): MediaSource;
}
