import { min } from 'd3-array';
import {
  buildHealthDay,
  buildMeal,
  buildMeasurement,
  buildMood,
  buildWorkout,
} from '../../../test/builders';
import { matchApproximately, REFERENCE_RECORDS, REFERENCE_RESULTS } from '../../../test/reference';
import { setTimeZone, TIME_ZONES } from '../../../test/timeZones';
import { createEmptyRecordSet, getRecordDate, type AnyRecord, type RecordSet } from '../records';
import { computeWeeks, getWeeksSourceRange, type WeeksInput } from '../weeks';

const THREE_WEEKS = { from: '2026-03-02', to: '2026-03-22' };

function computeWeeksOf(records: Partial<RecordSet>, overrides: Partial<WeeksInput> = {}) {
  return computeWeeks({
    range: THREE_WEEKS,
    records: { ...createEmptyRecordSet(), ...records },
    healthDays: [],
    firstWorkoutDate: min(records.workouts ?? [], getRecordDate) ?? null,
    ...overrides,
  });
}

function toNoon(date: string) {
  return `${date}T12:00:00+01:00`;
}

describe('the reference backup', () => {
  const { today, weeks } = REFERENCE_RESULTS;

  test('gives the reference weeks', () => {
    const range = { from: weeks[0].weekStart, to: today };

    expect(computeWeeksOf(REFERENCE_RECORDS, { range })).toMatchObject(
      weeks.map(matchApproximately),
    );
  });

  test.each(weeks)('gives the week of $weekStart from its source range alone', week => {
    const range = { from: week.weekStart, to: week.weekStart };
    const { from, to } = getWeeksSourceRange(range);
    const isInRange = (record: AnyRecord) =>
      getRecordDate(record) >= from && getRecordDate(record) <= to;
    const records = {
      measurements: REFERENCE_RECORDS.measurements.filter(isInRange),
      meals: REFERENCE_RECORDS.meals.filter(isInRange),
      workouts: REFERENCE_RECORDS.workouts.filter(isInRange),
      moods: REFERENCE_RECORDS.moods.filter(isInRange),
    };

    expect(computeWeeksOf(records, { range, firstWorkoutDate: '2026-09-07' })).toMatchObject([
      matchApproximately(week),
    ]);
  });
});

describe('week boundaries', () => {
  test.each(TIME_ZONES)('Sunday 2026-03-08 is in the week of 2 March in %s', timeZone => {
    setTimeZone(timeZone);

    const [week] = computeWeeksOf({
      measurements: [buildMeasurement({ date: '2026-03-08', weightKg: 82 })],
      meals: [buildMeal({ timestamp: '2026-03-08T23:59:00-07:00' })],
      workouts: [buildWorkout({ timestamp: '2026-03-08T00:01:00+13:00' })],
      moods: [buildMood({ date: '2026-03-08', score: 4 })],
    });

    expect(week).toMatchObject({
      weekStart: '2026-03-02',
      weightKg: 82,
      adherencePct: 100,
      workoutCount: 1,
      moodAvg: 4,
    });
  });

  test('a week that the range only overlaps is computed whole', () => {
    const meals = [
      buildMeal({ timestamp: toNoon('2026-03-02'), onPlan: true }),
      buildMeal({ timestamp: toNoon('2026-03-08'), onPlan: false }),
    ];

    const weeks = computeWeeksOf({ meals }, { range: { from: '2026-03-04', to: '2026-03-05' } });

    expect(weeks).toMatchObject([{ weekStart: '2026-03-02', adherencePct: 50 }]);
  });
});

describe('body averages', () => {
  test('a day with two readings counts once', () => {
    const [week] = computeWeeksOf({
      measurements: [
        buildMeasurement({ date: '2026-03-02', weightKg: 80 }),
        buildMeasurement({ date: '2026-03-03', weightKg: 85 }),
        buildMeasurement({ date: '2026-03-02', weightKg: 82 }),
      ],
    });

    expect(week.weightKg).toBe(83);
  });

  test('weeks of 82 kg, nothing and 81 kg give no zero and no delta across the gap', () => {
    const weeks = computeWeeksOf({
      measurements: [
        buildMeasurement({ date: '2026-03-02', weightKg: 82 }),
        buildMeasurement({ date: '2026-03-16', weightKg: 81 }),
      ],
    });

    expect(weeks).toMatchObject([
      { weightKg: 82, weightDelta: null },
      { weightKg: null, weightDelta: null },
      { weightKg: 81, weightDelta: null },
    ]);
  });
});

describe('adherence', () => {
  test('is null in a week with no meals, and 0% only when every meal is off plan', () => {
    const weeks = computeWeeksOf({
      meals: [buildMeal({ timestamp: toNoon('2026-03-02'), onPlan: false })],
      moods: [buildMood({ date: '2026-03-09' })],
    });

    expect(weeks.map(week => week.adherencePct)).toEqual([0, null, null]);
  });
});

describe('workouts', () => {
  test('years of weights before the first workout are not zero-workout weeks', () => {
    const dates = ['2023-03-06', '2024-03-04', '2025-03-03', '2026-03-15'];

    const weeks = computeWeeksOf(
      {
        measurements: dates.map(date => buildMeasurement({ date })),
        workouts: [buildWorkout({ timestamp: toNoon('2026-03-18') })],
      },
      { range: { from: '2023-03-06', to: '2026-03-22' } },
    );

    expect(weeks.filter(week => week.workoutCount !== null)).toMatchObject([
      { weekStart: '2026-03-16', workoutCount: 1 },
    ]);
  });

  test('a later week is zero when it has another entry, and null when it has none', () => {
    const weeks = computeWeeksOf({
      workouts: [buildWorkout({ timestamp: toNoon('2026-03-02'), durationMin: 45 })],
      moods: [buildMood({ date: '2026-03-09' })],
    });

    expect(weeks).toMatchObject([
      { workoutCount: 1, workoutMinutes: 45 },
      { workoutCount: 0, workoutMinutes: 0 },
      { workoutCount: null, workoutMinutes: null },
    ]);
  });

  test('one unknown duration makes the minutes of the week unknown', () => {
    const [week] = computeWeeksOf({
      workouts: [45, null].map(durationMin =>
        buildWorkout({ timestamp: toNoon('2026-03-02'), durationMin }),
      ),
    });

    expect(week).toMatchObject({ workoutCount: 2, workoutMinutes: null });
  });

  test('a health day is not an entry, so it makes no zero-workout week', () => {
    const healthDays = [buildHealthDay({ date: '2026-03-02' })];

    const [week] = computeWeeksOf({}, { healthDays, firstWorkoutDate: '2026-01-01' });

    expect(week.workoutCount).toBeNull();
  });
});

describe('health figures', () => {
  test('are sums of the known days, and null with none', () => {
    const healthDays = [
      buildHealthDay({ date: '2026-03-02', exerciseMin: 30, activeEnergyKcal: 400 }),
      buildHealthDay({ date: '2026-03-03', exerciseMin: null, activeEnergyKcal: 350 }),
      buildHealthDay({ date: '2026-03-09', exerciseMin: 0, activeEnergyKcal: null }),
    ];

    expect(computeWeeksOf({}, { healthDays })).toMatchObject([
      { exerciseMin: 30, activeEnergy: 750 },
      { exerciseMin: 0, activeEnergy: null },
      { exerciseMin: null, activeEnergy: null },
    ]);
  });
});
