import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, spacing } from '../theme';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

export interface PillProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  isHighlighted?: boolean;
}

/** A small rounded button. `ChipGroup` uses it for choices. */
export function Pill({
  label,
  icon: Icon,
  isHighlighted = false,
  style,
  ...touchableProps
}: PillProps): ReactElement {
  const foreground = isHighlighted ? colors.textOnBrand : colors.textSecondary;
  return (
    <Touchable
      style={[styles.pill, isHighlighted && styles.highlighted, style]}
      {...touchableProps}
    >
      {Icon && <Icon size={16} color={foreground} />}
      <AppText variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.controlBackground,
  },
  highlighted: { backgroundColor: colors.brand },
  label: { flexShrink: 1 },
});
