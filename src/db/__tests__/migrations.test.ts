import { readFileSync } from 'fs';
import { VERSION_1_RECORDS } from '../../../test/backups';
import { createSqlDriver } from '../../../test/database';
import { DATABASE_VERSION, NewerDatabaseError } from '../migrations';
import { loadRecordSet } from '../queries';
import { openSqlRepo } from '../SqlRepo';

const VERSION_1_DUMP = readFileSync(`${__dirname}/../../../test/fixtures/database-v1.sql`, 'utf8');

function listSchema(driver) {
  return driver.query('SELECT name, sql FROM sqlite_schema ORDER BY name');
}

test('a new database gets the current version', async () => {
  const driver = await createSqlDriver();

  await openSqlRepo(driver);

  expect(await driver.query('PRAGMA user_version')).toEqual([{ user_version: DATABASE_VERSION }]);
});

describe('a version 1 database', () => {
  test('opens with all its records', async () => {
    const repo = await openSqlRepo(await createSqlDriver(VERSION_1_DUMP));

    expect(await loadRecordSet(repo)).toEqual(VERSION_1_RECORDS);
  });

  test('opens with its settings', async () => {
    const repo = await openSqlRepo(await createSqlDriver(VERSION_1_DUMP));

    expect(await repo.getSettings()).toEqual({
      weightUnit: 'lb',
      lengthUnit: 'in',
      healthOverlay: true,
      onboarded: true,
    });
  });

  test('opens with its health cache', async () => {
    const repo = await openSqlRepo(await createSqlDriver(VERSION_1_DUMP));

    expect(await repo.listHealthDays()).toMatchObject([{ date: '2027-01-05', exerciseMin: 42 }]);
  });

  test('ends with the same schema as a new database', async () => {
    const [migrated, created] = [await createSqlDriver(VERSION_1_DUMP), await createSqlDriver()];

    await openSqlRepo(migrated);
    await openSqlRepo(created);

    expect(await listSchema(migrated)).toEqual(await listSchema(created));
  });
});

test('a database from a newer version is refused and its file is unchanged', async () => {
  const driver = await createSqlDriver(
    `${VERSION_1_DUMP} PRAGMA user_version = ${DATABASE_VERSION + 1};`,
  );
  const fileBefore = driver.exportFile();

  await expect(openSqlRepo(driver)).rejects.toThrow(NewerDatabaseError);

  expect(driver.exportFile()).toEqual(fileBefore);
});
