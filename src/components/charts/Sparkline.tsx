import { useMemo, type ReactElement } from 'react';
import type { Series } from '../../domain/series';
import { describeSeries } from '../../domain/seriesText';
import { buildValueLine, computeLineDomain } from './seriesLines';
import { TimeChart } from './TimeChart';
import type { TimeChartModel } from './timeChartModel';

/** In kg, cm or points. */
const MIN_SPARKLINE_SPAN = 1;

export interface SparklineProps {
  series: Series;
  height: number;
  /** Also draws each day's value as a faint dot. */
  hasReadings?: boolean;
}

/** One line over a gradient, without axes, from its first point to its last. */
export function Sparkline({ series, height, hasReadings = false }: SparklineProps): ReactElement {
  const model = useMemo((): TimeChartModel => {
    const lines = [buildValueLine(series, hasReadings)];
    return {
      summary: describeSeries(series),
      days: computeLineDomain(lines, 'dayNumber'),
      values: computeLineDomain(lines, 'value', MIN_SPARKLINE_SPAN),
      lines,
      fill: 'under',
    };
  }, [series, hasReadings]);
  return <TimeChart model={model} plotHeight={height} />;
}
