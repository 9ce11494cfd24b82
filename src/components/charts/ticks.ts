import { max, min, nice, pairs, ticks } from 'd3-array';
import { scaleUtc } from 'd3-scale';
import { DAYS_PER_YEAR, fromDayNumber, getWeekStartDayNumber, MS_PER_DAY } from '../../utils/dates';
import { formatDate } from '../../utils/formatDate';
import { formatDecimal } from '../../utils/formatNumber';
import { convertFromMetric, convertToMetric, type Unit } from '../../utils/units';
import type { Domain } from './plot';

const TIME_TICK_COUNT = 4;
/** An upper estimate for the axis font. SVG text cannot be measured before it is drawn. */
const CHARACTER_WIDTH = 6.5;
const MIN_LABEL_GAP = 6;
const MAX_DECIMAL_COUNT = 2;

export interface Tick {
  value: number;
  label: string;
}

export function estimateLabelWidth(label: string): number {
  return label.length * CHARACTER_WIDTH;
}

/** Widens `metricDomain` to values that are round in `unit`. */
export function roundDomain(metricDomain: Domain, unit: Unit, tickCount: number): Domain {
  const [start, end] = nice(...convertDomain(metricDomain, unit), tickCount);
  return [convertToMetric(start, unit), convertToMetric(end, unit)];
}

function convertDomain([start, end]: Domain, unit: Unit): Domain {
  // Rounding removes the error of a round trip, which would drop the tick on a bound.
  const convert = (value: number): number => Number(convertFromMetric(value, unit).toFixed(9));
  return [convert(start), convert(end)];
}

/** Returns about `tickCount` ticks that are round in `unit`. Their `value` stays metric. */
export function buildValueTicks(
  metricDomain: Domain,
  unit: Unit,
  tickCount: number,
  format: (value: number, decimalCount: number) => string = formatDecimal,
): Tick[] {
  const values = ticks(...convertDomain(metricDomain, unit), tickCount);
  const decimalCount = max(values, value => String(value).split('.')[1]?.length) ?? 0;
  return values.map(value => ({
    value: convertToMetric(value, unit),
    label: value === 0 ? '0' : format(value, Math.min(decimalCount, MAX_DECIMAL_COUNT)),
  }));
}

/** Returns ticks on days, Mondays, months or years. `days` and each `value` are day numbers. */
export function buildTimeTicks([firstDay, lastDay]: Domain): Tick[] {
  const dayNumbers = scaleUtc([firstDay * MS_PER_DAY, lastDay * MS_PER_DAY], [0, 1])
    .ticks(Math.max(1, Math.min(TIME_TICK_COUNT, lastDay - firstDay)))
    .map(date => date.getTime() / MS_PER_DAY);
  const dates = dayNumbers.map(fromDayNumber);
  const isMonthly = dates.length > 1 && dates.every(date => date.endsWith('-01'));
  if (isMonthly) {
    const hasYears = lastDay - firstDay > DAYS_PER_YEAR;
    return dayNumbers.map(value => {
      const date = fromDayNumber(value);
      const isYearStart = hasYears && date.endsWith('-01-01');
      return { value, label: isYearStart ? date.slice(0, 4) : formatDate(date, 'month') };
    });
  }
  // d3 puts weekly ticks on Sundays, and the app's weeks start on the day after.
  const isWeekly = dayNumbers.every(day => getWeekStartDayNumber(day + 1) === day + 1);
  return dayNumbers
    .map(day => (isWeekly && dayNumbers.length > 1 ? day + 1 : day))
    .filter(day => day <= lastDay)
    .map(value => ({ value, label: formatDate(fromDayNumber(value), 'dayMonth') }));
}

/** Keeps evenly spaced ticks whose centred labels neither overlap nor leave `chartWidth`. */
export function selectFittingTicks(
  candidates: readonly Tick[],
  getX: (value: number) => number,
  chartWidth: number,
): Tick[] {
  const labelWidth = max(candidates, tick => estimateLabelWidth(tick.label)) ?? 0;
  const visibleTicks = candidates.filter(
    ({ value }) => getX(value) >= labelWidth / 2 && getX(value) <= chartWidth - labelWidth / 2,
  );
  const spacing = min(pairs(visibleTicks, (left, right) => getX(right.value) - getX(left.value)));
  const stride = spacing === undefined ? 1 : Math.ceil((labelWidth + MIN_LABEL_GAP) / spacing);
  return visibleTicks.filter((_, index) => index % stride === 0);
}
