import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { buildChoices } from '../../components/choices';
import { SectionLabel } from '../../components/SectionLabel';
import { SegmentedControl } from '../../components/SegmentedControl';
import { spacing } from '../../theme';
import type { Unit } from '../../utils/units';

export interface UnitFieldProps<Value> {
  label: string;
  units: readonly Value[];
  value: Value;
  onChange: (unit: Value) => void;
}

export function UnitField<Value extends Unit>({
  label,
  units,
  value,
  onChange,
}: UnitFieldProps<Value>): ReactElement {
  return (
    <View style={styles.field}>
      <SectionLabel>{label}</SectionLabel>
      <SegmentedControl
        label={`${label} unit`}
        choices={buildChoices(units)}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
