import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { ErrorText } from '../../../components/ErrorText';
import { MessageCard } from '../../../components/MessageCard';
import { useAnnouncement } from '../../../components/useAnnouncement';
import type { CsvCollection } from '../../../domain/csv/mapping';
import { RECORD_NOUNS } from '../../../domain/labels';
import type { RecordSet } from '../../../domain/records';
import { useSheetSubmit } from '../../../hooks/useSheetSubmit';
import { useWriteChanges } from '../../../hooks/useWriteChanges';
import { closeSheet } from '../../../state/sheetStore';
import { showToast } from '../../../state/toastStore';
import { formatCount } from '../../../utils/formatNumber';
import { SheetLayout } from '../../SheetLayout';

export interface ImportResultSheetProps {
  title: string;
  collection: CsvCollection;
  /** The records that the import added. */
  records: RecordSet;
}

export function ImportResultSheet({
  title,
  collection,
  records,
}: ImportResultSheetProps): ReactElement {
  const writeChanges = useWriteChanges();
  const { submit, hasFailed } = useSheetSubmit(false);
  const result = `${formatCount(records[collection].length, RECORD_NOUNS[collection])} imported`;
  useAnnouncement(result);

  async function undoImport(): Promise<void> {
    await writeChanges({ remove: { [collection]: records[collection].map(record => record.id) } });
    showToast({ message: 'Import undone' });
  }

  // "Done" is where the Import button was, so that a double tap cannot undo the import.
  const footer = (
    <>
      {hasFailed && <ErrorText message="Couldn't undo — try again" />}
      <Button label="Undo import" variant="secondary" onPress={() => submit(undoImport)} />
      <Button label="Done" onPress={closeSheet} />
    </>
  );
  return (
    <SheetLayout title={title} footer={footer}>
      <MessageCard
        variant="inset"
        icon={Check}
        title={result}
        message="Your earlier entries are unchanged."
      />
    </SheetLayout>
  );
}
