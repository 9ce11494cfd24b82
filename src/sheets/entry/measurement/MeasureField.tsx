import { useEffect, useRef, type ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, type TextInput } from 'react-native';
import { AppText } from '../../../components/AppText';
import { NumberInput } from '../../../components/NumberInput';
import { SectionLabel } from '../../../components/SectionLabel';
import { colors, fontSize, MAX_COMPACT_FONT_SCALE, radius, spacing } from '../../../theme';

const MAX_TEXT_LENGTH = 7;
/** Each character that fits a field at the largest size needs this much window width. */
const WINDOW_WIDTH_PER_CHARACTER = 85;

export interface MeasureFieldProps {
  label: string;
  unit: string;
  text: string;
  /** The previous reading, shown for reference. */
  lastText: string | null;
  isActive: boolean;
  isInvalid: boolean;
  onActivate: () => void;
  onChangeText: (text: string) => void;
}

function chooseFontSize(text: string, windowWidth: number): number {
  const excessLength = text.length - windowWidth / WINDOW_WIDTH_PER_CHARACTER;
  if (excessLength <= 0) {
    return fontSize.xl;
  }
  return excessLength <= 1.5 ? fontSize.lg : fontSize.base;
}

/** A real text input without the system keyboard, so hardware keyboards and screen readers work. */
export function MeasureField({
  label,
  unit,
  text,
  lastText,
  isActive,
  isInvalid,
  onActivate,
  onChangeText,
}: MeasureFieldProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const { width: windowWidth } = useWindowDimensions();

  // Runs again when `text` changes, because pressing a keypad key can take the focus.
  useEffect(() => {
    if (isActive) {
      inputRef.current?.focus();
    }
  }, [isActive, text]);

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={onActivate}
      style={[styles.field, isActive && styles.active, isInvalid && styles.invalid]}
    >
      <SectionLabel aria-hidden maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </SectionLabel>
      <NumberInput
        ref={inputRef}
        label={label}
        unit={unit}
        value={text}
        size={chooseFontSize(text, windowWidth)}
        maxLength={MAX_TEXT_LENGTH}
        showSoftInputOnFocus={false}
        // iOS ignores `focus()` until the sheet's modal is in the window.
        autoFocus={isActive}
        onFocus={onActivate}
        onChangeText={onChangeText}
      />
      <AppText
        variant="footnote"
        color={colors.textTertiary}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {lastText === null ? ' ' : `Last ${lastText}`}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    minHeight: 92,
    justifyContent: 'space-between',
    paddingVertical: spacing.sm + 2,
    paddingLeft: spacing.sm + 2,
    paddingRight: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.transparent,
    backgroundColor: colors.screenBackground,
  },
  active: { borderColor: colors.brand },
  invalid: { borderColor: colors.textError },
});
