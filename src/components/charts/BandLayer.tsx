import type { ReactElement } from 'react';
import { G, Path, Rect, Text } from 'react-native-svg';
import { colors, fontSize } from '../../theme';
import { projectDays } from './barLayout';
import type { Plot } from './plot';
import { estimateLabelWidth } from './ticks';
import type { ChartBand } from './timeChartModel';

const STRIP_HEIGHT = 18;
const STRIP_GAP = 1;
/** More boundary lines than this would hide the data. */
const MAX_BOUNDARY_COUNT = 8;

/** The inset that band labels need above the plot. */
export const BAND_LABEL_HEIGHT = STRIP_HEIGHT + 10;

export interface BandLayerProps {
  bands: readonly ChartBand[];
  plot: Plot;
  hasLabels: boolean;
}

function BandStrip({ band, plot }: { band: ChartBand; plot: Plot }): ReactElement {
  const [left, right] = projectDays(band.days, plot);
  const width = Math.max(STRIP_GAP, right - left - STRIP_GAP);
  const label = [band.label, band.label.charAt(0)].find(
    text => estimateLabelWidth(text) + STRIP_GAP <= width,
  );
  return (
    <>
      <Rect
        x={left}
        width={width}
        height={STRIP_HEIGHT}
        rx={Math.min(5, width / 4)}
        fill={band.color}
        fillOpacity={0.18}
      />
      {label !== undefined && (
        <Text
          x={left + width / 2}
          y={STRIP_HEIGHT - 5}
          textAnchor="middle"
          fontSize={fontSize.xs}
          fontWeight="600"
          fill={band.color}
        >
          {label}
        </Text>
      )}
    </>
  );
}

/** A strip shows its band's label, its initial or nothing, whichever is the longest that fits. */
export function BandLayer({ bands, plot, hasLabels }: BandLayerProps): ReactElement {
  const top = hasLabels ? STRIP_HEIGHT : plot.top;
  const boundaryPath = bands
    .map(band => projectDays(band.days, plot)[0])
    .filter(left => left > plot.left)
    .map(left => `M${left},${top}V${plot.bottom}`)
    .join('');
  return (
    <G>
      {bands.length <= MAX_BOUNDARY_COUNT && <Path d={boundaryPath} stroke={colors.outline} />}
      {hasLabels && bands.map(band => <BandStrip key={band.days[0]} band={band} plot={plot} />)}
    </G>
  );
}
