import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../theme';
import { AppText } from './AppText';
import { Card, type CardProps } from './Card';
import { IconTile } from './IconTile';

export interface MessageCardProps {
  icon: LucideIcon;
  iconColor?: string;
  title: string;
  message?: string;
  variant?: CardProps['variant'];
  /** Shown under the message: an action or a progress indicator. */
  children?: ReactNode;
}

/** The centred card of an empty state, an error or a result. */
export function MessageCard({
  icon,
  iconColor = colors.brand,
  title,
  message,
  variant,
  children,
}: MessageCardProps): ReactElement {
  return (
    <Card variant={variant} style={styles.card}>
      <IconTile icon={icon} color={iconColor} />
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color={colors.textTertiary} align="center">
          {message}
        </AppText>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.xxxl,
  },
});
