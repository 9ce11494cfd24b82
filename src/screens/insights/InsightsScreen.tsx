import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { computeInsights, MIN_PAIR_COUNT } from '../../domain/insights/findings';
import { CAUSATION_NOTICE } from '../../domain/insights/findingText';
import { getPeriodStart } from '../../domain/insights/pairs';
import { useSettings, useToday } from '../../hooks/contexts';
import { useScreenQuery } from '../../hooks/useRecordsQuery';
import { useInsightsStore } from '../../state/insightsStore';
import { openSheet } from '../../state/sheetStore';
import { colors, spacing } from '../../theme';
import { NoFindingsCard, TooFewWeeksCard } from './EmptyCards';
import { FindingCard } from './FindingCard';
import { FindingSheet } from './FindingSheet';
import { InsightFilters } from './InsightFilters';
import { loadInsightsData, type InsightsData } from './loadInsightsData';

function InsightsContent({ today, weeks, phaseKinds }: InsightsData): ReactElement {
  const settings = useSettings();
  const { period, phaseChoice } = useInsightsStore();
  // The last phase of the chosen kind may have been deleted since it was chosen.
  const phaseKind = phaseKinds.find(kind => kind === phaseChoice) ?? null;
  const { findings, maxPairCount } = useMemo(
    () => computeInsights(weeks, { from: getPeriodStart(period, today), phaseKind }),
    [weeks, period, today, phaseKind],
  );
  const isFiltered = period !== 'all' || phaseKind !== null;
  const hasEnoughWeeks = maxPairCount >= MIN_PAIR_COUNT;

  return (
    <>
      {(hasEnoughWeeks || isFiltered) && (
        <InsightFilters period={period} phaseKind={phaseKind} phaseKinds={phaseKinds} />
      )}
      {!hasEnoughWeeks && <TooFewWeeksCard weekCount={maxPairCount} isFiltered={isFiltered} />}
      {hasEnoughWeeks && findings.length === 0 && <NoFindingsCard weekCount={maxPairCount} />}
      {findings.map(finding => (
        <FindingCard
          key={`${finding.factor}-${finding.measure}-${finding.lag}`}
          finding={finding}
          units={settings}
          onPress={() => openSheet(<FindingSheet finding={finding} />)}
        />
      ))}
      <AppText variant="caption" color={colors.textTertiary} align="center" style={styles.footer}>
        {CAUSATION_NOTICE}
      </AppText>
    </>
  );
}

export function InsightsScreen(): ReactElement {
  const request = { today: useToday(), healthOverlay: useSettings().healthOverlay };
  const query = useScreenQuery(['insights', request], repo => loadInsightsData(repo, request));
  return (
    <Screen title="Insights">
      <QueryContent query={query}>{data => <InsightsContent {...data} />}</QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: spacing.xs },
});
