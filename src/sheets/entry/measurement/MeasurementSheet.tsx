import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ErrorText } from '../../../components/ErrorText';
import type {
  MeasurementAnswers,
  MeasurementQuestion,
} from '../../../domain/entry/measurementSave';
import type { Measure } from '../../../domain/measures';
import type { Measurement } from '../../../domain/records';
import { useSheetSubmit } from '../../../hooks/useSheetSubmit';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme';
import { EntryActions } from '../EntryActions';
import { EntrySheetLayout } from '../EntrySheetLayout';
import { NoteField } from '../NoteField';
import { useEntryDate } from '../useEntryDate';
import { useEntryNote } from '../useEntryNote';
import { Keypad } from './Keypad';
import { MeasureFieldRow } from './MeasureFieldRow';
import { MeasurementPrompt } from './MeasurementPrompt';
import { NoteButton } from './NoteButton';
import { useLastReadings } from './useLastReadings';
import { useMeasureFields } from './useMeasureFields';
import { useSaveMeasurement } from './useSaveMeasurement';

export interface MeasurementSheetProps {
  /** The measurement to edit. Omit it to log a new one. */
  stored?: Measurement;
}

export function MeasurementSheet({ stored }: MeasurementSheetProps): ReactElement {
  const entryDate = useEntryDate(stored?.date);
  const fields = useMeasureFields(stored);
  const note = useEntryNote(stored?.note);
  const [isEditingNote, setIsEditingNote] = useState(false);
  const [question, setQuestion] = useState<MeasurementQuestion | null>(null);
  const lastReadings = useLastReadings(entryDate.date, stored?.id);
  const saveMeasurement = useSaveMeasurement(stored);
  const { submit, hasFailed } = useSheetSubmit(fields.hasChanges || note.hasChanges);

  const [fieldError] = fields.errors;

  function activateMeasure(measure: Measure): void {
    if (isEditingNote) {
      // Android keeps its keyboard open when the focus moves to an input that suppresses it.
      Keyboard.dismiss();
      setIsEditingNote(false);
    }
    fields.setActiveMeasure(measure);
  }

  function save(answers: MeasurementAnswers): void {
    const values = fields.validateValues();
    if (values === null || entryDate.error !== null || note.error !== null) {
      return;
    }
    submit(async () => {
      const recordFields = { date: entryDate.date, ...values, note: note.value };
      const nextQuestion = await saveMeasurement(recordFields, answers);
      if (nextQuestion === null) {
        return 'done';
      }
      setQuestion(nextQuestion);
      return 'pending';
    });
  }

  return (
    <EntrySheetLayout
      title="Measurement"
      entryDate={entryDate}
      error={note.error}
      hasSaveFailed={hasFailed}
      prompt={
        question && (
          <MeasurementPrompt
            question={question}
            onAnswer={save}
            onCancel={() => setQuestion(null)}
          />
        )
      }
      actions={
        <EntryActions
          stored={stored && { collection: 'measurements', record: stored }}
          submit={submit}
          onNext={isEditingNote ? undefined : fields.activateNextMeasure}
          onSave={() => save({})}
        />
      }
    >
      <MeasureFieldRow
        fields={fields}
        lastReadings={lastReadings}
        isActive={!isEditingNote}
        onActivate={activateMeasure}
      />
      {isEditingNote ? (
        <>
          {fieldError && <ErrorText message={fieldError.message} />}
          <NoteField note={note} autoFocus onSubmitEditing={() => setIsEditingNote(false)} />
        </>
      ) : (
        <>
          <View style={styles.messageLine}>
            {fieldError ? (
              <ErrorText message={fieldError.message} />
            ) : (
              <NoteButton note={note.text} onPress={() => setIsEditingNote(true)} />
            )}
          </View>
          <Keypad onEdit={edit => fields.editText(fields.activeMeasure, edit)} />
        </>
      )}
    </EntrySheetLayout>
  );
}

const styles = StyleSheet.create({
  messageLine: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', marginVertical: -spacing.sm },
});
