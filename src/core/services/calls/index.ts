import type { CallAudio } from "./call-audio";
import type { CallTransport, VideoView } from "./call-transport";
import type { MediaPermissions } from "./media-permissions";
import type { SystemCalls } from "./system-calls";

export type CallServices = {
  callTransport: CallTransport;
  VideoView: VideoView;
  callAudio: CallAudio;
  mediaPermissions: MediaPermissions;
  systemCalls: SystemCalls;
};
