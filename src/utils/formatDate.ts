import { addDays, isWithinYear, type DateRange, type IsoDate } from './dates';
import type { IsoTime } from './timestamps';

const DATE_STYLES = {
  /** Jan */
  month: { month: 'short' },
  /** Jan 2027 */
  monthYear: { month: 'short', year: 'numeric' },
  /** 10 Jan */
  dayMonth: { day: 'numeric', month: 'short' },
  /** 10 Jan 2027 */
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Sun 10 Jan */
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Sun 10 Jan 2027 */
  weekdayYear: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  /** Sunday 10 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Sunday 10 January 2027 */
  longYear: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const STYLES_WITH_YEAR = {
  dayMonth: 'dayMonthYear',
  weekday: 'weekdayYear',
  long: 'longYear',
} as const;

type DateStyle = keyof typeof DATE_STYLES;
type StyleWithoutYear = keyof typeof STYLES_WITH_YEAR;

const formatters = new Map<Intl.DateTimeFormatOptions, Intl.DateTimeFormat>();
const TIME_STYLE: Intl.DateTimeFormatOptions = { timeStyle: 'short' };

/**
 * Returns a cached formatter for the device's locale. Values are parsed and formatted in the same
 * fixed zone, so the device's time zone cannot shift them.
 */
function getFormatter(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  let formatter = formatters.get(options);
  if (formatter === undefined) {
    formatter = new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' });
    formatters.set(options, formatter);
  }
  return formatter;
}

export function formatDate(date: IsoDate, style: DateStyle): string {
  return getFormatter(DATE_STYLES[style]).format(new Date(date));
}

/** Formats `date` in `style`, and adds the year when it differs from the year of `today`. */
export function formatNearbyDate(date: IsoDate, today: IsoDate, style: StyleWithoutYear): string {
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, isSameYear ? style : STYLES_WITH_YEAR[style]);
}

/** Returns "Today", "Yesterday" or the result of `formatNearbyDate`. */
export function formatRelativeDate(date: IsoDate, today: IsoDate, style: StyleWithoutYear): string {
  if (date === today) {
    return 'Today';
  }
  return date === addDays(today, -1) ? 'Yesterday' : formatNearbyDate(date, today, style);
}

/**
 * Returns "19 Oct – 6 Dec 2026", or one date when both ends are equal. Given `today`, it omits the
 * years of a range that starts within a year of it.
 */
export function formatDateRange({ from, to }: DateRange, today?: IsoDate): string {
  const isRecent = today !== undefined && isWithinYear(from, today);
  const fromText = isRecent ? formatDate(from, 'dayMonth') : formatNearbyDate(from, to, 'dayMonth');
  const toText = formatDate(to, isRecent ? 'dayMonth' : 'dayMonthYear');
  return from === to ? toText : `${fromText} – ${toText}`;
}

/** Formats one day as `formatDateRange` does. */
export function formatRecentDate(date: IsoDate, today: IsoDate): string {
  return formatDateRange({ from: date, to: date }, today);
}

export function formatTime(time: IsoTime): string {
  return getFormatter(TIME_STYLE).format(new Date(`2000-01-01T${time}:00Z`));
}
