import { min, sum } from 'd3-array';
import type { CompletedWeek } from './completedWeeks';
import { alignWeeks, listPairs, type Pair, type PairFilter } from './pairs';
import { computeZScore, fitPoints, isConstant, TOLERANCE, type Fit } from './statistics';
import { COMBINATIONS, type Combination } from './variables';

export const MIN_PAIR_COUNT = 8;
export const MIN_ABSOLUTE_R = 0.4;
const MAX_FINDING_COUNT = 10;
/** The two-sided 5% level, divided among the 42 combinations. */
const MIN_SIGNIFICANT_Z_SCORE = 3.24;

export interface Finding extends Combination {
  r: number;
  /** The count of pairs. */
  n: number;
  direction: 'positive' | 'negative';
  zScore: number;
  isSignificant: boolean;
  /** The mean delta of the weeks whose factor is below its mean. */
  lowerGroupMean: number;
  /** The mean delta of the other weeks. */
  higherGroupMean: number;
  lowerGroupCount: number;
  /** The smallest factor value in the higher group. */
  higherGroupMin: number;
  /** The least-squares line of the delta on the factor. */
  line: { slope: number; intercept: number };
  pairs: Pair[];
}

export interface Insights {
  /** Strongest first. */
  findings: Finding[];
  /** The pair count of the combination that has the most. */
  maxPairCount: number;
}

interface Candidate {
  combination: Combination;
  pairs: Pair[];
  fit: Fit;
}

export function computeInsights(weeks: readonly CompletedWeek[], filter: PairFilter): Insights {
  const alignmentsByLag = { 0: alignWeeks(weeks, 0, filter), 1: alignWeeks(weeks, 1, filter) };
  const candidates = COMBINATIONS.map((combination): Candidate => {
    const pairs = listPairs(
      alignmentsByLag[combination.lag],
      combination.factor,
      combination.measure,
    );
    return { combination, pairs, fit: fitPoints(pairs) };
  });
  return {
    findings: candidates
      .filter(isReportable)
      .sort(compareStrength)
      .slice(0, MAX_FINDING_COUNT)
      .map(createFinding),
    maxPairCount: Math.max(...candidates.map(({ pairs }) => pairs.length)),
  };
}

function isReportable({ pairs, fit }: Candidate): boolean {
  return (
    pairs.length >= MIN_PAIR_COUNT &&
    Math.abs(fit.r) >= MIN_ABSOLUTE_R - TOLERANCE &&
    !isConstant(pairs.map(pair => pair.x)) &&
    !isConstant(pairs.map(pair => pair.y))
  );
}

/** Orders by descending |r|. The sort is stable, so ties keep the order of `COMBINATIONS`. */
function compareStrength(first: Candidate, second: Candidate): number {
  const difference = Math.abs(second.fit.r) - Math.abs(first.fit.r);
  return Math.abs(difference) <= TOLERANCE ? 0 : difference;
}

function createFinding({ combination, pairs, fit }: Candidate): Finding {
  const zScore = computeZScore(pairs, fit);
  const lowerGroup = pairs.filter(pair => pair.x < fit.meanX - TOLERANCE);
  const higherGroup = pairs.filter(pair => pair.x >= fit.meanX - TOLERANCE);
  return {
    ...combination,
    r: fit.r,
    n: pairs.length,
    direction: fit.r > 0 ? 'positive' : 'negative',
    zScore,
    isSignificant: zScore >= MIN_SIGNIFICANT_Z_SCORE,
    lowerGroupMean: computeMeanDelta(lowerGroup),
    higherGroupMean: computeMeanDelta(higherGroup),
    lowerGroupCount: lowerGroup.length,
    higherGroupMin: min(higherGroup, pair => pair.x) ?? fit.meanX,
    line: { slope: fit.slope, intercept: fit.meanY - fit.slope * fit.meanX },
    pairs,
  };
}

function computeMeanDelta(pairs: readonly Pair[]): number {
  return sum(pairs, pair => pair.y) / pairs.length;
}
