import { createMetadata, type ChangeSet, type Mood, type RecordFields } from '../records';

export interface MoodSaveRequest {
  fields: RecordFields<Mood>;
  /** The mood that is being edited. */
  stored?: Mood;
  /** The stored mood of `fields.date`. */
  sameDayMood?: Mood;
  isReplacementConfirmed: boolean;
  now: Date;
}

/** Returns the mood whose replacement the user must confirm or else the changes to write. */
export function planMoodSave(
  request: MoodSaveRequest,
): { moodToReplace: Mood } | { changes: ChangeSet } {
  const { fields, stored, sameDayMood, isReplacementConfirmed, now } = request;
  const put = { moods: [{ ...createMetadata(now, stored ?? sameDayMood), ...fields }] };

  if (sameDayMood === undefined || sameDayMood.id === stored?.id) {
    return { changes: { put } };
  }
  return isReplacementConfirmed
    ? { changes: { remove: { moods: [sameDayMood.id] }, put } }
    : { moodToReplace: sameDayMood };
}
