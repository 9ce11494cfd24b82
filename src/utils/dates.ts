/**
 * Calendar arithmetic on ISO strings, independent of the device's time zone.
 *
 * These functions run once per record, where date-fns is too slow on Hermes. They use UTC
 * only as a calendar without DST; no local instant is ever converted to UTC.
 */

/** A calendar day, `YYYY-MM-DD`. String order equals chronological order. */
export type IsoDate = string;

/** Both bounds are inclusive. */
export interface DateRange {
  from: IsoDate;
  to: IsoDate;
}

export const DAYS_PER_WEEK = 7;
export const DAYS_PER_YEAR = 365;
export const MS_PER_DAY = 86_400_000;

const ISO_DATE_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const SHORTEST_MONTH_DAYS = 28;
/** Day number 0, 1970-01-01, is a Thursday: three days after a Monday. */
const EPOCH_WEEKDAY_INDEX = 3;

/** Returns the count of days since 1970-01-01. */
export function toDayNumber(date: IsoDate): number {
  return Date.parse(date) / MS_PER_DAY;
}

export function fromDayNumber(dayNumber: number): IsoDate {
  return new Date(dayNumber * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns true when `text` has the form `YYYY-MM-DD` and names a day that exists. */
export function isIsoDate(text: string): boolean {
  if (!ISO_DATE_PATTERN.test(text)) {
    return false;
  }
  const day = Number(text.slice(8));
  if (day <= SHORTEST_MONTH_DAYS) {
    return true;
  }
  const lastDayOfMonth = new Date(Date.UTC(Number(text.slice(0, 4)), Number(text.slice(5, 7)), 0));
  return day <= lastDayOfMonth.getUTCDate();
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Returns a negative count when `to` precedes `from`. */
export function countDaysBetween(from: IsoDate, to: IsoDate): number {
  return toDayNumber(to) - toDayNumber(from);
}

/** Returns true when the dates are less than a year apart, in either order. */
export function isWithinYear(first: IsoDate, second: IsoDate): boolean {
  return Math.abs(countDaysBetween(first, second)) < DAYS_PER_YEAR;
}

/** Returns the day number of the Monday on or before `dayNumber`. */
export function getWeekStartDayNumber(dayNumber: number): number {
  const weekIndex = Math.floor((dayNumber + EPOCH_WEEKDAY_INDEX) / DAYS_PER_WEEK);
  return weekIndex * DAYS_PER_WEEK - EPOCH_WEEKDAY_INDEX;
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date: IsoDate): IsoDate {
  return fromDayNumber(getWeekStartDayNumber(toDayNumber(date)));
}

/** Returns the range of `dayCount` days whose last day is `to`. */
export function getRangeEndingOn(to: IsoDate, dayCount: number): DateRange {
  return { from: addDays(to, 1 - dayCount), to };
}
