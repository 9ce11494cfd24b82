import type { ReactElement } from 'react';
import { loadRecordSet } from '../../../db/queries';
import { BackupError } from '../../../domain/backup/BackupError';
import { parseBackup } from '../../../domain/backup/parseBackup';
import { previewRestore } from '../../../domain/backup/restore';
import { useRepo, useToday } from '../../../hooks/contexts';
import { useTask } from '../../../hooks/useTask';
import { PendingImportSheet } from '../PendingImportSheet';
import { RefusedFileSheet } from '../RefusedFileSheet';
import { RestorePrompt } from './RestorePrompt';

export interface BackupImportSheetProps {
  title: string;
  text: string;
}

/** Validates a backup, then shows its first error or asks how to restore it. */
export function BackupImportSheet({ title, text }: BackupImportSheetProps): ReactElement {
  const repo = useRepo();
  const today = useToday();
  const task = useTask(async onProgress => {
    const backup = await parseBackup(text, today, onProgress);
    return previewRestore(backup, await loadRecordSet(repo));
  });
  const { query } = task;

  if (query.error instanceof BackupError) {
    return <RefusedFileSheet title={title} refusal={query.error} />;
  }
  if (query.isSuccess) {
    return <RestorePrompt title={title} preview={query.data} />;
  }
  return <PendingImportSheet title={title} label="Checking the backup" task={task} />;
}
