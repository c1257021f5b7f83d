import { render, screen } from "@testing-library/react-native";
import { NativeModules } from "react-native";
import { nativeWebRtc } from "./native-webrtc";
import { NativeVideoView } from "./NativeVideoView";

// The library's own JavaScript runs here, over a stand-in for its native module.
jest.mock("react-native-webrtc", () => {
  const videoTrack = { id: "camera", kind: "video", enabled: true, readyState: "live" };
  jest.requireActual("react-native").NativeModules.WebRTCModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    peerConnectionInit: jest.fn(() => true),
    getUserMedia: (_constraints: object, resolve: (id: string, tracks: object[]) => void) =>
      resolve("stream", [videoTrack]),
    mediaStreamAddTrack: jest.fn(),
    mediaStreamCreate: jest.fn(),
    mediaStreamRelease: jest.fn(),
    mediaStreamRemoveTrack: jest.fn(),
    mediaStreamTrackRelease: jest.fn()
  };
  // The library logs every new connection, through a reference that it takes at import.
  jest.spyOn(console, "log").mockImplementation(() => undefined);
  const library = jest.requireActual("react-native-webrtc");
  library.permissions.request = async () => true;
  return library;
});

const { WebRTCModule } = NativeModules;
const VIDEO = { video: { facingMode: "user", width: 1280, height: 720, frameRate: 30 } };

beforeEach(() => jest.clearAllMocks());

it("passes the ICE servers on without changing them", () => {
  const server = Object.freeze({ urls: ["turn:turn.test"], username: "u", credential: "c" });

  nativeWebRtc.createPeerConnection([server]);

  expect(WebRTCModule.peerConnectionInit.mock.calls[0][0].iceServers).toEqual([server]);
});

it("frees the camera on release", async () => {
  (await nativeWebRtc.capture(VIDEO)).release();

  expect(WebRTCModule.mediaStreamTrackRelease).toHaveBeenCalledWith("camera");
});

it("leaves a wrapped track to its connection on release", async () => {
  const { track } = await nativeWebRtc.capture(VIDEO);

  nativeWebRtc.wrapRemoteTrack(track).release();

  expect(WebRTCModule.mediaStreamRelease).toHaveBeenCalled();
  expect(WebRTCModule.mediaStreamTrackRelease).not.toHaveBeenCalled();
});

it("draws an inset video above the others", () => {
  render(<NativeVideoView streamUrl="stream" isOnTop />);

  expect(screen.root.props).toMatchObject({ streamURL: "stream", zOrder: 1, objectFit: "cover" });
});
