import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../theme';
import { AppText } from './AppText';

export interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

/** Takes the place of a sheet's content during long work. */
export function ProgressBar({ label, fraction }: ProgressBarProps): ReactElement {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      <AppText color={colors.textSecondary} align="center">
        {label}
      </AppText>
    </View>
  );
}

const BAR_HEIGHT = 8;

const styles = StyleSheet.create({
  container: {
    minHeight: 160,
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xxl,
  },
  track: { borderRadius: radius.pill, backgroundColor: colors.controlSelected },
  fill: {
    height: BAR_HEIGHT,
    minWidth: BAR_HEIGHT,
    borderRadius: radius.pill,
    backgroundColor: colors.brand,
  },
});
