import { min } from 'd3-array';
import type { Point } from '../../domain/insights/statistics';
import type { Pixel } from './paths';
import type { Domain, Plot } from './plot';
import type { Tick } from './ticks';

/** A tap this many pixels from the nearest point, or fewer, selects it. */
const MAX_TAP_DISTANCE = 28;

export interface ScatterModel {
  color: string;
  points: readonly Point[];
  /** The ends of the fitted line. */
  line: readonly [Point, Point];
  xDomain: Domain;
  yDomain: Domain;
}

export interface ScatterAxes {
  xTitle: string;
  yTitle: string;
  xTicks: readonly Tick[];
  yTicks: readonly Tick[];
}

export function projectPoint({ x, y }: Point, plot: Plot): Pixel {
  return { x: plot.x(x), y: plot.y(y) };
}

/**
 * Returns the index of the point nearest to `tap`, or null when none is within reach. Of points that
 * coincide, it returns the first after `selectedIndex`, so that repeated taps visit each.
 */
export function findTappedIndex(
  pixels: readonly Pixel[],
  tap: Pixel,
  selectedIndex: number | null,
): number | null {
  const distances = pixels.map(({ x, y }) => Math.round(Math.hypot(x - tap.x, y - tap.y)));
  const minDistance = min(distances) ?? Infinity;
  if (minDistance > MAX_TAP_DISTANCE) {
    return null;
  }
  const nextIndex = distances.indexOf(minDistance, (selectedIndex ?? -1) + 1);
  return nextIndex === -1 ? distances.indexOf(minDistance) : nextIndex;
}
