import { useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/Card';
import { ReadoutText } from '../../components/charts/ReadoutText';
import { hasMissingBars } from '../../components/charts/timeChartModel';
import { useTrendsStore } from '../../state/trendsStore';
import { colors, spacing } from '../../theme';
import { CardHeader } from './CardHeader';
import { ChartNote } from './ChartNote';
import { buildHabitCharts, HABITS } from './habitCharts';
import type { TrendsData } from './loadTrends';
import { TrendChart } from './TrendChart';
import {
  describeBarDates,
  describeMerging,
  formatBarValue,
  MISSING_BAR_NOTE,
} from './weeklyReadout';

export interface HabitsCardProps {
  data: TrendsData;
}

export function HabitsCard({ data }: HabitsCardProps): ReactElement {
  const cursorDay = useTrendsStore(state => state.cursorDay);
  const charts = useMemo(() => buildHabitCharts(data), [data]);
  const mergingText = describeMerging(data);
  // Enlarged text leaves no room for the long title beside a date.
  const hasShortTitle = useWindowDimensions().fontScale > 1 || mergingText !== null;

  return (
    <Card style={styles.card}>
      <CardHeader
        title={hasShortTitle ? 'Habits' : 'Habits by week'}
        caption={describeBarDates(data, cursorDay)}
        hasCursor={cursorDay !== null}
      />
      {mergingText !== null && <ChartNote>{mergingText}</ChartNote>}
      {charts.map(({ habit, model }) => (
        <View key={habit} style={styles.habit}>
          <View accessible style={styles.heading}>
            <ReadoutText color={colors.textSecondary} style={styles.label}>
              {HABITS[habit].label}
            </ReadoutText>
            <ReadoutText variant="bodyStrong" style={styles.value}>
              {formatBarValue(data, habit, cursorDay)}
            </ReadoutText>
          </View>
          <TrendChart
            model={model}
            plotHeight={52}
            cursorDay={cursorDay}
            requirement={HABITS[habit].requirement}
          />
        </View>
      ))}
      {charts.some(({ model }) => hasMissingBars(model)) && (
        <ChartNote>{MISSING_BAR_NOTE}</ChartNote>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  habit: { gap: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  value: { fontVariant: ['tabular-nums'] },
});
