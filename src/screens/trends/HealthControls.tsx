import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { buildChoices } from '../../components/choices';
import { SegmentedControl } from '../../components/SegmentedControl';
import { HEALTH_METRICS, useTrendsStore } from '../../state/trendsStore';
import { colors, spacing } from '../../theme';
import { HealthOverlayRow } from '../health/HealthOverlayRow';
import { hasFigure } from './chartModels';
import type { TrendsData } from './loadTrends';
import { describeHealthValue } from './weeklyReadout';

const METRIC_CHOICES = buildChoices(HEALTH_METRICS, {
  exerciseMin: 'Exercise minutes',
  activeEnergy: 'Active energy',
});

export interface HealthControlsProps {
  data: TrendsData;
}

/** The overlay's switch, its value at the cursor, and the choice of what its bars show. */
export function HealthControls({ data }: HealthControlsProps): ReactElement {
  const { cursorDay, healthMetric } = useTrendsStore();
  // After a partial grant, the metric that has data may not be the selected one.
  const hasData = HEALTH_METRICS.some(metric => hasFigure(data, metric));
  return (
    <View style={styles.controls}>
      <HealthOverlayRow
        variant="chart"
        valueLine={hasData ? describeHealthValue(data, healthMetric, cursorDay) : undefined}
      />
      {hasData && (
        <SegmentedControl
          label="Health overlay bars"
          choices={METRIC_CHOICES}
          value={healthMetric}
          onChange={metric => useTrendsStore.setState({ healthMetric: metric })}
          isInset
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
