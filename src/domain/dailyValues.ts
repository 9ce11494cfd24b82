import { toDayNumber, type IsoDate } from '../utils/dates';
import type { Measure } from './measures';
import type { Measurement } from './records';

export interface DailyValue {
  dayNumber: number;
  value: number;
}

/** Returns the mean of each day's readings, in date order. A day without a reading is omitted. */
export function computeDailyValues(
  measurements: readonly Measurement[],
  measure: Measure,
): DailyValue[] {
  const totals = new Map<IsoDate, { sum: number; count: number }>();
  measurements.forEach(measurement => {
    const reading = measurement[measure];
    if (reading === null) {
      return;
    }
    const total = totals.get(measurement.date);
    totals.set(measurement.date, {
      sum: (total?.sum ?? 0) + reading,
      count: (total?.count ?? 0) + 1,
    });
  });

  const dailyValues: DailyValue[] = [];
  totals.forEach(({ sum, count }, date) => {
    dailyValues.push({ dayNumber: toDayNumber(date), value: sum / count });
  });
  return dailyValues.sort((first, second) => first.dayNumber - second.dayNumber);
}
