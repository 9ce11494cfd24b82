import type { FileTransfer, OutgoingFile, PickedFile } from '../src/services/FileTransfer';

/** Records shared files, and answers the picker with a file that the test has chosen. */
export class FakeFileTransfer implements FileTransfer {
  sharedFiles: OutgoingFile[] = [];
  shareOutcome: 'shared' | 'cancelled' = 'shared';
  /** The names of the files that a phone would now hold in its cache directory. */
  temporaryFileNames = new Set<string>();

  private nextPick: PickedFile | null = null;

  /** Sets the result of the next `pickFile`. Without it, the pick is cancelled. */
  setNextPick(name: string, text: string, sizeBytes = Buffer.byteLength(text)) {
    this.nextPick = {
      name,
      getSizeBytes: async () => sizeBytes,
      readText: async () => text,
      release: async () => {
        this.temporaryFileNames.delete(name);
      },
    };
  }

  async shareFile(file: OutgoingFile) {
    this.sharedFiles.push(file);
    this.temporaryFileNames.add(file.name);
    return this.shareOutcome;
  }

  async pickFile() {
    const file = this.nextPick;
    this.nextPick = null;
    if (file !== null) {
      this.temporaryFileNames.add(file.name);
    }
    return file;
  }

  async deleteTemporaryFiles() {
    this.temporaryFileNames.clear();
  }
}
