import fc from 'fast-check';
import { recordSetArbitrary, VERSION_1_RECORDS } from '../../../test/backups';
import { buildHealthDay } from '../../../test/builders';
import { createSqlDriver } from '../../../test/database';
import { planMerge } from '../../domain/backup/merge';
import { COLLECTIONS } from '../../domain/records';
import { openSqlRepo } from '../SqlRepo';

/** It compiles, then raises "integer overflow" when it runs. */
const FAILING_COMMAND = { sql: 'SELECT abs(-9223372036854775808)' };

/** Wraps a driver so that a transaction fails after `failureIndex` of its statements have run. */
class FaultyDriver {
  failureIndex = Infinity;

  constructor(private driver) {}

  query(sql, parameters) {
    return this.driver.query(sql, parameters);
  }

  runTransaction(commands) {
    const statements = commands.flatMap(({ sql, parameterRows = [[]] }) =>
      parameterRows.map(row => ({ sql, parameterRows: [row] })),
    );
    if (this.failureIndex <= statements.length) {
      statements.splice(this.failureIndex, 0, FAILING_COMMAND);
    }
    return this.driver.runTransaction(statements);
  }
}

async function readWholeDatabase(driver) {
  const tables = await driver.query("SELECT name FROM sqlite_schema WHERE type = 'table'");
  return Promise.all([
    driver.query('PRAGMA user_version'),
    ...tables.map(({ name }) => driver.query(`SELECT * FROM ${name}`)),
  ]);
}

/** Fails `operation` at each statement in turn, until it succeeds. Returns the count of failures. */
async function expectRollbackAtEachStatement(driver, operation) {
  const stateBefore = await readWholeDatabase(driver);
  for (driver.failureIndex = 0; ; driver.failureIndex++) {
    const error = await operation().then(
      () => null,
      reason => reason,
    );
    if (error === null) {
      return driver.failureIndex;
    }
    expect(error.message).toBe('integer overflow');
    expect(await readWholeDatabase(driver)).toEqual(stateBefore);
  }
}

async function openFaultyRepo(records) {
  const driver = new FaultyDriver(await createSqlDriver());
  const repo = await openSqlRepo(driver);
  await repo.write({ put: records, settings: { onboarded: true } });
  await repo.putHealthDays([buildHealthDay()]);
  return { driver, repo };
}

test('a failure at any statement of a migration leaves the old schema and version', async () => {
  const driver = new FaultyDriver(await createSqlDriver());

  const failureCount = await expectRollbackAtEachStatement(driver, () => openSqlRepo(driver));

  expect(failureCount).toBeGreaterThan(COLLECTIONS.length);
});

test('a failure at any statement of Delete all leaves all data', async () => {
  const { driver, repo } = await openFaultyRepo(VERSION_1_RECORDS);

  const failureCount = await expectRollbackAtEachStatement(driver, () => repo.eraseAll());

  expect(failureCount).toBeGreaterThan(COLLECTIONS.length);
});

test.each([
  ['Replace', (_stored, put) => ({ clear: COLLECTIONS, put, settings: { weightUnit: 'lb' } })],
  ['Merge', (stored, incoming) => planMerge(stored, incoming).changes],
])('a failure at any statement of %s leaves all data', async (_name, planImport) => {
  await fc.assert(
    fc.asyncProperty(recordSetArbitrary, recordSetArbitrary, async (stored, incoming) => {
      const { driver, repo } = await openFaultyRepo(stored);

      await expectRollbackAtEachStatement(driver, () => repo.write(planImport(stored, incoming)));
    }),
    { numRuns: 10 },
  );
});
