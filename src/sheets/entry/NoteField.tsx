import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { TextField, type TextFieldProps } from '../../components/TextField';
import { countCharacters, NOTE_MAX_LENGTH, validateNote } from '../../domain/notes';
import { colors, spacing } from '../../theme';

export interface NoteFieldProps extends Omit<TextFieldProps, 'label'> {
  value: string;
}

/** Accepts text over the limit, so that pasted text is never cut. The sheet blocks the save. */
export function NoteField({ value, ...fieldProps }: NoteFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <TextField
        label="Note"
        placeholder="Note (optional)"
        value={value}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        style={styles.input}
        {...fieldProps}
      />
      {value !== '' && (
        <AppText
          variant="footnote"
          color={validateNote(value) === null ? colors.textTertiary : colors.textError}
          align="right"
        >
          {countCharacters(value.trim())} / {NOTE_MAX_LENGTH}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  input: { paddingTop: spacing.md + 2, textAlignVertical: 'top' },
});
