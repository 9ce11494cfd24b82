import * as v from 'valibot';
import type { Rating, Workout, WorkoutType } from '../records';
import { DURATION_LIMITS_MIN, durationSchema } from '../schemas';

export type WorkoutSettings = Pick<Workout, 'type' | 'durationMin' | 'effort'>;

export interface WorkoutDefaults {
  type: WorkoutType;
  durationMin: number;
  effort: Rating;
}

const DURATION_STEP_MIN = 5;

const DURATION_RANGE_MESSAGE = `Duration must be between ${DURATION_LIMITS_MIN.min} and ${DURATION_LIMITS_MIN.max} min.`;

export function getWorkoutDefaults(lastUsed: WorkoutSettings | null): WorkoutDefaults {
  return {
    type: lastUsed?.type ?? 'strength',
    durationMin: lastUsed?.durationMin ?? 60,
    effort: lastUsed?.effort ?? 3,
  };
}

/** Returns the minutes in `text`, or null when it is not a whole number within the limits. */
export function parseDuration(text: string): number | null {
  const durationMin = /^\d+$/.test(text.trim()) ? Number(text) : null;
  return v.is(durationSchema, durationMin) ? durationMin : null;
}

/**
 * Returns the message for an invalid duration, or null. An imported workout may have no duration,
 * so its `initialText` is always accepted.
 */
export function validateDuration(text: string, initialText: string): string | null {
  return text === initialText || parseDuration(text) !== null ? null : DURATION_RANGE_MESSAGE;
}

/** Moves `durationMin` to the next multiple of five in `direction`, within the limits. */
export function stepDuration(durationMin: number, direction: 1 | -1): number {
  const round = direction === 1 ? Math.floor : Math.ceil;
  const stepped = (round(durationMin / DURATION_STEP_MIN) + direction) * DURATION_STEP_MIN;
  return Math.min(DURATION_LIMITS_MIN.max, Math.max(DURATION_LIMITS_MIN.min, stepped));
}
