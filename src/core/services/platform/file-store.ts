/** Holds photos that wait in the outbox. The system may empty a picker's cache at any time. */
export type FileStore = {
  /** Copies the file at `sourceUri` to durable storage. */
  save(name: string, sourceUri: string): Promise<void>;
  /** Resolved on every use, because iOS moves the app's directory during an update. */
  getUri(name: string): string;
  /** Returns the JPEG at a local `uri` as a value that this platform's `FormData` uploads. */
  getUploadPart(uri: string): Promise<Blob>;
  remove(name: string): Promise<void>;
  /** Removes downloaded photos and avatars from memory and disk. */
  clearImageCache(): Promise<void>;
};
