export type SqlValue = string | number | null;

/** One SQL statement. It runs once for each parameter row, or once when it has no parameters. */
export interface SqlCommand {
  sql: string;
  parameterRows?: SqlValue[][];
}

/** The operations that the app needs from a SQLite connection. */
export interface SqlDriver {
  /** Runs one statement and returns its rows, keyed by column name. */
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;

  /**
   * Runs `commands` in one transaction and rolls it back when any fails. Neither `commands` nor
   * any `parameterRows` may be empty.
   */
  runTransaction(commands: SqlCommand[]): Promise<void>;
}
