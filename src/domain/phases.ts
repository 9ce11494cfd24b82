import { bisector, sort } from 'd3-array';
import { addDays, type IsoDate } from '../utils/dates';
import type { Phase } from './records';

export interface PhaseSpan {
  phase: Phase;
  /** The day before the next phase starts, or null for the latest phase. */
  endDate: IsoDate | null;
}

const startDateBisector = bisector((span: PhaseSpan) => span.phase.startDate);

/** Returns the spans in date order. `phases` may be in any order. */
export function computePhaseSpans(phases: readonly Phase[]): PhaseSpan[] {
  return sort(phases, phase => phase.startDate).map((phase, index, sortedPhases) => {
    const nextPhase = sortedPhases[index + 1];
    return { phase, endDate: nextPhase === undefined ? null : addDays(nextPhase.startDate, -1) };
  });
}

/** Returns the span that contains `date`, or null when `date` precedes the first phase. */
export function findPhaseSpan(spans: readonly PhaseSpan[], date: IsoDate): PhaseSpan | null {
  return spans[startDateBisector.right(spans, date) - 1] ?? null;
}
