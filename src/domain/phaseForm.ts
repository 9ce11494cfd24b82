import type { IsoDate } from '../utils/dates';
import { PHASE_KIND_LABELS } from './labels';
import type { Phase } from './records';
import { EARLIEST_DATE } from './schemas';

export interface StartDateContext {
  /** Every stored phase, including `editedPhase`. */
  phases: readonly Phase[];
  editedPhase: Phase | undefined;
  today: IsoDate;
}

/** Returns the message that blocks saving a phase with `startDate`, or null when it is valid. */
export function findStartDateError(
  startDate: IsoDate,
  { phases, editedPhase, today }: StartDateContext,
): string | null {
  // An unchanged date stays valid even when travel has put it in the future.
  if (startDate === editedPhase?.startDate) {
    return null;
  }
  if (startDate > today) {
    return "The start date can't be in the future.";
  }
  if (startDate < EARLIEST_DATE) {
    return "The start date can't be before 1970.";
  }
  const conflict = phases.find(phase => phase.startDate === startDate);
  return conflict === undefined
    ? null
    : `A ${PHASE_KIND_LABELS[conflict.kind].toLowerCase()} phase already starts on that day.`;
}
