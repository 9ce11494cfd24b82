/** Builds what the recomposition and body charts draw, and the parts that all charts share. */
import { max } from 'd3-array';
import type { Domain } from '../../components/charts/plot';
import {
  buildRecompositionModel,
  buildValueLine,
  computeLineDomain,
} from '../../components/charts/seriesLines';
import { buildValueTicks, roundDomain } from '../../components/charts/ticks';
import type {
  ChartBand,
  ChartBar,
  ChartBars,
  TimeChartModel,
} from '../../components/charts/timeChartModel';
import { PHASE_KIND_LABELS } from '../../domain/labels';
import { SERIES_LABELS, type Recomposition, type Series } from '../../domain/series';
import { getPhaseRange, PERIOD_DAY_COUNTS } from '../../domain/seriesRanges';
import { describeSeries } from '../../domain/seriesText';
import { averageFigure } from '../../domain/weekGroups';
import type { HealthMetric } from '../../state/trendsStore';
import { colors, phaseColors } from '../../theme';
import { countDaysBetween, toDayNumber, type DateRange } from '../../utils/dates';
import { formatSigned } from '../../utils/formatNumber';
import type { TrendsData } from './loadTrends';
import type { ChartedFigure } from './weeklyReadout';

const RECOMPOSITION_TICK_COUNT = 5;
const BODY_TICK_COUNT = 3;
/** In kg, cm or points. It keeps the labels of large values free of decimals. */
const MIN_BODY_SPAN = 3;
/** The height of the tallest health bar, as a fraction of the plot. */
const HEALTH_BAR_FRACTION = 0.35;

function toDays({ from, to }: DateRange): Domain {
  return [toDayNumber(from), toDayNumber(to)];
}

function shouldDrawReadings({ range }: TrendsData): boolean {
  return countDaysBetween(range.from, range.to) < PERIOD_DAY_COUNTS['26w'];
}

export function buildTimeline({
  range,
  phaseSpans,
  today,
}: TrendsData): Pick<TimeChartModel, 'days' | 'bands'> {
  const days = toDays(range);
  const bands = phaseSpans.map((span): ChartBand => ({
    days: toDays(getPhaseRange(span, today)),
    label: PHASE_KIND_LABELS[span.phase.kind],
    color: phaseColors[span.phase.kind],
  }));
  return { days, bands: bands.filter(band => band.days[0] <= days[1] && band.days[1] >= days[0]) };
}

export function buildBars(data: TrendsData, figure: ChartedFigure): ChartBar[] {
  return data.weekGroups.map(({ days, weeks }) => ({ days, value: averageFigure(weeks, figure) }));
}

export function hasFigure(data: TrendsData, figure: ChartedFigure): boolean {
  return data.weeks.some(week => week[figure] !== null);
}

function buildHealthBars(data: TrendsData, metric: HealthMetric): ChartBars | undefined {
  if (!hasFigure(data, metric)) {
    return undefined;
  }
  const bars = buildBars(data, metric);
  const maxValue = (max(bars, bar => bar.value) || 1) / HEALTH_BAR_FRACTION;
  return { color: colors.seriesHealth, bars, maxValue };
}

export function buildRecompositionChart(
  recomposition: Recomposition,
  data: TrendsData,
  healthMetric: HealthMetric,
): TimeChartModel {
  const { waist, weight } = recomposition;
  const model = buildRecompositionModel(recomposition, shouldDrawReadings(data));
  const values = roundDomain(model.values, waist.unit, RECOMPOSITION_TICK_COUNT);
  const leftTicks = buildValueTicks(values, waist.unit, RECOMPOSITION_TICK_COUNT, formatSigned);
  const rightTicks = buildValueTicks(values, weight.unit, RECOMPOSITION_TICK_COUNT, formatSigned);
  return {
    ...model,
    ...buildTimeline(data),
    values,
    bars: buildHealthBars(data, healthMetric),
    axes: {
      left: { ticks: leftTicks, color: colors.seriesWaist },
      right: { ticks: rightTicks, color: colors.seriesWeight },
      hasTimeLabels: true,
      hasBandLabels: true,
    },
  };
}

export function buildBodyChart(
  series: Series,
  data: TrendsData,
  healthMetric: HealthMetric,
): TimeChartModel {
  const lines = [buildValueLine(series, shouldDrawReadings(data))];
  const extent = computeLineDomain(lines, 'value', MIN_BODY_SPAN);
  const values = roundDomain(extent, series.unit, BODY_TICK_COUNT);
  return {
    ...buildTimeline(data),
    summary: `${SERIES_LABELS[series.measure]} chart. ${describeSeries(series)}`,
    values,
    lines,
    fill: 'under',
    bars: buildHealthBars(data, healthMetric),
    axes: {
      left: { ticks: buildValueTicks(values, series.unit, BODY_TICK_COUNT) },
      hasTimeLabels: true,
      hasBandLabels: true,
    },
  };
}
