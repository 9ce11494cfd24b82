import { createUiStore } from './createUiStore';

export type HealthAccessProblem = 'unavailable' | 'denied';

interface HealthState {
  accessProblem: HealthAccessProblem | null;
  /** Whether the health store has returned any value. Null until the first sync has an answer. */
  hasData: boolean | null;
}

export const useHealthStore = createUiStore<HealthState>({ accessProblem: null, hasData: null });
