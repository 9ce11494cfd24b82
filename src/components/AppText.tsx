import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import {
  colors,
  fontSize,
  MAX_FONT_SCALE,
  MAX_HEADING_FONT_SCALE,
  textStyles,
  type TextVariant,
} from '../theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = colors.textPrimary,
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const isHeading = textStyles[variant].fontSize >= fontSize.lg;
  return (
    <Text
      maxFontSizeMultiplier={isHeading ? MAX_HEADING_FONT_SCALE : MAX_FONT_SCALE}
      style={[textStyles[variant], { color, textAlign: align }, style]}
      {...textProps}
    />
  );
}
