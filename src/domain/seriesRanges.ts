/** The ranges that Trends can show, and the steps between them. */
import { addDays, getRangeEndingOn, type DateRange, type IsoDate } from '../utils/dates';

export const PERIOD_DAY_COUNTS = { '4w': 28, '12w': 84, '26w': 182 } as const;
export type Period = keyof typeof PERIOD_DAY_COUNTS;

/** A selection holds no date, so its range follows the current day. */
export type RangeSelection =
  | { kind: 'period'; period: Period; stepCount: number }
  | { kind: 'all' }
  | { kind: 'phase'; phaseId: string };

export const DEFAULT_SELECTION: RangeSelection = { kind: 'period', period: '12w', stepCount: 0 };

/** Returns the days of `period` that end `stepCount` periods before `today`. */
export function getPeriodRange(period: Period, today: IsoDate, stepCount = 0): DateRange {
  const dayCount = PERIOD_DAY_COUNTS[period];
  return getRangeEndingOn(addDays(today, -stepCount * dayCount), dayCount);
}
