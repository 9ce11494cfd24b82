import { useMemo, type ReactElement } from 'react';
import {
  hasMissingBars,
  isDrawable,
  type TimeChartModel,
} from '../../components/charts/timeChartModel';
import { ChartNote } from './ChartNote';
import type { TrendsData } from './loadTrends';
import { describeMerging, MISSING_BAR_NOTE } from './weeklyReadout';

const DASHED_NOTE = 'Dashed: too few readings for a 7-day average.';

function describeLegend(model: TimeChartModel, data: TrendsData): string {
  const hasDashes = model.lines.some(line => line.points.some(point => point.isDashed));
  const hasBars = model.bars !== undefined && isDrawable(model);
  const notes = [
    hasDashes && DASHED_NOTE,
    hasBars && describeMerging(data),
    hasMissingBars(model) && MISSING_BAR_NOTE,
  ];
  return notes.filter(Boolean).join(' ');
}

export interface LineChartLegendProps {
  model: TimeChartModel;
  data: TrendsData;
}

/** Explains dashed segments, and merged or missing health bars. Renders nothing without them. */
export function LineChartLegend({ model, data }: LineChartLegendProps): ReactElement | null {
  const text = useMemo(() => describeLegend(model, data), [model, data]);
  return text === '' ? null : <ChartNote>{text}</ChartNote>;
}
