/** Builds records from weekly figures, for tests of Insights. */
import { createEmptyRecordSet, type RecordSet } from '../src/domain/records';
import { addDays, DAYS_PER_WEEK, getWeekStart, type IsoDate } from '../src/utils/dates';
import { buildMeal, buildMeasurement, TODAY } from './builders';

const MEALS_PER_WEEK = 10;
const BASELINE_WAIST_CM = 90;

export interface WeeklyFigures {
  /** A multiple of 10. */
  adherencePct: number;
  waistDelta: number;
}

/** Irregular, so that neither the following week nor a drift explains the same week's delta. */
const ADHERENCE_CYCLE = [90, 60, 70, 100, 80, 50, 50, 80];

/** Returns weeks whose waist changes by `slopeCm` for each 10 points of adherence above 70%. */
export function buildCorrelatedWeeks(weekCount: number, slopeCm = -0.2): WeeklyFigures[] {
  return Array.from({ length: weekCount }, (_, index) => {
    const adherencePct = ADHERENCE_CYCLE[index % ADHERENCE_CYCLE.length];
    return { adherencePct, waistDelta: ((adherencePct - 70) / 10) * slopeCm };
  });
}

/** Returns the Monday that is `weekCount` weeks before the week of `TODAY`. */
export function getMondayBefore(weekCount: number): IsoDate {
  return addDays(getWeekStart(TODAY), -weekCount * DAYS_PER_WEEK);
}

/**
 * Returns one baseline measurement, then a waist and meals on the Monday of each of `weeks`. The last
 * is the week of `TODAY`.
 */
export function buildWeeklyRecords(weeks: readonly WeeklyFigures[]): RecordSet {
  const records = createEmptyRecordSet();
  let waistCm = BASELINE_WAIST_CM;
  const addMeasurement = (date: IsoDate) =>
    records.measurements.push(buildMeasurement({ date, waistCm, weightKg: null }));

  addMeasurement(getMondayBefore(weeks.length));
  weeks.forEach(({ adherencePct, waistDelta }, index) => {
    const date = getMondayBefore(weeks.length - 1 - index);
    waistCm += waistDelta;
    addMeasurement(date);
    for (let mealIndex = 0; mealIndex < MEALS_PER_WEEK; mealIndex++) {
      const onPlan = mealIndex < (adherencePct * MEALS_PER_WEEK) / 100;
      records.meals.push(buildMeal({ timestamp: `${date}T12:00:00+01:00`, onPlan }));
    }
  });
  return records;
}
