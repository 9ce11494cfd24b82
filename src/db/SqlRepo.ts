import type { Measure } from '../domain/measures';
import type {
  ChangeSet,
  Collection,
  HealthDaily,
  Meal,
  Measurement,
  RecordOf,
  Settings,
} from '../domain/records';
import type { IsoDate } from '../utils/dates';
import { buildChangeCommands, buildEraseCommands, buildHealthCommands } from './commands';
import { migrateDatabase } from './migrations';
import type { DateBounds, DateQuery, LatestMeasurementQuery, Repo } from './Repo';
import type { SqlCommand, SqlDriver } from './SqlDriver';
import { HEALTH_COLUMNS, SETTINGS_COLUMNS, TABLES } from './tables';

/**
 * Settings that SQLite resets with each connection. `secure_delete` overwrites deleted text in the
 * file. `temp_store` avoids temporary files, for which Android 12 and earlier have no directory.
 */
export const CONNECTION_PRAGMAS = ['PRAGMA secure_delete = ON', 'PRAGMA temp_store = MEMORY'];

function toBoundParameters({ from = '0000-01-01', to = '9999-12-31' }: DateBounds): IsoDate[] {
  return [from, to];
}

class SqlRepo implements Repo {
  constructor(private readonly driver: SqlDriver) {}

  async getSettings(): Promise<Settings> {
    const [row] = await this.driver.query<Settings>(
      `SELECT ${SETTINGS_COLUMNS.join()} FROM settings`,
    );
    if (row === undefined) {
      throw new Error('The settings table has no row.');
    }
    return { ...row, healthOverlay: Boolean(row.healthOverlay), onboarded: Boolean(row.onboarded) };
  }

  async listRecords<C extends Collection>(
    collection: C,
    bounds: DateBounds = {},
  ): Promise<RecordOf<C>[]> {
    const { columns, dateColumn, orderColumns } = TABLES[collection];
    const rows = await this.driver.query<RecordOf<C>>(
      `SELECT ${columns.join()} FROM ${collection}
       WHERE ${dateColumn} BETWEEN ? AND ? ORDER BY ${orderColumns.join()}`,
      toBoundParameters(bounds),
    );
    if (collection === 'meals') {
      // SQLite returns booleans as 0 and 1.
      for (const meal of rows as Meal[]) {
        meal.onPlan = Boolean(meal.onPlan);
      }
    }
    return rows;
  }

  async listDates(collection: Collection, query: DateQuery): Promise<IsoDate[]> {
    const { dateColumn } = TABLES[collection];
    const rows = await this.driver.query<{ recordDate: IsoDate }>(
      `SELECT DISTINCT ${dateColumn} AS recordDate FROM ${collection}
       WHERE ${dateColumn} BETWEEN ? AND ?
       ORDER BY ${dateColumn} ${query.order === 'ascending' ? 'ASC' : 'DESC'} LIMIT ?`,
      [...toBoundParameters(query), query.limit],
    );
    return rows.map(row => row.recordDate);
  }

  async findLatestMeasurement(
    measure: Measure,
    query: LatestMeasurementQuery = {},
  ): Promise<Measurement | null> {
    const { columns, orderColumns } = TABLES.measurements;
    const [row] = await this.driver.query<Measurement>(
      `SELECT ${columns.join()} FROM measurements
       WHERE ${measure} IS NOT NULL AND date BETWEEN ? AND ? AND id IS NOT ?
       ORDER BY ${orderColumns.map(column => `${column} DESC`).join()} LIMIT 1`,
      [...toBoundParameters(query), query.excludedId ?? null],
    );
    return row ?? null;
  }

  write(changes: ChangeSet): Promise<void> {
    return this.runCommands(buildChangeCommands(changes));
  }

  listHealthDays(bounds: DateBounds = {}): Promise<HealthDaily[]> {
    return this.driver.query<HealthDaily>(
      `SELECT ${HEALTH_COLUMNS.join()} FROM healthDays WHERE date BETWEEN ? AND ? ORDER BY date`,
      toBoundParameters(bounds),
    );
  }

  putHealthDays(days: readonly HealthDaily[]): Promise<void> {
    return this.runCommands(buildHealthCommands(days));
  }

  eraseAll(): Promise<void> {
    return this.runCommands(buildEraseCommands());
  }

  private async runCommands(commands: SqlCommand[]): Promise<void> {
    const nonEmptyCommands = commands.filter(command => command.parameterRows?.length !== 0);
    if (nonEmptyCommands.length > 0) {
      await this.driver.runTransaction(nonEmptyCommands);
    }
  }
}

/** Configures the connection, migrates the schema and returns the `Repo` over it. */
export async function openSqlRepo(driver: SqlDriver): Promise<Repo> {
  for (const pragma of CONNECTION_PRAGMAS) {
    await driver.query(pragma);
  }
  await migrateDatabase(driver);
  return new SqlRepo(driver);
}
