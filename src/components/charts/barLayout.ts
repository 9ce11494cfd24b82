import type { Domain, Plot } from './plot';
import type { ChartBar } from './timeChartModel';

const MAX_WIDTH = 64;
const MAX_GAP = 8;
const GAP_FRACTION = 0.24;
/** A bar that the range cuts may pass the plot's edge by this much, so one day of it stays visible. */
const OVERHANG = 4;
/** A bar of value 0 keeps this height, which tells it from a bar without data. */
const MIN_HEIGHT = 3;
const MAX_RADIUS = 4;

export interface BarRect {
  left: number;
  top: number;
  width: number;
  height: number;
  borderRadius: number;
}

/** Returns the left and right edge of `days`, cut at `overhang` outside the plot. */
export function projectDays([firstDay, lastDay]: Domain, plot: Plot, overhang = 0): Domain {
  return [
    Math.max(plot.left - overhang, plot.x(firstDay - 0.5)),
    Math.min(plot.right + overhang, plot.x(lastDay + 0.5)),
  ];
}

/** `maxValue` is the value of a bar as tall as the plot. */
export function layOutBar({ days, value }: ChartBar, maxValue: number, plot: Plot): BarRect {
  const [left, right] = projectDays(days, plot, OVERHANG);
  const gap = Math.min(MAX_GAP, (right - left) * GAP_FRACTION);
  const width = Math.min(MAX_WIDTH, right - left - gap);
  const height = Math.max(MIN_HEIGHT, ((value ?? 0) / maxValue) * (plot.bottom - plot.top));
  return {
    left: (left + right - width) / 2,
    top: plot.bottom - height,
    width,
    height,
    borderRadius: Math.min(MAX_RADIUS, width / 3, height / 2),
  };
}

export function buildBarPath({ left, top, width, height, borderRadius: r }: BarRect): string {
  const arc = `a${r},${r} 0 0 1`;
  return (
    `M${left + r},${top}h${width - 2 * r}${arc} ${r},${r}v${height - 2 * r}${arc} ${-r},${r}` +
    `h${2 * r - width}${arc} ${-r},${-r}v${2 * r - height}${arc} ${r},${-r}Z`
  );
}

/** Returns the small cross that stands in place of a bar without data. */
export function buildNoDataPath({ left, width }: BarRect, plot: Plot): string {
  const size = Math.min(5, width);
  const x = left + (width - size) / 2;
  return `M${x},${plot.bottom - 1}l${size},${-size}m${-size},0l${size},${size}`;
}
