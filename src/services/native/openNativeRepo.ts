import { DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import { NitroSQLite, type NitroSQLiteConnection } from 'react-native-nitro-sqlite';
import type { Repo } from '../../db/Repo';
import type { SqlCommand, SqlDriver, SqlValue } from '../../db/SqlDriver';
import { openSqlRepo } from '../../db/SqlRepo';

const DATABASE_NAME = 'beltline.sqlite';
/** The SQLite library resolves this against the directory that `DocumentDirectoryPath` names. */
const DATABASE_DIRECTORY = 'database';

class NitroSqlDriver implements SqlDriver {
  constructor(private readonly connection: NitroSQLiteConnection) {}

  async query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
    const { rows } = await this.connection.executeAsync(sql, parameters);
    return rows._array as Row[];
  }

  /** A batch rolls back after a failed COMMIT, which the library's `transaction` does not. */
  async runTransaction(commands: SqlCommand[]): Promise<void> {
    await this.connection.executeBatchAsync(
      commands.map(({ sql, parameterRows }) => ({ query: sql, params: parameterRows })),
    );
  }
}

function openConnection(): NitroSQLiteConnection {
  try {
    // A native connection outlives a JavaScript reload, and opening it twice throws.
    NitroSQLite.native.close(DATABASE_NAME);
  } catch {
    // No connection was open.
  }
  return NitroSQLite.open({ name: DATABASE_NAME, location: DATABASE_DIRECTORY });
}

/** Shared by every call, because a retry or a recreated Android activity opens the repo again. */
let driver: SqlDriver | undefined;

export async function openNativeRepo(): Promise<Repo> {
  // Excluding the directory from iCloud also covers SQLite's journal file.
  await mkdir(`${DocumentDirectoryPath}/${DATABASE_DIRECTORY}`, {
    NSURLIsExcludedFromBackupKey: true,
  });
  driver ??= new NitroSqlDriver(openConnection());
  return openSqlRepo(driver);
}
