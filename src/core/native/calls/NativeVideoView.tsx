import { StyleSheet } from "react-native";
import { RTCView } from "react-native-webrtc";
import type { VideoViewProps } from "core/services/calls/call-transport";

export const NativeVideoView = ({ streamUrl, isMirrored, isOnTop }: VideoViewProps) => (
  <RTCView
    streamURL={streamUrl}
    mirror={isMirrored}
    objectFit="cover"
    zOrder={isOnTop ? 1 : 0}
    style={StyleSheet.absoluteFill}
  />
);
