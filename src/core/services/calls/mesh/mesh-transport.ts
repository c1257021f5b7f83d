import { createEmitter } from "shared/utils/emitter";
import type {
  CallTransport,
  CameraFacing,
  RoomOptions,
  RoomPeer,
  Signal,
  TransportState
} from "../call-transport";
import { LocalCapture } from "./local-capture";
import { PeerLink, type OutgoingMedia } from "./peer-link";
import { getVideoConstraints, getVideoEncoding } from "./video-quality";
import type { WebRtc } from "./webrtc";

export const AUDIO_LEVEL_INTERVAL_MS = 700;
const MIN_SPEAKING_LEVEL = 0.02;
const MAX_EARLY_SIGNAL_COUNT = 500;

type EarlySignal = { roomName: string; peerId: string; signal: Signal };

/** A full mesh: one peer connection to every other participant. */
export class MeshTransport implements CallTransport {
  private room: (RoomOptions & { name: string }) | null = null;
  private peers: RoomPeer[] = [];
  private readonly links = new Map<string, PeerLink>();
  private earlySignals: EarlySignal[] = [];
  private microphone = this.createMicrophone();
  private camera = this.createCamera();
  private facing: CameraFacing = "user";
  private speakingPeerId: string | null = null;
  private audioLevelTimer: ReturnType<typeof setInterval> | undefined;
  private readonly stateChanges = createEmitter<TransportState>();

  constructor(private readonly webRtc: WebRtc) {}

  join(roomName: string, options: RoomOptions): void {
    this.room = { name: roomName, ...options };
    this.audioLevelTimer = setInterval(() => void this.detectSpeaker(), AUDIO_LEVEL_INTERVAL_MS);
  }

  setPeers(peers: RoomPeer[]): void {
    const { room } = this;
    if (!room) return;
    this.peers = peers;
    for (const [peerId, link] of this.links) {
      if (peers.some((peer) => peer.peerId === peerId)) continue;
      link.close();
      this.links.delete(peerId);
    }
    for (const { peerId } of peers) {
      if (peerId !== room.localPeerId && !this.links.has(peerId)) this.addLink(room, peerId);
    }
    for (const { roomName, peerId, signal } of this.earlySignals.splice(0)) {
      this.receiveSignal(roomName, peerId, signal);
    }
    this.updateOutgoingMedia();
  }

  receiveSignal(roomName: string, peerId: string, signal: Signal): void {
    const link = this.room?.name === roomName ? this.links.get(peerId) : undefined;
    if (link) return link.receiveSignal(signal);
    // A peer's offer can arrive before the call state that announces the peer.
    this.earlySignals.push({ roomName, peerId, signal });
    this.earlySignals = this.earlySignals.slice(-MAX_EARLY_SIGNAL_COUNT);
  }

  async setMuted(isMuted: boolean): Promise<void> {
    await this.microphone.setEnabled(!isMuted);
    this.updateOutgoingMedia();
  }

  async setCameraOn(isCameraOn: boolean): Promise<void> {
    await this.camera.setEnabled(isCameraOn);
    this.updateOutgoingMedia();
  }

  async setCameraFacing(facing: CameraFacing): Promise<void> {
    await this.camera.source?.track.applyConstraints(getVideoConstraints(facing));
    this.facing = facing;
  }

  restartIce(): void {
    for (const link of this.links.values()) link.restartIce();
  }

  leave(): void {
    clearInterval(this.audioLevelTimer);
    for (const link of this.links.values()) link.close();
    this.links.clear();
    this.microphone.release();
    this.camera.release();
    this.microphone = this.createMicrophone();
    this.camera = this.createCamera();
    this.room = null;
    this.peers = [];
    this.earlySignals = [];
    this.facing = "user";
    this.speakingPeerId = null;
    this.publishState();
  }

  subscribe(listener: (state: TransportState) => void): () => void {
    return this.stateChanges.subscribe(listener);
  }

  private createMicrophone(): LocalCapture {
    return new LocalCapture(() => this.webRtc.capture({ audio: true }));
  }

  private createCamera(): LocalCapture {
    return new LocalCapture(() => this.webRtc.capture({ video: getVideoConstraints(this.facing) }));
  }

  private addLink(room: RoomOptions, peerId: string): void {
    const link = new PeerLink({
      webRtc: this.webRtc,
      iceServers: room.iceServers,
      isOfferer: room.localPeerId > peerId,
      getOutgoingMedia: () => this.getOutgoingMedia([room.localPeerId, peerId]),
      sendSignal: (signal) => room.sendSignal(peerId, signal),
      onChange: () => this.publishState()
    });
    this.links.set(peerId, link);
  }

  private getOutgoingMedia(endpointIds: string[]): OutgoingMedia {
    const videoPeerIds = this.peers.filter((peer) => peer.hasVideoSlot).map((peer) => peer.peerId);
    const carriesVideo = endpointIds.every((peerId) => videoPeerIds.includes(peerId));
    return {
      audio: this.microphone.source?.track ?? null,
      video: (carriesVideo && this.camera.source?.track) || null,
      encoding: getVideoEncoding(videoPeerIds.length)
    };
  }

  private updateOutgoingMedia(): void {
    for (const link of this.links.values()) link.updateOutgoingMedia();
    this.publishState();
  }

  private async detectSpeaker(): Promise<void> {
    // A call with one peer does not highlight the speaker.
    const links = this.links.size > 1 ? [...this.links] : [];
    let loudest = { peerId: null as string | null, level: MIN_SPEAKING_LEVEL };
    for (const [peerId, link] of links) {
      const level = await link.getAudioLevel().catch(() => 0);
      if (level > loudest.level && this.links.has(peerId)) loudest = { peerId, level };
    }
    if (loudest.peerId === this.speakingPeerId) return;
    this.speakingPeerId = loudest.peerId;
    this.publishState();
  }

  private publishState(): void {
    const peers = [...this.links].map(
      ([peerId, { status, remoteVideo }]) =>
        [peerId, { status, streamUrl: remoteVideo?.streamUrl ?? null }] as const
    );
    const state = {
      localStreamUrl: this.camera.source?.streamUrl ?? null,
      peers: Object.fromEntries(peers),
      speakingPeerId: this.speakingPeerId
    };
    this.stateChanges.emit(state);
  }
}
