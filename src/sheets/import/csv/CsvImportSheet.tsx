import type { ReactElement } from 'react';
import { ProgressBar } from '../../../components/ProgressBar';
import { RetryCard } from '../../../components/RetryCard';
import { loadRecordSet } from '../../../db/queries';
import { CSV_COLLECTIONS } from '../../../domain/csv/mapping';
import { findTableRefusal } from '../../../domain/csv/proposeMapping';
import { readTable } from '../../../domain/csv/readTable';
import { useRepo } from '../../../hooks/contexts';
import { useTask } from '../../../hooks/useTask';
import { SheetLayout } from '../../SheetLayout';
import { RefusedFileSheet } from '../RefusedFileSheet';
import { ImportSteps } from './ImportSteps';

export interface CsvImportSheetProps {
  fileName: string;
  text: string;
}

/** Reads a CSV file and the log that it is compared with, then starts the import's steps. */
export function CsvImportSheet({ fileName, text }: CsvImportSheetProps): ReactElement {
  const repo = useRepo();
  const title = `Import ${fileName}`;
  const { query, progress } = useTask(async onProgress => {
    const table = await readTable(text, onProgress);
    const stored = await loadRecordSet(repo, {}, CSV_COLLECTIONS);
    return { table, stored, refusal: findTableRefusal(table) };
  });

  if (query.isSuccess) {
    const { table, stored, refusal } = query.data;
    return refusal === null ? (
      <ImportSteps title={title} table={table} stored={stored} />
    ) : (
      <RefusedFileSheet fileName={fileName} refusal={refusal} />
    );
  }
  return (
    <SheetLayout title={title}>
      {query.isError ? (
        <RetryCard
          title="Couldn't compare it with your log"
          message="Nothing has been changed or erased."
          onRetry={() => query.refetch()}
        />
      ) : (
        <ProgressBar label="Reading the file" fraction={progress} />
      )}
    </SheetLayout>
  );
}
