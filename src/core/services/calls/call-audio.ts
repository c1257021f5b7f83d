/** The phone's audio session and route during a call. */
export interface CallAudio {
  start(callId: string, media: "audio" | "video"): void;
  /** True when a wired, Bluetooth or car device is connected. */
  hasHeadset(): Promise<boolean>;
  setSpeakerOn(isSpeakerOn: boolean): void;
  setRingbackOn(isRingbackOn: boolean): void;
  /** While video is shown the screen stays on, and does not blank near the face. */
  setVideoShown(isVideoShown: boolean): void;
  stop(): void;
}
