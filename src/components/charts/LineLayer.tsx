import { Fragment, useId, type ReactElement } from 'react';
import { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import {
  buildAreaBetweenPath,
  buildAreaUnderPath,
  buildDotsPath,
  buildLinePath,
  projectLine,
  type Pixel,
} from './paths';
import type { Plot } from './plot';
import type { TimeChartModel } from './timeChartModel';

const DASH_PATTERN = [2, 5];
/** A few readings get larger dots, which stay visible under the line. */
const MAX_LARGE_DOT_COUNT = 31;

interface GradientAreaProps {
  pixels: readonly Pixel[];
  color: string;
  plot: Plot;
}

function GradientArea({ pixels, color, plot }: GradientAreaProps): ReactElement {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={color} stopOpacity={0.26} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={buildAreaUnderPath(pixels, plot)} fill={`url(#${gradientId})`} />
    </>
  );
}

export interface LineLayerProps extends Pick<TimeChartModel, 'lines' | 'fill'> {
  plot: Plot;
  strokeWidth: number;
}

export function LineLayer({ lines, fill, plot, strokeWidth }: LineLayerProps): ReactElement {
  const projectedLines = lines.map(line => ({ ...line, pixels: projectLine(line.points, plot) }));
  const [first, second] = projectedLines;
  return (
    <G fill="none" strokeWidth={strokeWidth} strokeLinecap="round" strokeLinejoin="round">
      {fill === 'between' && first && second && (
        <Path
          d={buildAreaBetweenPath(first.pixels, second.pixels)}
          fill={first.color}
          fillOpacity={0.08}
        />
      )}
      {projectedLines.map(({ color, readings, pixels }) => (
        <Fragment key={color}>
          {fill === 'under' && <GradientArea pixels={pixels} color={color} plot={plot} />}
          <Path
            d={buildDotsPath(readings, plot)}
            stroke={color}
            strokeWidth={readings.length <= MAX_LARGE_DOT_COUNT ? 5 : 3}
            strokeOpacity={0.38}
          />
          <Path d={buildLinePath(pixels, 'dashed')} stroke={color} strokeDasharray={DASH_PATTERN} />
          <Path d={buildLinePath(pixels, 'solid')} stroke={color} />
        </Fragment>
      ))}
    </G>
  );
}
