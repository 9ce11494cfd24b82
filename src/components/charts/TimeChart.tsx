import { memo, useMemo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../theme';
import { BOTTOM_AXIS_HEIGHT, BottomAxis, GridLines, ValueAxis } from './Axes';
import { BAND_LABEL_HEIGHT, BandLayer } from './BandLayer';
import { BarLayer } from './BarLayer';
import { ChartFrame } from './ChartFrame';
import { CursorLayer } from './CursorLayer';
import { CursorSurface } from './CursorSurface';
import { LineLayer } from './LineLayer';
import { createPlot, type Insets, type Plot } from './plot';
import { buildTimeTicks } from './ticks';
import type { TimeChartModel } from './timeChartModel';

/** Fits a label such as "−100". Every chart with axes has it on both sides, so that they line up. */
const VALUE_AXIS_WIDTH = 34;
/** Leaves room for a marker or half a label at the edge of the plot. */
const EDGE_INSET = 6;
const COMPACT_INSETS: Insets = { top: 4, right: 4, bottom: 4, left: 1 };

export interface TimeChartProps {
  /** Paths are rebuilt only when this object or the chart's size changes. */
  model: TimeChartModel;
  /** The height of the plot, without its axes and band labels. */
  plotHeight: number;
  cursorDay?: number | null;
  /** Makes the chart respond to taps and horizontal drags. */
  onCursorMove?: (dayNumber: number) => void;
}

function getInsets({ axes, bands = [] }: TimeChartModel): Insets {
  if (axes === undefined) {
    return COMPACT_INSETS;
  }
  return {
    top: axes.hasBandLabels && bands.length > 0 ? BAND_LABEL_HEIGHT : EDGE_INSET,
    right: VALUE_AXIS_WIDTH,
    bottom: axes.hasTimeLabels ? BOTTOM_AXIS_HEIGHT : EDGE_INSET,
    left: VALUE_AXIS_WIDTH,
  };
}

interface Size {
  width: number;
  height: number;
}

interface DrawingProps extends Size {
  model: TimeChartModel;
  plot: Plot;
}

function Drawing({ model, plot, width, height }: DrawingProps): ReactElement {
  const { axes, bands, bars, lines } = model;
  return (
    <Svg width={width} height={height}>
      {axes && <GridLines plot={plot} ticks={axes.left.ticks} />}
      {axes && <ValueAxis plot={plot} side="left" {...axes.left} />}
      {axes?.right && <ValueAxis plot={plot} side="right" {...axes.right} />}
      {axes?.hasTimeLabels && (
        <BottomAxis plot={plot} ticks={buildTimeTicks(model.days)} chartWidth={width} />
      )}
      {axes && bands && <BandLayer plot={plot} bands={bands} hasLabels={axes.hasBandLabels} />}
      {model.hasZeroLine && (
        <Path
          d={`M${plot.left},${plot.y(0)}H${plot.right}`}
          stroke={colors.outline}
          strokeDasharray={[3, 4]}
        />
      )}
      {bars && <BarLayer plot={plot} opacity={lines.length > 0 ? 0.3 : 0.55} {...bars} />}
      <LineLayer plot={plot} lines={lines} fill={model.fill} strokeWidth={axes ? 2.25 : 2} />
    </Svg>
  );
}

const MemoizedDrawing = memo(Drawing);

function SizedChart({
  model,
  width,
  height,
  cursorDay = null,
  onCursorMove,
}: Omit<TimeChartProps, 'plotHeight'> & Size): ReactElement {
  const plot = useMemo(() => {
    // With axes, each day is a column, so that a bar covers the points of its days.
    const padding = model.axes ? 0.5 : 0;
    const xDomain = [model.days[0] - padding, model.days[1] + padding] as const;
    return createPlot({ width, height, insets: getInsets(model), xDomain, yDomain: model.values });
  }, [model, width, height]);

  return (
    <>
      <MemoizedDrawing model={model} plot={plot} width={width} height={height} />
      <CursorLayer model={model} plot={plot} dayNumber={cursorDay} />
      {onCursorMove && <CursorSurface plot={plot} days={model.days} onMove={onCursorMove} />}
    </>
  );
}

/** Draws lines, bars and bands over days. Every chart over time is one of these. */
export function TimeChart({ plotHeight, ...chartProps }: TimeChartProps): ReactElement {
  const insets = getInsets(chartProps.model);
  const height = insets.top + plotHeight + insets.bottom;
  return (
    <ChartFrame height={height} summary={chartProps.model.summary}>
      {width => <SizedChart {...chartProps} width={width} height={height} />}
    </ChartFrame>
  );
}
