import {
  aggregateGroupByPeriod,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
  type AggregateResult,
} from 'react-native-health-connect';
import type { DateRange } from '../../utils/dates';
import { getTimestampDate } from '../../utils/timestamps';
import type { HealthSource } from '../HealthSource';
import { joinDailyTotals, toLocalInterval, type DailyTotals } from './dailyTotals';

const RECORD_TYPES = ['ExerciseSession', 'ActiveCaloriesBurned'] as const;
type RecordType = (typeof RECORD_TYPES)[number];

const SECONDS_PER_MINUTE = 60;

/** The user can grant either record type without the other. */
async function listGrantedTypes(): Promise<RecordType[]> {
  // Repeating this is safe, and it recovers after Health Connect is installed or updated.
  await initialize();
  const permissions = await getGrantedPermissions();
  return RECORD_TYPES.filter(type =>
    permissions.some(({ accessType, recordType }) => accessType === 'read' && recordType === type),
  );
}

async function hasAccess(): Promise<boolean> {
  return (await listGrantedTypes()).length > 0;
}

/** Aggregates deduplicate overlapping sources. A sum of records would count them twice. */
async function readTotals<Type extends RecordType>(
  recordType: Type,
  range: DateRange,
  getTotal: (result: AggregateResult<Type>) => number,
): Promise<DailyTotals> {
  const { startDate, endDate } = toLocalInterval(range);
  const days = await aggregateGroupByPeriod({
    recordType,
    timeRangeFilter: {
      operator: 'between',
      startTime: startDate.toISOString(),
      endTime: endDate.toISOString(),
    },
    // A period follows local days across DST, which a duration does not.
    timeRangeSlicer: { period: 'DAYS', length: 1 },
  });
  // The library reports a missing total as 0, so 0 is unknown. `startTime` is local time.
  return new Map(
    days
      .filter(day => getTotal(day.result) > 0)
      .map(day => [getTimestampDate(day.startTime), getTotal(day.result)]),
  );
}

function readExerciseMinutes(range: DateRange): Promise<DailyTotals> {
  return readTotals(
    'ExerciseSession',
    range,
    result => result.EXERCISE_DURATION_TOTAL.inSeconds / SECONDS_PER_MINUTE,
  );
}

function readActiveEnergy(range: DateRange): Promise<DailyTotals> {
  return readTotals(
    'ActiveCaloriesBurned',
    range,
    result => result.ACTIVE_CALORIES_TOTAL.inKilocalories,
  );
}

export const healthConnectSource: HealthSource = {
  async isAvailable() {
    return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE;
  },

  async requestAccess() {
    await initialize();
    await requestPermission([
      ...RECORD_TYPES.map(recordType => ({ accessType: 'read' as const, recordType })),
      // Without this, history ends 30 days before the first grant.
      { accessType: 'read', recordType: 'ReadHealthDataHistory' },
    ]);
    return (await hasAccess()) ? 'granted' : 'denied';
  },

  hasAccess,

  async readDaily(from, to) {
    const range = { from, to };
    const grantedTypes = await listGrantedTypes();
    const [exerciseMinutes, activeEnergy] = await Promise.all([
      grantedTypes.includes('ExerciseSession') ? readExerciseMinutes(range) : new Map(),
      grantedTypes.includes('ActiveCaloriesBurned') ? readActiveEnergy(range) : new Map(),
    ]);
    return joinDailyTotals(range, exerciseMinutes, activeEnergy);
  },

  openSettings: async () => openHealthConnectSettings(),
};
