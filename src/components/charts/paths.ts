/** Builds the SVG path data of charts. */
import { scaleLinear } from 'd3-scale';
import { area } from 'd3-shape';
import type { DailyValue } from '../../domain/dailyValues';
import { isLineDrawable } from '../../domain/series';
import type { Plot } from './plot';
import type { ChartPoint } from './timeChartModel';

const DECIMAL_COUNT = 1;
/** In pixels. A line has at most one point per column. */
const COLUMN_WIDTH = 1.25;

export interface Pixel {
  x: number;
  y: number;
}

export interface LinePixel extends Pixel {
  isDashed: boolean;
}

function formatPixel({ x, y }: Pixel): string {
  return `${x.toFixed(DECIMAL_COUNT)},${y.toFixed(DECIMAL_COUNT)}`;
}

/**
 * Converts `points` to pixels, keeping one per column: the first point, then the last of each later
 * column. A segment is dashed when any segment that it replaces is.
 */
export function projectLine(points: readonly ChartPoint[], plot: Plot): LinePixel[] {
  const firstDay = points[0]?.dayNumber ?? 0;
  const columnsPerDay = (plot.x(1) - plot.x(0)) / COLUMN_WIDTH;
  const getColumn = (point: DailyValue): number =>
    Math.ceil((point.dayNumber - firstDay) * columnsPerDay);
  const pixels: LinePixel[] = [];
  let isDashed = false;
  points.forEach((point, index) => {
    const nextPoint = points[index + 1];
    isDashed ||= point.isDashed;
    if (nextPoint === undefined || getColumn(nextPoint) > getColumn(point)) {
      pixels.push({ x: plot.x(point.dayNumber), y: plot.y(point.value), isDashed });
      isDashed = false;
    }
  });
  return pixels;
}

/** Returns one path of all the dashed segments of a line, or of all its solid ones. */
export function buildLinePath(pixels: readonly LinePixel[], style: 'solid' | 'dashed'): string {
  const isDrawn = (index: number): boolean =>
    index > 0 && pixels[index]?.isDashed === (style === 'dashed');
  return pixels
    .map((pixel, index) => {
      if (isDrawn(index)) {
        return `L${formatPixel(pixel)}`;
      }
      return isDrawn(index + 1) ? `M${formatPixel(pixel)}` : '';
    })
    .join('');
}

export function buildAreaUnderPath(pixels: readonly Pixel[], plot: Plot): string {
  const generatePath = area<Pixel>(
    pixel => pixel.x,
    plot.bottom,
    pixel => pixel.y,
  );
  return generatePath(pixels) ?? '';
}

function createInterpolator(pixels: readonly Pixel[]): (x: number) => number {
  return scaleLinear(
    pixels.map(pixel => pixel.x),
    pixels.map(pixel => pixel.y),
  );
}

/** Returns the area between two lines, over the columns that both cover. */
export function buildAreaBetweenPath(first: readonly Pixel[], second: readonly Pixel[]): string {
  if (!isLineDrawable(first) || !isLineDrawable(second)) {
    return '';
  }
  const left = Math.max(first[0]?.x ?? 0, second[0]?.x ?? 0);
  const right = Math.min(first.at(-1)?.x ?? 0, second.at(-1)?.x ?? 0);
  const columns = [...new Set([...first, ...second].map(pixel => pixel.x))]
    .filter(x => x >= left && x <= right)
    .sort((a, b) => a - b);
  return area<number>(x => x, createInterpolator(first), createInterpolator(second))(columns) ?? '';
}

/** Returns one very short segment per pixel. A round line cap turns each into a dot. */
export function buildPixelDotsPath(pixels: readonly Pixel[]): string {
  return pixels.map(pixel => `M${formatPixel(pixel)}h.1`).join('');
}

export function buildDotsPath(values: readonly DailyValue[], plot: Plot): string {
  return buildPixelDotsPath(
    values.map(({ dayNumber, value }) => ({ x: plot.x(dayNumber), y: plot.y(value) })),
  );
}
