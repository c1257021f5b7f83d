import type { CameraFacing } from "../call-transport";
import type { VideoConstraints } from "./webrtc";

export type VideoEncoding = { maxBitrate: number; scaleResolutionDownBy: number };

const CAPTURE_HEIGHT = 720;

// A mesh encodes and uploads one stream per peer, so each stream shrinks as the call grows.
const TIERS = [
  { maxParticipantCount: 2, height: 720, kbps: 1500 },
  { maxParticipantCount: 3, height: 540, kbps: 800 },
  { maxParticipantCount: 4, height: 360, kbps: 500 },
  { maxParticipantCount: 6, height: 270, kbps: 300 }
];
const LOWEST_TIER = { height: 180, kbps: 150 };

export const getVideoEncoding = (videoParticipantCount: number): VideoEncoding => {
  const { height, kbps } =
    TIERS.find((tier) => videoParticipantCount <= tier.maxParticipantCount) ?? LOWEST_TIER;
  return { maxBitrate: kbps * 1000, scaleResolutionDownBy: CAPTURE_HEIGHT / height };
};

export const getVideoConstraints = (facingMode: CameraFacing): VideoConstraints => ({
  facingMode,
  width: 1280,
  height: CAPTURE_HEIGHT,
  frameRate: 30
});
