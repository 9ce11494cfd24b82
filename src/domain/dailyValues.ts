import { toDayNumber, type IsoDate } from '../utils/dates';
import type { Measure } from './measures';
import type { Measurement } from './records';

export interface DailyValue {
  dayNumber: number;
  value: number;
}

export function sortByDate(measurements: readonly Measurement[]): Measurement[] {
  return [...measurements].sort((first, second) =>
    first.date < second.date ? -1 : Number(first.date > second.date),
  );
}

/** Calls `visit` with the mean of each day that has a reading. The input must be in date order. */
export function visitDailyMeans(
  sortedMeasurements: readonly Measurement[],
  measure: Measure,
  visit: (mean: number, date: IsoDate) => void,
): void {
  let date = '';
  let total = 0;
  let count = 0;
  for (const measurement of sortedMeasurements) {
    const reading = measurement[measure];
    if (reading === null) {
      continue;
    }
    if (count > 0 && measurement.date !== date) {
      visit(total / count, date);
      total = 0;
      count = 0;
    }
    date = measurement.date;
    total += reading;
    count += 1;
  }
  if (count > 0) {
    visit(total / count, date);
  }
}

/** Returns the mean of each day's readings, in date order. A day without a reading is omitted. */
export function computeDailyValues(
  measurements: readonly Measurement[],
  measure: Measure,
): DailyValue[] {
  const dailyValues: DailyValue[] = [];
  visitDailyMeans(sortByDate(measurements), measure, (value, date) => {
    dailyValues.push({ dayNumber: toDayNumber(date), value });
  });
  return dailyValues;
}
