import { sort } from 'd3-array';
import type { IsoDate } from '../utils/dates';
import type { Measure } from './measures';
import type { Measurement } from './records';

export interface DailyValue {
  dayNumber: number;
  value: number;
}

/** Returns `measurements` itself when it is in order, because Hermes sorts such input slowly. */
export function sortByDate(measurements: readonly Measurement[]): readonly Measurement[] {
  const isSorted = measurements.every(
    ({ date }, index) => date <= (measurements[index + 1]?.date ?? date),
  );
  return isSorted ? measurements : sort(measurements, measurement => measurement.date);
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
