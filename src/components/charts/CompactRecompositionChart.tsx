import { useMemo, type ReactElement } from 'react';
import type { Recomposition } from '../../domain/series';
import { buildRecompositionModel } from './seriesLines';
import { TimeChart } from './TimeChart';

export interface CompactRecompositionChartProps {
  recomposition: Recomposition;
  height: number;
}

/** Waist change beside weight change, without axes, from the first point to the last. */
export function CompactRecompositionChart({
  recomposition,
  height,
}: CompactRecompositionChartProps): ReactElement {
  const model = useMemo(() => buildRecompositionModel(recomposition, false), [recomposition]);
  return <TimeChart model={model} plotHeight={height} />;
}
