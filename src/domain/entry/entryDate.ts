import type { IsoDate } from '../../utils/dates';
import {
  createLocalTimestamp,
  getTimestampDate,
  replaceWallClock,
  toLocalDate,
  toTimestamp,
  type IsoTime,
  type Timestamp,
} from '../../utils/timestamps';

export interface WallClock {
  date: IsoDate;
  time: IsoTime;
}

/**
 * Returns the message for a date after `today`, or null. Travel can put a stored entry in the
 * future, so its `storedDate` is always accepted.
 */
export function validateEntryDate(
  date: IsoDate,
  today: IsoDate,
  storedDate?: IsoDate,
): string | null {
  return date > today && date !== storedDate ? "The date can't be in the future." : null;
}

/**
 * Returns the timestamp to store. Without a `chosen` day and time it is `storedTimestamp`, or `now`
 * for a new entry. A stored entry keeps its UTC offset.
 */
export function resolveTimestamp(
  chosen: WallClock | null,
  now: Date,
  storedTimestamp?: Timestamp,
): Timestamp {
  if (chosen === null) {
    return storedTimestamp ?? toTimestamp(now);
  }
  return storedTimestamp === undefined
    ? createLocalTimestamp(chosen.date, chosen.time)
    : replaceWallClock(storedTimestamp, chosen.date, chosen.time);
}

/** Returns the message for a timestamp on a future day or at a future instant, or null. */
export function validateEntryTimestamp(
  timestamp: Timestamp,
  now: Date,
  storedTimestamp?: Timestamp,
): string | null {
  const storedDate = storedTimestamp && getTimestampDate(storedTimestamp);
  const dateError = validateEntryDate(getTimestampDate(timestamp), toLocalDate(now), storedDate);
  const isLater = timestamp !== storedTimestamp && Date.parse(timestamp) > now.getTime();
  return dateError ?? (isLater ? "The time can't be in the future." : null);
}
