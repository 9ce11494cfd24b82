import { formatISO } from 'date-fns/formatISO';
import { isIsoDate, type IsoDate } from './dates';

/**
 * An ISO 8601 date and time with its UTC offset, such as `2026-04-12T07:00:00+08:00`. Its day and
 * time are the ones written in it, whatever the device's current time zone.
 */
export type Timestamp = string;

/** A wall-clock time, `HH:mm`. */
export type IsoTime = string;

const TIMESTAMP_PATTERN =
  /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d{1,9})?(?:Z|[+-](?:0\d|1[0-4]):[0-5]\d)$/;

export function isTimestamp(text: string): boolean {
  // Days up to 28 exist in every month. Skipping their calendar check speeds up a long import.
  return (
    TIMESTAMP_PATTERN.test(text) && (text.slice(8, 10) <= '28' || isIsoDate(getTimestampDate(text)))
  );
}

export function getTimestampDate(timestamp: Timestamp): IsoDate {
  return timestamp.slice(0, 10);
}

export function getTimestampTime(timestamp: Timestamp): IsoTime {
  return timestamp.slice(11, 16);
}

function getTimestampOffset(timestamp: Timestamp): string {
  return timestamp.endsWith('Z') ? 'Z' : timestamp.slice(-6);
}

/** Writes `instant` in the device's time zone. */
export function toTimestamp(instant: Date): Timestamp {
  return formatISO(instant);
}

/** Returns the calendar day of `instant` in the device's time zone. */
export function toLocalDate(instant: Date): IsoDate {
  return getTimestampDate(toTimestamp(instant));
}

/** Returns the instant at which the device's clock shows `date` and `time`. */
export function toLocalInstant(date: IsoDate, time: IsoTime = '00:00'): Date {
  return new Date(`${date}T${time}:00`);
}

/** Returns `timestamp` with another day and time, and the same UTC offset. */
export function replaceWallClock(timestamp: Timestamp, date: IsoDate, time: IsoTime): Timestamp {
  return `${date}T${time}:00${getTimestampOffset(timestamp)}`;
}

/** Writes `date` and `time` with the UTC offset that the device's time zone has on that day. */
export function createLocalTimestamp(date: IsoDate, time: IsoTime): Timestamp {
  // replaceWallClock keeps a time that a DST change skipped, which Date would move by an hour.
  return replaceWallClock(toTimestamp(toLocalInstant(date, time)), date, time);
}
