/** Daily series of the body measures. Values stay metric; `Series.unit` is the unit to show. */
import { bisector } from 'd3-array';
import { addDays, DAYS_PER_WEEK, toDayNumber, type DateRange } from '../utils/dates';
import type { Unit, UnitSettings } from '../utils/units';
import { sortByDate, visitDailyMeans, type DailyValue } from './dailyValues';
import { fitPoints } from './insights/statistics';
import { getMeasureUnit, MEASURE_LABELS, type Measure } from './measures';
import type { Measurement } from './records';

const LOOK_BACK_DAYS = 6;
const MIN_AVERAGE_DAYS = 3;
const MIN_RATE_SPAN_DAYS = 14;
const MIN_LINE_POINTS = 2;

export type SeriesMeasure = Measure | 'leanMassKg';

export const SERIES_LABELS: Record<SeriesMeasure, string> = {
  ...MEASURE_LABELS,
  leanMassKg: 'Lean mass',
};

export interface LinePoint extends DailyValue {
  /** False when the day has no 7-day average, so that `value` is the day's own value. */
  isAverage: boolean;
  /** True when the segment that ends here crosses a gap or touches a point that is no average. */
  isDashed: boolean;
}

export interface Series {
  measure: SeriesMeasure;
  unit: Unit;
  /** The mean of each measured day of the range, in date order. */
  readings: DailyValue[];
  /** The line, in date order. */
  points: LinePoint[];
  /** The last point minus the first. Null with fewer than 2 points. */
  change: number | null;
  /** The least-squares slope of `readings` per week. Null when they span under 14 days. */
  weeklyRate: number | null;
}

export interface Recomposition {
  waist: Series;
  weight: Series;
}

/** One element for each day from a known first day. Null marks a day without a value. */
type ValuesByDay = (number | null)[];

/** Returns the dates whose measurements the series of `range` depends on. */
export function addLookBack(range: DateRange): DateRange {
  return { from: addDays(range.from, -LOOK_BACK_DAYS), to: range.to };
}

function computeDailyMeans(
  measurements: readonly Measurement[],
  measure: Measure,
  bounds: DateRange,
): ValuesByDay {
  const firstDay = toDayNumber(bounds.from);
  const values: ValuesByDay = new Array(toDayNumber(bounds.to) - firstDay + 1).fill(null);
  visitDailyMeans(sortByDate(measurements), measure, (mean, date) => {
    if (date >= bounds.from && date <= bounds.to) {
      values[toDayNumber(date) - firstDay] = mean;
    }
  });
  return values;
}

function computeLeanMass(measurements: readonly Measurement[], bounds: DateRange): ValuesByDay {
  const weights = computeDailyMeans(measurements, 'weightKg', bounds);
  const bodyFatValues = computeDailyMeans(measurements, 'bodyFatPct', bounds);
  return weights.map((weightKg, index) => {
    const bodyFatPct = bodyFatValues[index] ?? null;
    return weightKg === null || bodyFatPct === null ? null : weightKg * (1 - bodyFatPct / 100);
  });
}

/** Keeps a running total of the window, so that each day is added and removed once. */
function computeSevenDayAverages(values: ValuesByDay): ValuesByDay {
  let total = 0;
  let count = 0;
  return values.map((value, index) => {
    const expiredValue = values[index - DAYS_PER_WEEK] ?? null;
    if (value !== null) {
      total += value;
      count += 1;
    }
    if (expiredValue !== null) {
      total -= expiredValue;
      count -= 1;
    }
    return count >= MIN_AVERAGE_DAYS ? total / count : null;
  });
}

/** `values` starts on `firstDay`. Its look-back days count in averages, and yield no point. */
function computeLine(values: ValuesByDay, firstDay: number): Pick<Series, 'readings' | 'points'> {
  const averages = computeSevenDayAverages(values);
  const readings: DailyValue[] = [];
  const points: LinePoint[] = [];
  let hadAverage = false;
  for (let index = LOOK_BACK_DAYS; index < values.length; index++) {
    const dayNumber = firstDay + index;
    const reading = values[index] ?? null;
    const average = averages[index] ?? null;
    const value = average ?? reading;
    const isAverage = average !== null;
    if (reading !== null) {
      readings.push({ dayNumber, value: reading });
    }
    if (value !== null) {
      const isDashed = points.length > 0 && !(isAverage && hadAverage);
      points.push({ dayNumber, value, isAverage, isDashed });
    }
    hadAverage = isAverage;
  }
  return { readings, points };
}

export function isLineDrawable(points: readonly unknown[]): boolean {
  return points.length >= MIN_LINE_POINTS;
}

function subtractEnds(values: readonly DailyValue[], key: keyof DailyValue): number {
  return (values.at(-1)?.[key] ?? 0) - (values[0]?.[key] ?? 0);
}

function computeWeeklyRate(readings: readonly DailyValue[]): number | null {
  if (subtractEnds(readings, 'dayNumber') < MIN_RATE_SPAN_DAYS) {
    return null;
  }
  const { slope } = fitPoints(readings.map(({ dayNumber, value }) => ({ x: dayNumber, y: value })));
  return slope * DAYS_PER_WEEK;
}

/** `measurements` may be in any order, and must cover `addLookBack(range)`. */
export function buildSeries(
  measurements: readonly Measurement[],
  measure: SeriesMeasure,
  range: DateRange,
  units: UnitSettings,
): Series {
  const bounds = addLookBack(range);
  const isLeanMass = measure === 'leanMassKg';
  const values = isLeanMass
    ? computeLeanMass(measurements, bounds)
    : computeDailyMeans(measurements, measure, bounds);
  const { readings, points } = computeLine(values, toDayNumber(bounds.from));
  return {
    measure,
    unit: isLeanMass ? units.weightUnit : getMeasureUnit(measure, units),
    readings,
    points,
    change: isLineDrawable(points) ? subtractEnds(points, 'value') : null,
    weeklyRate: computeWeeklyRate(readings),
  };
}

/** `measurements` may be in any order, and must cover `addLookBack(range)`. */
export function buildRecomposition(
  measurements: readonly Measurement[],
  range: DateRange,
  units: UnitSettings,
): Recomposition {
  return {
    waist: buildSeries(measurements, 'waistCm', range, units),
    weight: buildSeries(measurements, 'weightKg', range, units),
  };
}

const dayBisector = bisector((point: DailyValue) => point.dayNumber);

/** Returns the point nearest to `dayNumber`, or the last point when `dayNumber` is null. */
export function findNearestPoint<Point extends DailyValue>(
  points: readonly Point[],
  dayNumber: number | null,
): Point | undefined {
  return dayNumber === null ? points.at(-1) : points[dayBisector.center(points, dayNumber)];
}
