import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import type { ChoiceGroupProps } from './choices';
import { Pill } from './Pill';

export interface ChipGroupProps<Value> extends ChoiceGroupProps<Value> {
  /** Stretches the chips to fill each row. */
  isJustified?: boolean;
}

export function ChipGroup<Value extends string | number>({
  label,
  choices,
  value,
  onChange,
  isJustified = false,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map(choice => (
        <Pill
          key={choice.value}
          role="radio"
          aria-checked={choice.value === value}
          aria-label={choice.spokenLabel}
          label={choice.label}
          isHighlighted={choice.value === value}
          onPress={() => onChange(choice.value)}
          style={isJustified && styles.justified}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  justified: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
