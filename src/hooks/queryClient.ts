import { QueryClient } from '@tanstack/react-query';

/** The prefix of every query over the user's records. A write to them invalidates all of these. */
export const RECORDS_QUERY_KEY = ['records'] as const;
export const SETTINGS_QUERY_KEY = ['settings'] as const;
export const REPO_QUERY_KEY = ['repo'] as const;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // All data is local: it changes only through a write, and connectivity is irrelevant.
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        structuralSharing: false,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Marks every records query stale and starts refreshing the visible ones. */
export async function invalidateRecordsQueries(queryClient: QueryClient): Promise<void> {
  // Invalidation alone keeps a first load that is in flight, which may predate the write.
  await queryClient.cancelQueries({ queryKey: RECORDS_QUERY_KEY });
  queryClient.invalidateQueries({ queryKey: RECORDS_QUERY_KEY });
}
