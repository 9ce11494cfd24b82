import initSqlJs from 'sql.js';
import { SqlJsDriver } from '../dev/SqlJsDriver';
import { openSqlRepo } from '../src/db/SqlRepo';

/** Opens real SQLite in memory, and runs the optional SQL `script` on it. */
export async function createSqlDriver(script = '') {
  const { Database } = await initSqlJs();
  return new SqlJsDriver(new Database().run(script));
}

export async function createSqlRepo() {
  return openSqlRepo(await createSqlDriver());
}
