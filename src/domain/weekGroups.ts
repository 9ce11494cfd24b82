/** Merges consecutive weeks, so that the bars of a long range stay wide enough to read. */
import { mean, range as createRange } from 'd3-array';
import { DAYS_PER_WEEK, toDayNumber } from '../utils/dates';
import type { Week } from './weeks';

/** Keeps a bar and its gap over 4 pt wide on a 320 pt screen. */
export const MAX_GROUP_COUNT = 42;
/** About a week, a fortnight, a month, a quarter and half a year. Beyond these, whole years. */
const GROUP_SIZES = [1, 2, 4, 13, 26];
const WEEKS_PER_YEAR = 52;

export type WeekFigure = Exclude<keyof Week, 'weekStart'>;

export interface WeekGroup {
  /** The day numbers of the first Monday and the last Sunday. */
  days: readonly [number, number];
  weeks: Week[];
}

/** Returns the smallest count of weeks per group that yields at most `MAX_GROUP_COUNT` groups. */
export function getGroupSize(weekCount: number): number {
  const minSize = weekCount / MAX_GROUP_COUNT;
  return (
    GROUP_SIZES.find(size => size >= minSize) ??
    Math.ceil(minSize / WEEKS_PER_YEAR) * WEEKS_PER_YEAR
  );
}

/** Groups consecutive `weeks`, oldest first. Only the oldest group can be incomplete. */
export function groupWeeks(weeks: readonly Week[]): WeekGroup[] {
  const [firstWeek] = weeks;
  if (firstWeek === undefined) {
    return [];
  }
  const firstMonday = toDayNumber(firstWeek.weekStart);
  const size = getGroupSize(weeks.length);
  const endIndexes = createRange(weeks.length, 0, -size).reverse();
  return endIndexes.map(endIndex => {
    const startIndex = Math.max(0, endIndex - size);
    return {
      days: [firstMonday + startIndex * DAYS_PER_WEEK, firstMonday + endIndex * DAYS_PER_WEEK - 1],
      weeks: weeks.slice(startIndex, endIndex),
    };
  });
}

/** Returns the mean over the weeks in which `figure` is known, or null when there are none. */
export function averageFigure(weeks: readonly Week[], figure: WeekFigure): number | null {
  return mean(weeks, week => week[figure]) ?? null;
}
