import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { LogItem } from '../../domain/logItems';
import { useRepo } from '../../hooks/contexts';
import { RECORDS_QUERY_KEY } from '../../hooks/queryClient';
import type { IsoDate } from '../../utils/dates';
import { loadLogPage, type LogFilter, type LogPage } from './loadLogPage';

function flattenPages({ pages }: InfiniteData<LogPage>): LogItem[] {
  return pages.flatMap(page => page.items);
}

/** Returns the Log's rows from `startDate` backwards, or from the newest entry when it is null. */
export function useLogItems(
  filter: LogFilter,
  startDate: IsoDate | null,
): UseInfiniteQueryResult<LogItem[]> {
  const repo = useRepo();
  return useInfiniteQuery({
    queryKey: [...RECORDS_QUERY_KEY, 'log', filter, startDate],
    queryFn: ({ pageParam }) => loadLogPage(repo, filter, pageParam),
    initialPageParam: startDate,
    getNextPageParam: page => page.nextDate,
    select: flattenPages,
    subscribed: useIsFocused(),
  });
}
