import { findLatestReading, type LatestReading } from '../../domain/latestReading';
import { SERIES_LABELS, type Series } from '../../domain/series';
import { formatAverage, getChangeUnit } from '../../domain/seriesText';
import type { IsoDate } from '../../utils/dates';
import { formatRelativeDate } from '../../utils/formatDate';
import { formatDecimal, MISSING_VALUE, roundTo } from '../../utils/formatNumber';
import { convertFromMetric, type Unit } from '../../utils/units';

export interface ChipText {
  value: string;
  /** `↓ 0.4 in 7 d`, or null without an earlier day to compare with. */
  change: string | null;
  /** Null when the reading is from today. */
  date: string | null;
  spokenLabel: string;
}

function describeComparison(
  { change, dayCount }: NonNullable<LatestReading['comparison']>,
  unit: Unit,
): { visible: string; spoken: string } {
  const rounded = roundTo(convertFromMetric(change, unit), 1);
  const size = formatDecimal(Math.abs(rounded));
  if (rounded === 0) {
    return { visible: `→ ${size} in ${dayCount} d`, spoken: `no change in ${dayCount} days` };
  }
  return {
    visible: `${rounded > 0 ? '↑' : '↓'} ${size} in ${dayCount} d`,
    spoken: `${rounded > 0 ? 'up' : 'down'} ${size} ${getChangeUnit(unit)} in ${dayCount} days`,
  };
}

export function describeChip({ measure, unit, readings }: Series, today: IsoDate): ChipText {
  const label = SERIES_LABELS[measure];
  const latest = findLatestReading(readings);
  if (latest === null) {
    return {
      value: MISSING_VALUE,
      change: null,
      date: 'Not logged',
      spokenLabel: `${label} not logged`,
    };
  }
  const value = formatAverage(latest.value, unit);
  const date = latest.date === today ? null : formatRelativeDate(latest.date, today, 'dayMonth');
  const comparison = latest.comparison && describeComparison(latest.comparison, unit);
  return {
    value,
    change: comparison?.visible ?? null,
    date,
    spokenLabel: [`${label} ${value} ${unit}`, date, comparison?.spoken].filter(Boolean).join(', '),
  };
}
