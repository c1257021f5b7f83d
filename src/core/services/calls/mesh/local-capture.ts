import type { MediaSource } from "./webrtc";

/** A camera or microphone that opens at its first use and stays open until `release`. */
export class LocalCapture {
  source: MediaSource | null = null;
  private opening: Promise<void> | null = null;
  private isEnabled = false;
  private isReleased = false;

  constructor(private readonly capture: () => Promise<MediaSource>) {}

  async setEnabled(isEnabled: boolean): Promise<void> {
    this.isEnabled = isEnabled;
    if (isEnabled && !this.source) {
      this.opening ??= this.open().finally(() => (this.opening = null));
      await this.opening;
    }
    // On phones, disabling a video track also stops the camera and its indicator.
    if (this.source) this.source.track.enabled = this.isEnabled;
  }

  release(): void {
    this.isReleased = true;
    this.source?.release();
    this.source = null;
  }

  private async open(): Promise<void> {
    const source = await this.capture();
    if (this.isReleased) source.release();
    else this.source = source;
  }
}
