/** Converts body series to chart lines, for the compact charts and for those of Trends. */
import type { DailyValue } from '../../domain/dailyValues';
import type { Recomposition, Series, SeriesMeasure } from '../../domain/series';
import { describeSeries } from '../../domain/seriesText';
import { colors, measureColors } from '../../theme';
import { computeDomain, type Domain } from './plot';
import type { ChartLine, TimeChartModel } from './timeChartModel';

/** In kg, cm or points. A smaller span would magnify daily noise into a trend. */
export const MIN_VALUE_SPAN = 2;

export const SERIES_COLORS: Record<SeriesMeasure, string> = {
  ...measureColors,
  leanMassKg: colors.seriesWeight,
};

export function buildValueLine(series: Series, hasReadings: boolean): ChartLine {
  return {
    color: SERIES_COLORS[series.measure],
    points: series.points,
    readings: hasReadings ? series.readings : [],
  };
}

/** Returns the line of `series` as change from its first point. */
function buildChangeLine(series: Series, hasReadings: boolean): ChartLine {
  const { color, points, readings } = buildValueLine(series, hasReadings);
  const baseline = points[0]?.value ?? 0;
  return {
    color,
    points: points.map(({ dayNumber, value, isDashed }) => ({
      dayNumber,
      value: value - baseline,
      isDashed,
    })),
    readings: readings.map(({ dayNumber, value }) => ({ dayNumber, value: value - baseline })),
  };
}

/** Returns the extent of `key` over the points and readings of `lines`. */
export function computeLineDomain(
  lines: readonly ChartLine[],
  key: keyof DailyValue,
  minSpan = 0,
): Domain {
  const values = lines.flatMap(line => [...line.points, ...line.readings]).map(item => item[key]);
  return computeDomain(values, minSpan);
}

/** Both lines are metric and share one scale, so 1 cm is as tall as 1 kg in every unit setting. */
export function buildRecompositionModel(
  { waist, weight }: Recomposition,
  hasReadings: boolean,
): TimeChartModel {
  const lines = [buildChangeLine(waist, hasReadings), buildChangeLine(weight, hasReadings)];
  return {
    summary: `Recomposition chart. ${describeSeries(waist)} ${describeSeries(weight)}`,
    days: computeLineDomain(lines, 'dayNumber'),
    values: computeLineDomain(lines, 'value', MIN_VALUE_SPAN),
    lines,
    fill: 'between',
    hasZeroLine: true,
  };
}
