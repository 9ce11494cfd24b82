import { group, max, mean, range as createRange } from 'd3-array';
import { computeDomain } from '../../../components/charts/plot';
import {
  buildValueLine,
  computeLineDomain,
  MIN_VALUE_SPAN,
} from '../../../components/charts/seriesLines';
import type { ChartBar, TimeChartModel } from '../../../components/charts/timeChartModel';
import type { CsvCollection } from '../../../domain/csv/mapping';
import { formatMeasureReading, MEASURE_LABELS, MEASURES } from '../../../domain/measures';
import { getRecordDate, type AnyRecord, type RecordSet } from '../../../domain/records';
import { buildSeries, isLineDrawable } from '../../../domain/series';
import { colors } from '../../../theme';
import { DAYS_PER_WEEK, toDayNumber, type DateRange } from '../../../utils/dates';
import { formatCount, formatDecimal } from '../../../utils/formatNumber';
import type { UnitSettings } from '../../../utils/units';

const MAX_BAR_COUNT = 40;
/** Keeps the bars of a short file narrow. */
const MIN_BAR_SPAN_DAYS = 14;
const MAX_DOT_COUNT = 200;
const MAX_MOOD_SCORE = 5;

export interface PreviewChart {
  /** Null when a line would have only one point. */
  model: TimeChartModel | null;
  /** Values in the user's units, in which a wrong unit or column is easy to see. */
  caption: string;
}

function buildMeasureChart(
  { measurements }: RecordSet,
  range: DateRange,
  units: UnitSettings,
): PreviewChart | null {
  const measure = MEASURES.find(key => measurements.some(record => record[key] !== null));
  const series = measure && buildSeries(measurements, measure, range, units);
  if (!series) {
    return null;
  }
  const ends = series.readings.filter((_, index, all) => index === 0 || index === all.length - 1);
  const endTexts = ends.map(({ value }) => formatMeasureReading(value, series.unit));
  const caption = `${MEASURE_LABELS[measure]} ${endTexts.join(' to ')}`;
  const lines = [buildValueLine(series, series.readings.length <= MAX_DOT_COUNT)];
  const days = computeLineDomain(lines, 'dayNumber');
  const values = computeLineDomain(lines, 'value', MIN_VALUE_SPAN);
  const isDrawable = isLineDrawable(series.points);
  return { caption, model: isDrawable ? { days, values, lines, fill: 'under' } : null };
}

/** Splits `range` into periods of one day or of whole weeks, and draws a bar for each. */
function buildBars<R extends AnyRecord>(
  records: readonly R[],
  range: DateRange,
  getValue: (periodRecords: R[]) => number | undefined,
): ChartBar[] {
  const firstDay = toDayNumber(range.from);
  const dayCount = toDayNumber(range.to) - firstDay + 1;
  const weekCount = Math.ceil(dayCount / DAYS_PER_WEEK / MAX_BAR_COUNT);
  const periodDays = dayCount <= MAX_BAR_COUNT ? 1 : weekCount * DAYS_PER_WEEK;
  const periods = group(records, record =>
    Math.floor((toDayNumber(getRecordDate(record)) - firstDay) / periodDays),
  );
  return createRange(Math.ceil(dayCount / periodDays)).map(index => ({
    days: [firstDay + index * periodDays, firstDay + (index + 1) * periodDays - 1],
    value: getValue(periods.get(index) ?? []) ?? null,
  }));
}

function buildBarModel(bars: ChartBar[], color: string, maxValue: number): TimeChartModel {
  const edges = bars.flatMap(bar => [bar.days[0] - 0.5, bar.days[1] + 0.5]);
  const days = computeDomain(edges, MIN_BAR_SPAN_DAYS);
  return { days, values: [0, maxValue], lines: [], bars: { bars, color, maxValue } };
}

function buildWorkoutChart({ workouts }: RecordSet, range: DateRange): PreviewChart {
  const bars = buildBars(workouts, range, periodWorkouts => periodWorkouts.length);
  const meanMinutes = mean(workouts, workout => workout.durationMin);
  return {
    model: buildBarModel(bars, colors.seriesWorkout, max(bars, bar => bar.value) ?? 1),
    caption: meanMinutes
      ? `${formatCount(Math.round(meanMinutes), 'minute')} on average`
      : 'Durations unknown',
  };
}

function buildMoodChart({ moods }: RecordSet, range: DateRange): PreviewChart {
  const averageScores = (list: typeof moods): number | undefined => mean(list, mood => mood.score);
  return {
    model: buildBarModel(buildBars(moods, range, averageScores), colors.seriesMood, MAX_MOOD_SCORE),
    caption: `${formatDecimal(averageScores(moods) ?? 0)} of ${MAX_MOOD_SCORE} on average`,
  };
}

const CHART_BUILDERS = {
  measurements: buildMeasureChart,
  workouts: buildWorkoutChart,
  moods: buildMoodChart,
};

/** The caption stands for the chart in a screen reader. */
export function buildPreviewChart(
  collection: CsvCollection,
  records: RecordSet,
  range: DateRange,
  units: UnitSettings,
): PreviewChart | null {
  return CHART_BUILDERS[collection](records, range, units);
}
