import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { colors, MAX_FONT_SCALE, textStyles, type TextVariant } from '../theme';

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
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textStyles[variant], { color, textAlign: align }, style]}
      {...textProps}
    />
  );
}
