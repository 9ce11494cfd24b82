/** The text of the headers on Trends. */
import { findBar } from '../../components/charts/barLayout';
import { PHASE_KIND_LABELS } from '../../domain/labels';
import type { PhaseSpan } from '../../domain/phases';
import { findNearestPoint, type Series } from '../../domain/series';
import { getPhaseRange } from '../../domain/seriesRanges';
import {
  formatAverage,
  formatChange,
  getChangeUnit,
  NEED_MORE_DATA_MESSAGE,
} from '../../domain/seriesText';
import { averageFigure, getGroupSize, type WeekGroup } from '../../domain/weekGroups';
import {
  countDaysBetween,
  DAYS_PER_WEEK,
  fromDayNumber,
  getWeekStart,
  type DateRange,
  type IsoDate,
} from '../../utils/dates';
import { formatDate } from '../../utils/formatDate';
import { formatCount, formatDecimal, formatInteger } from '../../utils/formatNumber';
import type { TrendsData } from './loadTrends';

const NO_DATA_MESSAGE = 'No data';
const DAYS_PER_YEAR = 365;

/** Formats each weekly figure that has a chart. A merged workout count can have a decimal. */
export const FIGURE_FORMATS = {
  adherencePct: (value: number): string => `${formatInteger(value)}%`,
  workoutCount: (value: number): string => formatDecimal(value, Number.isInteger(value) ? 0 : 1),
  moodAvg: (value: number): string => formatDecimal(value),
  exerciseMin: (value: number): string => `${formatInteger(value)} min`,
  activeEnergy: (value: number): string => `${formatInteger(value)} kcal`,
};

export type ChartedFigure = keyof typeof FIGURE_FORMATS;

function isRecent(date: IsoDate, referenceDate: IsoDate): boolean {
  return Math.abs(countDaysBetween(date, referenceDate)) < DAYS_PER_YEAR;
}

/** Omits the years of a range that is within the past year: "19 Oct – 10 Jan". */
export function formatRange({ from, to }: DateRange, today: IsoDate): string {
  const hasYear = !isRecent(from, today);
  const isOneYear = from.slice(0, 4) === to.slice(0, 4);
  const fromText = formatDate(from, hasYear && !isOneYear ? 'dayMonthYear' : 'dayMonth');
  const toText = formatDate(to, hasYear ? 'dayMonthYear' : 'dayMonth');
  return from === to ? toText : `${fromText} – ${toText}`;
}

/** Omits the year of a day that is within a year of `referenceDate`. */
function formatDay(date: IsoDate, referenceDate: IsoDate): string {
  return formatRange({ from: date, to: date }, referenceDate);
}

/** Returns the caption of a line chart: the cursor's date, or else what the line is. */
export function describeCursor(
  seriesList: readonly Series[],
  cursorDay: number | null,
  today: IsoDate,
): string {
  if (cursorDay === null) {
    const hasAverage = seriesList.some(series => series.points.some(point => point.isAverage));
    return hasAverage ? '7-day average' : 'Readings';
  }
  const date = fromDayNumber(cursorDay);
  return formatDate(date, isRecent(date, today) ? 'weekday' : 'dayMonthYear');
}

/** Returns a title such as "Cut · 9 weeks", and the dates of the phase. */
export function describePhaseSpan(
  span: PhaseSpan,
  today: IsoDate,
): { title: string; dates: string } {
  const range = getPhaseRange(span, today);
  const dayCount = countDaysBetween(range.from, range.to) + 1;
  const length =
    dayCount < 2 * DAYS_PER_WEEK
      ? formatCount(dayCount, 'day')
      : formatCount(Math.round(dayCount / DAYS_PER_WEEK), 'week');
  return {
    title: `${PHASE_KIND_LABELS[span.phase.kind]} · ${length}`,
    dates:
      span.endDate === null ? `Since ${formatDay(range.from, today)}` : formatRange(range, today),
  };
}

export interface SeriesReadout {
  /** The line's value, without its unit. */
  value: string;
  /** The change from the line's first point, without its unit. */
  change: string | null;
  /** The date of the value, when that is not the day that was asked for. */
  date: string | null;
}

/** Reads `series` at the cursor, or at the end of the range. Returns null when it has no point. */
export function readSeries(
  { points, unit, change }: Series,
  { range }: TrendsData,
  cursorDay: number | null,
): SeriesReadout | null {
  const [firstPoint] = points;
  const point = findNearestPoint(points, cursorDay);
  if (firstPoint === undefined || point === undefined) {
    return null;
  }
  const requestedDate = cursorDay === null ? range.to : fromDayNumber(cursorDay);
  const date = fromDayNumber(point.dayNumber);
  return {
    value: formatAverage(point.value, unit),
    change: change === null ? null : formatChange(point.value - firstPoint.value, unit),
    date: date === requestedDate ? null : formatDay(date, requestedDate),
  };
}

/** Returns "−1.7 points since 19 Oct", or null when the series has no change. */
export function describeChange(
  { points, unit }: Series,
  readout: SeriesReadout | null,
  today: IsoDate,
): string | null {
  const [firstPoint] = points;
  if (firstPoint === undefined || !readout?.change) {
    return null;
  }
  const firstDate = formatDay(fromDayNumber(firstPoint.dayNumber), today);
  return `${readout.change} ${getChangeUnit(unit)} since ${firstDate}`;
}

/** Returns "−0.28 cm/week", or null when the series has no rate. */
export function describeRate({ weeklyRate, unit }: Series): string | null {
  return weeklyRate === null
    ? null
    : `${formatChange(weeklyRate, unit, 2)} ${getChangeUnit(unit)}/week`;
}

/** Returns "This week", "Week of 14 Dec", or the dates of several merged weeks. */
export function describeGroup({ days, weeks }: WeekGroup, today: IsoDate): string {
  const from = fromDayNumber(days[0]);
  if (weeks.length > 1) {
    return formatRange({ from, to: fromDayNumber(days[1]) }, today);
  }
  return from === getWeekStart(today) ? 'This week' : `Week of ${formatDay(from, today)}`;
}

/** Returns what a merged bar covers, or null when each bar is one week. */
export function describeMerging({ weeks }: TrendsData): string | null {
  const size = getGroupSize(weeks.length);
  return size === 1 ? null : `Each bar is the weekly average of ${size} weeks.`;
}

/** Formats `figure` for the bar at the cursor, or for the last bar. */
export function readFigure(
  data: TrendsData,
  figure: ChartedFigure,
  cursorDay: number | null,
): string {
  const value = averageFigure(findBar(data.weekGroups, cursorDay)?.weeks ?? [], figure);
  return value === null ? NO_DATA_MESSAGE : FIGURE_FORMATS[figure](value);
}

/** Returns "285 min this week" for the bar at the cursor, or for the last bar. */
export function describeHealthValue(
  data: TrendsData,
  metric: ChartedFigure,
  cursorDay: number | null,
): string {
  const valueText = readFigure(data, metric, cursorDay);
  const { weeks = [] } = findBar(data.weekGroups, cursorDay) ?? {};
  if (weeks.length > 1) {
    return valueText === NO_DATA_MESSAGE ? valueText : `${valueText} a week`;
  }
  const isCurrentWeek = weeks[0]?.weekStart === getWeekStart(data.today);
  return `${valueText} ${isCurrentWeek ? 'this' : 'that'} week`;
}

/** Returns the spoken summary of a weekly chart. */
export function describeFigure(data: TrendsData, figure: ChartedFigure, label: string): string {
  const average = averageFigure(data.weeks, figure);
  if (average === null) {
    return `${label} chart. ${NEED_MORE_DATA_MESSAGE}.`;
  }
  const knownCount = data.weeks.filter(week => week[figure] !== null).length;
  return (
    `${label} chart. Weekly average ${FIGURE_FORMATS[figure](average)}, ` +
    `with data in ${knownCount} of ${data.weeks.length} weeks.`
  );
}
