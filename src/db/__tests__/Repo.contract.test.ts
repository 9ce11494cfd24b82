import {
  buildHealthDay,
  buildMeal,
  buildMeasurement,
  buildMood,
  buildPhase,
  buildWorkout,
} from '../../../test/builders';
import { createSqlRepo } from '../../../test/database';
import { MemoryRepo } from '../../../test/MemoryRepo';
import { createEmptyRecordSet, DEFAULT_SETTINGS } from '../../domain/records';
import { loadRecordSet } from '../queries';

function buildRecordSet() {
  return {
    measurements: [buildMeasurement({ weightKg: 68.49244787, waistCm: 88, note: 'Fasted' })],
    meals: [buildMeal({ onPlan: false, slot: 'lunch' })],
    workouts: [buildWorkout({ durationMin: null, effort: null })],
    moods: [buildMood({ stress: 2 })],
    phases: [buildPhase()],
  };
}

describe.each([
  ['SQLite', createSqlRepo],
  ['MemoryRepo', async () => new MemoryRepo()],
])('%s', (_name, createRepo) => {
  let repo;
  beforeEach(async () => {
    repo = await createRepo();
  });

  describe('settings', () => {
    test('start at their defaults', async () => {
      expect(await repo.getSettings()).toEqual(DEFAULT_SETTINGS);
    });

    test('keep the fields that a write omits', async () => {
      await repo.write({ settings: { weightUnit: 'lb' } });
      await repo.write({ settings: { onboarded: true } });

      expect(await repo.getSettings()).toEqual({
        ...DEFAULT_SETTINGS,
        weightUnit: 'lb',
        onboarded: true,
      });
    });
  });

  describe('write', () => {
    test('stores every field of every collection', async () => {
      const records = buildRecordSet();

      await repo.write({ put: records });

      expect(await loadRecordSet(repo)).toEqual(records);
    });

    test('stores SQL, quotes and emoji in a note as text', async () => {
      const meal = buildMeal({ note: `'); DROP TABLE meals; -- "?" ${'💪'.repeat(250)}` });

      await repo.write({ put: { meals: [meal] } });

      expect(await repo.listRecords('meals')).toEqual([meal]);
    });

    test('overwrites the record with the same id', async () => {
      const meal = buildMeal();
      await repo.write({ put: { meals: [meal] } });

      await repo.write({ put: { meals: [{ ...meal, onPlan: false }] } });

      expect(await repo.listRecords('meals')).toEqual([{ ...meal, onPlan: false }]);
    });

    test('removes only the given ids', async () => {
      const [removed, kept] = [buildMeal(), buildMeal()];
      await repo.write({ put: { meals: [removed, kept] } });

      await repo.write({ remove: { meals: [removed.id, 'unknown'] } });

      expect(await repo.listRecords('meals')).toEqual([kept]);
    });

    test('clears a collection before it inserts', async () => {
      await repo.write({ put: { moods: [buildMood()] } });
      const replacement = buildMood();

      await repo.write({ clear: ['moods'], put: { moods: [replacement] } });

      expect(await repo.listRecords('moods')).toEqual([replacement]);
    });

    test('accepts an empty change set', async () => {
      await expect(repo.write({ put: { meals: [] } })).resolves.toBeUndefined();
    });

    test('changes nothing when one record is rejected', async () => {
      const records = buildRecordSet();
      await repo.write({ put: records });

      const write = repo.write({ clear: ['meals'], put: { moods: [buildMood({ score: 9 })] } });

      await expect(write).rejects.toThrow();
      expect(await loadRecordSet(repo)).toEqual(records);
    });

    test.each([
      ['a weight over 350 kg', { measurements: [buildMeasurement({ weightKg: 350.01 })] }],
      ['a waist under 40 cm', { measurements: [buildMeasurement({ waistCm: 39.9 })] }],
      ['a body fat over 70%', { measurements: [buildMeasurement({ bodyFatPct: 71 })] }],
      ['a measurement without a value', { measurements: [buildMeasurement({ weightKg: null })] }],
      ['30 February', { measurements: [buildMeasurement({ date: '2026-02-30' })] }],
      ['a malformed timestamp', { meals: [buildMeal({ timestamp: 'noon' })] }],
      ['an unknown slot', { meals: [buildMeal({ slot: 'brunch' })] }],
      ['a note of 281 characters', { meals: [buildMeal({ note: 'x'.repeat(281) })] }],
      ['a duration of 601 minutes', { workouts: [buildWorkout({ durationMin: 601 })] }],
      ['two moods on one date', { moods: [buildMood(), buildMood()] }],
      ['two phases on one date', { phases: [buildPhase(), buildPhase()] }],
    ])('rejects %s', async (_description, put) => {
      await expect(repo.write({ put })).rejects.toThrow();
    });
  });

  describe('listRecords', () => {
    test('includes both bounds', async () => {
      const dates = ['2026-03-01', '2026-03-02', '2026-03-03', '2026-03-04'];
      await repo.write({ put: { moods: dates.map(date => buildMood({ date })) } });

      const moods = await repo.listRecords('moods', { from: '2026-03-02', to: '2026-03-03' });

      expect(moods.map(mood => mood.date)).toEqual(['2026-03-02', '2026-03-03']);
    });

    test('uses the day written in a timestamp, not its UTC day', async () => {
      const meal = buildMeal({ timestamp: '2026-04-12T00:30:00+13:00' });
      await repo.write({ put: { meals: [meal] } });

      expect(await repo.listRecords('meals', { from: '2026-04-12' })).toEqual([meal]);
    });

    test('orders one day by time', async () => {
      const dinner = buildMeal({ timestamp: '2026-04-12T19:00:00+01:00' });
      const lunch = buildMeal({ timestamp: '2026-04-12T12:00:00+01:00' });
      await repo.write({ put: { meals: [dinner, lunch] } });

      expect(await repo.listRecords('meals')).toEqual([lunch, dinner]);
    });
  });

  test.each([
    ['ascending', ['2026-03-01', '2026-03-02']],
    ['descending', ['2026-03-05', '2026-03-02']],
  ])('listDates returns distinct dates in %s order', async (order, expected) => {
    const dates = ['2026-03-01', '2026-03-01', '2026-03-02', '2026-03-05', '2026-03-05'];
    await repo.write({ put: { measurements: dates.map(date => buildMeasurement({ date })) } });

    expect(await repo.listDates('measurements', { order, limit: 2 })).toEqual(expected);
  });

  describe('findLatestMeasurement', () => {
    const first = buildMeasurement({ date: '2026-03-01', waistCm: 88 });
    const second = buildMeasurement({ date: '2026-03-02' });
    beforeEach(() => repo.write({ put: { measurements: [first, second] } }));

    test('skips measurements that lack the measure', async () => {
      expect(await repo.findLatestMeasurement('waistCm')).toEqual(first);
    });

    test('skips measurements after the bound', async () => {
      expect(await repo.findLatestMeasurement('weightKg', { to: '2026-03-01' })).toEqual(first);
    });

    test('skips the excluded id', async () => {
      expect(await repo.findLatestMeasurement('weightKg', { excludedId: second.id })).toEqual(
        first,
      );
    });

    test('returns null when the measure was never logged', async () => {
      expect(await repo.findLatestMeasurement('bodyFatPct')).toBeNull();
    });
  });

  test('putHealthDays overwrites the day with the same date', async () => {
    await repo.putHealthDays([buildHealthDay({ exerciseMin: 10 })]);

    await repo.putHealthDays([buildHealthDay({ exerciseMin: null })]);

    expect(await repo.listHealthDays()).toEqual([buildHealthDay({ exerciseMin: null })]);
  });

  test('eraseAll returns to the state of a new database', async () => {
    await repo.write({ put: buildRecordSet(), settings: { onboarded: true, weightUnit: 'lb' } });
    await repo.putHealthDays([buildHealthDay()]);

    await repo.eraseAll();

    expect(await loadRecordSet(repo)).toEqual(createEmptyRecordSet());
    expect(await repo.listHealthDays()).toEqual([]);
    expect(await repo.getSettings()).toEqual(DEFAULT_SETTINGS);
  });
});

test('MemoryRepo.failNextWrite rejects one write only', async () => {
  const repo = new MemoryRepo();
  const meal = buildMeal();
  repo.failNextWrite = true;

  await expect(repo.write({ put: { meals: [buildMeal()] } })).rejects.toThrow();
  await repo.write({ put: { meals: [meal] } });

  expect(await repo.listRecords('meals')).toEqual([meal]);
});
