import { createFakeWebRtc } from "testing/fake-webrtc";
import { IDLE_TRANSPORT_STATE, type Signal } from "../call-transport";
import { AUDIO_LEVEL_INTERVAL_MS, MeshTransport } from "./mesh-transport";
import { ICE_RETRY_INTERVAL_MS } from "./peer-link";

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

// The local peer is "m". It offers to lower ids, and answers higher ones.
const LOWER_ID = "a";
const HIGHER_ID = "z";
const OFFER: Signal = { type: "offer", negotiation: 7, sdp: "remote" };

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

const createMesh = async (peerIds: string[], audioOnlyIds: string[] = []) => {
  const webRtc = createFakeWebRtc();
  const mesh = new MeshTransport(webRtc);
  const signals: Signal[] = [];
  let state = IDLE_TRANSPORT_STATE;
  mesh.subscribe((nextState) => (state = nextState));
  mesh.join("room", {
    localPeerId: "m",
    iceServers: [],
    sendSignal: (_peerId, signal) => signals.push(signal)
  });
  const setPeers = async (ids: string[]) => {
    const peerIds = ["m", ...ids];
    mesh.setPeers(peerIds.map((id) => ({ peerId: id, hasVideoSlot: !audioOnlyIds.includes(id) })));
    await flushPromises();
  };
  await setPeers(peerIds);
  const getConnection = (index = 0) => webRtc.connections[index]!;
  return { mesh, webRtc, signals, setPeers, getConnection, getState: () => state };
};

describe("negotiation", () => {
  it.each([
    [LOWER_ID, ["offer"]],
    [HIGHER_ID, []]
  ])("towards peer %p starts with %p", async (peerId, expected) => {
    const { signals } = await createMesh([peerId]);

    expect(signals.map(({ type }) => type)).toEqual(expected);
  });

  it("answers an offer that arrived before its peer was announced", async () => {
    const { mesh, signals, setPeers } = await createMesh([]);
    mesh.receiveSignal("room", HIGHER_ID, OFFER);

    await setPeers([HIGHER_ID]);

    expect(signals).toEqual([{ type: "answer", negotiation: 7, sdp: "local" }]);
  });

  it("answers with both directions open, even with the devices off", async () => {
    const { mesh, getConnection } = await createMesh([HIGHER_ID]);

    mesh.receiveSignal("room", HIGHER_ID, OFFER);
    await flushPromises();

    const directions = getConnection()
      .getTransceivers()
      .map(({ direction }) => direction);
    expect(directions).toEqual(["sendrecv", "sendrecv"]);
  });

  it("ignores a signal of another room", async () => {
    const { mesh, signals } = await createMesh([HIGHER_ID]);

    mesh.receiveSignal("other-room", HIGHER_ID, OFFER);
    await flushPromises();

    expect(signals).toEqual([]);
  });

  it("offers again while the peer stays unconnected", async () => {
    const { signals } = await createMesh([LOWER_ID]);

    await jest.advanceTimersByTimeAsync(ICE_RETRY_INTERVAL_MS);

    expect(signals).toMatchObject([{ negotiation: 1 }, { negotiation: 2 }]);
  });

  it("stops offering once connected", async () => {
    const { signals, getConnection } = await createMesh([LOWER_ID]);

    getConnection().setConnectionState("connected");
    await jest.advanceTimersByTimeAsync(ICE_RETRY_INTERVAL_MS);

    expect(signals).toHaveLength(1);
  });

  it("ignores the answer to a superseded offer", async () => {
    const { mesh, getConnection } = await createMesh([LOWER_ID]);
    await jest.advanceTimersByTimeAsync(ICE_RETRY_INTERVAL_MS);

    mesh.receiveSignal("room", LOWER_ID, { type: "answer", negotiation: 1, sdp: "stale" });
    await flushPromises();

    expect(getConnection().remoteDescriptions).toEqual([]);
  });

  it("continues after a candidate is rejected", async () => {
    const { mesh, signals, getConnection } = await createMesh([HIGHER_ID]);
    getConnection().addIceCandidate.mockRejectedValue(new Error("unknown ufrag"));

    mesh.receiveSignal("room", HIGHER_ID, { type: "candidate", candidate: "stale", mid: "0" });
    mesh.receiveSignal("room", HIGHER_ID, OFFER);
    await flushPromises();

    expect(signals).toMatchObject([{ type: "answer" }]);
  });

  it.each([
    [LOWER_ID, "offer"],
    [HIGHER_ID, "restart"]
  ])("after losing peer %p, sends %p", async (peerId, expected) => {
    const { signals, getConnection } = await createMesh([peerId]);
    getConnection().setConnectionState("connected");
    signals.length = 0;

    getConnection().setConnectionState("disconnected");
    await flushPromises();

    expect(signals).toMatchObject([{ type: expected }]);
  });

  it("reports a lost peer as reconnecting", async () => {
    const { getConnection, getState } = await createMesh([LOWER_ID]);
    getConnection().setConnectionState("connected");

    getConnection().setConnectionState("disconnected");

    expect(getState().peers[LOWER_ID]?.status).toBe("reconnecting");
  });

  it("closes the connection of a peer who left", async () => {
    const { setPeers, getConnection, getState } = await createMesh([LOWER_ID]);

    await setPeers([]);

    expect(getConnection().close).toHaveBeenCalled();
    expect(getState().peers).toEqual({});
  });
});

describe("media", () => {
  it("lowers the bitrate of existing connections when the call grows", async () => {
    const { mesh, setPeers, getConnection } = await createMesh(["a"]);
    await mesh.setCameraOn(true);

    await setPeers(["a", "b", "c"]);

    const { encodings } = getConnection().getTransceiver("video").sender.parameters;
    expect(encodings).toEqual([{ maxBitrate: 500_000, scaleResolutionDownBy: 2 }]);
  });

  it("sends no video to an audio-only peer", async () => {
    const { mesh, getConnection } = await createMesh(["a", "b"], ["b"]);

    await mesh.setCameraOn(true);
    await flushPromises();

    expect(getConnection(0).getTransceiver("video").sender.track).not.toBeNull();
    expect(getConnection(1).getTransceiver("video").sender.track).toBeNull();
  });

  it("stays muted when muted while the microphone is opening", async () => {
    const { mesh, webRtc } = await createMesh([]);

    await Promise.all([mesh.setMuted(false), mesh.setMuted(true)]);

    expect(webRtc.capturedSources).toMatchObject([{ track: { enabled: false } }]);
  });

  it("releases a camera that finishes opening after the call", async () => {
    const { mesh, webRtc } = await createMesh([]);
    const opening = mesh.setCameraOn(true);

    mesh.leave();
    await opening;

    expect(webRtc.capturedSources[0]?.release).toHaveBeenCalled();
  });

  it("flips the camera with applyConstraints", async () => {
    const { mesh, webRtc } = await createMesh([]);
    await mesh.setCameraOn(true);

    await mesh.setCameraFacing("environment");

    const expected = expect.objectContaining({ facingMode: "environment" });
    expect(webRtc.capturedSources[0]?.track.applyConstraints).toHaveBeenCalledWith(expected);
  });

  it("names the loudest peer as the speaker", async () => {
    const { getConnection, getState } = await createMesh(["a", "b"]);
    getConnection(0).getTransceiver("audio").receiver.audioLevel = 0.1;
    getConnection(1).getTransceiver("audio").receiver.audioLevel = 0.4;

    await jest.advanceTimersByTimeAsync(AUDIO_LEVEL_INTERVAL_MS);

    expect(getState().speakingPeerId).toBe("b");
  });
});
