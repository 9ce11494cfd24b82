import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, spacing } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: colors.brand, foreground: colors.textOnBrand },
  secondary: { background: colors.controlBackground, foreground: colors.textPrimary },
  destructive: { background: colors.destructiveBackground, foreground: colors.textPrimary },
  destructiveSecondary: { background: colors.controlBackground, foreground: colors.textError },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  disabled,
  style,
}: ButtonProps): ReactElement {
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, { backgroundColor: background }, style]}
    >
      {Icon && <Icon size={20} color={foreground} />}
      <AppText variant="headline" color={foreground} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
});
