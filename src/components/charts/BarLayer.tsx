import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { colors } from '../../theme';
import { buildBarPath, buildNoDataPath, layOutBar } from './barLayout';
import type { Plot } from './plot';
import type { ChartBars } from './timeChartModel';

export interface BarLayerProps extends ChartBars {
  plot: Plot;
  opacity: number;
}

export function BarLayer({ bars, color, maxValue, plot, opacity }: BarLayerProps): ReactElement {
  const barPaths = bars
    .filter(bar => bar.value !== null)
    .map(bar => buildBarPath(layOutBar(bar, maxValue, plot)));
  const noDataPaths = bars
    .filter(bar => bar.value === null)
    .map(bar => buildNoDataPath(layOutBar(bar, maxValue, plot), plot));
  return (
    <G>
      <Path d={barPaths.join('')} fill={color} fillOpacity={opacity} />
      <Path d={noDataPaths.join('')} fill="none" stroke={colors.textTertiary} strokeOpacity={0.7} />
    </G>
  );
}
