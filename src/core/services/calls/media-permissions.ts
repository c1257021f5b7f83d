export type MediaDevice = "camera" | "microphone";

export interface MediaPermissions {
  /** Prompts when the user has not decided yet. Resolves to whether access is granted. */
  request(device: MediaDevice): Promise<boolean>;
}
