import { range } from 'd3-array';
import ChartScatter from 'lucide-react-native/icons/chart-scatter';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { MessageCard } from '../../components/MessageCard';
import { MIN_ABSOLUTE_R, MIN_PAIR_COUNT } from '../../domain/insights/findings';
import { colors, radius, spacing } from '../../theme';
import { formatCount } from '../../utils/formatNumber';

export interface TooFewWeeksCardProps {
  weekCount: number;
  isFiltered: boolean;
}

export function TooFewWeeksCard({ weekCount, isFiltered }: TooFewWeeksCardProps): ReactElement {
  const progress = `${weekCount} of ${MIN_PAIR_COUNT} weeks${isFiltered ? ' in this selection' : ''}`;
  return (
    <MessageCard
      icon={ChartScatter}
      title={`Insights appear after ${MIN_PAIR_COUNT} weeks with data.`}
    >
      <View aria-hidden style={styles.segments}>
        {range(MIN_PAIR_COUNT).map(index => (
          <View key={index} style={[styles.segment, index < weekCount && styles.filledSegment]} />
        ))}
      </View>
      <AppText variant="bodyStrong" align="center">
        {progress}
      </AppText>
      <AppText variant="caption" color={colors.textTertiary} align="center">
        A week counts when it has a habit, a measurement, and a measurement the week before to
        compare with. The current week joins on Sunday.
      </AppText>
    </MessageCard>
  );
}

export interface NoFindingsCardProps {
  weekCount: number;
}

export function NoFindingsCard({ weekCount }: NoFindingsCardProps): ReactElement {
  return (
    <MessageCard
      icon={ChartScatter}
      title={`No habit lines up with a body change in these ${formatCount(weekCount, 'week')}.`}
    >
      <AppText variant="caption" color={colors.textTertiary} align="center">
        Each habit was compared with your waist, weight and body fat change, in the same week and
        the following one. A finding needs a correlation of at least {MIN_ABSOLUTE_R} either way.
      </AppText>
    </MessageCard>
  );
}

const styles = StyleSheet.create({
  segments: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    gap: spacing.sm - 2,
    marginTop: spacing.xs,
  },
  segment: {
    flex: 1,
    height: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.controlSelected,
  },
  filledSegment: { backgroundColor: colors.brand },
});
