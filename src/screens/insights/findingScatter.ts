/** Turns a finding into the models that the scatter charts draw. */
import { ticks } from 'd3-array';
import { computeDomain, type Domain } from '../../components/charts/plot';
import type { ScatterAxes, ScatterModel } from '../../components/charts/scatterModel';
import { buildValueTicks } from '../../components/charts/ticks';
import type { Finding } from '../../domain/insights/findings';
import {
  FACTOR_TEXT,
  formatFactorValue,
  getMeasureLabel,
  LAG_PHRASES,
} from '../../domain/insights/findingText';
import type { Point } from '../../domain/insights/statistics';
import type { Factor } from '../../domain/insights/variables';
import { getChangeUnit } from '../../domain/seriesText';
import { colors } from '../../theme';
import { formatSigned, roundTo } from '../../utils/formatNumber';
import type { Unit } from '../../utils/units';

const TICK_COUNT = 5;
/** Keeps the outermost dots inside the plot. */
const DOMAIN_PADDING_FRACTION = 0.07;
/** In kg, cm or points. A smaller span would need ticks with three decimals. */
const MIN_DELTA_SPAN = 0.2;

export const FACTOR_COLORS: Record<Factor, string> = {
  adherencePct: colors.seriesMeal,
  workoutCount: colors.seriesWorkout,
  workoutMinutes: colors.seriesWorkout,
  moodAvg: colors.seriesMood,
  stressAvg: colors.seriesMood,
  exerciseMin: colors.textHealth,
  activeEnergy: colors.textHealth,
};

function padDomain([min, max]: Domain): Domain {
  const padding = (max - min) * DOMAIN_PADDING_FRACTION;
  return [min - padding, max + padding];
}

/** The y domain always includes zero, so that rises and falls can be told apart. */
export function buildScatterModel({ factor, pairs, line }: Finding): ScatterModel {
  const factorExtent = computeDomain(pairs.map(pair => pair.x));
  const getFittedPoint = (x: number): Point => ({ x, y: line.intercept + line.slope * x });
  const lineEnds = [getFittedPoint(factorExtent[0]), getFittedPoint(factorExtent[1])] as const;
  const deltas = [...pairs, ...lineEnds].map(point => point.y);
  return {
    color: FACTOR_COLORS[factor],
    points: pairs,
    line: lineEnds,
    xDomain: padDomain(factorExtent),
    yDomain: padDomain(computeDomain([0, ...deltas], MIN_DELTA_SPAN)),
  };
}

export function buildScatterAxes(finding: Finding, model: ScatterModel, unit: Unit): ScatterAxes {
  const { factor, lag } = finding;
  const { axisTitle, decimalCount } = FACTOR_TEXT[factor];
  return {
    xTitle: axisTitle,
    yTitle: `${getMeasureLabel(finding)} change ${LAG_PHRASES[lag]} (${getChangeUnit(unit)})`,
    xTicks: ticks(...model.xDomain, TICK_COUNT)
      .filter(value => value >= 0 && value === roundTo(value, decimalCount))
      .map(value => ({ value, label: formatFactorValue(value, factor) })),
    yTicks: buildValueTicks(model.yDomain, unit, TICK_COUNT, formatSigned),
  };
}
