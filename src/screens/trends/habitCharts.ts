/** Builds what the weekly habit charts draw. */
import { max } from 'd3-array';
import type { Domain } from '../../components/charts/plot';
import {
  isDrawable,
  type ChartBar,
  type ChartLine,
  type ChartPoint,
  type TimeChartModel,
} from '../../components/charts/timeChartModel';
import { colors } from '../../theme';
import { buildBars, buildTimeline } from './chartModels';
import type { TrendsData } from './loadTrends';
import { summarizeFigure } from './weeklyReadout';

const MIN_WORKOUT_AXIS_MAX = 4;

const HABIT_ORDER = ['adherencePct', 'workoutCount', 'moodAvg'] as const;
type Habit = (typeof HABIT_ORDER)[number];

export const HABITS: Record<Habit, { label: string; color: string; requirement: string }> = {
  adherencePct: {
    label: 'Meal adherence',
    color: colors.seriesMeal,
    requirement: 'No meals in this range.',
  },
  workoutCount: {
    label: 'Workouts',
    color: colors.seriesWorkout,
    requirement: 'No workouts in this range.',
  },
  moodAvg: {
    label: 'Mood',
    color: colors.seriesMood,
    requirement: 'A line needs a mood in two different weeks.',
  },
};

interface HabitChart {
  habit: Habit;
  model: TimeChartModel;
}

/** Puts a point in the middle of the visible days of each bar that has a value. */
function buildMoodLine(bars: readonly ChartBar[], [firstDay, lastDay]: Domain): ChartLine {
  const points = bars.flatMap(({ days, value }, index): ChartPoint[] => {
    const dayNumber = (Math.max(days[0], firstDay) + Math.min(days[1], lastDay)) / 2;
    return value === null ? [] : [{ dayNumber, value, isDashed: bars[index - 1]?.value === null }];
  });
  return { color: HABITS.moodAvg.color, points, readings: [], periods: bars };
}

function getHabitDomain(habit: Habit, bars: readonly ChartBar[]): Domain {
  switch (habit) {
    case 'adherencePct':
      return [0, 100];
    case 'workoutCount':
      return [0, Math.max(MIN_WORKOUT_AXIS_MAX, Math.ceil(max(bars, bar => bar.value) ?? 0))];
    case 'moodAvg':
      return [1, 5];
  }
}

function buildHabitChart(habit: Habit, data: TrendsData): TimeChartModel {
  const { label, color } = HABITS[habit];
  const timeline = buildTimeline(data);
  const bars = buildBars(data, habit);
  const values = getHabitDomain(habit, bars);
  const ticks = values.map(value => ({ value, label: String(value) }));
  const marks: Pick<TimeChartModel, 'lines' | 'fill' | 'bars'> =
    habit === 'moodAvg'
      ? { lines: [buildMoodLine(bars, timeline.days)], fill: 'under' }
      : { lines: [], bars: { color, bars, maxValue: values[1] } };
  return {
    ...timeline,
    ...marks,
    summary: `${label} chart. ${summarizeFigure(data, habit)}`,
    values,
    axes: { left: { ticks }, hasTimeLabels: false, hasBandLabels: false },
  };
}

/** The lowest chart that can be drawn carries the time labels for all of them. */
export function buildHabitCharts(data: TrendsData): HabitChart[] {
  const charts = HABIT_ORDER.map(habit => ({ habit, model: buildHabitChart(habit, data) }));
  const lowestAxes = charts.filter(chart => isDrawable(chart.model)).at(-1)?.model.axes;
  if (lowestAxes) {
    lowestAxes.hasTimeLabels = true;
  }
  return charts;
}
