import type { ReactElement } from 'react';
import { G, Path, Text } from 'react-native-svg';
import { colors, fontSize } from '../../theme';
import type { Plot } from './plot';
import { selectFittingTicks, type Tick } from './ticks';

const LABEL_GAP = 6;
/** Moves a label's baseline down, so that its digits are centred on the tick. */
const BASELINE_OFFSET = 4;
const BOTTOM_LABEL_OFFSET = 19;

/** The inset that `BottomAxis` needs under the plot. */
export const BOTTOM_AXIS_HEIGHT = 23;

export interface AxisProps {
  plot: Plot;
  ticks: readonly Tick[];
}

export function GridLines({ plot, ticks }: AxisProps): ReactElement {
  const path = ticks.map(tick => `M${plot.left},${plot.y(tick.value)}H${plot.right}`).join('');
  return <Path d={path} stroke={colors.divider} />;
}

export interface ValueAxisProps extends AxisProps {
  side: 'left' | 'right';
  color?: string;
}

export function ValueAxis({
  plot,
  ticks,
  side,
  color = colors.textTertiary,
}: ValueAxisProps): ReactElement {
  const isLeft = side === 'left';
  return (
    <G>
      {ticks.map(tick => (
        <Text
          key={tick.value}
          x={isLeft ? plot.left - LABEL_GAP : plot.right + LABEL_GAP}
          y={plot.y(tick.value) + BASELINE_OFFSET}
          textAnchor={isLeft ? 'end' : 'start'}
          fontSize={fontSize.xs}
          fill={color}
        >
          {tick.label}
        </Text>
      ))}
    </G>
  );
}

export interface BottomAxisProps extends AxisProps {
  chartWidth: number;
}

/** Draws those of `ticks` whose labels fit. */
export function BottomAxis({ plot, ticks, chartWidth }: BottomAxisProps): ReactElement {
  return (
    <G>
      {selectFittingTicks(ticks, plot.x, chartWidth).map(tick => (
        <Text
          key={tick.value}
          x={plot.x(tick.value)}
          y={plot.bottom + BOTTOM_LABEL_OFFSET}
          textAnchor="middle"
          fontSize={fontSize.xs}
          fill={colors.textTertiary}
        >
          {tick.label}
        </Text>
      ))}
    </G>
  );
}
