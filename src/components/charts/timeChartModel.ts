/** What a `TimeChart` draws, in day numbers and values. It holds no pixels. */
import type { DailyValue } from '../../domain/dailyValues';
import { findNearestPoint, isLineDrawable } from '../../domain/series';
import type { Domain } from './plot';
import type { Tick } from './ticks';

export interface ChartPoint extends DailyValue {
  /** Applies to the segment that ends at this point. */
  isDashed: boolean;
}

export interface ChartLine {
  color: string;
  /** In date order. */
  points: readonly ChartPoint[];
  /** Drawn as faint dots. */
  readings: readonly DailyValue[];
  /** Set when each point stands for several days: those days, in date order and without gaps. */
  periods?: readonly ChartBar[];
}

export interface ChartBar {
  days: Domain;
  /** Null means no data, which is drawn differently from 0. */
  value: number | null;
}

export interface ChartBars {
  color: string;
  /** In date order, without gaps. */
  bars: readonly ChartBar[];
  /** The value of a bar as tall as the plot. */
  maxValue: number;
}

export interface ChartBand {
  days: Domain;
  label: string;
  color: string;
}

export interface ChartAxis {
  ticks: readonly Tick[];
  color?: string;
}

export interface TimeChartModel {
  /** What a screen reader says. */
  summary?: string;
  days: Domain;
  values: Domain;
  lines: readonly ChartLine[];
  /** Shades the area under each line, or between the first two. */
  fill?: 'under' | 'between';
  /** Drawn behind the lines. */
  bars?: ChartBars;
  bands?: readonly ChartBand[];
  hasZeroLine?: boolean;
  /** Without axes, the plot fills the chart. */
  axes?: {
    left: ChartAxis;
    right?: ChartAxis;
    hasTimeLabels: boolean;
    hasBandLabels: boolean;
  };
}

/** A line chart needs a line of two points, and a bar chart one bar with a value. */
export function isDrawable({ lines, bars }: TimeChartModel): boolean {
  return lines.length > 0
    ? lines.some(line => isLineDrawable(line.points))
    : (bars?.bars.some(bar => bar.value !== null) ?? false);
}

/** Returns true when the chart draws a cross in place of a bar. */
export function hasMissingBars(model: TimeChartModel): boolean {
  return isDrawable(model) && (model.bars?.bars.some(bar => bar.value === null) ?? false);
}

/** Returns the bar that covers `dayNumber`, or the last bar when `dayNumber` is null. */
export function findBar<Bar extends { days: Domain }>(
  bars: readonly Bar[],
  dayNumber: number | null,
): Bar | undefined {
  return dayNumber === null ? bars.at(-1) : bars.find(bar => dayNumber <= bar.days[1]);
}

/** Returns the point of the period that covers `dayNumber`, or without periods the nearest one. */
export function findMarkedPoint(
  { points, periods }: ChartLine,
  dayNumber: number | null,
): ChartPoint | undefined {
  const days = periods && findBar(periods, dayNumber)?.days;
  return days
    ? points.find(point => point.dayNumber >= days[0] && point.dayNumber <= days[1])
    : findNearestPoint(points, dayNumber);
}
