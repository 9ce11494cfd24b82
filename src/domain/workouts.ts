import { sum } from 'd3-array';
import type { Workout } from './records';

/** Returns null when any duration is unknown, because a partial sum would understate the total. */
export function sumDurations(workouts: readonly Workout[]): number | null {
  const durations = workouts.map(workout => workout.durationMin);
  return durations.includes(null) ? null : sum(durations);
}
