import type {
  MediaSource,
  PeerConnection,
  PeerConnectionEvents,
  SendParameters,
  Track,
  TrackKind
} from "core/services/calls/mesh/webrtc";

const createTrack = (kind: string): Track => ({ kind, enabled: true, applyConstraints: jest.fn() });

const createTransceiver = (kind: TrackKind, direction: string) => {
  const sender = {
    track: null as Track | null,
    parameters: { encodings: [{}] } as SendParameters,
    replaceTrack: async (track: Track | null) => void (sender.track = track),
    getParameters: () => ({ encodings: [{}] }),
    setParameters: async (parameters: SendParameters) => void (sender.parameters = parameters)
  };
  const receiver = {
    track: createTrack(kind),
    audioLevel: 0,
    getStats: async () => new Map([["inbound", { audioLevel: receiver.audioLevel }]])
  };
  return { direction, sender, receiver };
};

class FakePeerConnection implements PeerConnection {
  connectionState = "new";
  localDescription: { sdp: string } | null = null;
  readonly remoteDescriptions: { type: string; sdp: string }[] = [];
  readonly addIceCandidate = jest.fn(async () => undefined);
  readonly restartIce = jest.fn();
  readonly close = jest.fn();
  private readonly transceivers: ReturnType<typeof createTransceiver>[] = [];
  private readonly listeners = new Map<string, (event: never) => void>();

  addEventListener(name: string, listener: (event: never) => void): void {
    this.listeners.set(name, listener);
  }

  emit<Name extends keyof PeerConnectionEvents>(name: Name, event: PeerConnectionEvents[Name]) {
    this.listeners.get(name)?.(event as never);
  }

  setConnectionState(state: string): void {
    this.connectionState = state;
    this.emit("connectionstatechange", {});
  }

  addTransceiver(kind: TrackKind, { direction }: { direction: string }): void {
    this.transceivers.push(createTransceiver(kind, direction));
  }

  getTransceivers() {
    return this.transceivers;
  }

  getTransceiver(kind: TrackKind) {
    return this.transceivers.find(({ receiver }) => receiver.track.kind === kind)!;
  }

  async setLocalDescription(): Promise<void> {
    this.localDescription = { sdp: "local" };
  }

  async setRemoteDescription(description: { type: string; sdp: string }): Promise<void> {
    this.remoteDescriptions.push(description);
    if (this.transceivers.length > 0) return;
    this.addTransceiver("audio", { direction: "recvonly" });
    this.addTransceiver("video", { direction: "recvonly" });
  }
}

export const createFakeWebRtc = () => {
  const connections: FakePeerConnection[] = [];
  const capturedSources: MediaSource[] = [];
  return {
    connections,
    capturedSources,
    createPeerConnection: () => {
      const connection = new FakePeerConnection();
      connections.push(connection);
      return connection;
    },
    capture: async (constraints: object) => {
      const track = createTrack("audio" in constraints ? "audio" : "video");
      const source = { track, streamUrl: `local-${track.kind}`, release: jest.fn() };
      capturedSources.push(source);
      return source;
    },
    wrapRemoteTrack: (track: Track) => ({ track, streamUrl: "remote", release: jest.fn() })
  };
};
