import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Repo } from '../db/Repo';
import { useRepo } from './contexts';
import { RECORDS_QUERY_KEY } from './queryClient';

/** A query's name followed by every value that its result depends on, other than the records. */
type RecordsQueryKey = readonly [name: string, ...dependencies: unknown[]];

/** When `key` changes, the previous result stays on screen until the new one is ready. */
function useRecordsQuery<Data>(
  key: RecordsQueryKey,
  load: (repo: Repo) => Promise<Data>,
  options: Pick<UseQueryOptions, 'subscribed' | 'gcTime'>,
): UseQueryResult<Data> {
  const repo = useRepo();
  return useQuery({
    queryKey: [...RECORDS_QUERY_KEY, ...key],
    queryFn: () => load(repo),
    placeholderData: keepPreviousData,
    ...options,
  });
}

/** Loads data for a tab. Visited tabs stay mounted, so it runs only while its tab is focused. */
export function useScreenQuery<Data>(
  key: RecordsQueryKey,
  load: (repo: Repo) => Promise<Data>,
): UseQueryResult<Data> {
  return useRecordsQuery(key, load, { subscribed: useIsFocused() });
}

/** Loads data for a sheet. The result is dropped on close, so a sheet never opens on stale data. */
export function useSheetQuery<Data>(
  key: RecordsQueryKey,
  load: (repo: Repo) => Promise<Data>,
): UseQueryResult<Data> {
  return useRecordsQuery(key, load, { gcTime: 0 });
}
