import { createUiStore } from './createUiStore';

export type HealthAccessProblem = 'unavailable' | 'denied';

interface HealthState {
  accessProblem: HealthAccessProblem | null;
  /** Whether the last sync found data in the recent weeks. Null until a sync has finished. */
  hasRecentData: boolean | null;
}

export const useHealthStore = createUiStore<HealthState>({
  accessProblem: null,
  hasRecentData: null,
});
