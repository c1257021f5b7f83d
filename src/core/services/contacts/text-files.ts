export type PickedFile = { byteCount: number; readText(): Promise<string> };

export interface TextFiles {
  /** Offers a JSON file through the share sheet. */
  shareJson(fileName: string, text: string): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
