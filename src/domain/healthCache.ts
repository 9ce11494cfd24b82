/** Decides which days to read from the health store and what to write to the cache. */
import * as v from 'valibot';
import { addDays, DAYS_PER_WEEK, getWeekStart, type DateRange, type IsoDate } from '../utils/dates';
import type { Timestamp } from '../utils/timestamps';
import type { HealthDaily } from './records';
import { dateSchema } from './schemas';

const CACHED_METRICS = ['exerciseMin', 'activeEnergyKcal'] as const;

/** With the current week, this stays inside the 30 days that Health Connect always allows. */
const RECENT_FULL_WEEK_COUNT = 3;
const BACKFILL_CHUNK_DAYS = 26 * DAYS_PER_WEEK;

export type HealthReading = Omit<HealthDaily, 'fetchedAt'>;

export const healthCoverageSchema = v.object({
  from: dateSchema,
  to: dateSchema,
  knownMetrics: v.array(v.picklist(CACHED_METRICS)),
});

/** The consecutive days that have been read, and the metrics that had a value on any of them. */
export type HealthCoverage = v.InferOutput<typeof healthCoverageSchema>;

/** Returns the days that every sync reads again, because a watch can deliver its data late. */
export function getRecentRange(today: IsoDate): DateRange {
  return { from: addDays(getWeekStart(today), -RECENT_FULL_WEEK_COUNT * DAYS_PER_WEEK), to: today };
}

/**
 * Returns the chunks, newest first, that extend `coverage` back to the Monday of the first entry.
 * Each holds whole weeks, so an interrupted back-fill leaves no weekly sum incomplete.
 */
export function listBackfillRanges(
  coverage: HealthCoverage,
  firstEntryDate: IsoDate | null,
): DateRange[] {
  const firstDate = getWeekStart(firstEntryDate ?? coverage.from);
  const ranges: DateRange[] = [];
  let coveredFrom = coverage.from;
  while (coveredFrom > firstDate) {
    const chunkStart = addDays(coveredFrom, -BACKFILL_CHUNK_DAYS);
    const from = chunkStart > firstDate ? chunkStart : firstDate;
    ranges.push({ from, to: addDays(coveredFrom, -1) });
    coveredFrom = from;
  }
  return ranges;
}

/**
 * Returns the coverage after `range` was read. The days before `range` count as unread again when
 * a gap separates them from it, or when a metric appears for the first time: access to that metric
 * may have been granted since they were read.
 */
export function extendCoverage(
  coverage: HealthCoverage | null,
  range: DateRange,
  readings: readonly HealthReading[],
): HealthCoverage {
  const previous = coverage ?? { ...range, knownMetrics: [] };
  const knownMetrics = CACHED_METRICS.filter(
    metric =>
      previous.knownMetrics.includes(metric) || readings.some(reading => reading[metric] !== null),
  );
  const isHistoryComplete =
    previous.to >= range.from && knownMetrics.length === previous.knownMetrics.length;
  return {
    from: isHistoryComplete && previous.from < range.from ? previous.from : range.from,
    to: previous.to > range.to ? previous.to : range.to,
    knownMetrics,
  };
}

/** Returns the days that `readings` change. An unknown value never replaces a cached one. */
export function listChangedDays(
  cachedDays: readonly HealthDaily[],
  readings: readonly HealthReading[],
  fetchedAt: Timestamp,
): HealthDaily[] {
  const cachedDaysByDate = new Map(cachedDays.map(day => [day.date, day]));
  return readings.flatMap(reading => {
    const cached = cachedDaysByDate.get(reading.date);
    const isChanged = CACHED_METRICS.some(
      metric => reading[metric] !== null && reading[metric] !== cached?.[metric],
    );
    const day = {
      date: reading.date,
      exerciseMin: reading.exerciseMin ?? cached?.exerciseMin ?? null,
      activeEnergyKcal: reading.activeEnergyKcal ?? cached?.activeEnergyKcal ?? null,
      fetchedAt,
    };
    return isChanged ? [day] : [];
  });
}
