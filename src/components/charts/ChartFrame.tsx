import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

export interface ChartFrameProps {
  height: number;
  /** What a screen reader says. Without it, the chart is hidden from screen readers. */
  summary?: string;
  /** Called once the width is known. */
  children: (width: number) => ReactNode;
}

/** Fills its parent's width, and presents the chart as one image to screen readers. */
export function ChartFrame({ height, summary, children }: ChartFrameProps): ReactElement {
  const [width, setWidth] = useState(0);
  const hasSummary = summary !== undefined;
  return (
    <View
      accessible={hasSummary}
      role="img"
      aria-label={summary}
      aria-hidden={!hasSummary}
      // A hidden tab can report a width of 0, which must not discard the drawing.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      style={{ height }}
    >
      {width > 0 && children(width)}
    </View>
  );
}
