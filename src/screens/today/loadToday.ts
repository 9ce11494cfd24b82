import { findEarliestDate, loadRecordSet } from '../../db/queries';
import type { Repo } from '../../db/Repo';
import { MEASURES, type Measure } from '../../domain/measures';
import type { RecordSet } from '../../domain/records';
import {
  addLookBack,
  buildRecomposition,
  buildSeries,
  type Recomposition,
  type Series,
} from '../../domain/series';
import { getPeriodRange } from '../../domain/seriesRanges';
import type { IsoDate } from '../../utils/dates';
import type { UnitSettings } from '../../utils/units';

export interface TodayData {
  hasEntries: boolean;
  recomposition: Recomposition;
  /** For each measure, the four weeks that end on its latest reading. */
  chipSeries: Series[];
  todayRecords: RecordSet;
}

async function loadChipSeries(
  repo: Repo,
  measure: Measure,
  today: IsoDate,
  units: UnitSettings,
): Promise<Series> {
  const latest = await repo.findLatestMeasurement(measure);
  const range = getPeriodRange('4w', latest?.date ?? today);
  const measurements = await repo.listRecords('measurements', addLookBack(range));
  return buildSeries(measurements, measure, range, units);
}

/** Every read is bounded by a date range or a row limit, so the cost does not grow with history. */
export async function loadToday(
  repo: Repo,
  today: IsoDate,
  units: UnitSettings,
): Promise<TodayData> {
  const range = getPeriodRange('12w', today);
  const [earliestDate, measurements, chipSeries, todayRecords] = await Promise.all([
    findEarliestDate(repo),
    repo.listRecords('measurements', addLookBack(range)),
    Promise.all(MEASURES.map(measure => loadChipSeries(repo, measure, today, units))),
    loadRecordSet(repo, { from: today, to: today }, ['meals', 'workouts', 'moods']),
  ]);
  return {
    hasEntries: earliestDate !== null,
    recomposition: buildRecomposition(measurements, range, units),
    chipSeries,
    todayRecords,
  };
}
