import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { ChangeSet } from '../domain/records';
import { useRepo } from './contexts';
import { invalidateRecordsQueries, SETTINGS_QUERY_KEY } from './queryClient';

/**
 * Returns the function through which every record and setting is written. It applies `changes` in
 * one transaction, starts refreshing the visible queries, and rejects when the write fails.
 */
export function useWriteChanges(): (changes: ChangeSet) => Promise<void> {
  const repo = useRepo();
  const queryClient = useQueryClient();

  return useCallback(
    async changes => {
      await repo.write(changes);
      if (changes.clear ?? changes.remove ?? changes.put) {
        await invalidateRecordsQueries(queryClient);
      }
      if (changes.settings) {
        await queryClient.invalidateQueries({ queryKey: SETTINGS_QUERY_KEY });
      }
    },
    [repo, queryClient],
  );
}
