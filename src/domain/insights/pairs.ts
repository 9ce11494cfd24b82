import { DAYS_PER_YEAR, getRangeEndingOn, type IsoDate } from '../../utils/dates';
import type { PhaseKind } from '../records';
import { PERIOD_DAY_COUNTS } from '../seriesRanges';
import type { CompletedWeek } from './completedWeeks';
import type { Point } from './statistics';
import type { DeltaMeasure, Factor, Lag } from './variables';

export const INSIGHT_PERIODS = ['12w', '26w', '1y', 'all'] as const;
export type InsightPeriod = (typeof INSIGHT_PERIODS)[number];

const DAY_COUNTS = { ...PERIOD_DAY_COUNTS, '1y': DAYS_PER_YEAR };

export interface PairFilter {
  /** Keeps pairs whose delta week starts on or after this date. Null keeps all. */
  from: IsoDate | null;
  /** Keeps pairs whose factor week and delta week are both of this kind. Null keeps all. */
  phaseKind: PhaseKind | null;
}

export const NO_FILTER: PairFilter = { from: null, phaseKind: null };

interface AlignedWeeks {
  factorWeek: CompletedWeek;
  deltaWeek: CompletedWeek;
}

/** `x` is the factor's value and `y` the delta. */
export interface Pair extends Point {
  /** The Monday of the factor's week. The delta is that of `lag` weeks later. */
  weekStart: IsoDate;
}

/** Returns the first day of the period that ends on `today`, or null when it has no bound. */
export function getPeriodStart(period: InsightPeriod, today: IsoDate): IsoDate | null {
  return period === 'all' ? null : getRangeEndingOn(today, DAY_COUNTS[period]).from;
}

/** Returns the alignments at `lag` that pass `filter`, in order. `weeks` must be consecutive. */
export function alignWeeks(
  weeks: readonly CompletedWeek[],
  lag: Lag,
  { from, phaseKind }: PairFilter,
): AlignedWeeks[] {
  const isInPeriod = (week: CompletedWeek): boolean => from === null || week.weekStart >= from;
  const isInPhase = (week: CompletedWeek): boolean =>
    phaseKind === null || week.phaseKind === phaseKind;

  return weeks.flatMap((factorWeek, index) => {
    const deltaWeek = weeks[index + lag];
    return deltaWeek && isInPeriod(deltaWeek) && isInPhase(factorWeek) && isInPhase(deltaWeek)
      ? [{ factorWeek, deltaWeek }]
      : [];
  });
}

/** Returns the pairs in which both values exist. */
export function listPairs(
  alignments: readonly AlignedWeeks[],
  factor: Factor,
  measure: DeltaMeasure,
): Pair[] {
  const pairs: Pair[] = [];
  for (const { factorWeek, deltaWeek } of alignments) {
    const x = factorWeek[factor];
    const y = deltaWeek[measure];
    if (x !== null && y !== null) {
      pairs.push({ weekStart: factorWeek.weekStart, x, y });
    }
  }
  return pairs;
}
