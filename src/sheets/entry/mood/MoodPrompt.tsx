import type { ReactElement } from 'react';
import { MOOD_LABELS } from '../../../domain/labels';
import type { Mood } from '../../../domain/records';
import { useToday } from '../../../hooks/contexts';
import { formatRelativeDate } from '../../../utils/formatDate';
import { Prompt } from '../../Prompt';

export interface MoodPromptProps {
  moodToReplace: Mood;
  onReplace: () => void;
  onCancel: () => void;
}

export function MoodPrompt({ moodToReplace, onReplace, onCancel }: MoodPromptProps): ReactElement {
  const { date, score, note } = moodToReplace;
  const day = formatRelativeDate(date, useToday(), 'dayMonth');
  return (
    <Prompt
      title={`${day} already has a mood`}
      message={`A day holds one mood. Replace “${MOOD_LABELS[score]}”${note ? ' and its note' : ''}?`}
      actions={[
        { label: 'Replace', onPress: onReplace },
        { label: 'Cancel', variant: 'secondary', onPress: onCancel },
      ]}
    />
  );
}
