import { useEffect } from 'react';
import type { FileTransfer } from '../services/FileTransfer';

/** Deletes the exports and picked copies that earlier launches left in the cache. */
export function useTemporaryFileCleanup(files: FileTransfer): void {
  useEffect(() => {
    // A failure must not block start-up, and the next launch tries again.
    files.deleteTemporaryFiles().catch(() => {});
  }, [files]);
}
