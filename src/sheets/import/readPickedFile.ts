import { detectFileKind, MAX_FILE_SIZE_BYTES, type FileKind } from '../../domain/fileKinds';
import type { PickedFile } from '../../services/FileTransfer';

export interface FileContent {
  kind: FileKind;
  /** Empty when the file was not read. */
  text: string;
}

/** Reads and identifies `file`, then deletes its temporary copy. Never rejects. */
export async function readPickedFile(file: PickedFile): Promise<FileContent> {
  try {
    const sizeBytes = await file.getSizeBytes();
    if (sizeBytes > MAX_FILE_SIZE_BYTES) {
      return { kind: 'oversized', text: '' };
    }
    // Android reports an error for an empty file instead of reading it.
    const text = sizeBytes === 0 ? '' : await file.readText();
    return { kind: detectFileKind(text), text };
  } catch {
    return { kind: 'unreadable', text: '' };
  } finally {
    // A copy that cannot be deleted now is deleted at the next launch.
    await file.release().catch(() => {});
  }
}
