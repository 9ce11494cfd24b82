/** Reads the date spellings of exports and spreadsheets. Runs once per row, so it uses no library. */
import { isIsoDate, MS_PER_DAY, type IsoDate } from '../../utils/dates';
import type { IsoTime } from '../../utils/timestamps';
import { MONTHS_BY_NAME } from './monthNames';

export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

export interface WallClock {
  date: IsoDate;
  time: IsoTime | null;
}

/** A date cell whose numbers have not been interpreted yet. */
export interface DateParts {
  numbers: string[];
  /** Null when the spelling does not settle the order, as in `02/03/26`. */
  order: DateOrder | null;
  time: IsoTime | null;
  isUtc: boolean;
}

/** The indexes of the year, the month and the day in `DateParts.numbers`. */
const NUMBER_INDEXES: Record<DateOrder, number[]> = {
  dayFirst: [2, 1, 0],
  monthFirst: [2, 0, 1],
  yearFirst: [0, 1, 2],
};

const MAX_CELL_LENGTH = 60;
const FIRST_TWENTIETH_CENTURY_YEAR = '70';
/** The serial number that spreadsheets give to 1970-01-01. */
const EPOCH_SERIAL = 25_569;

/** Captures the hour, the minute, "a" or "p", and the zone. */
const TIME_PATTERN =
  /t?(\d\d?):([0-5]\d)(?::\d\d(?:[.,]\d+)?)?\s*(?:([ap])\.?\s?m\b)?\s*((?:z|utc|gmt)?(?:[+-]\d\d?(?::?\d\d)?)?)/;
const UTC_ZONE_PATTERN = /^(?=.)(z|utc|gmt)?([+-][0:]+)?$/;
const NUMERIC_DATE_PATTERN =
  /^[^\d:#]*(\d{4}|\d\d?)[-/. 年년]{1,2}(\d\d?)[-/. 月월]{1,2}(\d{4}|\d\d?)(?![\d;])/;
const COMPACT_DATE_PATTERN = /^((?:19|20)\d\d)(\d\d)(\d\d)(?:t?\d{6})?$/;
const SERIAL_PATTERN = /^[2-6]\d{4}([.,]\d+)?$/;
const UNIX_TIME_PATTERN = /^(1\d{9})(\d{3}|\.\d+)?$/;

function padNumber(value: number | string): string {
  return String(value).padStart(2, '0');
}

/** Rewrites a Unix time or a spreadsheet's serial number in ISO 8601. Other text is unchanged. */
function expandDateNumber(text: string): string {
  const unixSeconds = UNIX_TIME_PATTERN.exec(text)?.[1];
  if (unixSeconds !== undefined) {
    return new Date(Number(unixSeconds) * 1000).toISOString();
  }
  if (!SERIAL_PATTERN.test(text)) {
    return text;
  }
  const dayCount = Number(text.replace(',', '.')) - EPOCH_SERIAL;
  const seconds = Math.round((dayCount * MS_PER_DAY) / 1000);
  const isoText = new Date(seconds * 1000).toISOString();
  return isoText.slice(0, Number.isInteger(dayCount) ? 10 : 16);
}

function splitDay(text: string): Pick<DateParts, 'numbers' | 'order'> | null {
  const numeric = NUMERIC_DATE_PATTERN.exec(text) ?? COMPACT_DATE_PATTERN.exec(text);
  if (numeric !== null) {
    return { numbers: numeric.slice(1, 4), order: numeric[1]?.length === 4 ? 'yearFirst' : null };
  }
  // The last month name counts, because "mar" also abbreviates Tuesday in French and Spanish.
  const month = text
    .split(/[-\s\d.,/']+/)
    .flatMap(word => MONTHS_BY_NAME.get(word) ?? [])
    .pop();
  const [first, last] = text.match(/\d+/g) ?? [];
  if (month === undefined || first === undefined || last === undefined) {
    return null;
  }
  return {
    numbers: [first, String(month), last],
    order: first.length === 4 ? 'yearFirst' : 'dayFirst',
  };
}

/** Returns null when `cell` does not hold a day, a month and a year. */
export function splitDateCell(cell: string): DateParts | null {
  if (cell.length > MAX_CELL_LENGTH) {
    return null;
  }
  const text = expandDateNumber(cell.trim()).toLowerCase();
  const [timeText = '', hourText, minute, meridiem, zone = ''] = TIME_PATTERN.exec(text) ?? [];
  const hour = meridiem ? (Number(hourText) % 12) + (meridiem === 'p' ? 12 : 0) : Number(hourText);
  const day = splitDay(text.replace(timeText, ' ').trim());
  if (day === null || hour > 23) {
    return null;
  }
  const time = hourText === undefined ? null : `${padNumber(hour)}:${minute}`;
  return { numbers: day.numbers, order: day.order, time, isUtc: UTC_ZONE_PATTERN.test(zone) };
}

export function isDateCell(cell: string): boolean {
  return splitDateCell(cell) !== null;
}

/** Returns null when `numbers`, read in `order`, name no real day. */
export function assembleDate(numbers: readonly string[], order: DateOrder): IsoDate | null {
  const [year = '', month = '', day = ''] = NUMBER_INDEXES[order].map(index => numbers[index]);
  const century = year >= FIRST_TWENTIETH_CENTURY_YEAR ? '19' : '20';
  const date = `${year.length === 2 ? century : ''}${year}-${padNumber(month)}-${padNumber(day)}`;
  return isIsoDate(date) ? date : null;
}

function convertFromUtc(date: IsoDate, time: IsoTime): WallClock {
  const instant = new Date(`${date}T${time}:00Z`);
  return {
    date: `${instant.getFullYear()}-${padNumber(instant.getMonth() + 1)}-${padNumber(instant.getDate())}`,
    time: `${padNumber(instant.getHours())}:${padNumber(instant.getMinutes())}`,
  };
}

/**
 * Returns the day and time written in `cell`, or null. `fileOrder` applies when the spelling does
 * not settle the order. A UTC time says nothing of where the user was, so it becomes device time.
 */
export function parseDateCell(cell: string, fileOrder: DateOrder): WallClock | null {
  const parts = splitDateCell(cell);
  const date = parts && assembleDate(parts.numbers, parts.order ?? fileOrder);
  if (!date) {
    return null;
  }
  const { time, isUtc } = parts;
  return isUtc && time !== null ? convertFromUtc(date, time) : { date, time };
}
