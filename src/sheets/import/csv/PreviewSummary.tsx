import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { TimeChart } from '../../../components/charts/TimeChart';
import { Figure } from '../../../components/Figure';
import type { CsvCollection } from '../../../domain/csv/mapping';
import type { ImportPreview } from '../../../domain/csv/planImport';
import { RECORD_NOUNS } from '../../../domain/labels';
import { NOTE_MAX_LENGTH } from '../../../domain/notes';
import { useSettings } from '../../../hooks/contexts';
import { colors, spacing } from '../../../theme';
import { formatDateRange } from '../../../utils/formatDate';
import { formatCount, formatInteger } from '../../../utils/formatNumber';
import { buildPreviewChart } from './previewChart';

const CHART_HEIGHT = 84;

export interface PreviewSummaryProps {
  collection: CsvCollection;
  preview: ImportPreview;
}

/** The count, the date span and a chart of everything that the file holds. */
export function PreviewSummary({ collection, preview }: PreviewSummaryProps): ReactElement {
  const units = useSettings();
  const { fileRecords, dateRange, shortenedNoteCount } = preview;
  const count = fileRecords[collection].length;
  const chart = useMemo(
    () => dateRange && buildPreviewChart(collection, fileRecords, dateRange, units),
    [collection, fileRecords, dateRange, units],
  );
  return (
    <Card variant="inset">
      <Figure
        value={formatInteger(count)}
        unit={`${RECORD_NOUNS[collection]}${count === 1 ? '' : 's'}`}
      />
      <AppText variant="caption" color={colors.textSecondary}>
        {dateRange ? formatDateRange(dateRange) : 'No row can be imported with the columns below.'}
      </AppText>
      {chart && (
        <View style={styles.chart}>
          {chart.model && <TimeChart model={chart.model} plotHeight={CHART_HEIGHT} />}
          <AppText variant="caption" color={colors.textTertiary}>
            {chart.caption}
          </AppText>
        </View>
      )}
      {shortenedNoteCount > 0 && (
        <AppText variant="caption" color={colors.textWarning}>
          {formatCount(shortenedNoteCount, 'note')} shortened to {NOTE_MAX_LENGTH} characters
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs, marginTop: spacing.sm },
});
