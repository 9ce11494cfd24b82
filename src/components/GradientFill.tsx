import { useId, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { Gradient } from '../theme';

export interface GradientFillProps {
  gradient: Gradient;
}

/** Fills its parent. Render it as the first child, so that it is drawn behind the others. */
export function GradientFill({ gradient }: GradientFillProps): ReactElement {
  const gradientId = useId();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const angle = (gradient.angleDegrees * Math.PI) / 180;
  const offsetX = Math.sin(angle) * 0.6;
  const offsetY = -Math.cos(angle) * 0.6;
  return (
    <View aria-hidden style={styles.fill} onLayout={event => setSize(event.nativeEvent.layout)}>
      <Svg width={size.width} height={size.height}>
        <Defs>
          <LinearGradient
            id={gradientId}
            x1={0.5 - offsetX}
            y1={0.5 - offsetY}
            x2={0.5 + offsetX}
            y2={0.5 + offsetY}
          >
            {gradient.stops.map((color, index) => (
              <Stop key={color} offset={index / (gradient.stops.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={size.width} height={size.height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
