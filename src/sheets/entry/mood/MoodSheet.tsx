import { useState, type ReactElement } from 'react';
import { MOOD_LABELS, STRESS_LABELS } from '../../../domain/labels';
import { normalizeNote, validateNote } from '../../../domain/notes';
import { createMetadata, type Mood } from '../../../domain/records';
import { useRepo, useServices, useToday } from '../../../hooks/contexts';
import { useSheetSubmit } from '../../../hooks/useSheetSubmit';
import { useWriteChanges } from '../../../hooks/useWriteChanges';
import { formatRelativeDate } from '../../../utils/formatDate';
import { Prompt } from '../../Prompt';
import { EntryActions } from '../EntryActions';
import { EntrySheetLayout } from '../EntrySheetLayout';
import { NoteField } from '../NoteField';
import { RatingField } from '../RatingField';
import { useEntryDate } from '../useEntryDate';
import { MoodFaces } from './MoodFaces';

export interface MoodSheetProps {
  /** The mood to edit. Omit it to log a new one. */
  stored?: Mood;
}

export function MoodSheet({ stored }: MoodSheetProps): ReactElement {
  const repo = useRepo();
  const today = useToday();
  const { clock } = useServices();
  const writeChanges = useWriteChanges();
  const storedNote = stored?.note ?? '';
  const entryDate = useEntryDate(stored?.date);
  const [score, setScore] = useState(stored?.score ?? null);
  const [stress, setStress] = useState(stored?.stress ?? null);
  const [note, setNote] = useState(storedNote);
  const [hasPressedSave, setHasPressedSave] = useState(false);
  const [moodToReplace, setMoodToReplace] = useState<Mood | null>(null);
  const { submit, hasFailed } = useSheetSubmit(note !== storedNote);
  const noteError = validateNote(note);

  function save(isReplacementConfirmed: boolean): void {
    setHasPressedSave(true);
    if (score === null || entryDate.error !== null || noteError !== null) {
      return;
    }
    submit(async () => {
      const { date } = entryDate;
      const sameDayMoods = await repo.listRecords('moods', { from: date, to: date });
      const otherMood = sameDayMoods.find(mood => mood.id !== stored?.id);
      if (otherMood !== undefined && !isReplacementConfirmed) {
        setMoodToReplace(otherMood);
        return 'pending';
      }
      const metadata = createMetadata(clock.getNow(), stored ?? otherMood);
      await writeChanges({
        remove: { moods: sameDayMoods.map(mood => mood.id) },
        put: { moods: [{ ...metadata, date, score, stress, note: normalizeNote(note) }] },
      });
      return 'done';
    });
  }

  return (
    <EntrySheetLayout
      title="Mood"
      entryDate={entryDate}
      error={hasPressedSave && score === null ? 'Choose a mood.' : noteError}
      hasSaveFailed={hasFailed}
      prompt={
        moodToReplace && (
          <Prompt
            title={`${formatRelativeDate(moodToReplace.date, today, 'dayMonth')} already has a mood`}
            message={`A day holds one mood. Replace “${MOOD_LABELS[moodToReplace.score]}”${moodToReplace.note ? ' and its note' : ''}?`}
            actions={[
              { label: 'Replace', onPress: () => save(true) },
              { label: 'Cancel', variant: 'secondary', onPress: () => setMoodToReplace(null) },
            ]}
          />
        )
      }
      actions={
        <EntryActions
          stored={stored && { collection: 'moods', record: stored }}
          submit={submit}
          onSave={() => save(false)}
        />
      }
    >
      <MoodFaces value={score} onChange={setScore} />
      <RatingField
        label="Stress (optional)"
        ratingLabels={STRESS_LABELS}
        value={stress}
        onChange={pressed => setStress(pressed === stress ? null : pressed)}
      />
      <NoteField value={note} onChangeText={setNote} />
    </EntrySheetLayout>
  );
}
