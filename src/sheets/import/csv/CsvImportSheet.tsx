import type { ReactElement } from 'react';
import { loadRecordSet } from '../../../db/queries';
import { CSV_COLLECTIONS } from '../../../domain/csv/mapping';
import { findTableRefusal } from '../../../domain/csv/proposeMapping';
import { readTable } from '../../../domain/csv/readTable';
import { useRepo } from '../../../hooks/contexts';
import { useTask } from '../../../hooks/useTask';
import { PendingImportSheet } from '../PendingImportSheet';
import { RefusedFileSheet } from '../RefusedFileSheet';
import { ImportSteps } from './ImportSteps';

export interface CsvImportSheetProps {
  title: string;
  text: string;
}

/** Reads a CSV file and the log that it is compared with, then starts the import's steps. */
export function CsvImportSheet({ title, text }: CsvImportSheetProps): ReactElement {
  const repo = useRepo();
  const task = useTask(async onProgress => {
    const table = await readTable(text, onProgress);
    const stored = await loadRecordSet(repo, {}, CSV_COLLECTIONS);
    return { table, stored, refusal: findTableRefusal(table) };
  });

  if (task.query.isSuccess) {
    const { table, stored, refusal } = task.query.data;
    return refusal === null ? (
      <ImportSteps title={title} table={table} stored={stored} />
    ) : (
      <RefusedFileSheet title={title} refusal={refusal} />
    );
  }
  return <PendingImportSheet title={title} label="Reading the file" task={task} />;
}
