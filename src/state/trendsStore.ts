import type { SeriesMeasure } from '../domain/series';
import { DEFAULT_SELECTION, type RangeSelection } from '../domain/seriesRanges';
import { createUiStore } from './createUiStore';

export const HEALTH_METRICS = ['exerciseMin', 'activeEnergy'] as const;
export type HealthMetric = (typeof HEALTH_METRICS)[number];

interface TrendsState {
  selection: RangeSelection;
  /** The day number under the cursor that all charts share. */
  cursorDay: number | null;
  bodyMeasure: SeriesMeasure;
  healthMetric: HealthMetric;
}

export const useTrendsStore = createUiStore<TrendsState>({
  selection: DEFAULT_SELECTION,
  cursorDay: null,
  bodyMeasure: 'bodyFatPct',
  healthMetric: 'exerciseMin',
});

export function selectTrendsRange(selection: RangeSelection): void {
  useTrendsStore.setState({ selection, cursorDay: null });
}

/** Makes Trends show the 12 weeks that end today. */
export function resetTrendsRange(): void {
  selectTrendsRange(DEFAULT_SELECTION);
}

export function setCursorDay(cursorDay: number | null): void {
  useTrendsStore.setState({ cursorDay });
}
