import type { ReactElement } from 'react';
import { buildChoices } from '../../components/choices';
import { SegmentedControl } from '../../components/SegmentedControl';
import { INSIGHT_PERIODS, type InsightPeriod } from '../../domain/insights/pairs';
import { PHASE_KIND_LABELS } from '../../domain/labels';
import type { PhaseKind } from '../../domain/records';
import { useInsightsStore } from '../../state/insightsStore';

const PERIOD_CHOICES = buildChoices(INSIGHT_PERIODS, {
  '12w': '12w',
  '26w': '26w',
  '1y': '1y',
  all: 'All',
});
const PHASE_CHOICE_LABELS = { all: 'Any phase', ...PHASE_KIND_LABELS };

export interface InsightFiltersProps {
  period: InsightPeriod;
  phaseKind: PhaseKind | null;
  /** The phase filter offers these kinds, and is hidden when there are none. */
  phaseKinds: readonly PhaseKind[];
}

export function InsightFilters({
  period,
  phaseKind,
  phaseKinds,
}: InsightFiltersProps): ReactElement {
  return (
    <>
      <SegmentedControl
        label="Period"
        choices={PERIOD_CHOICES}
        value={period}
        onChange={choice => useInsightsStore.setState({ period: choice })}
      />
      {phaseKinds.length > 0 && (
        <SegmentedControl
          label="Phase"
          choices={buildChoices(['all', ...phaseKinds] as const, PHASE_CHOICE_LABELS)}
          value={phaseKind ?? 'all'}
          onChange={choice => useInsightsStore.setState({ phaseChoice: choice })}
        />
      )}
    </>
  );
}
