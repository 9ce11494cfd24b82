import { extent } from 'd3-array';
import { scaleLinear, type ScaleLinear } from 'd3-scale';

/** Both bounds are inclusive. */
export type Domain = readonly [min: number, max: number];

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** The edges of a chart's drawing area in pixels, and the scales from values to pixels. */
export interface Plot extends Insets {
  x: ScaleLinear<number, number>;
  y: ScaleLinear<number, number>;
}

export interface PlotOptions {
  width: number;
  height: number;
  insets: Insets;
  xDomain: Domain;
  yDomain: Domain;
}

export function createPlot({ width, height, insets, xDomain, yDomain }: PlotOptions): Plot {
  const { top, left } = insets;
  const right = width - insets.right;
  const bottom = height - insets.bottom;
  const x = scaleLinear(xDomain, [left, right]);
  const y = scaleLinear(yDomain, [bottom, top]);
  return { top, right, bottom, left, x, y };
}

/** Returns the extent of `values`, widened about its centre to at least `minSpan`. */
export function computeDomain(values: readonly number[], minSpan = 0): Domain {
  const [min = 0, max = 0] = extent(values);
  const padding = Math.max(0, minSpan - (max - min)) / 2;
  return [min - padding, max + padding];
}
