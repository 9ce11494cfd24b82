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
import { computeDailyValues } from './dailyValues';
import type { Measure } from './measures';
import type { EntryCollection, HealthDaily, Meal, RecordSet, Workout } from './records';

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
  const sourceRange = getWeeksSourceRange(range);
  const firstMonday = toDayNumber(sourceRange.from);
  const mondays = createRange(firstMonday, toDayNumber(sourceRange.to), DAYS_PER_WEEK);
  const firstWorkoutWeekStart = firstWorkoutDate === null ? null : getWeekStart(firstWorkoutDate);

  function groupByWeek<T>(items: readonly T[], getDayNumber: (item: T) => number): T[][] {
    const groups = mondays.map((): T[] => []);
    items.forEach(item => {
      groups[Math.floor((getDayNumber(item) - firstMonday) / DAYS_PER_WEEK)]?.push(item);
    });
    return groups;
  }

  function averageByWeek(measure: Measure): (number | null)[] {
    return groupByWeek(computeDailyValues(records.measurements, measure), day => day.dayNumber).map(
      days => mean(days, day => day.value) ?? null,
    );
  }

  const mealsByWeek = groupByWeek(records.meals, getTimestampDayNumber);
  const workoutsByWeek = groupByWeek(records.workouts, getTimestampDayNumber);
  const moodsByWeek = groupByWeek(records.moods, mood => toDayNumber(mood.date));
  const healthDaysByWeek = groupByWeek(healthDays, day => toDayNumber(day.date));
  const waistAverages = averageByWeek('waistCm');
  const weightAverages = averageByWeek('weightKg');
  const bodyFatAverages = averageByWeek('bodyFatPct');

  const weeks = mondays.map((monday, index): Week => {
    const weekStart = fromDayNumber(monday);
    const meals = mealsByWeek[index] ?? [];
    const workouts = workoutsByWeek[index] ?? [];
    const moods = moodsByWeek[index] ?? [];
    const days = healthDaysByWeek[index] ?? [];
    const waistCm = waistAverages[index] ?? null;
    const weightKg = weightAverages[index] ?? null;
    const bodyFatPct = bodyFatAverages[index] ?? null;

    const hasMeasurement = (waistCm ?? weightKg ?? bodyFatPct) !== null;
    const hasEntry = hasMeasurement || meals.length + workouts.length + moods.length > 0;
    const areWorkoutsKnown =
      hasEntry && firstWorkoutWeekStart !== null && weekStart >= firstWorkoutWeekStart;

    return {
      weekStart,
      adherencePct: computeAdherencePct(meals),
      workoutCount: areWorkoutsKnown ? workouts.length : null,
      workoutMinutes: areWorkoutsKnown ? sumDurations(workouts) : null,
      moodAvg: mean(moods, mood => mood.score) ?? null,
      stressAvg: mean(moods, mood => mood.stress) ?? null,
      exerciseMin: sumKnownValues(days.map(day => day.exerciseMin)),
      activeEnergy: sumKnownValues(days.map(day => day.activeEnergyKcal)),
      waistCm,
      waistDelta: computeDelta(waistCm, waistAverages[index - 1] ?? null),
      weightKg,
      weightDelta: computeDelta(weightKg, weightAverages[index - 1] ?? null),
      bodyFatPct,
      bodyFatDelta: computeDelta(bodyFatPct, bodyFatAverages[index - 1] ?? null),
    };
  });
  // The first element precedes `range`, and only provides the baseline of the first deltas.
  return weeks.slice(1);
}

function getTimestampDayNumber(record: { timestamp: Timestamp }): number {
  return toDayNumber(getTimestampDate(record.timestamp));
}

function computeAdherencePct(meals: readonly Meal[]): number | null {
  const onPlanCount = meals.filter(meal => meal.onPlan).length;
  return meals.length === 0 ? null : (onPlanCount / meals.length) * 100;
}

/** Returns null when any duration is unknown, because a partial sum would understate the week. */
function sumDurations(workouts: readonly Workout[]): number | null {
  const durations = workouts.map(workout => workout.durationMin);
  return durations.includes(null) ? null : sum(durations);
}

function sumKnownValues(values: readonly (number | null)[]): number | null {
  return values.some(value => value !== null) ? sum(values) : null;
}

function computeDelta(average: number | null, previousAverage: number | null): number | null {
  return average === null || previousAverage === null ? null : average - previousAverage;
}
