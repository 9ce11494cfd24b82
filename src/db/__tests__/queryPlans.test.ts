import { createSqlDriver } from '../../../test/database';
import { MEASURES } from '../../domain/measures';
import { COLLECTIONS } from '../../domain/records';
import { openSqlRepo } from '../SqlRepo';

const BOUNDS = { from: '2026-01-01', to: '2026-01-31' };

/** Returns SQLite's plan, one string for each step, for the query that `read` runs. */
async function explainRead(read) {
  const driver = await createSqlDriver();
  const repo = await openSqlRepo(driver);
  const query = jest.spyOn(driver, 'query');
  await read(repo);
  const [sql, parameters] = query.mock.lastCall;
  const steps = await driver.query(`EXPLAIN QUERY PLAN ${sql}`, parameters);
  return steps.map(step => step.detail);
}

const ONE_INDEX_SEARCH = [expect.stringMatching(/^SEARCH \w+ USING (COVERING )?INDEX/)];

test.each(COLLECTIONS)('a date range of %s is read from an index, without a sort', async name => {
  expect(await explainRead(repo => repo.listRecords(name, BOUNDS))).toEqual(ONE_INDEX_SEARCH);
});

test.each(COLLECTIONS)('the latest dates of %s are read from an index', async name => {
  const plan = await explainRead(repo => repo.listDates(name, { order: 'descending', limit: 1 }));

  expect(plan).toEqual(ONE_INDEX_SEARCH);
});

test.each(MEASURES)('the latest %s is read from the index of that measure', async measure => {
  const plan = await explainRead(repo => repo.findLatestMeasurement(measure));

  expect(plan).toEqual([expect.stringMatching(/USING INDEX (weights|waists|bodyFats)ByDate/)]);
});
