import { useRef, useState } from 'react';
import { loadRecordSet } from '../../db/queries';
import { countRecords, serializeBackup } from '../../domain/backup/format';
import type { RecordSet } from '../../domain/records';
import { serializeSpreadsheet } from '../../domain/spreadsheet';
import { useRepo, useServices, useSettings, useToday } from '../../hooks/contexts';
import type { OutgoingFile } from '../../services/FileTransfer';
import { showToast } from '../../state/toastStore';
import { yieldToUi } from '../../utils/slices';
import { useLastExport } from './useLastExport';

export type ExportFormat = 'backup' | 'spreadsheet';

export interface ExportProgress {
  format: ExportFormat;
  fraction: number;
}

export interface FileExport {
  /** Hands the file to the share sheet. Calls are ignored while an export runs. */
  exportFile: (format: ExportFormat) => Promise<void>;
  /** Null while no export runs. */
  progress: ExportProgress | null;
}

export function useExportFile(): FileExport {
  const { clock, files } = useServices();
  const repo = useRepo();
  const units = useSettings();
  const today = useToday();
  const { recordExport } = useLastExport();
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  // Two presses can arrive before React renders the progress.
  const isRunningRef = useRef(false);

  async function createFile(format: ExportFormat, records: RecordSet): Promise<OutgoingFile> {
    const onProgress = (fraction: number): void => setProgress({ format, fraction });
    if (format === 'spreadsheet') {
      const text = await serializeSpreadsheet(records, units, onProgress);
      return { name: `beltline-${today}.csv`, mimeType: 'text/csv', text };
    }
    const exportedAt = clock.getNow().toISOString();
    const text = await serializeBackup({ exportedAt, units, records }, onProgress);
    return { name: `beltline-backup-${today}.json`, mimeType: 'application/json', text };
  }

  async function shareRecords(format: ExportFormat): Promise<void> {
    const records = await loadRecordSet(repo);
    if (countRecords(records) === 0) {
      showToast({ message: 'Nothing to export yet' });
      return;
    }
    const file = await createFile(format, records);
    setProgress({ format, fraction: 1 });
    await yieldToUi();
    const outcome = await files.shareFile(file);
    // A spreadsheet cannot restore the log, so it does not count as a backup.
    if (outcome === 'shared' && format === 'backup') {
      await recordExport();
    }
  }

  async function exportFile(format: ExportFormat): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setProgress({ format, fraction: 0 });
    try {
      await yieldToUi();
      await shareRecords(format);
    } catch {
      showToast({ message: "Couldn't export — try again" });
    } finally {
      isRunningRef.current = false;
      setProgress(null);
    }
  }

  return { exportFile, progress };
}
