import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, gradients, radius, spacing } from '../theme';
import { GradientFill } from './GradientFill';

export interface CardProps extends ViewProps {
  /** `inset` is the dark card that sits on a sheet. */
  variant?: 'plain' | 'inset' | 'hero' | 'metric';
}

export function Card({
  variant = 'plain',
  style,
  children,
  ...viewProps
}: CardProps): ReactElement {
  return (
    <View
      style={[
        styles.card,
        variant === 'inset' && styles.inset,
        variant === 'hero' && styles.hero,
        style,
      ]}
      {...viewProps}
    >
      {(variant === 'hero' || variant === 'metric') && (
        <GradientFill gradient={gradients[variant]} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.cardBackground,
  },
  inset: { borderWidth: 0, borderRadius: radius.control, backgroundColor: colors.screenBackground },
  hero: { borderColor: colors.brandBorder },
});
