export interface OutgoingFile {
  name: string;
  mimeType: string;
  text: string;
}

export type ShareOutcome = 'shared' | 'cancelled';

export interface PickedFile {
  name: string;
  getSizeBytes(): Promise<number>;
  /** Loads the whole file as UTF-8, with U+FFFD for invalid bytes. Callers check the size first. */
  readText(): Promise<string>;
  /** Deletes the app's temporary copy of the file. */
  release(): Promise<void>;
}

/** Moves files between the app and the system's share sheet and file picker. */
export interface FileTransfer {
  /** The shared file stays in the app's cache until `deleteTemporaryFiles`. */
  shareFile(file: OutgoingFile): Promise<ShareOutcome>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  deleteTemporaryFiles(): Promise<void>;
}
