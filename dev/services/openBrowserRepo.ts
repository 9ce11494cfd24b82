import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import type { Repo } from '../../src/db/Repo';
import { openSqlRepo } from '../../src/db/SqlRepo';
import { SqlJsDriver } from '../SqlJsDriver';

const DATABASE_KEY = 'beltline.sqlite';

interface BrowserRepoOptions {
  /** Stores the database file in IndexedDB after each commit. */
  isPersistent: boolean;
  /** Ignores the stored database file. */
  isFresh: boolean;
}

export async function openBrowserRepo({
  isPersistent,
  isFresh,
}: BrowserRepoOptions): Promise<Repo> {
  const { Database } = await initSqlJs({ locateFile: fileName => `/sql.js/${fileName}` });
  const storedFile = isFresh ? undefined : await get<Uint8Array>(DATABASE_KEY);
  const driver: SqlJsDriver = new SqlJsDriver(
    new Database(storedFile),
    isPersistent ? () => set(DATABASE_KEY, driver.exportFile()) : undefined,
  );
  return openSqlRepo(driver);
}
