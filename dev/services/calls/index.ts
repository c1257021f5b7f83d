import type { CallServices } from "core/services/calls";
import { MeshTransport } from "core/services/calls/mesh/mesh-transport";
import { FakeCallTransport } from "../../call-fake";
import { BrowserVideoView, browserWebRtc } from "./browser-webrtc";

const noop = () => undefined;

/**
 * Two localStorage keys choose the behavior:
 * - "preview.callTransport" = "mesh" carries real media over the browser's WebRTC.
 * - "preview.refusedDevices" = "camera,microphone" refuses those permissions.
 */
export const createPreviewCallServices = (): CallServices => {
  const callTransport =
    localStorage.getItem("preview.callTransport") === "mesh"
      ? new MeshTransport(browserWebRtc)
      : new FakeCallTransport();
  Object.assign(window, { callTransport });

  return {
    callTransport,
    VideoView: BrowserVideoView,
    mediaPermissions: {
      request: async (device) => !localStorage.getItem("preview.refusedDevices")?.includes(device)
    },
    callAudio: {
      start: noop,
      hasHeadset: async () => false,
      setSpeakerOn: noop,
      setRingbackOn: noop,
      setVideoShown: noop,
      stop: noop
    },
    systemCalls: {
      subscribe: () => noop,
      showIncoming: noop,
      start: noop,
      setConnected: noop,
      setMuted: noop,
      end: noop
    }
  };
};
