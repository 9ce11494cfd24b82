/** Stands in place of a number that is not known. */
export const MISSING_VALUE = '–';

const MINUS_SIGN = '−';
/** Absorbs binary floating-point error, so that 82.35 rounds to 82.4 and not to 82.3. */
const ROUNDING_EPSILON = 1e-7;

const countFormat = new Intl.NumberFormat('en-US');

/** Rounds half away from zero. */
export function roundTo(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  return (Math.sign(value) * Math.round(Math.abs(value) * scale + ROUNDING_EPSILON)) / scale;
}

/** Formats with a true minus sign. A value that rounds to zero has no sign. */
export function formatDecimal(value: number, decimalCount = 1): string {
  const rounded = roundTo(value, decimalCount);
  return (rounded < 0 ? MINUS_SIGN : '') + Math.abs(rounded).toFixed(decimalCount);
}

/** Formats a difference: `+0.3`, `−3.3` or `0.0`. */
export function formatSigned(value: number, decimalCount = 1): string {
  return (roundTo(value, decimalCount) > 0 ? '+' : '') + formatDecimal(value, decimalCount);
}

/** Formats a single reading with one decimal, or two when the second is not zero. */
export function formatReading(value: number): string {
  return formatDecimal(value, 2).replace(/0$/, '');
}

/** Formats a whole number with thousands separators: `1,412`. */
export function formatInteger(value: number): string {
  return countFormat.format(Math.round(value));
}

/** Formats a count with its noun: `1 meal`, `1,412 meals`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}
