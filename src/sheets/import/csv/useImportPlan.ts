import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';
import type { Mapping } from '../../../domain/csv/mapping';
import { planImport, type ImportPlan } from '../../../domain/csv/planImport';
import type { Table } from '../../../domain/csv/table';
import type { RecordSet } from '../../../domain/records';
import { useServices, useSettings, useToday } from '../../../hooks/contexts';

export interface PlanStatus {
  /** The plan of the previous mapping while `isStale`. Undefined when the work takes long. */
  plan: ImportPlan | undefined;
  isStale: boolean;
  progress: number;
}

/** Plans the import again whenever `mapping` changes. */
export function useImportPlan(table: Table, mapping: Mapping, stored: RecordSet): PlanStatus {
  const { clock } = useServices();
  const displayUnits = useSettings();
  const today = useToday();
  const [progress, setProgress] = useState(0);
  const { data, isPlaceholderData: isStale } = useQuery({
    queryKey: ['importPlan', useId(), mapping],
    queryFn: () => {
      setProgress(0);
      const now = clock.getNow();
      const context = { table, mapping, now, today, displayUnits, onProgress: setProgress };
      return planImport(context, stored);
    },
    placeholderData: keepPreviousData,
    gcTime: 0,
    // Planning reads no storage and reports bad rows in its result, so a rejection is a defect.
    throwOnError: true,
  });
  return { plan: isStale && progress > 0 ? undefined : data, isStale, progress };
}
