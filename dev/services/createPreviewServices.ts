import AsyncStorage from '@react-native-async-storage/async-storage';
import { systemClock, type Clock } from '../../src/services/Clock';
import { Preferences } from '../../src/services/Preferences';
import type { Services } from '../../src/services/Services';
import { getTimestampTime, toLocalInstant, toTimestamp } from '../../src/utils/timestamps';
import { createDataSet } from '../sampleData/dataSets';
import type { Scenario } from '../scenario';
import { BrowserDateField } from './BrowserDateField';
import { browserFileTransfer } from './browserFileTransfer';
import { FakeHealthSource } from './FakeHealthSource';
import { injectFault } from './injectFault';
import { openBrowserRepo } from './openBrowserRepo';

/** Returns a running clock that starts on `date`, at the current time of day. */
function createShiftedClock(date: string): Clock {
  const now = new Date();
  const start = toLocalInstant(date, getTimestampTime(toTimestamp(now)));
  const offsetMs = start.getTime() - now.getTime();
  return { getNow: () => new Date(Date.now() + offsetMs) };
}

export function createPreviewServices(scenario: Scenario): Services {
  const clock = scenario.today === undefined ? systemClock : createShiftedClock(scenario.today);
  const preferences = new Preferences(AsyncStorage);

  return {
    openRepo: injectFault(scenario.fault, async () => {
      const isPersistent = scenario.persist === 'on';
      if (scenario.data === undefined) {
        return openBrowserRepo({ isPersistent, isFresh: false });
      }
      const repo = await openBrowserRepo({ isPersistent, isFresh: true });
      await preferences.clear();
      await repo.write(createDataSet(scenario.data, scenario.units, clock.getNow()));
      // The benchmark measures start-up from this mark.
      performance.mark('database-open');
      return repo;
    }),
    clock,
    files: browserFileTransfer,
    haptics: { playLightImpact: () => {} },
    health: new FakeHealthSource(scenario.health),
    preferences,
    DateField: BrowserDateField,
  };
}
