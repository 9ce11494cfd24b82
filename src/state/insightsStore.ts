import type { InsightPeriod } from '../domain/insights/pairs';
import type { PhaseKind } from '../domain/records';
import { createUiStore } from './createUiStore';

interface InsightsState {
  period: InsightPeriod;
  phaseChoice: PhaseKind | 'all';
}

export const useInsightsStore = createUiStore<InsightsState>({ period: 'all', phaseChoice: 'all' });
