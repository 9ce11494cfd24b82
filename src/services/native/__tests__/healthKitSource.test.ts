import * as HealthKit from '@kingstinct/react-native-healthkit';
import { addDays } from 'date-fns/addDays';
import { Linking } from 'react-native';
import { setTimeZone, TIME_ZONES } from '../../../../test/timeZones';
import { healthKitSource } from '../healthKitSource';

const EXERCISE_TIME = 'HKQuantityTypeIdentifierAppleExerciseTime';
const ACTIVE_ENERGY = 'HKQuantityTypeIdentifierActiveEnergyBurned';

let store;

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationRequestStatus: { unknown: 0, shouldRequest: 1, unnecessary: 2 },
  getRequestStatusForAuthorization: jest.fn(),
  isHealthDataAvailableAsync: jest.fn(),
  queryStatisticsCollectionForQuantity: jest.fn(),
  requestAuthorization: jest.fn(),
}));

/**
 * Follows QuantityTypeModule.swift: one statistic for each day from the anchor that has samples.
 * The date filter is not strict, so it also matches a sample at its end.
 */
async function queryStatistics(identifier, _statistics, anchorDate, { day }, { unit, filter }) {
  const samples = store.deniedTypes.includes(identifier) ? [] : store.samples[identifier];
  const statistics = [];
  for (let start = anchorDate; start <= filter.date.endDate; start = addDays(start, day)) {
    const quantities = Object.entries(samples)
      .filter(([time]) => new Date(time) >= start && new Date(time) < addDays(start, day))
      .filter(([time]) => new Date(time) <= filter.date.endDate)
      .map(([, quantity]) => quantity);
    if (quantities.length > 0) {
      const quantity = quantities.reduce((sum, value) => sum + value);
      statistics.push({ startDate: start, sumQuantity: { unit, quantity }, sources: [] });
    }
  }
  return statistics;
}

beforeEach(() => {
  store = {
    isPromptAnswered: false,
    deniedTypes: [],
    samples: { [EXERCISE_TIME]: {}, [ACTIVE_ENERGY]: {} },
  };
  jest.clearAllMocks();
  HealthKit.queryStatisticsCollectionForQuantity.mockImplementation(queryStatistics);
  HealthKit.getRequestStatusForAuthorization.mockImplementation(async () => {
    const { shouldRequest, unnecessary } = HealthKit.AuthorizationRequestStatus;
    return store.isPromptAnswered ? unnecessary : shouldRequest;
  });
  HealthKit.requestAuthorization.mockImplementation(async () => {
    store.isPromptAnswered = true;
    return true;
  });
});

test.each([true, false])('isAvailable is %s when HealthKit says so', async isAvailable => {
  HealthKit.isHealthDataAvailableAsync.mockResolvedValue(isAvailable);

  expect(await healthKitSource.isAvailable()).toBe(isAvailable);
});

test('requestAccess asks to read two types and to write none', async () => {
  await healthKitSource.requestAccess();

  expect(HealthKit.requestAuthorization.mock.calls).toEqual([
    [{ toRead: [EXERCISE_TIME, ACTIVE_ENERGY] }],
  ]);
});

test('requestAccess reports denied when the prompt does not complete', async () => {
  HealthKit.requestAuthorization.mockResolvedValueOnce(false);

  expect(await healthKitSource.requestAccess()).toBe('denied');
});

test('hasAccess is false before the prompt, and does not show it', async () => {
  expect(await healthKitSource.hasAccess()).toBe(false);
  expect(HealthKit.requestAuthorization).not.toHaveBeenCalled();
});

test('a denial reads as granted access without data', async () => {
  store.samples[EXERCISE_TIME] = { '2027-01-10T08:00': 30 };
  store.deniedTypes = [EXERCISE_TIME, ACTIVE_ENERGY];

  expect(await healthKitSource.requestAccess()).toBe('granted');
  expect(await healthKitSource.hasAccess()).toBe(true);
  expect(await healthKitSource.readDaily('2027-01-04', '2027-01-10')).toEqual([]);
});

test('readDaily asks for sums in minutes and kilocalories', async () => {
  await healthKitSource.readDaily('2027-01-04', '2027-01-10');

  const requests = HealthKit.queryStatisticsCollectionForQuantity.mock.calls.map(
    ([identifier, statistics, , , { unit }]) => [identifier, statistics, unit],
  );
  expect(requests).toEqual([
    [EXERCISE_TIME, ['cumulativeSum'], 'min'],
    [ACTIVE_ENERGY, ['cumulativeSum'], 'kcal'],
  ]);
});

test('a metric without samples on a day is null', async () => {
  store.samples[EXERCISE_TIME] = { '2027-01-10T08:00': 30 };
  store.samples[ACTIVE_ENERGY] = { '2027-01-08T08:00': 410, '2027-01-10T08:00': 520 };

  expect(await healthKitSource.readDaily('2027-01-04', '2027-01-10')).toEqual([
    { date: '2027-01-08', exerciseMin: null, activeEnergyKcal: 410 },
    { date: '2027-01-10', exerciseMin: 30, activeEnergyKcal: 520 },
  ]);
});

test.each(TIME_ZONES)('totals follow local days across DST changes in %s', async timeZone => {
  setTimeZone(timeZone);
  store.samples[EXERCISE_TIME] = {
    '2026-03-01T00:10': 5,
    '2026-04-20T00:10': 10,
    '2026-04-20T23:50': 20,
  };

  expect(await healthKitSource.readDaily('2026-03-01', '2026-04-20')).toMatchObject([
    { date: '2026-03-01', exerciseMin: 5 },
    { date: '2026-04-20', exerciseMin: 30 },
  ]);
});

test('the partial total of the day after the range is dropped', async () => {
  store.samples[ACTIVE_ENERGY] = { '2027-01-11T00:00': 2, '2027-01-11T12:00': 400 };

  expect(await healthKitSource.readDaily('2027-01-04', '2027-01-10')).toEqual([]);
});

test('a statistic without a sum is skipped', async () => {
  HealthKit.queryStatisticsCollectionForQuantity.mockResolvedValue([
    { startDate: new Date('2027-01-10T00:00'), sources: [] },
  ]);

  expect(await healthKitSource.readDaily('2027-01-04', '2027-01-10')).toEqual([]);
});

test('readDaily rejects while the phone is locked', async () => {
  const error = new Error('Protected health data is inaccessible');
  HealthKit.queryStatisticsCollectionForQuantity.mockRejectedValue(error);

  await expect(healthKitSource.readDaily('2027-01-04', '2027-01-10')).rejects.toBe(error);
});

test('openSettings opens the Health app', async () => {
  await healthKitSource.openSettings();

  expect(Linking.openURL).toHaveBeenCalledWith('x-apple-health://');
});
