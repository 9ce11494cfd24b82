import { useState, type ReactElement } from 'react';
import { planMoodSave } from '../../../domain/entry/moodSave';
import { STRESS_LABELS } from '../../../domain/labels';
import type { Mood } from '../../../domain/records';
import { useRepo, useServices } from '../../../hooks/contexts';
import { useSheetSubmit } from '../../../hooks/useSheetSubmit';
import { useWriteChanges } from '../../../hooks/useWriteChanges';
import { EntryActions } from '../EntryActions';
import { EntrySheetLayout } from '../EntrySheetLayout';
import { NoteField } from '../NoteField';
import { RatingField } from '../RatingField';
import { useEntryDate } from '../useEntryDate';
import { useEntryNote } from '../useEntryNote';
import { MoodFaces } from './MoodFaces';
import { MoodPrompt } from './MoodPrompt';

export interface MoodSheetProps {
  /** The mood to edit. Omit it to log a new one. */
  stored?: Mood;
}

export function MoodSheet({ stored }: MoodSheetProps): ReactElement {
  const repo = useRepo();
  const { clock } = useServices();
  const writeChanges = useWriteChanges();
  const entryDate = useEntryDate(stored?.date);
  const [score, setScore] = useState(stored?.score ?? null);
  const [stress, setStress] = useState(stored?.stress ?? null);
  const note = useEntryNote(stored?.note);
  const [hasPressedSave, setHasPressedSave] = useState(false);
  const [moodToReplace, setMoodToReplace] = useState<Mood | null>(null);
  const { submit, hasFailed } = useSheetSubmit(note.hasChanges);

  function save(isReplacementConfirmed: boolean): void {
    setHasPressedSave(true);
    if (score === null || entryDate.error !== null || note.error !== null) {
      return;
    }
    submit(async () => {
      const { date } = entryDate;
      const [sameDayMood] = await repo.listRecords('moods', { from: date, to: date });
      const plan = planMoodSave({
        fields: { date, score, stress, note: note.value },
        stored,
        sameDayMood,
        isReplacementConfirmed,
        now: clock.getNow(),
      });
      if ('moodToReplace' in plan) {
        setMoodToReplace(plan.moodToReplace);
        return 'pending';
      }
      await writeChanges(plan.changes);
      return 'done';
    });
  }

  return (
    <EntrySheetLayout
      title="Mood"
      entryDate={entryDate}
      error={hasPressedSave && score === null ? 'Choose a mood.' : note.error}
      hasSaveFailed={hasFailed}
      prompt={
        moodToReplace && (
          <MoodPrompt
            moodToReplace={moodToReplace}
            onReplace={() => save(true)}
            onCancel={() => setMoodToReplace(null)}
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
      <NoteField note={note} />
    </EntrySheetLayout>
  );
}
