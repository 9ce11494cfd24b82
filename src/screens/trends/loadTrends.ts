import { findEarliestDate, loadRecordSet } from '../../db/queries';
import type { Repo } from '../../db/Repo';
import { computePhaseSpans, type PhaseSpan } from '../../domain/phases';
import { ENTRY_COLLECTIONS, type Measurement } from '../../domain/records';
import { resolveRange, type RangeSelection, type ResolvedRange } from '../../domain/seriesRanges';
import { groupWeeks, type WeekGroup } from '../../domain/weekGroups';
import { computeWeeks, getWeeksSourceRange, type Week } from '../../domain/weeks';
import type { IsoDate } from '../../utils/dates';

export interface TrendsRequest {
  selection: RangeSelection;
  today: IsoDate;
  healthOverlay: boolean;
}

export interface TrendsData extends ResolvedRange {
  today: IsoDate;
  phaseSpans: PhaseSpan[];
  measurements: Measurement[];
  weeks: Week[];
  weekGroups: WeekGroup[];
}

/** Reads only the entries that the selected range depends on, whatever the length of the history. */
export async function loadTrends(
  repo: Repo,
  { selection, today, healthOverlay }: TrendsRequest,
): Promise<TrendsData> {
  const [earliestDate, firstWorkoutDate, phases] = await Promise.all([
    findEarliestDate(repo),
    findEarliestDate(repo, ['workouts']),
    repo.listRecords('phases'),
  ]);
  const phaseSpans = computePhaseSpans(phases);
  const resolvedRange = resolveRange(selection, { today, earliestDate, phaseSpans });

  // The week before the range also covers the look-back of the first 7-day average.
  const bounds = getWeeksSourceRange(resolvedRange.range);
  const [records, healthDays] = await Promise.all([
    loadRecordSet(repo, bounds, ENTRY_COLLECTIONS),
    healthOverlay ? repo.listHealthDays(bounds) : [],
  ]);
  const weeks = computeWeeks({ range: resolvedRange.range, records, healthDays, firstWorkoutDate });

  return {
    ...resolvedRange,
    today,
    phaseSpans,
    measurements: records.measurements,
    weeks,
    weekGroups: groupWeeks(weeks),
  };
}
