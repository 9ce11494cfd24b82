import { scaleLog } from 'd3-scale';
import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { colors } from '../../theme';
import { buildPixelDotsPath } from './paths';
import type { Plot } from './plot';
import { projectPoint, type ScatterModel } from './scatterModel';

/** Dots shrink as their count grows, so that ten years of weeks do not merge into one shape. */
const getDotScale = scaleLog([26, 520], [1, 0.45]).clamp(true);

export interface ScatterLayerProps {
  model: ScatterModel;
  plot: Plot;
  maxDotSize: number;
  lineWidth: number;
}

export function ScatterLayer({
  model,
  plot,
  maxDotSize,
  lineWidth,
}: ScatterLayerProps): ReactElement {
  const start = projectPoint(model.line[0], plot);
  const end = projectPoint(model.line[1], plot);
  return (
    <G fill="none" strokeLinecap="round">
      <Path
        d={buildPixelDotsPath(model.points.map(point => projectPoint(point, plot)))}
        stroke={model.color}
        strokeWidth={maxDotSize * getDotScale(model.points.length)}
        strokeOpacity={0.85}
      />
      <Path
        d={`M${start.x},${start.y}L${end.x},${end.y}`}
        stroke={colors.textPrimary}
        strokeWidth={lineWidth}
        strokeOpacity={0.6}
      />
    </G>
  );
}
