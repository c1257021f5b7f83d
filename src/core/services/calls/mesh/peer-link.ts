import type { IceServer, PeerStatus, Signal } from "../call-transport";
import type { VideoEncoding } from "./video-quality";
import type { MediaSource, PeerConnection, Track, Transceiver, TrackKind, WebRtc } from "./webrtc";

export const ICE_RETRY_INTERVAL_MS = 8_000;

export type OutgoingMedia = { audio: Track | null; video: Track | null; encoding: VideoEncoding };

type PeerLinkOptions = {
  webRtc: WebRtc;
  iceServers: IceServer[];
  isOfferer: boolean;
  getOutgoingMedia: () => OutgoingMedia;
  sendSignal: (signal: Signal) => void;
  onChange: () => void;
};

/**
 * The connection to one peer. Only one side ever offers, so offers cannot collide, and both
 * transceivers are negotiated at the start, so switching a device on needs no new offer.
 */
export class PeerLink {
  status: PeerStatus = "connecting";
  remoteVideo: MediaSource | null = null;
  private readonly connection: PeerConnection;
  private operations = Promise.resolve();
  private negotiation = 0;
  private retryTimer: ReturnType<typeof setInterval> | undefined;
  private isClosed = false;

  constructor(private readonly options: PeerLinkOptions) {
    this.connection = options.webRtc.createPeerConnection(options.iceServers);
    this.connection.addEventListener("connectionstatechange", () => this.handleStateChange());
    this.connection.addEventListener("track", ({ track }) => this.handleTrack(track));
    this.connection.addEventListener("icecandidate", ({ candidate }) => {
      if (!candidate?.sdpMid) return;
      const signal = { candidate: candidate.candidate, mid: candidate.sdpMid };
      // Queued, so that a candidate never overtakes the description that it belongs to.
      this.enqueue(async () => options.sendSignal({ type: "candidate", ...signal }));
    });
    this.startRetrying();
    if (options.isOfferer) {
      this.connection.addTransceiver("audio", { direction: "sendrecv" });
      this.connection.addTransceiver("video", { direction: "sendrecv" });
      this.enqueue(() => this.sendOffer());
    }
  }

  receiveSignal(signal: Signal): void {
    this.enqueue(async () => {
      if (signal.type === "candidate") {
        await this.connection.addIceCandidate({ candidate: signal.candidate, sdpMid: signal.mid });
      } else if (!this.options.isOfferer) {
        if (signal.type === "offer") await this.sendAnswer(signal.sdp, signal.negotiation);
      } else if (signal.type === "restart") {
        this.restartIce();
      } else if (signal.type === "answer" && signal.negotiation === this.negotiation) {
        await this.connection.setRemoteDescription({ type: "answer", sdp: signal.sdp });
        await this.applyOutgoingMedia();
      }
    });
  }

  updateOutgoingMedia(): void {
    this.enqueue(() => this.applyOutgoingMedia());
  }

  restartIce(): void {
    this.enqueue(async () => {
      if (!this.options.isOfferer) return this.options.sendSignal({ type: "restart" });
      this.connection.restartIce();
      await this.sendOffer();
    });
  }

  /** The peer's current volume, from 0 to 1. */
  async getAudioLevel(): Promise<number> {
    let audioLevel = 0;
    const report = await this.findTransceiver("audio")?.receiver.getStats();
    report?.forEach((stats) => {
      audioLevel = Math.max(audioLevel, (stats as { audioLevel?: number }).audioLevel ?? 0);
    });
    return audioLevel;
  }

  close(): void {
    this.isClosed = true;
    this.stopRetrying();
    this.remoteVideo?.release();
    this.connection.close();
  }

  private enqueue(operation: () => Promise<void>): void {
    this.operations = this.operations
      .then(() => (this.isClosed ? undefined : operation()))
      // A stale candidate is harmless, and the retry timer repeats a failed negotiation.
      .catch(() => undefined);
  }

  private async sendOffer(): Promise<void> {
    this.negotiation += 1;
    await this.sendDescription("offer", this.negotiation);
  }

  private async sendAnswer(offerSdp: string, negotiation: number): Promise<void> {
    await this.connection.setRemoteDescription({ type: "offer", sdp: offerSdp });
    for (const transceiver of this.connection.getTransceivers()) transceiver.direction = "sendrecv";
    await this.sendDescription("answer", negotiation);
    await this.applyOutgoingMedia();
  }

  private async sendDescription(type: "offer" | "answer", negotiation: number): Promise<void> {
    await this.connection.setLocalDescription();
    const description = this.connection.localDescription;
    if (description) this.options.sendSignal({ type, negotiation, sdp: description.sdp });
  }

  private async applyOutgoingMedia(): Promise<void> {
    const { audio, video, encoding } = this.options.getOutgoingMedia();
    if (audio) await this.findTransceiver("audio")?.sender.replaceTrack(audio);
    const videoSender = this.findTransceiver("video")?.sender;
    if (!video || !videoSender) return;
    await videoSender.replaceTrack(video);
    const parameters = videoSender.getParameters();
    for (const current of parameters.encodings) Object.assign(current, encoding);
    await videoSender.setParameters(parameters);
  }

  private findTransceiver(kind: TrackKind): Transceiver | undefined {
    return this.connection.getTransceivers().find(({ receiver }) => receiver.track?.kind === kind);
  }

  private handleTrack(track: Track | null): void {
    if (track?.kind !== "video" || this.isClosed) return;
    this.remoteVideo ??= this.options.webRtc.wrapRemoteTrack(track);
    this.options.onChange();
  }

  private handleStateChange(): void {
    if (this.isClosed) return;
    const { connectionState } = this.connection;
    if (connectionState === "connected") {
      this.status = "connected";
      this.stopRetrying();
    } else if (this.status === "connected") {
      this.status = "reconnecting";
      this.startRetrying();
      this.restartIce();
    }
    this.options.onChange();
  }

  // Signals sent while either phone is offline are lost, so negotiation repeats until connected.
  private startRetrying(): void {
    if (!this.options.isOfferer) return;
    this.retryTimer = setInterval(() => this.restartIce(), ICE_RETRY_INTERVAL_MS);
  }

  private stopRetrying(): void {
    clearInterval(this.retryTimer);
  }
}
