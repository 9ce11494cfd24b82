import type { ReactElement } from 'react';
import { LoadingIndicator } from '../../components/LoadingIndicator';
import { FILE_REFUSALS } from '../../domain/fileKinds';
import { useTask } from '../../hooks/useTask';
import type { PickedFile } from '../../services/FileTransfer';
import { SheetLayout } from '../SheetLayout';
import { BackupImportSheet } from './backup/BackupImportSheet';
import { CsvImportSheet } from './csv/CsvImportSheet';
import { readPickedFile } from './readPickedFile';
import { RefusedFileSheet } from './RefusedFileSheet';

export interface ImportSheetProps {
  file: PickedFile;
}

/** Reads `file` and shows the importer for its content, or the reason that it has none. */
export function ImportSheet({ file }: ImportSheetProps): ReactElement {
  const title = `Import ${file.name}`;
  const content = useTask(() => readPickedFile(file)).query.data;

  if (content === undefined) {
    return (
      <SheetLayout title={title}>
        <LoadingIndicator message="Reading the file" />
      </SheetLayout>
    );
  }
  switch (content.kind) {
    case 'json':
      return <BackupImportSheet title={title} text={content.text} />;
    case 'csv':
      return <CsvImportSheet title={title} text={content.text} />;
    default:
      return <RefusedFileSheet title={title} refusal={FILE_REFUSALS[content.kind]} />;
  }
}
