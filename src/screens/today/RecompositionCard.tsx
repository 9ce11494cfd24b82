import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CompactRecompositionChart } from '../../components/charts/CompactRecompositionChart';
import { LegendLabel } from '../../components/charts/LegendLabel';
import { SERIES_COLORS } from '../../components/charts/seriesLines';
import { Figure } from '../../components/Figure';
import { SectionLabel } from '../../components/SectionLabel';
import { Touchable } from '../../components/Touchable';
import { SERIES_LABELS, type Recomposition } from '../../domain/series';
import { describeSeries, formatChange, NEED_MORE_DATA_MESSAGE } from '../../domain/seriesText';
import { resetTrendsRange } from '../../state/trendsStore';
import { colors, spacing } from '../../theme';
import { MISSING_VALUE } from '../../utils/formatNumber';

const MIN_CHART_HEIGHT = 84;
/** The window height that the rest of Today needs. The chart takes what is left. */
const OTHER_CONTENT_HEIGHT = 780;

export interface RecompositionCardProps {
  recomposition: Recomposition;
}

/** The hero card: twelve weeks of waist change beside weight change. It opens Trends. */
export function RecompositionCard({ recomposition }: RecompositionCardProps): ReactElement {
  const navigation = useNavigation();
  const { height: windowHeight } = useWindowDimensions();
  const chartHeight = Math.max(MIN_CHART_HEIGHT, windowHeight - OTHER_CONTENT_HEIGHT);
  const lines = [recomposition.waist, recomposition.weight];

  function openTrends(): void {
    resetTrendsRange();
    navigation.navigate('Trends');
  }

  return (
    <Touchable
      aria-label={`Recomposition, 12 weeks. ${lines.map(describeSeries).join(' ')}`}
      accessibilityHint="Opens Trends"
      onPress={openTrends}
    >
      <Card variant="hero" style={styles.card}>
        <View style={styles.header}>
          <SectionLabel color={colors.brand} style={styles.title}>
            Recomposition · 12 weeks
          </SectionLabel>
          <ChevronRight size={18} color={colors.textSecondary} />
        </View>
        <View style={styles.figures}>
          {lines.map(({ measure, unit, change }) => (
            <View key={measure}>
              <Figure
                value={change === null ? MISSING_VALUE : formatChange(change, unit)}
                unit={unit}
              />
              <LegendLabel color={SERIES_COLORS[measure]} label={SERIES_LABELS[measure]} />
            </View>
          ))}
        </View>
        {lines.some(line => line.change !== null) ? (
          <CompactRecompositionChart recomposition={recomposition} height={chartHeight} />
        ) : (
          <View style={styles.placeholder}>
            <AppText variant="bodyStrong">{NEED_MORE_DATA_MESSAGE}</AppText>
            <AppText variant="caption" color={colors.textSecondary} align="center">
              The lines start once two days have a weight or waist.
            </AppText>
          </View>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xxl },
  placeholder: { minHeight: MIN_CHART_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
