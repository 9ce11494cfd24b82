import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { findEarliestDate } from '../db/queries';
import type { HealthSource } from '../services/HealthSource';
import { syncHealthCache } from '../services/syncHealthCache';
import { useHealthStore, type HealthAccessProblem } from '../state/healthStore';
import { useRepo, useServices, useSettings } from './contexts';
import { invalidateRecordsQueries, RECORDS_QUERY_KEY } from './queryClient';
import { useWriteChanges } from './useWriteChanges';

/** Never shows a prompt. Missing access is a problem only after the user has asked for the overlay. */
async function findAccessProblem(
  health: HealthSource,
  isOverlayOn: boolean,
): Promise<HealthAccessProblem | null> {
  if (!(await health.isAvailable())) {
    return 'unavailable';
  }
  const isAccessExpected = isOverlayOn || useHealthStore.getState().accessProblem === 'denied';
  return isAccessExpected && !(await health.hasAccess()) ? 'denied' : null;
}

/** Runs `task` now and on each return to the foreground. Returns the function that stops it. */
function runOnEachForeground(task: (signal: AbortSignal) => Promise<void>): () => void {
  let controller = new AbortController();
  task(controller.signal);
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      controller.abort();
      controller = new AbortController();
      task(controller.signal);
    }
  });
  return () => {
    controller.abort();
    subscription.remove();
  };
}

/**
 * Keeps `useHealthStore` and, while the overlay is on, the health cache current. It turns the
 * overlay off when access has been lost.
 */
export function useHealthSync(): void {
  const repo = useRepo();
  const services = useServices();
  const queryClient = useQueryClient();
  const writeChanges = useWriteChanges();
  const { healthOverlay } = useSettings();
  // An import or a backdated entry can move this date, which restarts the sync.
  const { data: firstEntryDate = null, isLoading } = useQuery({
    queryKey: [...RECORDS_QUERY_KEY, 'firstEntryDate'],
    queryFn: () => findEarliestDate(repo),
    enabled: healthOverlay,
  });

  useEffect(() => {
    /** Resolves to whether the health store returned recent data. */
    async function refreshCache(signal: AbortSignal): Promise<boolean> {
      const accessProblem = await findAccessProblem(services.health, healthOverlay);
      if (signal.aborted) {
        return false;
      }
      useHealthStore.setState({ accessProblem });
      if (!healthOverlay) {
        return false;
      }
      if (accessProblem !== null) {
        await writeChanges({ settings: { healthOverlay: false } });
        return false;
      }
      const onCacheChange = (): Promise<void> => invalidateRecordsQueries(queryClient);
      return syncHealthCache({ repo, services, firstEntryDate, signal, onCacheChange });
    }

    if (isLoading) {
      return;
    }
    return runOnEachForeground(async signal => {
      // A failure counts as no data: the cache stays, and the next foreground tries again.
      const hasRecentData = await refreshCache(signal).catch(() => false);
      if (healthOverlay && !signal.aborted) {
        useHealthStore.setState({ hasRecentData });
      }
    });
  }, [repo, services, queryClient, writeChanges, healthOverlay, firstEntryDate, isLoading]);
}
