import { max } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors, spacing } from '../../theme';
import { AppText } from '../AppText';
import { BOTTOM_AXIS_HEIGHT, BottomAxis, GridLines, ValueAxis } from './Axes';
import { ChartFrame } from './ChartFrame';
import { createPlot } from './plot';
import { ScatterLayer } from './ScatterLayer';
import { findTappedIndex, projectPoint, type ScatterAxes, type ScatterModel } from './scatterModel';
import { estimateLabelWidth } from './ticks';

/** A touch that moves further than this is a scroll or a swipe of the sheet. */
const MAX_TAP_MOVEMENT = 10;

export interface ScatterChartProps {
  model: ScatterModel;
  axes: ScatterAxes;
  /** What a screen reader says. */
  summary: string;
  height: number;
  selectedIndex: number | null;
  /** Called with null for a tap that is near no point. */
  onSelect: (index: number | null) => void;
}

function SizedScatter({
  model,
  axes,
  width,
  height,
  selectedIndex,
  onSelect,
}: ScatterChartProps & { width: number }): ReactElement {
  const labelWidth = max(axes.yTicks, tick => estimateLabelWidth(tick.label)) ?? 0;
  const insets = {
    top: spacing.md,
    right: 0,
    bottom: BOTTOM_AXIS_HEIGHT,
    left: labelWidth + spacing.sm,
  };
  const plot = createPlot({ width, height, insets, ...model });
  const pixels = model.points.map(point => projectPoint(point, plot));
  const selectedPixel = selectedIndex === null ? undefined : pixels[selectedIndex];
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(MAX_TAP_MOVEMENT)
    .onStart(event => onSelect(findTappedIndex(pixels, event, selectedIndex)));

  return (
    <>
      <Svg width={width} height={height}>
        <GridLines plot={plot} ticks={axes.yTicks} />
        <Path d={`M${plot.left},${plot.y(0)}H${plot.right}`} stroke={colors.outline} />
        <ValueAxis plot={plot} ticks={axes.yTicks} side="left" />
        <BottomAxis plot={plot} ticks={axes.xTicks} chartWidth={width} />
        <ScatterLayer model={model} plot={plot} maxDotSize={10} lineWidth={1.5} />
        {selectedPixel && (
          <Circle
            cx={selectedPixel.x}
            cy={selectedPixel.y}
            r={7}
            fill={model.color}
            stroke={colors.textPrimary}
            strokeWidth={2.5}
          />
        )}
      </Svg>
      <GestureDetector gesture={tap} touchAction="pan-y">
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
    </>
  );
}

/** Points with a fitted line, a zero line and titled axes. A tap selects the nearest point. */
export function ScatterChart(props: ScatterChartProps): ReactElement {
  const { axes, height, summary } = props;
  return (
    <View style={styles.chart}>
      <AppText variant="footnote" color={colors.textTertiary}>
        {axes.yTitle}
      </AppText>
      <ChartFrame height={height} summary={summary}>
        {width => <SizedScatter {...props} width={width} />}
      </ChartFrame>
      <AppText variant="footnote" color={colors.textTertiary} align="center">
        {axes.xTitle}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
});
