import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { RowGroup } from '../../../components/RowGroup';
import { useAnnouncement } from '../../../components/useAnnouncement';
import type { Mapping } from '../../../domain/csv/mapping';
import type { Answer, Question } from '../../../domain/csv/questions';
import { colors, spacing } from '../../../theme';
import { SheetLayout } from '../../SheetLayout';
import { ButtonPair } from '../ButtonPair';
import { OptionRow } from './OptionRow';

export interface QuestionStepProps {
  title: string;
  question: Question;
  onAnswer: (patch: Partial<Mapping>) => void;
  onShowColumns: () => void;
}

/** No answer is preselected, so the import never continues on a guess. */
export function QuestionStep({
  title,
  question,
  onAnswer,
  onShowColumns,
}: QuestionStepProps): ReactElement {
  const [selected, setSelected] = useState<Answer | null>(null);
  useAnnouncement(question.title);

  const footer = (
    <ButtonPair
      left={{ label: 'Columns', variant: 'secondary', onPress: onShowColumns }}
      right={{
        label: 'Continue',
        disabled: selected === null,
        onPress: () => selected && onAnswer(selected.patch),
      }}
    />
  );
  return (
    <SheetLayout title={title} footer={footer}>
      <View style={styles.question}>
        <AppText role="heading" variant="headline">
          {question.title}
        </AppText>
        <AppText color={colors.textSecondary}>{question.message}</AppText>
      </View>
      <View role="radiogroup" aria-label={question.title}>
        <RowGroup variant="inset">
          {question.answers.map(answer => (
            <OptionRow
              key={answer.label}
              label={answer.label}
              detail={answer.detail}
              isSelected={answer.label === selected?.label}
              onSelect={() => setSelected(answer)}
            />
          ))}
        </RowGroup>
      </View>
    </SheetLayout>
  );
}

const styles = StyleSheet.create({
  question: { gap: spacing.xs },
});
