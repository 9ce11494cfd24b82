import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import { colors, MAX_FONT_SCALE, MIN_TOUCH_SIZE, radius, spacing, textStyles } from '../../theme';
import { formatDate, formatTime } from '../../utils/formatDate';
import type { DateFieldProps } from '../DateField';
import { createPickerOptions } from './pickerOptions';

/** A field that opens the system's dialog. The library's component would reopen on each render. */
export function AndroidDateField(props: DateFieldProps): ReactElement {
  const { mode, label, value } = props;
  const text = mode === 'date' ? formatDate(value, 'dayMonthYear') : formatTime(value);
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={text}
      onPress={() => DateTimePickerAndroid.open(createPickerOptions(props))}
      style={({ pressed }) => [styles.field, pressed && styles.pressedField]}
    >
      <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.text}>
        {text}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.small,
    backgroundColor: colors.controlBackground,
  },
  pressedField: { backgroundColor: colors.controlSelected },
  text: { ...textStyles.body, color: colors.textPrimary },
});
