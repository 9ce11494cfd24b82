import type { ReactElement } from 'react';
import { describeMeasures } from '../../../domain/entry/describeEntry';
import type {
  MeasurementAnswers,
  MeasurementQuestion,
} from '../../../domain/entry/measurementSave';
import { formatMeasureReading } from '../../../domain/measures';
import { useSettings, useToday } from '../../../hooks/contexts';
import { formatNearbyDate, formatRelativeDate } from '../../../utils/formatDate';
import { Prompt } from '../../Prompt';

export interface MeasurementPromptProps {
  question: MeasurementQuestion;
  onAnswer: (answers: MeasurementAnswers) => void;
  onCancel: () => void;
}

export function MeasurementPrompt({
  question,
  onAnswer,
  onCancel,
}: MeasurementPromptProps): ReactElement {
  const units = useSettings();
  const today = useToday();
  const cancelAction = { label: 'Cancel', variant: 'secondary', onPress: onCancel } as const;

  if (question.type === 'weightJump') {
    const weight = formatMeasureReading(question.weightKg, units.weightUnit);
    const previousWeight = formatMeasureReading(question.previousWeightKg, units.weightUnit);
    const previousDay = formatNearbyDate(question.previousDate, today, 'dayMonth');
    return (
      <Prompt
        title="Is this correct?"
        message={`${weight} is more than 5% away from ${previousWeight} on ${previousDay}.`}
        actions={[
          { label: 'Yes, save', onPress: () => onAnswer({ isWeightConfirmed: true }) },
          cancelAction,
        ]}
      />
    );
  }

  // The weight question comes first, so it is settled by the time this one is asked.
  const answerSameDay = (sameDay: MeasurementAnswers['sameDay']): void =>
    onAnswer({ isWeightConfirmed: true, sameDay });
  return (
    <Prompt
      title={`${formatRelativeDate(question.newest.date, today, 'dayMonth')} already has a measurement`}
      message={`It holds ${describeMeasures(question.newest, units)}. Replace changes only the fields you entered. If you keep both, charts use the day's mean.`}
      actions={[
        { label: 'Replace', onPress: () => answerSameDay('replace') },
        { label: 'Keep both', variant: 'secondary', onPress: () => answerSameDay('keepBoth') },
        cancelAction,
      ]}
    />
  );
}
