/** Each exported function returns a test for whether an imported record is already in the log. */
import { group, mean } from 'd3-array';
import { roundTo } from '../../utils/formatNumber';
import { getTimestampDate } from '../../utils/timestamps';
import { convertFromMetric, LENGTH_UNITS, WEIGHT_UNITS, type Unit } from '../../utils/units';
import { MEASURES, type Measure } from '../measures';
import type { Measurement, Mood, Workout } from '../records';

const DISPLAY_DECIMAL_COUNT = 2;

/** Either unit can match, because the user may have switched units since the file was written. */
const DISPLAY_UNITS: Record<Measure, readonly Unit[]> = {
  weightKg: WEIGHT_UNITS,
  waistCm: LENGTH_UNITS,
  bodyFatPct: ['%'],
};

function isEqualOnDisplay(measure: Measure, first: number, second: number): boolean {
  const toDisplayValue = (value: number, unit: Unit): number =>
    roundTo(convertFromMetric(value, unit), DISPLAY_DECIMAL_COUNT);
  return DISPLAY_UNITS[measure].some(
    unit => toDisplayValue(first, unit) === toDisplayValue(second, unit),
  );
}

function hasValue(day: readonly Measurement[], measure: Measure, value: number): boolean {
  const isEqual = (stored: number | null | undefined): boolean =>
    typeof stored === 'number' && isEqualOnDisplay(measure, stored, value);
  return (
    day.some(record => isEqual(record[measure])) || isEqual(mean(day, record => record[measure]))
  );
}

/** Each value must equal, at display precision, a stored reading of its day or that day's mean. */
export function matchMeasurements(stored: Measurement[]): (imported: Measurement) => boolean {
  const storedByDate = group(stored, measurement => measurement.date);
  return imported =>
    MEASURES.every(measure => {
      const value = imported[measure];
      return value === null || hasValue(storedByDate.get(imported.date) ?? [], measure, value);
    });
}

export function matchWorkouts(stored: Workout[]): (imported: Workout) => boolean {
  const getKey = (workout: Workout): string =>
    `${getTimestampDate(workout.timestamp)} ${workout.type}`;
  const storedKeys = new Set(stored.map(getKey));
  return imported => storedKeys.has(getKey(imported));
}

export function matchMoods(stored: Mood[]): (imported: Mood) => boolean {
  const storedDates = new Set(stored.map(mood => mood.date));
  return imported => storedDates.has(imported.date);
}
