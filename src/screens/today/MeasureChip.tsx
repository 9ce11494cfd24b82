import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Sparkline } from '../../components/charts/Sparkline';
import { Figure } from '../../components/Figure';
import { SectionLabel } from '../../components/SectionLabel';
import { SERIES_LABELS, type Series } from '../../domain/series';
import { useToday } from '../../hooks/contexts';
import { colors, MAX_COMPACT_FONT_SCALE, spacing } from '../../theme';
import { describeChip } from './describeChip';

const SPARKLINE_HEIGHT = 26;
/** Each character that fits a chip at the larger size needs this much window width. */
const WINDOW_WIDTH_PER_CHARACTER = 88;

export interface MeasureChipProps {
  series: Series;
}

export function MeasureChip({ series }: MeasureChipProps): ReactElement {
  const { value, change, date, spokenLabel } = describeChip(series, useToday());
  const isWide = value.length * WINDOW_WIDTH_PER_CHARACTER > useWindowDimensions().width;
  return (
    <Card variant="metric" accessible role="group" aria-label={spokenLabel} style={styles.chip}>
      <SectionLabel color={colors.textSecondary} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {SERIES_LABELS[series.measure]}
      </SectionLabel>
      <Figure value={value} unit={series.unit} variant={isWide ? 'title' : 'figure'} />
      {change !== null && (
        <AppText variant="footnoteStrong" color={colors.textSecondary}>
          {change}
        </AppText>
      )}
      {date !== null && (
        <AppText variant="footnote" color={colors.textSecondary}>
          {date}
        </AppText>
      )}
      {series.change !== null && (
        <View style={styles.sparkline}>
          <Sparkline series={series} height={SPARKLINE_HEIGHT} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  chip: { flex: 1, gap: 2, padding: spacing.md, paddingRight: spacing.sm },
  sparkline: { marginTop: 'auto', paddingTop: spacing.xs },
});
