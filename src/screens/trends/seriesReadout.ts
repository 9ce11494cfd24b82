/** The header text of the recomposition and body charts. */
import { findNearestPoint, type Series } from '../../domain/series';
import { formatAverage, formatChange, getChangeUnit } from '../../domain/seriesText';
import { fromDayNumber, isWithinYear, type IsoDate } from '../../utils/dates';
import { formatDate, formatRecentDate } from '../../utils/formatDate';
import type { TrendsData } from './loadTrends';

export interface SeriesReadout {
  /** The line's value, without its unit. */
  value: string;
  /** The unit, followed by the value's date when that is not the requested day: "kg · 10 Dec". */
  suffix: string;
  /** The change from the line's first point, without its unit. Null with only one point. */
  change: string | null;
  /** The date of the line's first point. */
  firstDate: string;
}

/** Reads `series` at the cursor, or at the end of the range. Returns null when it has no point. */
export function getSeriesReadout(
  { points, unit, change }: Series,
  { range, today }: TrendsData,
  cursorDay: number | null,
): SeriesReadout | null {
  const [firstPoint] = points;
  const point = findNearestPoint(points, cursorDay);
  if (firstPoint === undefined || point === undefined) {
    return null;
  }
  const requestedDate = cursorDay === null ? range.to : fromDayNumber(cursorDay);
  const date = fromDayNumber(point.dayNumber);
  // A full date does not fit half of a 320 pt screen.
  const dateStyle = isWithinYear(date, requestedDate) ? 'dayMonth' : 'monthYear';
  return {
    value: formatAverage(point.value, unit),
    suffix: date === requestedDate ? unit : `${unit} · ${formatDate(date, dateStyle)}`,
    change: change === null ? null : formatChange(point.value - firstPoint.value, unit),
    firstDate: formatRecentDate(fromDayNumber(firstPoint.dayNumber), today),
  };
}

/** Returns the caption of a line chart: the cursor's date, or else what its lines are. */
export function describeLines(
  seriesList: readonly Series[],
  cursorDay: number | null,
  today: IsoDate,
): string {
  if (cursorDay === null) {
    const hasAverage = seriesList.some(series => series.points.some(point => point.isAverage));
    return hasAverage ? '7-day average' : 'Readings';
  }
  const date = fromDayNumber(cursorDay);
  return formatDate(date, isWithinYear(date, today) ? 'weekday' : 'dayMonthYear');
}

/** Returns "−0.28 cm/week", or null when the series has no rate. */
export function describeRate({ weeklyRate, unit }: Series): string | null {
  return weeklyRate === null
    ? null
    : `${formatChange(weeklyRate, unit, 2)} ${getChangeUnit(unit)}/week`;
}
