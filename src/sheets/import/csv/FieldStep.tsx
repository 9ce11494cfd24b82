import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/ChipGroup';
import { RowGroup } from '../../../components/RowGroup';
import {
  assignColumn,
  FIELD_LABELS,
  listAssignableColumns,
  type Field,
  type Mapping,
} from '../../../domain/csv/mapping';
import type { Question } from '../../../domain/csv/questions';
import { getColumnLabel, type Column, type Table } from '../../../domain/csv/table';
import { SheetLayout } from '../../SheetLayout';
import { OptionRow } from './OptionRow';

const SHOWN_SAMPLE_COUNT = 3;

export interface FieldStepProps {
  table: Table;
  mapping: Mapping;
  field: Field;
  questions: Question[];
  onChange: (patch: Partial<Mapping>) => void;
  onDone: () => void;
}

/** Changes the column of one field, and the answers about that column. */
export function FieldStep({
  table,
  mapping,
  field,
  questions,
  onChange,
  onDone,
}: FieldStepProps): ReactElement {
  const selectedIndex = mapping.columnIndexes[field];

  function selectColumn(column: Column | undefined): void {
    if (column?.index !== selectedIndex) {
      onChange(assignColumn(table, mapping, field, column));
    }
  }

  return (
    <SheetLayout
      title={FIELD_LABELS[field]}
      action={null}
      footer={<Button label="Done" onPress={onDone} />}
    >
      {questions
        .filter(question => question.field === field)
        .map(({ title, answers }) => (
          <Fragment key={title}>
            <AppText variant="bodyStrong">{title}</AppText>
            <ChipGroup
              label={title}
              choices={answers.map(({ label }, index) => ({ value: index, label }))}
              value={answers.findIndex(answer => answer.isSelected)}
              onChange={index => onChange(answers[index]?.patch ?? {})}
            />
          </Fragment>
        ))}
      <AppText variant="bodyStrong">Which column holds it?</AppText>
      <View role="radiogroup" aria-label="Column">
        <RowGroup variant="inset">
          {listAssignableColumns(table, field).map(column => (
            <OptionRow
              key={column.index}
              label={getColumnLabel(column)}
              detail={column.samples.slice(0, SHOWN_SAMPLE_COUNT).join(' · ') || 'Empty'}
              isSelected={column.index === selectedIndex}
              onSelect={() => selectColumn(column)}
            />
          ))}
          <OptionRow
            label="None"
            isSelected={selectedIndex === undefined}
            onSelect={() => selectColumn(undefined)}
          />
        </RowGroup>
      </View>
    </SheetLayout>
  );
}
