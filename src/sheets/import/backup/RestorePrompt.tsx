import GitMerge from 'lucide-react-native/icons/git-merge';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ErrorText } from '../../../components/ErrorText';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import type { RestoreOption, RestorePreview } from '../../../domain/backup/restore';
import { SAVE_FAILED_MESSAGE } from '../../../domain/labels';
import { useSheetSubmit } from '../../../hooks/useSheetSubmit';
import { useWriteChanges } from '../../../hooks/useWriteChanges';
import { showToast } from '../../../state/toastStore';
import { colors, spacing } from '../../../theme';
import { yieldToUi } from '../../../utils/slices';
import { SheetLayout } from '../../SheetLayout';
import { ButtonPair } from '../ButtonPair';
import { BackupSummary } from './BackupSummary';

export interface RestorePromptProps {
  title: string;
  preview: RestorePreview;
}

export function RestorePrompt({ title, preview }: RestorePromptProps): ReactElement {
  const writeChanges = useWriteChanges();
  const { submit, hasFailed } = useSheetSubmit(false);
  const [hasChosen, setHasChosen] = useState(false);
  const isLogEmpty = preview.storedCount === 0;

  function restoreBackup({ changes, confirmation }: RestoreOption): Promise<void> {
    return submit(async () => {
      setHasChosen(true);
      await yieldToUi();
      await writeChanges(changes);
      showToast({ message: confirmation });
    });
  }

  const footer =
    hasChosen && !hasFailed ? (
      <View role="progressbar" aria-label="Saving" style={styles.saving}>
        <ActivityIndicator aria-hidden color={colors.brand} />
        <AppText color={colors.textSecondary}>Saving</AppText>
      </View>
    ) : (
      <>
        {hasFailed && <ErrorText message={SAVE_FAILED_MESSAGE} />}
        <ButtonPair
          left={{
            label: 'Replace',
            variant: isLogEmpty ? 'primary' : 'destructiveSecondary',
            onPress: () => restoreBackup(preview.replace),
          }}
          right={{
            label: 'Merge',
            variant: isLogEmpty ? 'secondary' : 'primary',
            onPress: () => restoreBackup(preview.merge),
          }}
        />
      </>
    );

  return (
    <SheetLayout title={title} footer={footer}>
      <BackupSummary preview={preview} />
      <RowGroup variant="inset">
        <ListRow
          icon={RotateCcw}
          iconColor={isLogEmpty ? colors.brand : colors.textError}
          title="Replace"
          subtitle={preview.replace.description}
        />
        <ListRow icon={GitMerge} title="Merge" subtitle={preview.merge.description} />
      </RowGroup>
    </SheetLayout>
  );
}

const styles = StyleSheet.create({
  saving: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
});
