import type {
  CallTransport,
  CameraFacing,
  PeerStatus,
  RoomOptions,
  RoomPeer,
  Signal,
  TransportState
} from "core/services/calls/call-transport";
import { createEmitter } from "shared/utils/emitter";

/** A transport without media: every peer has `peerStatus` as soon as the server announces it. */
export class FakeCallTransport implements CallTransport {
  room: (RoomOptions & { name: string }) | null = null;
  isMuted = true;
  isCameraOn = false;
  facing: CameraFacing = "user";
  iceRestartCount = 0;
  readonly receivedSignals: { roomName: string; peerId: string; signal: Signal }[] = [];
  private peerIds: string[] = [];
  private peerStatus: PeerStatus = "connected";
  private readonly stateChanges = createEmitter<TransportState>();

  join(roomName: string, options: RoomOptions): void {
    this.room = { name: roomName, ...options };
  }

  setPeers(peers: RoomPeer[]): void {
    this.peerIds = peers.map(({ peerId }) => peerId).filter((id) => id !== this.room?.localPeerId);
    this.publishState();
  }

  setPeerStatus(status: PeerStatus): void {
    this.peerStatus = status;
    this.publishState();
  }

  receiveSignal(roomName: string, peerId: string, signal: Signal): void {
    this.receivedSignals.push({ roomName, peerId, signal });
  }

  async setMuted(isMuted: boolean): Promise<void> {
    this.isMuted = isMuted;
  }

  async setCameraOn(isCameraOn: boolean): Promise<void> {
    this.isCameraOn = isCameraOn;
  }

  async setCameraFacing(facing: CameraFacing): Promise<void> {
    this.facing = facing;
  }

  restartIce(): void {
    this.iceRestartCount += 1;
  }

  leave(): void {
    this.room = null;
    this.isMuted = true;
    this.isCameraOn = false;
    this.setPeers([]);
  }

  subscribe(listener: (state: TransportState) => void): () => void {
    return this.stateChanges.subscribe(listener);
  }

  private publishState(): void {
    const peer = { status: this.peerStatus, streamUrl: null };
    const state = {
      localStreamUrl: null,
      peers: Object.fromEntries(this.peerIds.map((peerId) => [peerId, peer])),
      speakingPeerId: this.peerIds.length > 1 ? (this.peerIds[0] ?? null) : null
    };
    this.stateChanges.emit(state);
  }
}
