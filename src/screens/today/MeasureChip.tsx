import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Sparkline } from '../../components/charts/Sparkline';
import { Figure, type FigureProps } from '../../components/Figure';
import { SectionLabel } from '../../components/SectionLabel';
import { SERIES_LABELS, type Series } from '../../domain/series';
import { useToday } from '../../hooks/contexts';
import { colors, MAX_COMPACT_FONT_SCALE, spacing } from '../../theme';
import { describeChip } from './describeChip';

const SPARKLINE_HEIGHT = 26;
/** In a narrower window, "180.4 lb" does not fit a chip at the larger size. */
const MIN_WIDE_WINDOW_WIDTH = 370;

export interface MeasureChipProps {
  series: Series;
}

function chooseVariant(value: string, windowWidth: number): FigureProps['variant'] {
  if (windowWidth >= MIN_WIDE_WINDOW_WIDTH) {
    return 'figure';
  }
  return value.length > '99.9'.length ? 'headline' : 'title';
}

export function MeasureChip({ series }: MeasureChipProps): ReactElement {
  const { value, change, date, spokenLabel } = describeChip(series, useToday());
  const { width: windowWidth } = useWindowDimensions();
  return (
    <Card variant="metric" accessible role="group" aria-label={spokenLabel} style={styles.chip}>
      <SectionLabel color={colors.textSecondary} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {SERIES_LABELS[series.measure]}
      </SectionLabel>
      <Figure value={value} unit={series.unit} variant={chooseVariant(value, windowWidth)} />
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
  chip: { flex: 1, gap: 2, padding: spacing.md - 1, paddingRight: spacing.xs },
  sparkline: { marginTop: 'auto', paddingTop: spacing.xs, paddingRight: spacing.xs },
});
