import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { colors, spacing } from '../../../theme';

export interface MappingRowProps {
  label: string;
  value: string;
  onPress: () => void;
}

/** A part of the mapping and its current value. */
export function MappingRow({ label, value, onPress }: MappingRowProps): ReactElement {
  return (
    <Touchable aria-label={`${label}: ${value}`} onPress={onPress} style={styles.row}>
      <AppText variant="bodyStrong">{label}</AppText>
      <AppText variant="caption" color={colors.textTertiary} align="right" style={styles.value}>
        {value}
      </AppText>
      <ChevronRight size={18} color={colors.textTertiary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  value: { flex: 1 },
});
