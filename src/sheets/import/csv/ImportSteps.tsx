import { useState, type ReactElement } from 'react';
import { ProgressBar } from '../../../components/ProgressBar';
import { describeMissingColumn, type Field, type Mapping } from '../../../domain/csv/mapping';
import { proposeMapping } from '../../../domain/csv/proposeMapping';
import { isOpen } from '../../../domain/csv/questions';
import type { Table } from '../../../domain/csv/table';
import type { RecordSet } from '../../../domain/records';
import { SheetLayout } from '../../SheetLayout';
import { ColumnsStep } from './ColumnsStep';
import { FieldStep } from './FieldStep';
import { PreviewStep } from './PreviewStep';
import { QuestionStep } from './QuestionStep';
import { useImportPlan } from './useImportPlan';

export interface ImportStepsProps {
  title: string;
  table: Table;
  stored: RecordSet;
}

/** Shows the first step that needs the user: the columns, an open question, then the preview. */
export function ImportSteps({ title, table, stored }: ImportStepsProps): ReactElement {
  const [mapping, setMapping] = useState(() => proposeMapping(table));
  const [editedField, setEditedField] = useState<Field | null>(null);
  const { plan, isStale, progress } = useImportPlan(table, mapping, stored);

  function updateMapping(patch: Partial<Mapping>): void {
    setMapping(current => ({ ...current, ...patch }));
  }
  const showColumns = (): void => updateMapping({ isConfirmed: false });

  if (editedField !== null) {
    return (
      <FieldStep
        table={table}
        mapping={mapping}
        field={editedField}
        questions={plan?.questions ?? []}
        onChange={updateMapping}
        onDone={() => setEditedField(null)}
      />
    );
  }
  if (!mapping.isConfirmed || describeMissingColumn(mapping) !== null) {
    return (
      <ColumnsStep
        title={title}
        table={table}
        mapping={mapping}
        onChange={updateMapping}
        onEditField={setEditedField}
      />
    );
  }
  const question = plan?.questions.find(isOpen);
  if (question !== undefined) {
    return (
      <QuestionStep
        key={question.title}
        title={title}
        question={question}
        onAnswer={updateMapping}
        onShowColumns={showColumns}
      />
    );
  }
  if (plan?.preview) {
    return (
      <PreviewStep
        title={title}
        table={table}
        mapping={plan.mapping}
        preview={plan.preview}
        isStale={isStale}
        onEditField={setEditedField}
        onShowColumns={showColumns}
      />
    );
  }
  return (
    <SheetLayout title={title}>
      <ProgressBar label="Checking the rows" fraction={progress} />
    </SheetLayout>
  );
}
