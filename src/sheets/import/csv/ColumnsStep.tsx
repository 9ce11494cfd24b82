import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/ChipGroup';
import { buildChoices } from '../../../components/choices';
import { RowGroup } from '../../../components/RowGroup';
import { SectionLabel } from '../../../components/SectionLabel';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { describeField } from '../../../domain/csv/describeMapping';
import {
  COLLECTION_FIELDS,
  CSV_COLLECTIONS,
  describeMissingColumn,
  FIELD_LABELS,
  type CsvCollection,
  type Field,
  type Mapping,
} from '../../../domain/csv/mapping';
import { proposeMapping } from '../../../domain/csv/proposeMapping';
import type { Table } from '../../../domain/csv/table';
import { COLLECTION_LABELS, WORKOUT_TYPE_LABELS } from '../../../domain/labels';
import { WORKOUT_TYPES } from '../../../domain/schemas';
import { colors } from '../../../theme';
import { SheetLayout } from '../../SheetLayout';
import { MappingRow } from './MappingRow';

export interface ColumnsStepProps {
  title: string;
  table: Table;
  mapping: Mapping;
  onChange: (patch: Partial<Mapping>) => void;
  onEditField: (field: Field) => void;
}

/** What the file is imported as, and the column of every field. */
export function ColumnsStep({
  title,
  table,
  mapping,
  onChange,
  onEditField,
}: ColumnsStepProps): ReactElement {
  const missingColumnMessage = describeMissingColumn(mapping);

  function selectCollection(collection: CsvCollection): void {
    if (collection !== mapping.collection) {
      onChange({ ...proposeMapping(table, collection), isConfirmed: false });
    }
  }

  const footer = (
    <Button
      label="Continue"
      disabled={missingColumnMessage !== null}
      onPress={() => onChange({ isConfirmed: true })}
    />
  );
  return (
    <SheetLayout title={title} footer={footer}>
      <AppText role="heading" variant="headline">
        What does this file hold?
      </AppText>
      <SegmentedControl
        isInset
        label="Import as"
        choices={buildChoices(CSV_COLLECTIONS, COLLECTION_LABELS)}
        value={mapping.collection}
        onChange={selectCollection}
      />
      <AppText aria-live="polite" color={colors.textSecondary}>
        {missingColumnMessage ?? 'Check that each row names the right column.'}
      </AppText>
      <RowGroup variant="inset">
        {COLLECTION_FIELDS[mapping.collection].map(field => (
          <MappingRow
            key={field}
            label={FIELD_LABELS[field]}
            value={describeField(table, mapping, field) ?? 'None'}
            onPress={() => onEditField(field)}
          />
        ))}
      </RowGroup>
      {mapping.collection === 'workouts' && (
        <>
          <SectionLabel>Workout type</SectionLabel>
          <ChipGroup
            label="Workout type"
            choices={buildChoices(WORKOUT_TYPES, WORKOUT_TYPE_LABELS)}
            value={mapping.workoutType}
            onChange={workoutType => onChange({ workoutType })}
          />
        </>
      )}
    </SheetLayout>
  );
}
