import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { NumberInput } from '../../../components/NumberInput';
import { stepDuration } from '../../../domain/entry/workoutDraft';
import { fontSize, spacing } from '../../../theme';

export interface DurationStepperProps {
  text: string;
  onChangeText: (text: string) => void;
}

/** Steps by five minutes. The number can also be typed. */
export function DurationStepper({ text, onChangeText }: DurationStepperProps): ReactElement {
  function step(direction: 1 | -1): void {
    onChangeText(String(stepDuration(Number(text) || 0, direction)));
  }

  return (
    <Card variant="inset" style={styles.stepper}>
      <IconButton icon={Minus} label="Shorter" onPress={() => step(-1)} />
      <NumberInput
        label="Duration"
        unit="min"
        value={text}
        size={fontSize.display}
        maxLength={4}
        inputMode="numeric"
        selectTextOnFocus
        onChangeText={onChangeText}
      />
      <IconButton icon={Plus} label="Longer" onPress={() => step(1)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.md,
  },
});
