import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { useImportFile } from '../../sheets/import/useImportFile';
import { colors } from '../../theme';
import { useExportFile, type ExportFormat } from './useExportFile';
import { useLastExport } from './useLastExport';

export function DataSection(): ReactElement {
  const { exportFile, progress } = useExportFile();
  const importFile = useImportFile();
  const lastExport = useLastExport().description;

  function getExportRowProps(format: ExportFormat, subtitle: string): Partial<ListRowProps> {
    const onPress = (): Promise<void> => exportFile(format);
    if (progress?.format !== format) {
      return { onPress, subtitle, accessibilityHint: subtitle };
    }
    return {
      onPress,
      subtitle: `Preparing · ${Math.round(progress.fraction * 100)}%`,
      trailing: <ActivityIndicator aria-hidden color={colors.brand} />,
      'aria-busy': true,
    };
  }

  return (
    <>
      <SectionLabel role="heading">Your data</SectionLabel>
      <RowGroup>
        <ListRow
          icon={Share}
          title="Export backup"
          aria-label="Export backup"
          {...getExportRowProps('backup', lastExport === null ? 'JSON' : `JSON · ${lastExport}`)}
        />
        <ListRow
          icon={Table}
          title="Export spreadsheet"
          aria-label="Export spreadsheet"
          {...getExportRowProps('spreadsheet', 'CSV')}
        />
        <ListRow
          icon={Download}
          title="Import"
          subtitle="A backup, or CSV from another app"
          aria-label="Import"
          // The share sheet is about to open, and iOS presents one modal at a time.
          disabled={progress !== null}
          onPress={importFile}
        />
      </RowGroup>
    </>
  );
}
