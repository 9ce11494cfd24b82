import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, fontSize, MAX_FONT_SCALE, radius, spacing } from '../theme';

export interface TextFieldProps extends TextInputProps {
  /** The accessible name. */
  label: string;
}

/** A text input for the system keyboard, on a sheet. */
export function TextField({
  label,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.textTertiary}
      selectionColor={colors.brand}
      keyboardAppearance="dark"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      onFocus={event => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={event => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[styles.input, isFocused && styles.focused, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 48,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.transparent,
    backgroundColor: colors.screenBackground,
    color: colors.textPrimary,
    fontSize: fontSize.base,
  },
  focused: { borderColor: colors.brand },
});
