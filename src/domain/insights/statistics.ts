import { extent, range, sum } from 'd3-array';

/** Values that differ by less than this are equal: the difference is floating-point error. */
export const TOLERANCE = 1e-9;

const MAX_AUTOCORRELATION_LAG = 13;
/** The variance of Fisher's z is 1 / (n − 3). */
const FISHER_LOST_DEGREES = 3;

export interface Point {
  x: number;
  y: number;
}

export interface Fit {
  meanX: number;
  meanY: number;
  /** Pearson's r. It is NaN or meaningless when either coordinate is constant. */
  r: number;
  /** The least-squares slope of y on x. */
  slope: number;
}

export function isConstant(values: readonly number[]): boolean {
  const [min = 0, max = 0] = extent(values);
  return max - min < TOLERANCE;
}

/** Each pass is one plain loop over all of its sums, because Hermes has no JIT to fuse them. */
export function fitPoints(points: readonly Point[]): Fit {
  let sumX = 0;
  let sumY = 0;
  for (const { x, y } of points) {
    sumX += x;
    sumY += y;
  }
  const meanX = sumX / points.length;
  const meanY = sumY / points.length;

  let sumXX = 0;
  let sumXY = 0;
  let sumYY = 0;
  for (const { x, y } of points) {
    const deviationX = x - meanX;
    const deviationY = y - meanY;
    sumXX += deviationX * deviationX;
    sumXY += deviationX * deviationY;
    sumYY += deviationY * deviationY;
  }
  // Rounding can put a perfect correlation just beyond ±1.
  const r = Math.max(-1, Math.min(1, sumXY / Math.sqrt(sumXX * sumYY)));
  return { meanX, meanY, r, slope: sumXY / sumXX };
}

/** Returns Σ deviations[i] × deviations[i + lag]. */
function sumLaggedProducts(deviations: readonly number[], lag: number): number {
  let total = 0;
  for (let index = lag; index < deviations.length; index++) {
    total += (deviations[index] ?? 0) * (deviations[index - lag] ?? 0);
  }
  return total;
}

/**
 * Returns the count of independent points that `points` are worth (Bartlett's formula). Two series
 * that both drift correlate by chance more often than their length suggests.
 */
function computeEffectiveSize(points: readonly Point[], { meanX, meanY }: Fit): number {
  const deviationsX = points.map(point => point.x - meanX);
  const deviationsY = points.map(point => point.y - meanY);
  const multiplyAutocovariances = (lag: number): number =>
    sumLaggedProducts(deviationsX, lag) * sumLaggedProducts(deviationsY, lag);

  const maxLag = Math.min(Math.floor(points.length / 4), MAX_AUTOCORRELATION_LAG);
  const autocorrelationSum =
    sum(range(1, maxLag + 1), multiplyAutocovariances) / multiplyAutocovariances(0);
  return points.length / Math.max(1, 1 + 2 * autocorrelationSum);
}

/**
 * Returns Fisher's z of |r| in standard errors, for `points` in time order. When |r| = 1 it is
 * infinite, unless the points are worth 3 or fewer.
 */
export function computeZScore(points: readonly Point[], fit: Fit): number {
  const degrees = computeEffectiveSize(points, fit) - FISHER_LOST_DEGREES;
  return degrees <= 0 ? 0 : Math.atanh(Math.abs(fit.r)) * Math.sqrt(degrees);
}
