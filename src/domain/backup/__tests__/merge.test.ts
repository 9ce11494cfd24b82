import fc from 'fast-check';
import { buildRecordSet, recordSetArbitrary } from '../../../../test/backups';
import { buildMeal, buildMood, buildPhase } from '../../../../test/builders';
import { createSqlRepo } from '../../../../test/database';
import { loadRecordSet } from '../../../db/queries';
import { isConflict } from '../../deletions';
import { COLLECTIONS } from '../../records';
import { planMerge } from '../merge';

const OLDEST = '2027-01-01T08:00:00.000Z';
const OLDER = '2027-01-02T08:00:00.000Z';
const NEWER = '2027-01-03T08:00:00.000Z';

let repo;

beforeAll(async () => {
  repo = await createSqlRepo();
});

/** Merges through real SQLite, which rejects a violated constraint. */
async function mergeRecords(stored, incoming) {
  await repo.write({ clear: COLLECTIONS, put: stored });
  await repo.write(planMerge(buildRecordSet(stored), buildRecordSet(incoming)).changes);
  return loadRecordSet(repo);
}

describe('records with one id', () => {
  const meal = buildMeal({ onPlan: true, updatedAt: OLDER });

  test.each([
    ['a newer incoming record is kept', NEWER, false],
    ['a newer stored record is kept', OLDEST, true],
    ['the stored record is kept on a tie', '2027-01-02T16:00:00+08:00', true],
    ['updatedAt is compared as an instant, not as text', '2027-01-02T01:00:00-08:00', false],
  ])('%s', async (_title, updatedAt, expectedOnPlan) => {
    const incoming = { ...meal, onPlan: false, updatedAt };

    const { meals } = await mergeRecords({ meals: [meal] }, { meals: [incoming] });

    expect(meals).toMatchObject([{ onPlan: expectedOnPlan }]);
  });
});

describe.each([
  ['moods', (id, day, updatedAt) => buildMood({ id, date: `2027-01-0${day}`, updatedAt })],
  ['phases', (id, day, updatedAt) => buildPhase({ id, startDate: `2027-01-0${day}`, updatedAt })],
])('%s', (collection, build) => {
  async function merge(stored, incoming) {
    return (await mergeRecords({ [collection]: stored }, { [collection]: incoming }))[collection];
  }

  test('a newer incoming record takes the date of a stored one', async () => {
    const incoming = [build('b', 1, NEWER)];

    expect(await merge([build('a', 1, OLDER)], incoming)).toEqual(incoming);
  });

  test('a newer stored record keeps its date', async () => {
    const stored = [build('a', 1, NEWER)];

    expect(await merge(stored, [build('b', 1, OLDER)])).toEqual(stored);
  });

  test('two records can swap dates', async () => {
    const incoming = [build('b', 1, NEWER), build('a', 2, NEWER)];

    expect(await merge([build('a', 1, OLDER), build('b', 2, OLDER)], incoming)).toEqual(incoming);
  });

  test('a record stays in place when its move is blocked by a newer record', async () => {
    const stored = [build('a', 1, OLDEST), build('b', 2, NEWER)];

    expect(await merge(stored, [build('a', 2, OLDER)])).toEqual(stored);
  });

  test('a date that a move frees can take an older incoming record', async () => {
    const incoming = [build('b', 1, OLDEST), build('a', 2, NEWER)];

    expect(await merge([build('a', 1, OLDER)], incoming)).toEqual(incoming);
  });
});

test('the plan counts added and updated records', () => {
  const [editedMeal, unchangedMeal] = [buildMeal(), buildMeal()];
  const stored = buildRecordSet({ meals: [editedMeal, unchangedMeal], moods: [buildMood()] });
  const incoming = buildRecordSet({
    meals: [{ ...editedMeal, updatedAt: NEWER }, unchangedMeal, buildMeal()],
    moods: [buildMood({ updatedAt: NEWER })],
  });

  expect(planMerge(stored, incoming)).toMatchObject({ addedCount: 1, updatedCount: 2 });
});

describe('for any two record sets', () => {
  function checkProperty(assertion) {
    return fc.assert(fc.asyncProperty(recordSetArbitrary, recordSetArbitrary, assertion), {
      numRuns: 200,
    });
  }

  test('merging twice equals merging once', () =>
    checkProperty(async (stored, incoming) => {
      const mergedOnce = await mergeRecords(stored, incoming);

      expect(await mergeRecords(mergedOnce, incoming)).toEqual(mergedOnce);
    }));

  test('each record is kept, or a conflicting one that is at least as new', () =>
    checkProperty(async (stored, incoming) => {
      const merged = await mergeRecords(stored, incoming);

      const lostRecords = COLLECTIONS.flatMap(collection =>
        [...stored[collection], ...incoming[collection]].filter(
          record =>
            !merged[collection].some(
              kept =>
                isConflict({ collection, record }, { collection, record: kept }) &&
                Date.parse(kept.updatedAt) >= Date.parse(record.updatedAt),
            ),
        ),
      );
      expect(lostRecords).toEqual([]);
    }));
});
