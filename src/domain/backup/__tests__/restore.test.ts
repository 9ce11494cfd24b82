import fc from 'fast-check';
import {
  buildBackup,
  buildBackupText,
  buildRecordSet,
  recordSetArbitrary,
  unitsArbitrary,
  VERSION_1_RECORDS,
  VERSION_1_TEXT,
} from '../../../../test/backups';
import { buildMeal, TODAY } from '../../../../test/builders';
import { createSqlDriver, createSqlRepo } from '../../../../test/database';
import { loadRecordSet } from '../../../db/queries';
import { openSqlRepo } from '../../../db/SqlRepo';
import { BackupError } from '../BackupError';
import { parseBackup } from '../parseBackup';
import { previewRestore } from '../restore';

async function importBackup(repo, text: string, option: 'replace' | 'merge') {
  const preview = previewRestore(await parseBackup(text, TODAY), await loadRecordSet(repo));
  await repo.write(preview[option].changes);
}

async function readState(repo) {
  return { records: await loadRecordSet(repo), settings: await repo.getSettings() };
}

describe('the preview', () => {
  const [sharedMeal, editedMeal] = [buildMeal(), buildMeal()];
  const newerMeal = { ...editedMeal, updatedAt: '2027-01-09T08:00:00.000Z' };

  function previewMeals(fileMeals, storedMeals) {
    return previewRestore(
      buildBackup({ meals: fileMeals }),
      buildRecordSet({ meals: storedMeals }),
    );
  }

  test('spans the dates of all collections', () => {
    const preview = previewRestore(buildBackup(VERSION_1_RECORDS), buildRecordSet());

    expect(preview.dateRange).toEqual({ from: '2026-09-07', to: '2027-01-04' });
  });

  test('has no date range for a backup without records', () => {
    expect(previewMeals([], [sharedMeal]).dateRange).toBeNull();
  });

  test('counts the records that Replace would lose', () => {
    const { replace } = previewMeals(
      [sharedMeal, editedMeal],
      [sharedMeal, newerMeal, buildMeal()],
    );

    expect(replace.description).toContain('3 records on this phone, including 2 newer');
  });

  test('says when Replace would lose nothing', () => {
    const { replace } = previewMeals([sharedMeal], [sharedMeal]);

    expect(replace.description).toContain('None is newer than this backup or missing from it.');
  });

  test('counts the records that Merge would add and update', () => {
    const { merge } = previewMeals([newerMeal, buildMeal(), buildMeal()], [editedMeal]);

    expect(merge.description).toContain('Adds 2 records, updates 1');
  });

  test('says when Merge would change nothing', () => {
    expect(previewMeals([sharedMeal], [sharedMeal]).merge.description).toContain('Changes nothing');
  });
});

test('export, delete all and import is the identity', async () => {
  const repo = await createSqlRepo();

  await fc.assert(
    fc.asyncProperty(recordSetArbitrary, unitsArbitrary, async (records, units) => {
      await repo.eraseAll();
      await repo.write({ put: records, settings: units });
      const originalState = await readState(repo);

      const text = await buildBackupText(originalState.records, originalState.settings);
      await repo.eraseAll();
      await importBackup(repo, text, 'replace');

      expect(await readState(repo)).toEqual(originalState);
    }),
  );
});

test.each(['replace', 'merge'])(
  '%s leaves the old data intact when record 900 of 1,000 fails to write',
  async option => {
    const driver = await createSqlDriver();
    const repo = await openSqlRepo(driver);
    await repo.write({ put: VERSION_1_RECORDS, settings: { weightUnit: 'lb' } });
    const originalState = await readState(repo);
    const meals = Array.from({ length: 1000 }, () => buildMeal());
    await driver.query(`CREATE TRIGGER failInsert BEFORE INSERT ON meals
      WHEN NEW.id = '${meals[899].id}' BEGIN SELECT RAISE(ABORT, 'disk full'); END`);

    const result = importBackup(repo, await buildBackupText({ meals }), option);

    await expect(result).rejects.toThrow('disk full');
    expect(await readState(repo)).toEqual(originalState);
  },
);

describe('a mutated backup is either refused with a message or stored exactly', () => {
  const JSON_VALUE_PATTERN = /(?<=":\s?)("(\\.|[^"])*"|[\w.-]+)/g;
  const valueMatches = [...VERSION_1_TEXT.matchAll(JSON_VALUE_PATTERN)];
  const BOUNDARY_VALUES = ['1e999', '-0', '2.5', '"\\u0000"', '"\\ud800"', '""', '"2026-02-30"'];

  function spliceText(start: number, length: number, insertion: string) {
    return VERSION_1_TEXT.slice(0, start) + insertion + VERSION_1_TEXT.slice(start + length);
  }

  const characterMutation = fc
    .tuple(
      fc.nat(VERSION_1_TEXT.length),
      fc.nat(3),
      fc.string({ unit: fc.constantFrom(...'0129-+.,:"\\[]{}/ \n\0eZ\ud800'), maxLength: 2 }),
    )
    .map(splice => spliceText(...splice));

  const valueMutation = fc
    .tuple(
      fc.constantFrom(...valueMatches),
      fc.oneof(
        fc.json({ maxDepth: 2 }),
        fc.constantFrom(...BOUNDARY_VALUES),
        fc.constantFrom(...valueMatches.map(([value]) => value)),
      ),
    )
    .map(([match, value]) => spliceText(match.index, match[0].length, value));

  test.each([
    ['characters', characterMutation],
    ['values', valueMutation],
  ])('with changed %s', async (_description, mutation) => {
    const repo = await createSqlRepo();

    await fc.assert(
      fc.asyncProperty(mutation, async text => {
        const result = await parseBackup(text, TODAY).catch(error => error);
        if (result instanceof BackupError) {
          expect(result.message).toMatch(/^Line \d+/);
          return;
        }
        await importBackup(repo, text, 'replace');
        for (const [collection, records] of Object.entries(await loadRecordSet(repo))) {
          expect(new Set(records)).toEqual(new Set(result.records[collection]));
        }
      }),
      { numRuns: 500 },
    );
  });
});
