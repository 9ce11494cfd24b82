import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId, useState } from 'react';
import { yieldToUi, type ProgressListener } from '../utils/slices';

export interface Task<Result> {
  query: UseQueryResult<Result>;
  /** The last fraction that the task reported. */
  progress: number;
}

/** Runs `run` once, after the first render. The result is dropped when the component unmounts. */
export function useTask<Result>(
  run: (onProgress: ProgressListener) => Promise<Result>,
): Task<Result> {
  const [progress, setProgress] = useState(0);
  const query = useQuery({
    queryKey: ['task', useId()],
    queryFn: () => yieldToUi().then(() => run(setProgress)),
    gcTime: 0,
  });
  return { query, progress };
}
