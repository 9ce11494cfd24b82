import { useMemo, type ReactElement } from 'react';
import { isDrawable, type TimeChartModel } from '../../components/charts/timeChartModel';
import { ChartNote } from './ChartNote';
import type { TrendsData } from './loadTrends';
import { describeMerging } from './trendsText';

const DASHED_NOTE = 'Dashed: too few readings for a 7-day average.';

export interface LineChartLegendProps {
  model: TimeChartModel;
  data: TrendsData;
}

/** Explains dashed segments and merged health bars. Renders nothing when the chart has neither. */
export function LineChartLegend({ model, data }: LineChartLegendProps): ReactElement | null {
  const text = useMemo(() => {
    const hasDashes = model.lines.some(line => line.points.some(point => point.isDashed));
    const hasBars = model.bars !== undefined && isDrawable(model);
    return [hasDashes && DASHED_NOTE, hasBars && describeMerging(data)].filter(Boolean).join(' ');
  }, [model, data]);
  return text === '' ? null : <ChartNote>{text}</ChartNote>;
}
