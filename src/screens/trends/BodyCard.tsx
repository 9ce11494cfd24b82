import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { LegendLabel } from '../../components/charts/LegendLabel';
import { ReadoutText } from '../../components/charts/ReadoutText';
import type { Choice } from '../../components/choices';
import { Figure } from '../../components/Figure';
import { SegmentedControl } from '../../components/SegmentedControl';
import { buildSeries, SERIES_LABELS, type SeriesMeasure } from '../../domain/series';
import { getChangeUnit } from '../../domain/seriesText';
import { useSettings } from '../../hooks/contexts';
import { useTrendsStore } from '../../state/trendsStore';
import { colors, spacing } from '../../theme';
import { CardHeader } from './CardHeader';
import { buildBodyChart } from './chartModels';
import { LineChartLegend } from './LineChartLegend';
import type { TrendsData } from './loadTrends';
import { describeLines, describeRate, getSeriesReadout } from './seriesReadout';
import { TrendChart } from './TrendChart';
import { describeHealthValue } from './weeklyReadout';

const MEASURE_CHOICES: Choice<SeriesMeasure>[] = [
  { value: 'bodyFatPct', label: SERIES_LABELS.bodyFatPct },
  { value: 'weightKg', label: SERIES_LABELS.weightKg },
  { value: 'waistCm', label: SERIES_LABELS.waistCm },
  { value: 'leanMassKg', label: 'Lean', spokenLabel: SERIES_LABELS.leanMassKg },
];

function describeRequirement(measure: SeriesMeasure): string {
  const inputs = measure === 'leanMassKg' ? 'weight and body fat' : SERIES_LABELS[measure];
  return `A line needs ${inputs.toLowerCase()} on two days in this range.`;
}

export interface BodyCardProps {
  data: TrendsData;
}

export function BodyCard({ data }: BodyCardProps): ReactElement {
  const settings = useSettings();
  const { cursorDay, bodyMeasure, healthMetric } = useTrendsStore();
  const series = useMemo(
    () => buildSeries(data.measurements, bodyMeasure, data.range, settings),
    [data, bodyMeasure, settings],
  );
  const model = useMemo(
    () => buildBodyChart(series, data, healthMetric),
    [series, data, healthMetric],
  );
  const readout = getSeriesReadout(series, data, cursorDay);
  const rateText = describeRate(series);

  return (
    <Card style={styles.card}>
      <SegmentedControl
        label="Body measure"
        choices={MEASURE_CHOICES}
        value={bodyMeasure}
        onChange={measure => useTrendsStore.setState({ bodyMeasure: measure })}
        isInset
      />
      <CardHeader
        title={SERIES_LABELS[bodyMeasure]}
        caption={describeLines([series], cursorDay, data.today)}
        hasCursor={cursorDay !== null}
      />
      <View>
        {readout && <Figure value={readout.value} unit={readout.suffix} />}
        {readout?.change && (
          <ReadoutText color={colors.textSecondary}>
            {readout.change} {getChangeUnit(series.unit)} since {readout.firstDate}
          </ReadoutText>
        )}
        {rateText !== null && <ReadoutText color={colors.textTertiary}>{rateText}</ReadoutText>}
        {model.bars && series.change !== null && (
          <LegendLabel
            color={colors.seriesHealth}
            label={describeHealthValue(data, healthMetric, cursorDay)}
          />
        )}
      </View>
      <TrendChart
        model={model}
        plotHeight={110}
        cursorDay={cursorDay}
        requirement={describeRequirement(bodyMeasure)}
      />
      <LineChartLegend model={model} data={data} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
