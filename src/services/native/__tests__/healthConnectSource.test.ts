import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import * as HealthConnect from 'react-native-health-connect';
import { setTimeZone, TIME_ZONES } from '../../../../test/timeZones';
import { healthConnectSource } from '../healthConnectSource';

const EXERCISE = 'ExerciseSession';
const CALORIES = 'ActiveCaloriesBurned';

let store;

jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect/src/constants'),
  aggregateGroupByPeriod: jest.fn(),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  openHealthConnectSettings: jest.fn(),
  requestPermission: jest.fn(),
}));

/** Follows PermissionUtils.kt, which never reports the history permission. */
async function getGrantedPermissions() {
  if (!store.isInitialized) {
    throw new Error('Health Connect client is not initialized');
  }
  return store.grantedTypes.map(recordType => ({ accessType: 'read', recordType }));
}

/** Follows the library's record classes: every local day is listed, and a missing total is 0. */
async function aggregateGroupByPeriod({ recordType, timeRangeFilter, timeRangeSlicer }) {
  expect(timeRangeSlicer).toEqual({ period: 'DAYS', length: 1 });
  if (!store.grantedTypes.includes(recordType)) {
    throw new Error(`Caller lacks the permission to read ${recordType}`);
  }
  const groups = [];
  const end = new Date(timeRangeFilter.endTime);
  for (let start = new Date(timeRangeFilter.startTime); start < end; start = addDays(start, 1)) {
    const startTime = format(start, "yyyy-MM-dd'T'HH:mm");
    const total = store.totals[recordType][startTime] ?? 0;
    const result =
      recordType === EXERCISE
        ? { EXERCISE_DURATION_TOTAL: { inSeconds: total } }
        : { ACTIVE_CALORIES_TOTAL: { inKilocalories: total, inCalories: total * 1000 } };
    groups.push({ startTime, result: { ...result, dataOrigins: [] } });
  }
  return groups;
}

function answerPromptWith(grantedTypes) {
  store.grantedTypes = [];
  HealthConnect.requestPermission.mockImplementation(() => {
    store.grantedTypes = grantedTypes;
    return getGrantedPermissions();
  });
}

beforeEach(() => {
  store = {
    isInitialized: false,
    grantedTypes: [EXERCISE, CALORIES],
    totals: { [EXERCISE]: { '2027-01-10T00:00': 2700 }, [CALORIES]: { '2027-01-10T00:00': 520 } },
  };
  jest.clearAllMocks();
  HealthConnect.aggregateGroupByPeriod.mockImplementation(aggregateGroupByPeriod);
  HealthConnect.getGrantedPermissions.mockImplementation(getGrantedPermissions);
  HealthConnect.initialize.mockImplementation(async () => (store.isInitialized = true));
});

test.each([
  ['SDK_AVAILABLE', true],
  ['SDK_UNAVAILABLE', false],
  ['SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED', false],
])('with status %s, isAvailable is %s', async (status, isAvailable) => {
  HealthConnect.getSdkStatus.mockResolvedValue(HealthConnect.SdkAvailabilityStatus[status]);

  expect(await healthConnectSource.isAvailable()).toBe(isAvailable);
});

test('requestAccess asks to read exercise, active calories and history', async () => {
  answerPromptWith([]);

  await healthConnectSource.requestAccess();

  expect(HealthConnect.requestPermission).toHaveBeenCalledWith([
    { accessType: 'read', recordType: EXERCISE },
    { accessType: 'read', recordType: CALORIES },
    { accessType: 'read', recordType: 'ReadHealthDataHistory' },
  ]);
});

test.each([
  ['a full grant', 'granted', [EXERCISE, CALORIES]],
  ['a partial grant', 'granted', [CALORIES]],
  ['a denied or cancelled prompt', 'denied', []],
])('%s is reported as %s', async (_answer, expectedAccess, grantedTypes) => {
  answerPromptWith(grantedTypes);

  expect(await healthConnectSource.requestAccess()).toBe(expectedAccess);
});

test('hasAccess is false after access is revoked, and shows no prompt', async () => {
  store.grantedTypes = [];

  expect(await healthConnectSource.hasAccess()).toBe(false);
  expect(HealthConnect.requestPermission).not.toHaveBeenCalled();
});

test('a failed initialization is retried by the next call', async () => {
  HealthConnect.initialize.mockRejectedValueOnce(new Error('Service not available'));
  await expect(healthConnectSource.hasAccess()).rejects.toThrow('Service not available');

  expect(await healthConnectSource.hasAccess()).toBe(true);
});

test('readDaily returns minutes and kilocalories for the days that have data', async () => {
  expect(await healthConnectSource.readDaily('2027-01-04', '2027-01-10')).toEqual([
    { date: '2027-01-10', exerciseMin: 45, activeEnergyKcal: 520 },
  ]);
});

test('a total of 0 is unknown', async () => {
  store.totals[CALORIES] = {};

  expect(await healthConnectSource.readDaily('2027-01-10', '2027-01-10')).toEqual([
    { date: '2027-01-10', exerciseMin: 45, activeEnergyKcal: null },
  ]);
});

test('after a partial grant, readDaily returns the granted metric', async () => {
  store.grantedTypes = [CALORIES];

  expect(await healthConnectSource.readDaily('2027-01-10', '2027-01-10')).toEqual([
    { date: '2027-01-10', exerciseMin: null, activeEnergyKcal: 520 },
  ]);
});

test.each(TIME_ZONES)('totals follow local days across DST changes in %s', async timeZone => {
  setTimeZone(timeZone);
  store.totals[EXERCISE] = { '2026-03-01T00:00': 300, '2026-04-20T00:00': 1800 };

  expect(await healthConnectSource.readDaily('2026-03-01', '2026-04-20')).toMatchObject([
    { date: '2026-03-01', exerciseMin: 5 },
    { date: '2026-04-20', exerciseMin: 30 },
  ]);
});

test('readDaily rejects when the quota is exceeded', async () => {
  const error = new Error('Rate limited request quota has been exceeded');
  HealthConnect.aggregateGroupByPeriod.mockRejectedValueOnce(error);

  await expect(healthConnectSource.readDaily('2027-01-04', '2027-01-10')).rejects.toBe(error);
});

test('openSettings opens Health Connect', async () => {
  await healthConnectSource.openSettings();

  expect(HealthConnect.openHealthConnectSettings).toHaveBeenCalledTimes(1);
});
