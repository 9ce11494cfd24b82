import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { TextField } from '../../components/TextField';
import { useSheetSubmit } from '../../hooks/useSheetSubmit';
import { SheetLayout } from '../../sheets/SheetLayout';
import { colors } from '../../theme';
import { useDeleteAll } from './useDeleteAll';

const CONFIRMATION_WORD = 'DELETE';
const CONFIRMATION_LABEL = `Type ${CONFIRMATION_WORD} to confirm`;

export interface DeleteAllSheetProps {
  /** The `description` of `useLastExport`. */
  lastExport: string | null;
}

export function DeleteAllSheet({ lastExport }: DeleteAllSheetProps): ReactElement {
  const deleteAll = useDeleteAll();
  const { submit, hasFailed } = useSheetSubmit(false);
  const [typedText, setTypedText] = useState('');

  function confirmDeletion(): void {
    Keyboard.dismiss();
    submit(deleteAll);
  }

  // The field is pinned with the button, so the keyboard cannot hide it.
  const footer = (
    <>
      <AppText aria-hidden variant="captionStrong" color={colors.textSecondary}>
        {CONFIRMATION_LABEL}
      </AppText>
      <TextField
        label={CONFIRMATION_LABEL}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      {hasFailed && <ErrorText message="Couldn't delete — try again" />}
      <Button
        label="Delete everything"
        variant="destructive"
        disabled={typedText.trim() !== CONFIRMATION_WORD}
        onPress={confirmDeletion}
      />
    </>
  );

  return (
    <SheetLayout title="Delete all data" footer={footer}>
      <RowGroup variant="inset">
        <ListRow
          icon={Trash2}
          iconColor={colors.textError}
          title="This can't be undone"
          subtitle="Every measurement, meal, workout, mood and phase is erased from this phone, along with your settings."
        />
        <ListRow
          icon={Share}
          iconColor={colors.textTertiary}
          title={lastExport === null ? 'Backup' : `Backup ${lastExport}`}
          subtitle="Only a backup that you saved elsewhere can bring your data back."
        />
      </RowGroup>
    </SheetLayout>
  );
}
