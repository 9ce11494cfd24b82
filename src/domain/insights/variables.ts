/** The variables that Insights correlates. Each list is in the order that breaks ties. */
import type { Measure } from '../measures';

/** The weekly habits, named after their fields in `Week`. */
export const FACTORS = [
  'adherencePct',
  'workoutCount',
  'workoutMinutes',
  'moodAvg',
  'stressAvg',
  'exerciseMin',
  'activeEnergy',
] as const;
export type Factor = (typeof FACTORS)[number];

/** The weekly body changes, named after their fields in `Week`. */
export const DELTA_MEASURES = ['waistDelta', 'weightDelta', 'bodyFatDelta'] as const;
export type DeltaMeasure = (typeof DELTA_MEASURES)[number];

/** The count of weeks from a factor to the delta that it is paired with. */
const LAGS = [0, 1] as const;
export type Lag = (typeof LAGS)[number];

export interface Combination {
  factor: Factor;
  measure: DeltaMeasure;
  lag: Lag;
}

export const COMBINATIONS: readonly Combination[] = FACTORS.flatMap(factor =>
  DELTA_MEASURES.flatMap(measure => LAGS.map(lag => ({ factor, measure, lag }))),
);

/** The body measure that each delta is the change of. */
export const BASE_MEASURES: Record<DeltaMeasure, Measure> = {
  waistDelta: 'waistCm',
  weightDelta: 'weightKg',
  bodyFatDelta: 'bodyFatPct',
};
