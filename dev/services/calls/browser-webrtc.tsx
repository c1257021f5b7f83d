import type { VideoViewProps } from "core/services/calls/call-transport";
import type { MediaSource, WebRtc } from "core/services/calls/mesh/webrtc";

const streamsByUrl = new Map<string, MediaStream>();

const createSource = (track: MediaStreamTrack): MediaSource => {
  const stream = new MediaStream([track]);
  streamsByUrl.set(stream.id, stream);
  const release = () => {
    track.stop();
    streamsByUrl.delete(stream.id);
  };
  return { track, streamUrl: stream.id, release };
};

/** react-native-webrtc plays remote audio by itself; a browser needs an element for it. */
const playRemoteAudio = ({ track }: RTCTrackEvent): void => {
  if (track.kind !== "audio") return;
  const audio = new Audio();
  audio.autoplay = true;
  audio.srcObject = new MediaStream([track]);
};

export const browserWebRtc: WebRtc = {
  createPeerConnection: (iceServers) => {
    const connection = new RTCPeerConnection({ iceServers, bundlePolicy: "max-bundle" });
    connection.addEventListener("track", playRemoteAudio);
    return connection;
  },
  capture: async (constraints) => {
    const [track] = (await navigator.mediaDevices.getUserMedia(constraints)).getTracks();
    if (!track) throw new Error(`getUserMedia returned no track for ${Object.keys(constraints)}`);
    return createSource(track);
  },
  wrapRemoteTrack: createSource
};

export const BrowserVideoView = ({ streamUrl, isMirrored }: VideoViewProps) => (
  <video
    ref={(video) => {
      const stream = streamsByUrl.get(streamUrl) ?? null;
      if (video && video.srcObject !== stream) video.srcObject = stream;
    }}
    autoPlay
    muted
    playsInline
    aria-hidden
    style={{
      position: "absolute",
      width: "100%",
      height: "100%",
      objectFit: "cover",
      transform: isMirrored ? "scaleX(-1)" : undefined
    }}
  />
);
