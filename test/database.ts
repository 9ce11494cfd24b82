import initSqlJs from 'sql.js';
import { SqlJsDriver } from '../dev/SqlJsDriver';
import { openSqlRepo } from '../src/db/SqlRepo';

/** Opens real SQLite in memory, on an empty database or on the bytes of a database file. */
export async function createSqlDriver(fileBytes?: Uint8Array) {
  const { Database } = await initSqlJs();
  return new SqlJsDriver(new Database(fileBytes));
}

export async function createSqlRepo() {
  return openSqlRepo(await createSqlDriver());
}
