import type { PhaseSpan } from '../../../domain/phases';
import { getPhaseRange } from '../../../domain/seriesRanges';
import { countDaysBetween, DAYS_PER_WEEK, type IsoDate } from '../../../utils/dates';
import { formatDateRange, formatRecentDate } from '../../../utils/formatDate';
import { formatCount } from '../../../utils/formatNumber';

/** Returns "6 Jul – 6 Sep · 9 weeks", or "Since 7 Sep · 5 days" for the latest phase. */
export function describePhaseSpan(span: PhaseSpan, today: IsoDate): string {
  const range = getPhaseRange(span, today);
  const dayCount = countDaysBetween(range.from, range.to) + 1;
  const duration =
    dayCount < 2 * DAYS_PER_WEEK
      ? formatCount(dayCount, 'day')
      : formatCount(Math.round(dayCount / DAYS_PER_WEEK), 'week');
  const dates =
    span.endDate === null
      ? `Since ${formatRecentDate(range.from, today)}`
      : formatDateRange(range, today);
  return `${dates} · ${duration}`;
}
