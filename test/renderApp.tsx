import '@shopify/flash-list/jestSetup';
import { act, render } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '../App';
import type { Repo } from '../src/db/Repo';
import type { RecordSet, Settings } from '../src/domain/records';
import type { Services } from '../src/services/Services';
import { resetUiStores } from '../src/state/createUiStore';
import { TODAY } from './builders';
import { createSqlRepo } from './database';
import { createTestServices } from './services';

/** Long enough for queries to settle and a sheet to close, and well under the Undo timeout. */
const SETTLE_STEP_MS = 100;
const SETTLE_STEP_COUNT = 4;

interface RenderOptions {
  records?: Partial<RecordSet>;
  settings?: Partial<Settings>;
  /** The device's local date and time. */
  now?: string;
  /** Defaults to real SQLite. */
  repo?: Repo;
  services?: Partial<Services>;
}

const appStateListeners = new Set();

beforeEach(() => {
  resetUiStores();
  appStateListeners.clear();
  AppState.addEventListener = (_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
});

afterEach(() => {
  jest.useRealTimers();
});

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs pending reads, writes and animations. Each step lets React render what the last one did. */
export async function waitUntilSettled() {
  for (let step = 0; step < SETTLE_STEP_COUNT; step++) {
    await advanceTime(SETTLE_STEP_MS);
  }
}

export async function setAppState(state: 'active' | 'background') {
  act(() => appStateListeners.forEach(listener => listener(state)));
  await waitUntilSettled();
}

/** Renders the whole app, past first launch unless `settings.onboarded` is false, on fake timers. */
export async function renderApp(options: RenderOptions = {}) {
  const { records, settings, now = `${TODAY}T09:00:00` } = options;
  const repo = options.repo ?? (await createSqlRepo());
  await repo.write({ put: records, settings: { onboarded: true, ...settings } });
  const services = { ...createTestServices(repo), ...options.services };

  jest.useFakeTimers({ now: new Date(now), doNotFake: ['nextTick', 'queueMicrotask'] });
  render(<App services={services} />);
  await waitUntilSettled();
  return { repo, ...services };
}
