import {
  mediaDevices,
  MediaStream,
  RTCPeerConnection,
  type MediaStreamTrack
} from "react-native-webrtc";
import type { WebRtc } from "core/services/calls/mesh/webrtc";

export const nativeWebRtc: WebRtc = {
  createPeerConnection: (iceServers) =>
    new RTCPeerConnection({
      // The constructor mutates the servers, which all connections of a call share.
      iceServers: iceServers.map((server) => ({ ...server })),
      bundlePolicy: "max-bundle"
    }),

  capture: async (constraints) => {
    const stream = await mediaDevices.getUserMedia(constraints);
    const [track] = stream.getTracks();
    if (!track) throw new Error(`getUserMedia returned no track for ${Object.keys(constraints)}`);
    // track.stop() only disables a track here; release() frees the device.
    return { track, streamUrl: stream.toURL(), release: () => stream.release() };
  },

  wrapRemoteTrack: (track: MediaStreamTrack) => {
    const stream = new MediaStream([track]);
    return { track, streamUrl: stream.toURL(), release: () => stream.release(false) };
  }
};
