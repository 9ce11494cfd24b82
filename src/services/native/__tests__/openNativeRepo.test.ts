import initSqlJs from 'sql.js';
import {
  buildHealthDay,
  buildMeal,
  buildMeasurement,
  buildMood,
  buildPhase,
  buildWorkout,
} from '../../../../test/builders';
import { loadRecordSet } from '../../../db/queries';
import { DEFAULT_SETTINGS } from '../../../domain/records';
import { FakeNativeSqlite } from './FakeNativeSqlite';

let mockNativeSqlite;
const mockMkdir = jest.fn();

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => mockNativeSqlite },
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/Documents',
  mkdir: mockMkdir,
}));

/** Loads the adapter and the library afresh, as a JavaScript reload does. Native state remains. */
function loadAdapter() {
  jest.resetModules();
  return require('../openNativeRepo').openNativeRepo;
}

let openNativeRepo;

beforeEach(async () => {
  mockNativeSqlite = new FakeNativeSqlite(await initSqlJs());
  mockMkdir.mockReset();
  openNativeRepo = loadAdapter();
});

test('a new database has the default settings', async () => {
  const repo = await openNativeRepo();

  expect(await repo.getSettings()).toEqual(DEFAULT_SETTINGS);
});

test('records of every collection read back unchanged', async () => {
  const records = {
    measurements: [buildMeasurement({ weightKg: 82.45, note: 'It\'s "late"; 眠い' })],
    meals: [buildMeal({ onPlan: false }), buildMeal({ slot: 'lunch' })],
    workouts: [buildWorkout({ durationMin: null })],
    moods: [buildMood()],
    phases: [buildPhase()],
  };
  const repo = await openNativeRepo();

  await repo.write({ put: records });

  expect(await loadRecordSet(repo)).toEqual(records);
});

test('a write that violates a constraint is rolled back whole', async () => {
  const repo = await openNativeRepo();
  const put = { measurements: [buildMeasurement()], moods: [buildMood(), buildMood()] };

  await expect(repo.write({ put })).rejects.toThrow('UNIQUE');

  expect(await repo.listRecords('measurements')).toEqual([]);
});

test('a write without changes resolves, although an empty batch throws', async () => {
  const repo = await openNativeRepo();

  await expect(repo.putHealthDays([])).resolves.toBeUndefined();
});

test('concurrent operations run in call order', async () => {
  const repo = await openNativeRepo();

  const [, daysAfterPut, , daysAfterErase] = await Promise.all([
    repo.putHealthDays([buildHealthDay()]),
    repo.listHealthDays(),
    repo.eraseAll(),
    repo.listHealthDays(),
  ]);

  expect([daysAfterPut, daysAfterErase]).toEqual([[buildHealthDay()], []]);
});

test('the database is in a directory that is excluded from iCloud', async () => {
  await openNativeRepo();

  expect(mockMkdir).toHaveBeenCalledWith('/Documents/database', {
    NSURLIsExcludedFromBackupKey: true,
  });
  expect([...mockNativeSqlite.files.keys()]).toEqual(['database/beltline.sqlite']);
});

test('no database is created when the exclusion fails', async () => {
  mockMkdir.mockRejectedValueOnce(new Error('No space left on device'));

  await expect(openNativeRepo()).rejects.toThrow('No space left on device');

  expect(mockNativeSqlite.files.size).toBe(0);
});

test.each([
  ['open', 'open'],
  ['migration', 'executeBatchAsync'],
])('a retry succeeds after a failed %s', async (_step, method) => {
  jest.spyOn(mockNativeSqlite, method).mockImplementationOnce(() => {
    throw new Error('disk I/O error');
  });
  await expect(openNativeRepo()).rejects.toThrow('disk I/O error');

  const repo = await openNativeRepo();

  expect(await repo.getSettings()).toEqual(DEFAULT_SETTINGS);
});

test.each([
  ['in the same JavaScript runtime', () => openNativeRepo],
  ['after a JavaScript reload', loadAdapter],
])('opening again %s finds the stored records', async (_situation, getOpener) => {
  const meal = buildMeal();
  await (await openNativeRepo()).write({ put: { meals: [meal] } });

  const repo = await getOpener()();

  expect(await repo.listRecords('meals')).toEqual([meal]);
});
