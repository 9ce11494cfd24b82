import type { ReactElement } from 'react';
import { ProgressBar } from '../../components/ProgressBar';
import { RetryCard } from '../../components/RetryCard';
import type { Task } from '../../hooks/useTask';
import { SheetLayout } from '../SheetLayout';

export interface PendingImportSheetProps {
  title: string;
  label: string;
  /** Parses the file and reads the log that it is compared with. */
  task: Task<unknown>;
}

/** Shows the progress of `task`, or offers to run it again after it has failed. */
export function PendingImportSheet({ title, label, task }: PendingImportSheetProps): ReactElement {
  return (
    <SheetLayout title={title}>
      {task.query.isError ? (
        <RetryCard
          title="Couldn't compare it with your log"
          message="Nothing has been changed or erased."
          onRetry={() => task.query.refetch()}
        />
      ) : (
        <ProgressBar label={label} fraction={task.progress} />
      )}
    </SheetLayout>
  );
}
