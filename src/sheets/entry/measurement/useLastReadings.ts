import { MEASURES, type Measure } from '../../../domain/measures';
import { useSheetQuery } from '../../../hooks/useRecordsQuery';
import type { IsoDate } from '../../../utils/dates';

export type LastReadings = Partial<Record<Measure, number | null>>;

/** Returns each measure's latest metric value on or before `date`. It is empty while loading. */
export function useLastReadings(date: IsoDate, excludedId?: string): LastReadings {
  const query = useSheetQuery(['lastReadings', date, excludedId], async repo => {
    const readings: LastReadings = {};
    for (const measure of MEASURES) {
      const latest = await repo.findLatestMeasurement(measure, { to: date, excludedId });
      readings[measure] = latest?.[measure];
    }
    return readings;
  });
  return query.data ?? {};
}
