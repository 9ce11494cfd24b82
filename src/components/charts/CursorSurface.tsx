import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Domain, Plot } from './plot';

/** A drag belongs to the cursor or to the scroll view, whichever threshold it crosses first. */
const HORIZONTAL_THRESHOLD = 6;
const VERTICAL_THRESHOLD = 10;

export interface CursorSurfaceProps {
  plot: Plot;
  days: Domain;
  onMove: (dayNumber: number) => void;
}

/** Covers a chart, and reports the day under a tap or a horizontal drag. */
function GestureSurface({ plot, days, onMove }: CursorSurfaceProps): ReactElement {
  const gesture = useMemo(() => {
    function moveCursor({ x }: { x: number }): void {
      onMove(Math.min(days[1], Math.max(days[0], Math.round(plot.x.invert(x)))));
    }
    const pan = Gesture.Pan()
      .withTestId('chart-drag')
      .runOnJS(true)
      .activeOffsetX([-HORIZONTAL_THRESHOLD, HORIZONTAL_THRESHOLD])
      .failOffsetY([-VERTICAL_THRESHOLD, VERTICAL_THRESHOLD])
      .onStart(moveCursor)
      .onUpdate(moveCursor);
    const tap = Gesture.Tap().runOnJS(true).maxDistance(HORIZONTAL_THRESHOLD).onStart(moveCursor);
    return Gesture.Race(pan, tap);
  }, [plot, days, onMove]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}

/** Memoized, so that a drag does not update the gesture handlers on every move. */
export const CursorSurface = memo(GestureSurface);
