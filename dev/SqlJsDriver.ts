import type { Database } from 'sql.js';
import type { SqlCommand, SqlDriver, SqlValue } from '../src/db/SqlDriver';
import { CONNECTION_PRAGMAS } from '../src/db/SqlRepo';

/** Runs the production SQL on sql.js, for the preview, the tests and the benchmark. */
export class SqlJsDriver implements SqlDriver {
  /** `onCommit` runs after each transaction and before its promise resolves. */
  constructor(
    private readonly database: Database,
    private readonly onCommit?: () => Promise<void>,
  ) {}

  async query<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    const statement = this.database.prepare(sql, parameters);
    try {
      const columns = statement.getColumnNames();
      const rows: Row[] = [];
      while (statement.step()) {
        const values = statement.get();
        const row: Record<string, unknown> = {};
        columns.forEach((column, index) => {
          row[column] = values[index];
        });
        rows.push(row as Row);
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  async runTransaction(commands: SqlCommand[]): Promise<void> {
    this.database.run('BEGIN');
    try {
      commands.forEach(command => this.runCommand(command));
      this.database.run('COMMIT');
    } catch (error) {
      this.database.run('ROLLBACK');
      throw error;
    }
    await this.onCommit?.();
  }

  /** Returns the bytes of the database file. */
  exportFile(): Uint8Array {
    const bytes = this.database.export();
    // export() reopens the connection, which resets its pragmas.
    CONNECTION_PRAGMAS.forEach(pragma => this.database.run(pragma));
    return bytes;
  }

  private runCommand({ sql, parameterRows = [[]] }: SqlCommand): void {
    const statement = this.database.prepare(sql);
    try {
      parameterRows.forEach(parameters => statement.run(parameters));
    } finally {
      statement.free();
    }
  }
}
