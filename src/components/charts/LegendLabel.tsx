import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../theme';
import { ReadoutText } from './ReadoutText';

export interface LegendLabelProps {
  color: string;
  label: string;
}

/** The name or value of a series after a dot of its colour. */
export function LegendLabel({ color, label }: LegendLabelProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={[styles.dot, { backgroundColor: color }]} />
      <ReadoutText color={colors.textSecondary} style={styles.label}>
        {label}
      </ReadoutText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm - 2 },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radius.pill },
  label: { flexShrink: 1 },
});
