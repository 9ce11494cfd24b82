import type { SqlJsStatic } from 'sql.js';

/**
 * The C++ object behind react-native-nitro-sqlite, on sql.js. It follows the library's
 * operations.cpp and sqliteExecuteBatch.cpp, so the library's own JavaScript runs on top of it.
 */
export class FakeNativeSqlite {
  /** Database files by their path under the documents directory. */
  files = new Map();
  private connections = new Map();

  constructor(private readonly sqlJs: SqlJsStatic) {}

  open(name, location) {
    if (this.connections.has(name)) {
      throw new Error(`Database ${name} is already open.`);
    }
    const path = `${location}/${name}`;
    this.files.set(path, this.files.get(path) ?? new this.sqlJs.Database());
    this.connections.set(name, this.files.get(path));
  }

  close(name) {
    if (!this.connections.delete(name)) {
      throw new Error(`Database ${name} is not open.`);
    }
  }

  /** Runs only the first statement in `sql`. */
  execute(name, sql, parameters = []) {
    if (parameters.includes(undefined)) {
      throw new Error('Cannot convert undefined to a SQLite value.');
    }
    const statement = this.connections.get(name).prepare(sql, parameters);
    try {
      const results = [];
      while (statement.step()) {
        results.push(statement.getAsObject());
      }
      return { results };
    } finally {
      statement.free();
    }
  }

  async executeAsync(name, sql, parameters) {
    return this.execute(name, sql, parameters);
  }

  async executeBatchAsync(name, commands) {
    if (commands.length === 0) {
      throw new Error('No SQL batch commands provided');
    }
    this.execute(name, 'BEGIN EXCLUSIVE TRANSACTION');
    try {
      for (const { query, params } of commands) {
        const parameterRows = Array.isArray(params?.[0]) ? params : [params];
        parameterRows.forEach(parameters => this.execute(name, query, parameters));
      }
      this.execute(name, 'COMMIT');
    } catch (error) {
      this.execute(name, 'ROLLBACK');
      throw error;
    }
  }
}
