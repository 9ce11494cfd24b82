import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, MAX_HEADING_FONT_SCALE, spacing } from '../theme';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  titleColor?: string;
  subtitle?: string;
  subtitleLineLimit?: number;
  icon?: LucideIcon;
  iconColor?: string;
  /** Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleLineLimit,
  icon,
  iconColor = colors.brand,
  trailing,
  ...touchableProps
}: ListRowProps): ReactElement {
  const hasRoomForIcon = useWindowDimensions().fontScale <= MAX_HEADING_FONT_SCALE;
  const isPressable = touchableProps.onPress !== undefined;
  const chevron = isPressable && <ChevronRight size={18} color={colors.textTertiary} />;
  const content = (
    <>
      {icon && hasRoomForIcon && <IconTile icon={icon} color={iconColor} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color={colors.textTertiary} numberOfLines={subtitleLineLimit}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing === undefined ? chevron : trailing}
    </>
  );
  if (!isPressable) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable style={styles.row} {...touchableProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
