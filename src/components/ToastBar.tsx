import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { colors, MOTION_DURATION_MS, radius, spacing } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

export interface ToastBarProps {
  message: string;
  action?: { label: string; onPress: () => void };
  /** The time over which the countdown line empties. */
  durationMs: number;
}

export function ToastBar({ message, action, durationMs }: ToastBarProps): ReactElement {
  const entrance = useSharedValue(0);
  const remainingFraction = useSharedValue(1);

  useAnnouncement(message);
  useEffect(() => {
    entrance.set(withTiming(1, { duration: MOTION_DURATION_MS }));
    // The countdown reports the time left, so it also runs under Reduce Motion.
    remainingFraction.set(
      withTiming(0, {
        duration: durationMs,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [entrance, remainingFraction, durationMs]);

  const entranceStyle = useAnimatedStyle(() => ({
    opacity: entrance.get(),
    transform: [{ translateY: (1 - entrance.get()) * spacing.md }],
  }));
  const countdownStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: remainingFraction.get() }],
  }));

  return (
    <Animated.View style={[styles.bar, entranceStyle]}>
      <View style={styles.row}>
        <AppText role="status" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <AppText variant="bodyStrong" color={colors.brand}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
      {action && <Animated.View style={[styles.countdown, countdownStyle]} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: {
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.controlSelected,
    boxShadow: `0 6px 20px ${colors.scrim}`,
  },
  row: { minHeight: 52, flexDirection: 'row' },
  message: { flex: 1, padding: spacing.lg },
  action: { justifyContent: 'center', paddingHorizontal: spacing.lg },
  countdown: { height: 3, marginTop: -3, backgroundColor: colors.brand, transformOrigin: 'left' },
});
