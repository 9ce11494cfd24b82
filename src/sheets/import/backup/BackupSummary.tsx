import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, type AppTextProps } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Figure } from '../../../components/Figure';
import type { RestorePreview } from '../../../domain/backup/restore';
import { COLLECTION_LABELS } from '../../../domain/labels';
import { colors, MAX_COMPACT_FONT_SCALE, spacing } from '../../../theme';
import { formatDate, formatDateRange } from '../../../utils/formatDate';
import { formatInteger } from '../../../utils/formatNumber';
import { toLocalDate } from '../../../utils/timestamps';

function Cell(props: AppTextProps): ReactElement {
  return (
    <AppText
      variant="caption"
      color={colors.textTertiary}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      style={styles.countCell}
      {...props}
    />
  );
}

export interface BackupSummaryProps {
  preview: RestorePreview;
}

/** What the file holds, beside what the phone holds. */
export function BackupSummary({ preview }: BackupSummaryProps): ReactElement {
  const { dateRange } = preview;
  const exportDate = toLocalDate(new Date(preview.exportedAt));
  return (
    <Card variant="inset">
      <Figure
        value={formatInteger(preview.fileCount)}
        unit={preview.fileCount === 1 ? 'record' : 'records'}
      />
      {dateRange && (
        <AppText variant="caption" color={colors.textSecondary}>
          {formatDateRange(dateRange)}
        </AppText>
      )}
      <AppText variant="caption" color={colors.textTertiary}>
        Exported {formatDate(exportDate, 'dayMonthYear')}
      </AppText>
      <View style={styles.table}>
        <View aria-hidden style={styles.row}>
          <View style={styles.labelCell} />
          <Cell variant="footnoteStrong">Backup</Cell>
          <Cell variant="footnoteStrong">Phone</Cell>
        </View>
        {preview.counts.map(({ collection, fileCount, storedCount }) => (
          <View
            key={collection}
            accessible
            role="group"
            aria-label={`${COLLECTION_LABELS[collection]}: ${fileCount} in the backup, ${storedCount} on this phone`}
            style={styles.row}
          >
            <Cell color={colors.textSecondary} style={styles.labelCell}>
              {COLLECTION_LABELS[collection]}
            </Cell>
            <Cell variant="captionStrong" color={colors.textPrimary}>
              {formatInteger(fileCount)}
            </Cell>
            <Cell>{formatInteger(storedCount)}</Cell>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  table: {
    gap: spacing.xs,
    marginTop: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  labelCell: { flex: 2 },
  countCell: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
