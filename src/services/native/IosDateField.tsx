import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, MIN_TOUCH_SIZE } from '../../theme';
import type { DateFieldProps } from '../DateField';
import { createPickerOptions } from './pickerOptions';

/** The system's compact picker, which draws its own field and opens a popover. */
export function IosDateField(props: DateFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <DateTimePicker
        {...createPickerOptions(props)}
        display="compact"
        themeVariant="dark"
        accentColor={colors.brand}
        accessibilityLabel={props.label}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
