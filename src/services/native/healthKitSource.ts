import {
  AuthorizationRequestStatus,
  getRequestStatusForAuthorization,
  isHealthDataAvailableAsync,
  queryStatisticsCollectionForQuantity,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';
import type { DateRange } from '../../utils/dates';
import { toLocalDate } from '../../utils/timestamps';
import type { HealthSource } from '../HealthSource';
import { joinDailyTotals, toLocalInterval, type DailyTotals } from './dailyTotals';

const EXERCISE_TIME = 'HKQuantityTypeIdentifierAppleExerciseTime';
const ACTIVE_ENERGY = 'HKQuantityTypeIdentifierActiveEnergyBurned';
const UNITS = { [EXERCISE_TIME]: 'min', [ACTIVE_ENERGY]: 'kcal' } as const;
const READ_ONLY_REQUEST = { toRead: [EXERCISE_TIME, ACTIVE_ENERGY] } as const;

/** The app's page in Settings has no health switches. They are in the Health app. */
const HEALTH_APP_URL = 'x-apple-health://';

/** Statistics merge overlapping sources. A sum of samples would count a watch and a phone twice. */
async function readTotals(identifier: keyof typeof UNITS, range: DateRange): Promise<DailyTotals> {
  const interval = toLocalInterval(range);
  const days = await queryStatisticsCollectionForQuantity(
    identifier,
    ['cumulativeSum'],
    interval.startDate,
    { day: 1 },
    { unit: UNITS[identifier], filter: { date: interval } },
  );
  const totals: DailyTotals = new Map();
  for (const { startDate, sumQuantity } of days) {
    if (startDate !== undefined && sumQuantity !== undefined) {
      totals.set(toLocalDate(startDate), sumQuantity.quantity);
    }
  }
  return totals;
}

/** HealthKit reveals only that the user has answered its prompt. A denied type reads as empty. */
export const healthKitSource: HealthSource = {
  isAvailable: () => isHealthDataAvailableAsync(),

  async requestAccess() {
    return (await requestAuthorization(READ_ONLY_REQUEST)) ? 'granted' : 'denied';
  },

  async hasAccess() {
    const status = await getRequestStatusForAuthorization(READ_ONLY_REQUEST);
    return status === AuthorizationRequestStatus.unnecessary;
  },

  async readDaily(from, to) {
    const range = { from, to };
    const [exerciseMinutes, activeEnergy] = await Promise.all([
      readTotals(EXERCISE_TIME, range),
      readTotals(ACTIVE_ENERGY, range),
    ]);
    return joinDailyTotals(range, exerciseMinutes, activeEnergy);
  },

  openSettings: () => Linking.openURL(HEALTH_APP_URL),
};
