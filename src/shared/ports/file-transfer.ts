export interface PickedFile {
  byteCount: number;
  /** Decodes the file as UTF-8. */
  readText(): Promise<string>;
}

export interface FileTransfer {
  /** Offers `text` as a JSON file through the share sheet. */
  shareJsonFile(fileName: string, text: string): Promise<void>;
  /** Resolves to null when the user cancels the picker. */
  pickFile(): Promise<PickedFile | null>;
}
