import type { Repo } from '../db/Repo';
import {
  extendCoverage,
  getRecentRange,
  listBackfillRanges,
  listChangedDays,
  type HealthCoverage,
} from '../domain/healthCache';
import type { DateRange, IsoDate } from '../utils/dates';
import { toLocalDate } from '../utils/timestamps';
import type { Services } from './Services';

export interface HealthSyncOptions {
  repo: Repo;
  services: Pick<Services, 'clock' | 'health' | 'preferences'>;
  firstEntryDate: IsoDate | null;
  signal: AbortSignal;
  /** Runs at most twice: after the recent days and after the back-fill, if they changed a day. */
  onCacheChange: () => Promise<void>;
}

/**
 * Copies the recent days from the health store to the cache, then the unread history back to
 * `firstEntryDate`. It rejects at the first failed read or write, and writes nothing more once
 * `signal` is aborted or the overlay is off. The next call resumes after the last stored chunk.
 */
export async function syncHealthCache(options: HealthSyncOptions): Promise<void> {
  const { repo, services, firstEntryDate, signal, onCacheChange } = options;
  const { clock, health, preferences } = services;
  let hasUnreportedChange = false;

  async function syncRange(
    range: DateRange,
    coverage: HealthCoverage | null,
  ): Promise<HealthCoverage> {
    const readings = await health.readDaily(range.from, range.to);
    const cachedDays = await repo.listHealthDays(range);
    // Delete all turns the stored setting off before React can abort `signal`.
    const { healthOverlay } = await repo.getSettings();
    if (signal.aborted || !healthOverlay) {
      throw new Error(`The health sync was cancelled while reading ${range.from} to ${range.to}.`);
    }
    const changedDays = listChangedDays(cachedDays, readings, clock.getNow().toISOString());
    await repo.putHealthDays(changedDays);
    hasUnreportedChange ||= changedDays.length > 0;

    const extendedCoverage = extendCoverage(coverage, range, readings);
    await preferences.set('healthCoverage', extendedCoverage);
    return extendedCoverage;
  }

  async function reportChange(): Promise<void> {
    if (hasUnreportedChange) {
      hasUnreportedChange = false;
      await onCacheChange();
    }
  }

  try {
    const recentRange = getRecentRange(toLocalDate(clock.getNow()));
    let coverage = await syncRange(recentRange, await preferences.get('healthCoverage'));
    await reportChange();
    for (const range of listBackfillRanges(coverage, firstEntryDate)) {
      coverage = await syncRange(range, coverage);
    }
  } finally {
    await reportChange();
  }
}
