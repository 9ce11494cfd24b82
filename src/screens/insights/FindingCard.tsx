import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ScatterThumbnail } from '../../components/charts/ScatterThumbnail';
import { SectionLabel } from '../../components/SectionLabel';
import { Touchable } from '../../components/Touchable';
import type { Finding } from '../../domain/insights/findings';
import {
  describeFinding,
  FACTOR_TEXT,
  formatDelta,
  formatStatistics,
  getDeltaUnit,
  getMeasureLabel,
} from '../../domain/insights/findingText';
import { getChangeUnit } from '../../domain/seriesText';
import { colors, spacing } from '../../theme';
import type { UnitSettings } from '../../utils/units';
import { buildScatterModel, FACTOR_COLORS } from './findingScatter';
import { SignificanceBadge } from './SignificanceBadge';

/** At normal text size. With less room, the scatter moves under the sentence. */
const MIN_SENTENCE_WIDTH = 140;

export interface FindingCardProps {
  finding: Finding;
  units: UnitSettings;
  onPress: () => void;
}

export function FindingCard({ finding, units, onPress }: FindingCardProps): ReactElement {
  const unit = getDeltaUnit(finding, units);
  const flexBasis = MIN_SENTENCE_WIDTH * useWindowDimensions().fontScale;
  return (
    <Touchable onPress={onPress}>
      <Card variant={finding.isSignificant ? 'hero' : 'plain'} style={styles.card}>
        <View style={styles.header}>
          <SectionLabel color={FACTOR_COLORS[finding.factor]}>
            {FACTOR_TEXT[finding.factor].label} · {getMeasureLabel(finding)}
          </SectionLabel>
          <SignificanceBadge finding={finding} />
        </View>
        <View style={styles.body}>
          <AppText variant="bodyStrong" style={[styles.sentence, { flexBasis }]}>
            {describeFinding(finding)}
          </AppText>
          <ScatterThumbnail model={buildScatterModel(finding)} />
        </View>
        <View>
          <AppText variant="caption" color={colors.textSecondary}>
            Lower weeks{' '}
            <AppText variant="captionStrong">{formatDelta(finding.lowerGroupMean, unit)}</AppText> ·
            higher weeks{' '}
            <AppText variant="captionStrong">
              {formatDelta(finding.higherGroupMean, unit)}&nbsp;{getChangeUnit(unit)}
            </AppText>
          </AppText>
          <AppText variant="caption" color={colors.textTertiary}>
            {formatStatistics(finding)}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  body: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  sentence: { flexGrow: 1, flexShrink: 1 },
});
