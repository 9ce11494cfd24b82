import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getMeasureUnit, MEASURE_LABELS, MEASURES, type Measure } from '../../../domain/measures';
import { useSettings } from '../../../hooks/contexts';
import { spacing } from '../../../theme';
import { formatReading } from '../../../utils/formatNumber';
import { convertFromMetric } from '../../../utils/units';
import { MeasureField } from './MeasureField';
import type { LastReadings } from './useLastReadings';
import type { MeasureFields } from './useMeasureFields';

export interface MeasureFieldRowProps {
  fields: MeasureFields;
  lastReadings: LastReadings;
  /** False while the note has the focus. */
  isActive: boolean;
  onActivate: (measure: Measure) => void;
}

export function MeasureFieldRow({
  fields,
  lastReadings,
  isActive,
  onActivate,
}: MeasureFieldRowProps): ReactElement {
  const units = useSettings();
  return (
    <View style={styles.row}>
      {MEASURES.map(measure => {
        const unit = getMeasureUnit(measure, units);
        const lastValue = lastReadings[measure];
        return (
          <MeasureField
            key={measure}
            label={MEASURE_LABELS[measure]}
            unit={unit}
            text={fields.texts[measure]}
            lastText={lastValue ? formatReading(convertFromMetric(lastValue, unit)) : null}
            isActive={isActive && measure === fields.activeMeasure}
            isInvalid={fields.errors.some(error => error.measure === measure)}
            onActivate={() => onActivate(measure)}
            onChangeText={text => fields.editText(measure, () => text)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});
