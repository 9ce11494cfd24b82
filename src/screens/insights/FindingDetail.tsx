import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ScatterChart } from '../../components/charts/ScatterChart';
import { Figure } from '../../components/Figure';
import type { Finding } from '../../domain/insights/findings';
import {
  CAUSATION_NOTICE,
  describeFinding,
  describePairDelta,
  describePairFactor,
  explainSignificance,
  formatDelta,
  formatFactorValue,
  formatStatistics,
} from '../../domain/insights/findingText';
import { getChangeUnit } from '../../domain/seriesText';
import { colors, spacing } from '../../theme';
import { formatCount } from '../../utils/formatNumber';
import type { Unit } from '../../utils/units';
import { buildScatterAxes, buildScatterModel } from './findingScatter';
import { SignificanceBadge } from './SignificanceBadge';

const CHART_HEIGHT_FRACTION = 0.27;
const MIN_CHART_HEIGHT = 180;
/** At normal text size. With less room, the tiles stack. */
const MIN_TILE_WIDTH = 130;

interface GroupTileProps {
  label: string;
  meanDelta: number;
  unit: Unit;
}

function GroupTile({ label, meanDelta, unit }: GroupTileProps): ReactElement {
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <Card accessible variant="inset" style={[styles.tile, { flexBasis }]}>
      <AppText variant="caption" color={colors.textTertiary}>
        {label}
      </AppText>
      <Figure value={formatDelta(meanDelta, unit)} unit={`${getChangeUnit(unit)} a week`} />
    </Card>
  );
}

export interface FindingDetailProps {
  finding: Finding;
  unit: Unit;
}

export function FindingDetail({ finding, unit }: FindingDetailProps): ReactElement {
  const chartHeight = Math.max(
    MIN_CHART_HEIGHT,
    useWindowDimensions().height * CHART_HEIGHT_FRACTION,
  );
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const selectedPair = selectedIndex === null ? undefined : finding.pairs[selectedIndex];
  const model = buildScatterModel(finding);
  const boundary = formatFactorValue(finding.higherGroupMin, finding.factor);

  return (
    <>
      <View style={styles.statistics}>
        <AppText variant="caption" color={colors.textTertiary}>
          {formatStatistics(finding)}
        </AppText>
        <SignificanceBadge finding={finding} />
      </View>
      <Card variant="inset" style={styles.chartCard}>
        <ScatterChart
          model={model}
          axes={buildScatterAxes(finding, model, unit)}
          summary={`Scatter of ${formatCount(finding.n, 'week')}. ${describeFinding(finding)}`}
          height={chartHeight}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        />
        <View accessible aria-live="polite" style={styles.readout}>
          <AppText
            variant="captionStrong"
            color={selectedPair ? colors.textPrimary : colors.textSecondary}
          >
            {selectedPair ? describePairFactor(selectedPair, finding) : 'Each point is one week'}
          </AppText>
          <AppText
            variant="caption"
            color={selectedPair ? colors.textSecondary : colors.textTertiary}
          >
            {selectedPair
              ? describePairDelta(selectedPair, finding, unit)
              : 'Tap one to see which.'}
          </AppText>
        </View>
      </Card>
      <View style={styles.tiles}>
        <GroupTile
          label={`${formatCount(finding.lowerGroupCount, 'week')} under ${boundary}`}
          meanDelta={finding.lowerGroupMean}
          unit={unit}
        />
        <GroupTile
          label={`${formatCount(finding.n - finding.lowerGroupCount, 'week')} from ${boundary}`}
          meanDelta={finding.higherGroupMean}
          unit={unit}
        />
      </View>
      <AppText variant="caption" color={colors.textTertiary}>
        {explainSignificance(finding)} {CAUSATION_NOTICE}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  statistics: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  chartCard: { gap: spacing.sm + 2, padding: spacing.md },
  readout: { paddingTop: spacing.sm + 2, borderTopWidth: 1, borderTopColor: colors.divider },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, flexShrink: 1, justifyContent: 'space-between', padding: spacing.md },
});
