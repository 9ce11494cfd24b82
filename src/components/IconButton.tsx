import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius } from '../theme';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'plain';
  color?: string;
  disabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'filled',
  color = colors.textPrimary,
  disabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, variant === 'filled' && styles.filled]}
    >
      <Icon size={20} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  filled: { backgroundColor: colors.controlBackground },
});
