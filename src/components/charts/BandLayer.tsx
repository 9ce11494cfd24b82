import { Fragment, type ReactElement } from 'react';
import { G, Path, Rect, Text } from 'react-native-svg';
import { fontSize } from '../../theme';
import { projectDays } from './barLayout';
import type { Plot } from './plot';
import { estimateLabelWidth } from './ticks';
import type { ChartBand } from './timeChartModel';

const STRIP_HEIGHT = 18;
const STRIP_GAP = 1;

/** The inset that band labels need above the plot. */
export const BAND_LABEL_HEIGHT = STRIP_HEIGHT + 10;

export interface BandLayerProps {
  bands: readonly ChartBand[];
  plot: Plot;
  hasLabels: boolean;
}

/** Returns `label`, its initial or nothing, whichever is the longest that fits in `width`. */
function fitLabel(label: string, width: number): string | undefined {
  return [label, label.charAt(0)].find(text => estimateLabelWidth(text) + 4 <= width);
}

export function BandLayer({ bands, plot, hasLabels }: BandLayerProps): ReactElement {
  return (
    <G>
      {bands.map(({ days, label, color }) => {
        const [left, right] = projectDays(days, plot);
        const width = Math.max(STRIP_GAP, right - left - STRIP_GAP);
        return (
          <Fragment key={days[0]}>
            {left > plot.left && (
              <Path
                d={`M${left},${hasLabels ? STRIP_HEIGHT : plot.top}V${plot.bottom}`}
                stroke={color}
                strokeOpacity={0.22}
              />
            )}
            {hasLabels && (
              <>
                <Rect
                  x={left}
                  width={width}
                  height={STRIP_HEIGHT}
                  rx={Math.min(5, width / 4)}
                  fill={color}
                  fillOpacity={0.15}
                />
                <Text
                  x={left + width / 2}
                  y={STRIP_HEIGHT - 5}
                  textAnchor="middle"
                  fontSize={fontSize.xs}
                  fontWeight="600"
                  fill={color}
                >
                  {fitLabel(label, width)}
                </Text>
              </>
            )}
          </Fragment>
        );
      })}
    </G>
  );
}
