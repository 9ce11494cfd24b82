import { useState, type ReactElement } from 'react';
import { ChipGroup } from '../../../components/ChipGroup';
import {
  getWorkoutDefaults,
  parseDuration,
  validateDuration,
  type WorkoutSettings,
} from '../../../domain/entry/workoutDraft';
import { EFFORT_LABELS, WORKOUT_TYPE_LABELS } from '../../../domain/labels';
import { createMetadata, type Workout } from '../../../domain/records';
import { WORKOUT_TYPES } from '../../../domain/schemas';
import { useServices } from '../../../hooks/contexts';
import { useSheetSubmit } from '../../../hooks/useSheetSubmit';
import { useWriteChanges } from '../../../hooks/useWriteChanges';
import { EntryActions } from '../EntryActions';
import { EntrySheetLayout } from '../EntrySheetLayout';
import { NoteField } from '../NoteField';
import { RatingField } from '../RatingField';
import { useEntryNote } from '../useEntryNote';
import { useEntryTimestamp } from '../useEntryTimestamp';
import { DurationStepper } from './DurationStepper';

export interface WorkoutSheetProps {
  /** The workout to edit. Omit it to log a new one. */
  stored?: Workout;
  /** The source of a new workout's defaults. */
  lastUsed?: WorkoutSettings | null;
}

export function WorkoutSheet({ stored, lastUsed = null }: WorkoutSheetProps): ReactElement {
  const { clock, preferences } = useServices();
  const writeChanges = useWriteChanges();
  const initial = stored ?? getWorkoutDefaults(lastUsed);
  const initialDurationText = String(initial.durationMin ?? '');
  const entryTimestamp = useEntryTimestamp(stored?.timestamp);
  const [type, setType] = useState(initial.type);
  const [durationText, setDurationText] = useState(initialDurationText);
  const [effort, setEffort] = useState(initial.effort);
  const note = useEntryNote(stored?.note);
  const { submit, hasFailed } = useSheetSubmit(
    note.hasChanges || durationText !== initialDurationText,
  );
  const error = validateDuration(durationText, initialDurationText) ?? note.error;

  function save(): void {
    if (entryTimestamp.error !== null || error !== null) {
      return;
    }
    const settings = { type, durationMin: parseDuration(durationText), effort };
    const workout: Workout = {
      ...createMetadata(clock.getNow(), stored),
      ...settings,
      timestamp: entryTimestamp.getTimestamp(),
      note: note.value,
    };
    submit(async () => {
      await writeChanges({ put: { workouts: [workout] } });
      if (stored === undefined) {
        // The workout is stored. Reporting this failure would invite a second, duplicate save.
        preferences.set('lastWorkout', settings).catch(() => {});
      }
    });
  }

  const typeChoices = WORKOUT_TYPES.map(value => ({
    value,
    label: WORKOUT_TYPE_LABELS[value] + (value === lastUsed?.type ? ' · last used' : ''),
  }));
  return (
    <EntrySheetLayout
      title="Workout"
      entryDate={entryTimestamp}
      error={error}
      hasSaveFailed={hasFailed}
      actions={
        <EntryActions
          stored={stored && { collection: 'workouts', record: stored }}
          submit={submit}
          onSave={save}
        />
      }
    >
      <ChipGroup label="Workout type" choices={typeChoices} value={type} onChange={setType} />
      <DurationStepper text={durationText} onChangeText={setDurationText} />
      <RatingField
        label="Effort"
        ratingLabels={EFFORT_LABELS}
        value={effort}
        onChange={setEffort}
      />
      <NoteField note={note} />
    </EntrySheetLayout>
  );
}
