import { useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/Card';
import { LegendLabel } from '../../components/charts/LegendLabel';
import { ReadoutText } from '../../components/charts/ReadoutText';
import { SERIES_COLORS } from '../../components/charts/seriesLines';
import { Figure } from '../../components/Figure';
import { buildRecomposition, SERIES_LABELS, type Series } from '../../domain/series';
import { useSettings } from '../../hooks/contexts';
import { useTrendsStore } from '../../state/trendsStore';
import { colors, MAX_COMPACT_FONT_SCALE, spacing } from '../../theme';
import { MISSING_VALUE } from '../../utils/formatNumber';
import { CardHeader } from './CardHeader';
import { buildRecompositionChart } from './chartModels';
import { HealthControls } from './HealthControls';
import { LineChartLegend } from './LineChartLegend';
import type { TrendsData } from './loadTrends';
import { describeLines, describeRate, getSeriesReadout } from './seriesReadout';
import { TrendChart } from './TrendChart';

/** At normal text size. With less room, the two columns stack. */
const MIN_COLUMN_WIDTH = 120;

interface SeriesFiguresProps {
  series: Series;
  data: TrendsData;
  cursorDay: number | null;
}

function SeriesFigures({ series, data, cursorDay }: SeriesFiguresProps): ReactElement {
  const readout = getSeriesReadout(series, data, cursorDay);
  const rateText = describeRate(series);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_COMPACT_FONT_SCALE);
  return (
    <View style={[styles.figures, { flexBasis: MIN_COLUMN_WIDTH * fontScale }]}>
      <LegendLabel color={SERIES_COLORS[series.measure]} label={SERIES_LABELS[series.measure]} />
      {readout?.change ? (
        <Figure value={readout.change} unit={series.unit} />
      ) : (
        <Figure value={MISSING_VALUE} color={colors.textTertiary} />
      )}
      <ReadoutText color={colors.textSecondary}>
        {readout ? `${readout.value} ${readout.suffix}` : 'No readings'}
      </ReadoutText>
      {rateText !== null && <ReadoutText color={colors.textTertiary}>{rateText}</ReadoutText>}
    </View>
  );
}

export interface RecompositionCardProps {
  data: TrendsData;
}

export function RecompositionCard({ data }: RecompositionCardProps): ReactElement {
  const settings = useSettings();
  const { cursorDay, healthMetric } = useTrendsStore();
  const recomposition = useMemo(
    () => buildRecomposition(data.measurements, data.range, settings),
    [data, settings],
  );
  const model = useMemo(
    () => buildRecompositionChart(recomposition, data, healthMetric),
    [recomposition, data, healthMetric],
  );
  const { waist, weight } = recomposition;

  return (
    <Card style={styles.card}>
      <CardHeader
        title="Recomposition"
        caption={describeLines([waist, weight], cursorDay, data.today)}
        hasCursor={cursorDay !== null}
      />
      <View style={styles.columns}>
        <SeriesFigures series={waist} data={data} cursorDay={cursorDay} />
        <SeriesFigures series={weight} data={data} cursorDay={cursorDay} />
      </View>
      <TrendChart
        model={model}
        plotHeight={170}
        cursorDay={cursorDay}
        requirement="A line needs waist or weight on two days in this range."
      />
      <LineChartLegend model={model} data={data} />
      <HealthControls data={data} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  figures: { flexGrow: 1, minWidth: 0 },
});
