import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors, MOTION_DURATION_MS, radius } from '../theme';
import { Touchable } from './Touchable';

const TRACK_WIDTH = 50;
const TRACK_PADDING = 2;
const THUMB_SIZE = 26;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;
const TIMING = { duration: MOTION_DURATION_MS };

export interface SwitchProps {
  /** The accessible name. */
  label: string;
  isOn: boolean;
  disabled: boolean;
  onChange: (isOn: boolean) => void;
}

/** React Native's own `Switch` has another shape on Android and a touch target under 44 pt. */
export function Switch({ label, isOn, disabled, onChange }: SwitchProps): ReactElement {
  const trackColor = isOn ? colors.brand : colors.switchTrack;
  const trackStyle = useAnimatedStyle(() => ({ backgroundColor: withTiming(trackColor, TIMING) }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, TIMING) }],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <Animated.View style={[styles.track, trackStyle]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: radius.pill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.textPrimary,
  },
});
