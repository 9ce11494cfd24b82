import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { buildChoices } from '../../components/choices';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useSettings } from '../../hooks/contexts';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { LENGTH_UNITS, WEIGHT_UNITS } from '../../utils/units';

export function UnitsSection(): ReactElement {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <>
      <SectionLabel role="heading">Units</SectionLabel>
      <RowGroup>
        <ListRow
          title="Weight"
          trailing={
            <SegmentedControl
              label="Weight unit"
              choices={buildChoices(WEIGHT_UNITS)}
              value={settings.weightUnit}
              onChange={weightUnit => updateSettings({ weightUnit })}
              isInset
              style={styles.control}
            />
          }
        />
        <ListRow
          title="Waist"
          trailing={
            <SegmentedControl
              label="Waist unit"
              choices={buildChoices(LENGTH_UNITS)}
              value={settings.lengthUnit}
              onChange={lengthUnit => updateSettings({ lengthUnit })}
              isInset
              style={styles.control}
            />
          }
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  control: { width: 130 },
});
