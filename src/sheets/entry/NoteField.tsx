import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { TextField, type TextFieldProps } from '../../components/TextField';
import { countCharacters, NOTE_MAX_LENGTH } from '../../domain/notes';
import { colors, spacing } from '../../theme';
import type { EntryNote } from './useEntryNote';

export interface NoteFieldProps extends Pick<TextFieldProps, 'autoFocus' | 'onSubmitEditing'> {
  note: EntryNote;
}

/** Accepts text over the limit, so that pasted text is never cut. The sheet blocks the save. */
export function NoteField({ note, ...fieldProps }: NoteFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <TextField
        label="Note"
        placeholder="Note (optional)"
        value={note.text}
        onChangeText={note.setText}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        style={styles.input}
        {...fieldProps}
      />
      {note.text !== '' && (
        <AppText
          variant="footnote"
          color={note.error === null ? colors.textTertiary : colors.textError}
          align="right"
        >
          {countCharacters(note.text.trim())} / {NOTE_MAX_LENGTH}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  input: { paddingTop: spacing.md + 2, textAlignVertical: 'top' },
});
