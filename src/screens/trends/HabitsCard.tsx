import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { findBar } from '../../components/charts/barLayout';
import { useTrendsStore } from '../../state/trendsStore';
import { colors, spacing } from '../../theme';
import { CardHeader } from './CardHeader';
import { ChartNote } from './ChartNote';
import { buildHabitCharts, HABITS, hasMissingBars } from './habitCharts';
import type { TrendsData } from './loadTrends';
import { TrendChart } from './TrendChart';
import { describeGroup, describeMerging, readFigure } from './trendsText';

export interface HabitsCardProps {
  data: TrendsData;
}

export function HabitsCard({ data }: HabitsCardProps): ReactElement {
  const cursorDay = useTrendsStore(state => state.cursorDay);
  const charts = useMemo(() => buildHabitCharts(data), [data]);
  const group = findBar(data.weekGroups, cursorDay);
  const mergingText = describeMerging(data);

  return (
    <Card style={styles.card}>
      <CardHeader
        title={mergingText === null ? 'Habits by week' : 'Habits'}
        caption={group ? describeGroup(group, data.today) : ''}
        hasCursor={cursorDay !== null}
      />
      {mergingText !== null && <ChartNote>{mergingText}</ChartNote>}
      {charts.map(({ habit, model }) => (
        <View key={habit} style={styles.habit}>
          <View accessible style={styles.heading}>
            <AppText variant="caption" color={colors.textSecondary} style={styles.label}>
              {HABITS[habit].label}
            </AppText>
            <AppText variant="bodyStrong" style={styles.value}>
              {readFigure(data, habit, cursorDay)}
            </AppText>
          </View>
          <TrendChart
            model={model}
            plotHeight={52}
            cursorDay={cursorDay}
            hasMarkers={group?.weeks.some(week => week[habit] !== null)}
            requirement={HABITS[habit].requirement}
          />
        </View>
      ))}
      {charts.some(({ model }) => hasMissingBars(model)) && (
        <ChartNote>× means no data, not zero.</ChartNote>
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
