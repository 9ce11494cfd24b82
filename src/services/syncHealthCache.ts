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

interface RangeResult {
  coverage: HealthCoverage;
  hasData: boolean;
}

/**
 * Copies the recent days from the health store to the cache, then the unread history back to
 * `firstEntryDate`. It writes nothing once `signal` is aborted or the overlay is off.
 *
 * Resolves to whether the recent days held any data, and rejects when they cannot be copied.
 */
export async function syncHealthCache(options: HealthSyncOptions): Promise<boolean> {
  const { repo, services, firstEntryDate, signal, onCacheChange } = options;
  const { clock, health, preferences } = services;
  let hasUnreportedChange = false;

  async function syncRange(
    range: DateRange,
    coverage: HealthCoverage | null,
  ): Promise<RangeResult> {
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
    return { coverage: extendedCoverage, hasData: readings.length > 0 };
  }

  async function backfillHistory(recentCoverage: HealthCoverage): Promise<void> {
    let coverage = recentCoverage;
    for (const range of listBackfillRanges(recentCoverage, firstEntryDate)) {
      coverage = (await syncRange(range, coverage)).coverage;
    }
  }

  async function reportChange(): Promise<void> {
    if (hasUnreportedChange) {
      hasUnreportedChange = false;
      await onCacheChange();
    }
  }

  const recentRange = getRecentRange(toLocalDate(clock.getNow()));
  const storedCoverage = await preferences.get('healthCoverage');
  const recent = await syncRange(recentRange, storedCoverage).finally(reportChange);
  // Health Connect can refuse old days. The next sync resumes at the chunk that failed.
  await backfillHistory(recent.coverage).catch(() => {});
  await reportChange();
  return recent.hasData;
}
