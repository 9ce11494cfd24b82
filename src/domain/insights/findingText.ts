/** The wording of findings. Every sentence is a fixed template: the app never advises. */
import { formatDate } from '../../utils/formatDate';
import { formatCount, formatDecimal, formatInteger } from '../../utils/formatNumber';
import type { Unit, UnitSettings } from '../../utils/units';
import { getMeasureUnit, MEASURE_LABELS } from '../measures';
import { formatChange, getChangeUnit } from '../seriesText';
import type { Finding } from './findings';
import type { Pair } from './pairs';
import { BASE_MEASURES, type Combination, type Factor, type Lag } from './variables';

const DELTA_DECIMAL_COUNT = 2;
const R_DECIMAL_COUNT = 2;

interface FactorText {
  label: string;
  /** Completes "Weeks with …". */
  comparative: string;
  axisTitle: string;
  decimalCount: 0 | 1;
  /** Follows a value. */
  suffix: string;
}

export const FACTOR_TEXT: Record<Factor, FactorText> = {
  adherencePct: {
    label: 'Adherence',
    comparative: 'higher adherence',
    axisTitle: 'Meal adherence',
    decimalCount: 0,
    suffix: '%',
  },
  workoutCount: {
    label: 'Workouts',
    comparative: 'more workouts',
    axisTitle: 'Workouts in the week',
    decimalCount: 0,
    suffix: '',
  },
  workoutMinutes: {
    label: 'Workout time',
    comparative: 'more workout minutes',
    axisTitle: 'Workout minutes in the week',
    decimalCount: 0,
    suffix: ' min',
  },
  moodAvg: {
    label: 'Mood',
    comparative: 'higher mood',
    axisTitle: 'Average mood, 1 to 5',
    decimalCount: 1,
    suffix: '',
  },
  stressAvg: {
    label: 'Stress',
    comparative: 'higher stress',
    axisTitle: 'Average stress, 1 to 5',
    decimalCount: 1,
    suffix: '',
  },
  exerciseMin: {
    label: 'Exercise time',
    comparative: 'more exercise minutes',
    axisTitle: 'Exercise minutes in the week',
    decimalCount: 0,
    suffix: ' min',
  },
  activeEnergy: {
    label: 'Active energy',
    comparative: 'more active energy',
    axisTitle: 'Active energy in the week',
    decimalCount: 0,
    suffix: ' kcal',
  },
};

export const LAG_PHRASES: Record<Lag, string> = { 0: 'the same week', 1: 'the following week' };
const LAG_LABELS: Record<Lag, string> = { 0: 'same week', 1: 'lag 1 week' };

export const CAUSATION_NOTICE = 'Associations, not causes.';

export function getMeasureLabel({ measure }: Combination): string {
  return MEASURE_LABELS[BASE_MEASURES[measure]];
}

export function getDeltaUnit({ measure }: Combination, units: UnitSettings): Unit {
  return getMeasureUnit(BASE_MEASURES[measure], units);
}

/** Returns "Weeks with higher adherence had smaller waist change the following week." */
export function describeFinding(finding: Finding): string {
  const habit = FACTOR_TEXT[finding.factor].comparative;
  const size = finding.direction === 'positive' ? 'larger' : 'smaller';
  const measure = getMeasureLabel(finding).toLowerCase();
  return `Weeks with ${habit} had ${size} ${measure} change ${LAG_PHRASES[finding.lag]}.`;
}

/** Returns "r = −0.82 · n = 24 weeks · lag 1 week". */
export function formatStatistics({ r, n, lag }: Finding): string {
  const correlation = formatDecimal(r, R_DECIMAL_COUNT);
  return `r = ${correlation} · n = ${formatCount(n, 'week')} · ${LAG_LABELS[lag]}`;
}

export function getSignificanceLabel({ isSignificant }: Finding): string {
  return isSignificant ? 'Stands out' : 'Could be chance';
}

export function explainSignificance({ isSignificant }: Finding): string {
  return isSignificant
    ? 'Unrelated numbers rarely line up this well, even across all the pairs checked.'
    : 'With so many pairs checked, unrelated numbers can line up this well by chance.';
}

/** Formats a weekly value of `factor`: `78%`, `3.6`, `3,150 kcal`. */
export function formatFactorValue(value: number, factor: Factor): string {
  const { decimalCount, suffix } = FACTOR_TEXT[factor];
  return (decimalCount === 0 ? formatInteger(value) : formatDecimal(value, decimalCount)) + suffix;
}

/** Formats a weekly delta in `unit`, without the unit's name: `−0.41`. */
export function formatDelta(metricDelta: number, unit: Unit): string {
  return formatChange(metricDelta, unit, DELTA_DECIMAL_COUNT);
}

/** Returns "Each week's adherence, with the waist change the following week." */
export function describePairing(combination: Combination): string {
  const habit = FACTOR_TEXT[combination.factor].label.toLowerCase();
  const measure = getMeasureLabel(combination).toLowerCase();
  return `Each week's ${habit}, with the ${measure} change ${LAG_PHRASES[combination.lag]}.`;
}

/** Returns "Week of 2 Mar 2026 · adherence 78%". */
export function describePairFactor({ weekStart, x }: Pair, { factor }: Combination): string {
  const habit = `${FACTOR_TEXT[factor].label.toLowerCase()} ${formatFactorValue(x, factor)}`;
  return `Week of ${formatDate(weekStart, 'dayMonthYear')} · ${habit}`;
}

/** Returns "Waist the following week: −0.41 cm". */
export function describePairDelta({ y }: Pair, combination: Combination, unit: Unit): string {
  const delta = `${formatDelta(y, unit)} ${getChangeUnit(unit)}`;
  return `${getMeasureLabel(combination)} ${LAG_PHRASES[combination.lag]}: ${delta}`;
}
