import type { ReactElement } from 'react';
import { ProgressBar } from '../../../components/ProgressBar';
import { RetryCard } from '../../../components/RetryCard';
import { loadRecordSet } from '../../../db/queries';
import { BackupError } from '../../../domain/backup/BackupError';
import { parseBackup } from '../../../domain/backup/parseBackup';
import { previewRestore } from '../../../domain/backup/restore';
import { useRepo, useToday } from '../../../hooks/contexts';
import { useTask } from '../../../hooks/useTask';
import { SheetLayout } from '../../SheetLayout';
import { RefusedFileSheet } from '../RefusedFileSheet';
import { RestorePrompt } from './RestorePrompt';

export interface BackupImportSheetProps {
  fileName: string;
  text: string;
}

/** Validates a backup, then shows its first error or asks how to restore it. */
export function BackupImportSheet({ fileName, text }: BackupImportSheetProps): ReactElement {
  const repo = useRepo();
  const today = useToday();
  const { query, progress } = useTask(async onProgress => {
    const backup = await parseBackup(text, today, onProgress);
    return previewRestore(backup, await loadRecordSet(repo));
  });

  if (query.error instanceof BackupError) {
    return <RefusedFileSheet fileName={fileName} refusal={query.error} />;
  }
  if (query.isSuccess) {
    return <RestorePrompt fileName={fileName} preview={query.data} />;
  }
  return (
    <SheetLayout title={`Import ${fileName}`}>
      {query.isError ? (
        <RetryCard
          title="Couldn't compare it with your log"
          message="Nothing has been changed or erased."
          onRetry={() => query.refetch()}
        />
      ) : (
        <ProgressBar label="Checking the backup" fraction={progress} />
      )}
    </SheetLayout>
  );
}
