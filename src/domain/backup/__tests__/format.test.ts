import {
  buildBackup,
  buildBackupText,
  VERSION_1_RECORDS,
  VERSION_1_TEXT,
} from '../../../../test/backups';
import { buildMeal, buildMood } from '../../../../test/builders';
import { DEFAULT_SETTINGS } from '../../records';
import { serializeBackup } from '../format';

afterEach(() => jest.restoreAllMocks());

test('an export has the version 1 format, with one record per line', async () => {
  const text = await buildBackupText(VERSION_1_RECORDS, { weightUnit: 'lb', lengthUnit: 'in' });

  expect(text).toBe(VERSION_1_TEXT);
});

test('an export holds no setting other than the units', async () => {
  const text = await buildBackupText({}, { ...DEFAULT_SETTINGS, healthOverlay: true });

  expect(JSON.parse(text).settings).toEqual({ weightUnit: 'kg', lengthUnit: 'cm' });
});

test('progress counts the records of all collections', async () => {
  const backup = buildBackup({
    meals: Array.from({ length: 300 }, () => buildMeal()),
    moods: Array.from({ length: 100 }, () => buildMood()),
  });
  let now = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (now += 1000));
  const fractions = [];

  await serializeBackup(backup, fraction => fractions.push(fraction));

  expect(fractions).toEqual([0.25, 0.5, 0.75, 1]);
});
