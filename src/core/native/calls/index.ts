import { Platform } from "react-native";
import type { CallServices } from "core/services/calls";
import { MeshTransport } from "core/services/calls/mesh/mesh-transport";
import { createAndroidSystemCalls } from "./android-system-calls";
import { createCallAudio } from "./call-audio";
import { createIosSystemCalls } from "./ios-system-calls";
import { mediaPermissions } from "./media-permissions";
import { NativeVideoView } from "./NativeVideoView";
import { nativeWebRtc } from "./native-webrtc";

export const createNativeCallServices = (): CallServices => ({
  callTransport: new MeshTransport(nativeWebRtc),
  VideoView: NativeVideoView,
  // Created before callAudio: callkeep on iOS hands early events to its first listener only.
  systemCalls: Platform.OS === "ios" ? createIosSystemCalls() : createAndroidSystemCalls(),
  callAudio: createCallAudio(),
  mediaPermissions
});
