export interface OutgoingFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Decodes the file as UTF-8. Callers check `sizeBytes` first. */
  readText(): Promise<string>;
  /** Deletes the app's temporary copy of the file. */
  release(): Promise<void>;
}

/** Moves files between the app and the system's share sheet and file picker. */
export interface FileTransfer {
  shareFile(file: OutgoingFile): Promise<'shared' | 'cancelled'>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  deleteTemporaryFiles(): Promise<void>;
}
