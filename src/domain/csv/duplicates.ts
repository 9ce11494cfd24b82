/** Each function returns a test for whether an imported record is already in the log. */
import { toDayNumber } from '../../utils/dates';
import { roundTo } from '../../utils/formatNumber';
import { getTimestampDate } from '../../utils/timestamps';
import { convertFromMetric, LENGTH_UNITS, WEIGHT_UNITS, type Unit } from '../../utils/units';
import { computeDailyValues } from '../dailyValues';
import { MEASURES, type Measure } from '../measures';
import type { Measurement, Mood, Workout } from '../records';

const DISPLAY_DECIMAL_COUNT = 2;

/** Either unit can match, because the user may have switched units since the file was written. */
const DISPLAY_UNITS: Record<Measure, readonly Unit[]> = {
  weightKg: WEIGHT_UNITS,
  waistCm: LENGTH_UNITS,
  bodyFatPct: ['%'],
};

function listDisplayKeys(measure: Measure, dayNumber: number, value: number): string[] {
  return DISPLAY_UNITS[measure].map(
    unit =>
      `${dayNumber} ${roundTo(convertFromMetric(value, unit), DISPLAY_DECIMAL_COUNT)} ${unit}`,
  );
}

/** Each value must equal, at display precision, a stored reading of its day or that day's mean. */
export function matchMeasurements(stored: Measurement[]): (imported: Measurement) => boolean {
  const listReadingKeys = (measurement: Measurement, measure: Measure): string[] => {
    const value = measurement[measure];
    return value === null ? [] : listDisplayKeys(measure, toDayNumber(measurement.date), value);
  };
  const storedKeys = new Set(
    MEASURES.flatMap(measure => [
      ...stored.flatMap(measurement => listReadingKeys(measurement, measure)),
      ...computeDailyValues(stored, measure).flatMap(({ dayNumber, value }) =>
        listDisplayKeys(measure, dayNumber, value),
      ),
    ]),
  );
  return imported =>
    MEASURES.every(
      measure =>
        imported[measure] === null ||
        listReadingKeys(imported, measure).some(key => storedKeys.has(key)),
    );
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
