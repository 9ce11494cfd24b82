import { mean, range as createRange, sum } from 'd3-array';
import {
  addDays,
  DAYS_PER_WEEK,
  fromDayNumber,
  getWeekStart,
  toDayNumber,
  type DateRange,
  type IsoDate,
} from '../utils/dates';
import { getTimestampDate, type Timestamp } from '../utils/timestamps';
import { sortByDate, visitDailyMeans } from './dailyValues';
import type { Measure } from './measures';
import type { EntryCollection, HealthDaily, Meal, Measurement, RecordSet } from './records';
import { sumDurations } from './workouts';

/** The figures of one week, Monday to Sunday, in stored units. Null means unknown, never zero. */
export interface Week {
  weekStart: IsoDate;
  adherencePct: number | null;
  workoutCount: number | null;
  workoutMinutes: number | null;
  moodAvg: number | null;
  stressAvg: number | null;
  exerciseMin: number | null;
  activeEnergy: number | null;
  waistCm: number | null;
  waistDelta: number | null;
  weightKg: number | null;
  weightDelta: number | null;
  bodyFatPct: number | null;
  bodyFatDelta: number | null;
}

export interface WeeksInput {
  /** Every week that overlaps this range is computed whole. */
  range: DateRange;
  /** Must cover `getWeeksSourceRange(range)`, in any order. Other records are ignored. */
  records: Pick<RecordSet, EntryCollection>;
  /** Empty while the health overlay is off. */
  healthDays: readonly HealthDaily[];
  /** The date of the earliest stored workout, which may be outside `records`. */
  firstWorkoutDate: IsoDate | null;
}

export function getWeekEnd(weekStart: IsoDate): IsoDate {
  return addDays(weekStart, DAYS_PER_WEEK - 1);
}

/** Returns the days that the weeks of `range` depend on: those weeks and the one before them. */
export function getWeeksSourceRange({ from, to }: DateRange): DateRange {
  return { from: addDays(getWeekStart(from), -DAYS_PER_WEEK), to: getWeekEnd(getWeekStart(to)) };
}

/** Returns one element per calendar week of `range`, oldest first, including weeks without data. */
export function computeWeeks({ range, records, healthDays, firstWorkoutDate }: WeeksInput): Week[] {
  const { from, to } = getWeeksSourceRange(range);
  const weekStarts = createRange(toDayNumber(from), toDayNumber(to), DAYS_PER_WEEK).map(
    fromDayNumber,
  );
  const firstWorkoutWeekStart = firstWorkoutDate === null ? null : getWeekStart(firstWorkoutDate);
  const measurementsByWeek = groupByWeek(sortByDate(records.measurements), 'date', weekStarts);
  const mealsByWeek = groupByWeek(records.meals, 'timestamp', weekStarts);
  const workoutsByWeek = groupByWeek(records.workouts, 'timestamp', weekStarts);
  const moodsByWeek = groupByWeek(records.moods, 'date', weekStarts);
  const healthDaysByWeek = groupByWeek(healthDays, 'date', weekStarts);

  const weeks: Week[] = [];
  weekStarts.forEach((weekStart, index) => {
    const measurements = measurementsByWeek[index] ?? [];
    const meals = mealsByWeek[index] ?? [];
    const workouts = workoutsByWeek[index] ?? [];
    const moods = moodsByWeek[index] ?? [];
    const days = healthDaysByWeek[index] ?? [];

    const hasEntry = measurements.length + meals.length + workouts.length + moods.length > 0;
    const areWorkoutsKnown =
      hasEntry && firstWorkoutWeekStart !== null && weekStart >= firstWorkoutWeekStart;
    const waistCm = averageDailyMeans(measurements, 'waistCm');
    const weightKg = averageDailyMeans(measurements, 'weightKg');
    const bodyFatPct = averageDailyMeans(measurements, 'bodyFatPct');
    const previousWeek = weeks[index - 1];

    weeks.push({
      weekStart,
      adherencePct: computeAdherencePct(meals),
      workoutCount: areWorkoutsKnown ? workouts.length : null,
      workoutMinutes: areWorkoutsKnown ? sumDurations(workouts) : null,
      moodAvg: mean(moods, mood => mood.score) ?? null,
      stressAvg: mean(moods, mood => mood.stress) ?? null,
      exerciseMin: sumKnownValues(days.map(day => day.exerciseMin)),
      activeEnergy: sumKnownValues(days.map(day => day.activeEnergyKcal)),
      waistCm,
      waistDelta: computeDelta(waistCm, previousWeek?.waistCm),
      weightKg,
      weightDelta: computeDelta(weightKg, previousWeek?.weightKg),
      bodyFatPct,
      bodyFatDelta: computeDelta(bodyFatPct, previousWeek?.bodyFatPct),
    });
  });
  // The first element precedes `range`, and only provides the baseline of the first deltas.
  return weeks.slice(1);
}

/**
 * Returns the items of each of the consecutive `weekStarts`, and drops the others. Parsing a date is
 * the main cost, so it is skipped for an item in the same week as the one before it.
 */
function groupByWeek<Field extends string, Item extends Record<Field, IsoDate | Timestamp>>(
  items: readonly Item[],
  dateField: Field,
  weekStarts: readonly IsoDate[],
): Item[][] {
  const groups = weekStarts.map((): Item[] => []);
  const firstMonday = toDayNumber(weekStarts[0] ?? '');
  let group: Item[] | undefined;
  let weekStart = '';
  let nextWeekStart = '';
  for (const item of items) {
    const text = item[dateField];
    if (text >= nextWeekStart || text < weekStart) {
      const index = Math.floor((toDayNumber(getTimestampDate(text)) - firstMonday) / DAYS_PER_WEEK);
      group = groups[index];
      weekStart = weekStarts[index] ?? '';
      nextWeekStart = weekStarts[index + 1] ?? '';
    }
    group?.push(item);
  }
  return groups;
}

function averageDailyMeans(
  sortedMeasurements: readonly Measurement[],
  measure: Measure,
): number | null {
  let total = 0;
  let dayCount = 0;
  visitDailyMeans(sortedMeasurements, measure, dailyMean => {
    total += dailyMean;
    dayCount += 1;
  });
  return dayCount === 0 ? null : total / dayCount;
}

function computeAdherencePct(meals: readonly Meal[]): number | null {
  const onPlanCount = meals.filter(meal => meal.onPlan).length;
  return meals.length === 0 ? null : (onPlanCount / meals.length) * 100;
}

function sumKnownValues(values: readonly (number | null)[]): number | null {
  return values.some(value => value !== null) ? sum(values) : null;
}

function computeDelta(
  average: number | null,
  previousAverage: number | null = null,
): number | null {
  return average === null || previousAverage === null ? null : average - previousAverage;
}
