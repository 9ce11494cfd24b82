import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../theme';
import { layOutBar } from './barLayout';
import type { Plot } from './plot';
import { findBar, findMarkedPoint, type TimeChartModel } from './timeChartModel';

export interface CursorLayerProps {
  model: TimeChartModel;
  plot: Plot;
  /** Null marks the last point and the last bar, and draws no cursor line. */
  dayNumber: number | null;
}

/** Made of views, because any change inside an SVG makes the phone rasterise all of it again. */
export function CursorLayer({ model, plot, dayNumber }: CursorLayerProps): ReactElement {
  const { bars, lines, axes } = model;
  const bar = bars && findBar(bars.bars, dayNumber);
  const markerSize = axes ? 11 : 8;
  return (
    <View style={styles.layer}>
      {bar && bar.value !== null && (
        <View
          style={[
            styles.mark,
            layOutBar(bar, bars.maxValue, plot),
            { backgroundColor: bars.color },
            lines.length > 0 && styles.translucent,
          ]}
        />
      )}
      {dayNumber !== null && (
        <View
          style={[
            styles.line,
            { left: plot.x(dayNumber) - 0.5, top: plot.top, height: plot.bottom - plot.top },
          ]}
        />
      )}
      {lines.map(line => {
        const point = findMarkedPoint(line, dayNumber);
        return (
          point && (
            <View
              key={line.color}
              style={[
                styles.marker,
                {
                  left: plot.x(point.dayNumber) - markerSize / 2,
                  top: plot.y(point.value) - markerSize / 2,
                  width: markerSize,
                  height: markerSize,
                  backgroundColor: line.color,
                },
              ]}
            />
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
  mark: { position: 'absolute' },
  translucent: { opacity: 0.35 },
  line: { position: 'absolute', width: 1, backgroundColor: colors.textSecondary },
  marker: {
    position: 'absolute',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.cardBackground,
  },
});
