/** The header text and spoken summaries of the weekly bars. */
import { findBar } from '../../components/charts/timeChartModel';
import { averageFigure, getGroupSize } from '../../domain/weekGroups';
import { fromDayNumber, getWeekStart, toDayNumber } from '../../utils/dates';
import { formatDateRange, formatRecentDate } from '../../utils/formatDate';
import { formatDecimal, formatInteger } from '../../utils/formatNumber';
import type { TrendsData } from './loadTrends';

const NO_DATA_MESSAGE = 'No data';

export const MISSING_BAR_NOTE = '× means no data, not zero.';

/** Formats each weekly figure that has a chart. A merged workout count can have a decimal. */
export const FIGURE_FORMATS = {
  adherencePct: (value: number): string => `${formatInteger(value)}%`,
  workoutCount: (value: number): string => formatDecimal(value, Number.isInteger(value) ? 0 : 1),
  moodAvg: (value: number): string => formatDecimal(value),
  exerciseMin: (value: number): string => `${formatInteger(value)} min`,
  activeEnergy: (value: number): string => `${formatInteger(value)} kcal`,
};

export type ChartedFigure = keyof typeof FIGURE_FORMATS;

/** Returns "This week", "Week of 14 Dec" or the dates of merged weeks, for the selected bar. */
export function describeBarDates(
  { weekGroups, today }: TrendsData,
  cursorDay: number | null,
): string {
  const group = findBar(weekGroups, cursorDay);
  if (group === undefined) {
    return '';
  }
  const from = fromDayNumber(group.days[0]);
  if (group.weeks.length > 1) {
    const to = fromDayNumber(Math.min(group.days[1], toDayNumber(today)));
    return formatDateRange({ from, to }, today);
  }
  return from === getWeekStart(today) ? 'This week' : `Week of ${formatRecentDate(from, today)}`;
}

/** Formats `figure` for the bar at the cursor, or for the last bar. */
export function formatBarValue(
  data: TrendsData,
  figure: ChartedFigure,
  cursorDay: number | null,
): string {
  const value = averageFigure(findBar(data.weekGroups, cursorDay)?.weeks ?? [], figure);
  return value === null ? NO_DATA_MESSAGE : FIGURE_FORMATS[figure](value);
}

/** Returns "285 min this week" for the bar at the cursor, or for the last bar. */
export function describeHealthValue(
  data: TrendsData,
  metric: ChartedFigure,
  cursorDay: number | null,
): string {
  const valueText = formatBarValue(data, metric, cursorDay);
  const weeks = findBar(data.weekGroups, cursorDay)?.weeks ?? [];
  if (weeks.length > 1) {
    return valueText === NO_DATA_MESSAGE ? valueText : `${valueText} a week`;
  }
  const isCurrentWeek = weeks[0]?.weekStart === getWeekStart(data.today);
  return `${valueText} ${isCurrentWeek ? 'this' : 'that'} week`;
}

/** Returns what a merged bar covers, or null when each bar is one week. */
export function describeMerging({ weeks }: TrendsData): string | null {
  const size = getGroupSize(weeks.length);
  return size === 1 ? null : `Each bar is the weekly average of ${size} weeks.`;
}

/** Returns "Weekly average 78%, with data in 11 of 12 weeks." */
export function summarizeFigure({ weeks }: TrendsData, figure: ChartedFigure): string {
  const average = averageFigure(weeks, figure);
  if (average === null) {
    return `${NO_DATA_MESSAGE}.`;
  }
  const knownCount = weeks.filter(week => week[figure] !== null).length;
  const averageText = FIGURE_FORMATS[figure](average);
  return `Weekly average ${averageText}, with data in ${knownCount} of ${weeks.length} weeks.`;
}
