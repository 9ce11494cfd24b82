import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import type { TaggedRecord } from '../../domain/records';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import type { SheetSubmit } from '../../hooks/useSheetSubmit';
import { spacing } from '../../theme';

export interface EntryActionsProps {
  /** The record that is being edited. It adds a Delete button. */
  stored?: TaggedRecord;
  submit: SheetSubmit['submit'];
  onNext?: () => void;
  onSave: () => void;
}

export function EntryActions({ stored, submit, onNext, onSave }: EntryActionsProps): ReactElement {
  const deleteRecord = useDeleteRecord();
  return (
    <View style={styles.row}>
      {stored && (
        <Button
          label="Delete"
          variant="destructiveSecondary"
          onPress={() => submit(() => deleteRecord(stored))}
          style={styles.minor}
        />
      )}
      {onNext && <Button label="Next" variant="secondary" onPress={onNext} style={styles.minor} />}
      <Button label="Save" onPress={onSave} style={styles.major} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  minor: { minWidth: '31%' },
  major: { flexGrow: 1 },
});
