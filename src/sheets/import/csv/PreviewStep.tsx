import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ErrorText } from '../../../components/ErrorText';
import { RowGroup } from '../../../components/RowGroup';
import { Touchable } from '../../../components/Touchable';
import { describeField, listPreviewFields } from '../../../domain/csv/describeMapping';
import { FIELD_LABELS, type Field, type Mapping } from '../../../domain/csv/mapping';
import type { ImportPreview } from '../../../domain/csv/planImport';
import type { Table } from '../../../domain/csv/table';
import {
  COLLECTION_LABELS,
  RECORD_NOUNS,
  SAVE_FAILED_MESSAGE,
  WORKOUT_TYPE_LABELS,
} from '../../../domain/labels';
import { useServices } from '../../../hooks/contexts';
import { useSheetDismissal } from '../../../hooks/useSheetDismissal';
import { useWriteChanges } from '../../../hooks/useWriteChanges';
import { openSheet } from '../../../state/sheetStore';
import { colors, spacing } from '../../../theme';
import { formatCount, formatInteger } from '../../../utils/formatNumber';
import { yieldToUi } from '../../../utils/slices';
import { SheetLayout } from '../../SheetLayout';
import { ImportResultSheet } from './ImportResultSheet';
import { MappingRow } from './MappingRow';
import { PreviewSummary } from './PreviewSummary';
import { describeUnreadableRows, UnreadableRowsStep } from './UnreadableRowsStep';

export interface PreviewStepProps {
  title: string;
  table: Table;
  mapping: Mapping;
  preview: ImportPreview;
  /** True while `preview` belongs to an earlier mapping, and so must not be written. */
  isStale: boolean;
  onEditField: (field: Field) => void;
  onShowColumns: () => void;
}

export function PreviewStep(props: PreviewStepProps): ReactElement {
  const { title, table, mapping, preview, isStale, onEditField, onShowColumns } = props;
  const { collection, workoutType } = mapping;
  const { fileRecords, newRecords, unreadableRows } = preview;
  const { haptics } = useServices();
  const writeChanges = useWriteChanges();
  const [isListingRows, setIsListingRows] = useState(false);

  // A double tap writes the same ids twice, which stores each record once.
  const save = useMutation({
    mutationFn: () => yieldToUi().then(() => writeChanges({ put: newRecords })),
    onSuccess: () => {
      haptics.playLightImpact();
      openSheet(<ImportResultSheet title={title} collection={collection} records={newRecords} />);
    },
    gcTime: 0,
  });
  useSheetDismissal(save.isPending ? 'block' : 'allow');

  if (isListingRows) {
    return <UnreadableRowsStep rows={unreadableRows} onBack={() => setIsListingRows(false)} />;
  }

  const newCount = newRecords[collection].length;
  const loggedCount = fileRecords[collection].length - newCount;
  const importLabel =
    newCount === 0
      ? 'Nothing to import'
      : `Import ${formatCount(newCount, RECORD_NOUNS[collection])}`;
  const footer = (
    <>
      <View style={styles.notices}>
        {loggedCount > 0 && (
          <AppText variant="caption" color={colors.textSecondary}>
            {formatInteger(loggedCount)} already in your log
          </AppText>
        )}
        {unreadableRows.length > 0 && (
          <Touchable onPress={() => setIsListingRows(true)} style={styles.link}>
            <AppText variant="caption" color={colors.textWarning}>
              {describeUnreadableRows(unreadableRows)} · View
            </AppText>
          </Touchable>
        )}
      </View>
      {save.isError && <ErrorText message={SAVE_FAILED_MESSAGE} />}
      <Button
        label={save.isPending ? 'Importing…' : importLabel}
        variant={newCount === 0 ? 'secondary' : 'primary'}
        disabled={newCount === 0 || isStale || save.isPending}
        onPress={() => save.mutate()}
      />
    </>
  );
  const typeSuffix = collection === 'workouts' ? ` · ${WORKOUT_TYPE_LABELS[workoutType]}` : '';

  return (
    <SheetLayout title={title} footer={footer}>
      <PreviewSummary collection={collection} preview={preview} />
      <RowGroup variant="inset">
        {listPreviewFields(mapping).map(field => (
          <MappingRow
            key={field}
            label={FIELD_LABELS[field]}
            value={describeField(table, mapping, field) ?? 'Not in this file'}
            onPress={() => onEditField(field)}
          />
        ))}
        <MappingRow
          label="Import as"
          value={COLLECTION_LABELS[collection] + typeSuffix}
          onPress={onShowColumns}
        />
      </RowGroup>
    </SheetLayout>
  );
}

const styles = StyleSheet.create({
  notices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  link: { flexShrink: 1, justifyContent: 'center' },
});
