import type { ReactElement, Ref } from 'react';
import { StyleSheet, Text, TextInput, View, type TextInputProps } from 'react-native';
import { colors } from '../theme';
import { MISSING_VALUE } from '../utils/formatNumber';
import { AppText } from './AppText';

const CARET_WIDTH = 3;

export interface NumberInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** The accessible name. */
  label: string;
  value: string;
  unit: string;
  size: number;
}

/** An editable `Figure`: the input is as wide as its text, so the unit follows the last digit. */
export function NumberInput({ label, unit, size, ...inputProps }: NumberInputProps): ReactElement {
  const font = [styles.number, { fontSize: size }];
  return (
    <View style={styles.row}>
      <View style={styles.inputBox}>
        <Text aria-hidden allowFontScaling={false} numberOfLines={1} style={[font, styles.sizer]}>
          {inputProps.value || MISSING_VALUE}
        </Text>
        <TextInput
          aria-label={label}
          accessibilityHint={`In ${unit}`}
          placeholder={MISSING_VALUE}
          placeholderTextColor={colors.textTertiary}
          selectionColor={colors.brand}
          keyboardAppearance="dark"
          allowFontScaling={false}
          autoCorrect={false}
          style={[font, styles.input]}
          {...inputProps}
        />
      </View>
      <AppText aria-hidden allowFontScaling={false} variant="caption" color={colors.textSecondary}>
        {unit}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline' },
  inputBox: { flexShrink: 1 },
  number: { color: colors.textPrimary, fontWeight: '700', fontVariant: ['tabular-nums'] },
  sizer: { opacity: 0, paddingRight: CARET_WIDTH },
  input: { position: 'absolute', width: '100%', height: '100%', padding: 0 },
});
