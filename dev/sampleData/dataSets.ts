import { MEASURE_LIMITS } from '../../src/domain/measures';
import { NOTE_MAX_LENGTH } from '../../src/domain/notes';
import { getRecordDate, type ChangeSet, type RecordSet } from '../../src/domain/records';
import { getWeekEnd } from '../../src/domain/weeks';
import { DAYS_PER_WEEK, DAYS_PER_YEAR, getWeekStart, type IsoDate } from '../../src/utils/dates';
import { toLocalDate, toTimestamp } from '../../src/utils/timestamps';
import { generateHistory } from './generateHistory';
import type { PhasePlan } from './simulateLifter';

export const DATA_SET_NAMES = [
  'first-launch',
  'empty',
  'one-entry',
  'sparse',
  'demo',
  'one-year',
  'ten-years',
  'twenty-years',
  'extremes',
] as const;

type DataSetName = (typeof DATA_SET_NAMES)[number];

const DEMO_SEED = 83;
const DEMO_WEEK_COUNT = 27;

/** A short cut, then a recomposition: the waist keeps falling while weight holds. */
const DEMO_PLANS: PhasePlan[] = [
  { kind: 'cut', weekCount: 9, weeklyWeightKg: -0.25, weeklyWaistCm: -0.22 },
  { kind: 'maintain', weekCount: 19, weeklyWeightKg: 0.02, weeklyWaistCm: -0.26 },
];

const LONGEST_NOTE =
  'Slept badly, trained late, ate at the airport and weighed in on a hotel scale. '
    .repeat(4)
    .slice(0, NOTE_MAX_LENGTH);

/** Generates whole weeks up to the coming Sunday, so that the weeks are the same on any weekday. */
function generateDemo(today: IsoDate): RecordSet {
  const lastDate = getWeekEnd(getWeekStart(today));
  const dayCount = DEMO_WEEK_COUNT * DAYS_PER_WEEK;
  return generateHistory({ lastDate, dayCount, seed: DEMO_SEED, plans: DEMO_PLANS, hasGaps: true });
}

/** Leaves today's measurement and mood to be logged, and drops entries that are later than `now`. */
function removeLaterEntries(records: RecordSet, now: Date): RecordSet {
  const today = toLocalDate(now);
  const nowTimestamp = toTimestamp(now);
  return {
    measurements: records.measurements.filter(record => getRecordDate(record) < today),
    meals: records.meals.filter(record => record.timestamp < nowTimestamp),
    workouts: records.workouts.filter(record => record.timestamp < nowTimestamp),
    moods: records.moods.filter(record => getRecordDate(record) < today),
    phases: records.phases,
  };
}

function generateYears(yearCount: number, now: Date): RecordSet {
  const options = { lastDate: toLocalDate(now), dayCount: yearCount * DAYS_PER_YEAR, seed: 1 };
  return removeLaterEntries(generateHistory(options), now);
}

/** A lifter who measures once a week and logs little else. */
function generateSparse(lastDate: IsoDate): Partial<RecordSet> {
  const records = generateHistory({ lastDate, dayCount: 40, seed: DEMO_SEED, plans: DEMO_PLANS });
  return {
    measurements: records.measurements
      .filter((_, index) => index % DAYS_PER_WEEK === 0)
      .map(measurement => ({ ...measurement, bodyFatPct: null })),
    meals: records.meals.slice(-60, -10).filter((_, index) => index % 5 === 0),
    workouts: records.workouts.filter((_, index) => index % 4 === 0),
  };
}

/** The widest values and longest notes that the limits allow. */
function generateExtremes(lastDate: IsoDate): RecordSet {
  const records = generateHistory({ lastDate, dayCount: 84, seed: DEMO_SEED, plans: DEMO_PLANS });
  const note = LONGEST_NOTE;
  return {
    measurements: records.measurements.map((measurement, index, { length }) => ({
      ...measurement,
      weightKg: MEASURE_LIMITS.weightKg.max - (length - 1 - index) * 0.75,
      waistCm: MEASURE_LIMITS.waistCm.max - 0.25 - index * 0.5,
      bodyFatPct: MEASURE_LIMITS.bodyFatPct.max - 0.25 - index * 0.25,
      note,
    })),
    meals: records.meals.map(meal => ({ ...meal, note })),
    workouts: records.workouts.map(workout => ({
      ...workout,
      type: 'conditioning',
      durationMin: 600,
      note,
    })),
    moods: records.moods.map(mood => ({ ...mood, note })),
    phases: records.phases,
  };
}

function generateRecords(name: DataSetName, now: Date): Partial<RecordSet> {
  const today = toLocalDate(now);
  switch (name) {
    case 'first-launch':
    case 'empty':
      return {};
    case 'one-entry':
      return {
        measurements: generateHistory({ lastDate: today, dayCount: 1, seed: DEMO_SEED })
          .measurements,
      };
    case 'sparse':
      return generateSparse(today);
    case 'demo':
      return removeLaterEntries(generateDemo(today), now);
    case 'one-year':
      return generateYears(1, now);
    case 'ten-years':
      return generateYears(10, now);
    case 'twenty-years':
      return generateYears(20, now);
    case 'extremes':
      return generateExtremes(today);
  }
}

/** Returns the changes that turn a new database into the named data set. */
export function createDataSet(
  name: DataSetName,
  units: 'metric' | 'imperial',
  now: Date,
): ChangeSet {
  return {
    put: generateRecords(name, now),
    settings: {
      onboarded: name !== 'first-launch',
      weightUnit: units === 'metric' ? 'kg' : 'lb',
      lengthUnit: units === 'metric' ? 'cm' : 'in',
    },
  };
}
