import { bisector, sort } from 'd3-array';
import { addDays, type IsoDate } from '../utils/dates';
import { PHASE_KIND_LABELS } from './labels';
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

/** Returns the message for a `startDate` that a phase other than `editedId` has, or null. */
export function validateUniqueStart(
  startDate: IsoDate,
  phases: readonly Phase[],
  editedId?: string,
): string | null {
  const conflict = phases.find(phase => phase.startDate === startDate && phase.id !== editedId);
  return conflict === undefined
    ? null
    : `A ${PHASE_KIND_LABELS[conflict.kind].toLowerCase()} phase already starts on that day.`;
}
