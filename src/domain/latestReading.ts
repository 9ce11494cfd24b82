import { DAYS_PER_WEEK, fromDayNumber, type IsoDate } from '../utils/dates';
import type { Series } from './series';

const MIN_COMPARISON_DAYS = DAYS_PER_WEEK;
const MAX_COMPARISON_DAYS = 2 * DAYS_PER_WEEK;

export interface LatestReading {
  date: IsoDate;
  /** The metric mean of that day's readings. */
  value: number;
  /** The change since the latest measured day 7 to 14 days earlier. Null without such a day. */
  comparison: { change: number; dayCount: number } | null;
}

/** `readings` are daily values in date order. Returns null when there are none. */
export function findLatestReading(readings: Series['readings']): LatestReading | null {
  const latest = readings.at(-1);
  if (latest === undefined) {
    return null;
  }
  const earlier = readings
    .filter(({ dayNumber }) => {
      const dayCount = latest.dayNumber - dayNumber;
      return dayCount >= MIN_COMPARISON_DAYS && dayCount <= MAX_COMPARISON_DAYS;
    })
    .at(-1);
  return {
    date: fromDayNumber(latest.dayNumber),
    value: latest.value,
    comparison: earlier
      ? { change: latest.value - earlier.value, dayCount: latest.dayNumber - earlier.dayNumber }
      : null,
  };
}
