import { formatDecimal, formatSigned } from '../utils/formatNumber';
import { convertFromMetric, type Unit } from '../utils/units';
import { SERIES_LABELS, type Series } from './series';

export const NEED_MORE_DATA_MESSAGE = 'Need more data';

/** A difference between two percentages is in points. */
export function getChangeUnit(unit: Unit): string {
  return unit === '%' ? 'points' : unit;
}

/** Formats an average in `unit`, without the unit's name: `82.4`. */
export function formatAverage(metricValue: number, unit: Unit): string {
  return formatDecimal(convertFromMetric(metricValue, unit));
}

/** Formats a difference in `unit`, without the unit's name: `−3.3`. */
export function formatChange(metricChange: number, unit: Unit, decimalCount = 1): string {
  return formatSigned(convertFromMetric(metricChange, unit), decimalCount);
}

/** Returns the spoken summary of a line: "Waist changed by −3.3 cm, to 84.9 cm." */
export function describeSeries({ measure, unit, points, change }: Series): string {
  const lastPoint = points.at(-1);
  if (lastPoint === undefined || change === null) {
    return `${SERIES_LABELS[measure]} needs more data.`;
  }
  const changeText = `${formatChange(change, unit)} ${getChangeUnit(unit)}`;
  const valueText = `${formatAverage(lastPoint.value, unit)} ${unit}`;
  return `${SERIES_LABELS[measure]} changed by ${changeText}, to ${valueText}.`;
}
