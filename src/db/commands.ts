/** Builds the SQL commands for each kind of write. Users' values are always bound parameters. */
import { COLLECTIONS, type ChangeSet, type HealthDaily, type Settings } from '../domain/records';
import type { SqlCommand, SqlValue } from './SqlDriver';
import { HEALTH_COLUMNS, SETTINGS_COLUMNS, TABLES } from './tables';

type FieldValue = SqlValue | boolean;

function toSqlValue(value: FieldValue | undefined): SqlValue {
  return typeof value === 'boolean' ? Number(value) : (value ?? null);
}

/** The first of `columns` is the primary key. A conflict on any other unique column fails. */
function buildUpsert(
  table: string,
  columns: readonly string[],
  rows: readonly Record<string, FieldValue>[],
): SqlCommand {
  const [keyColumn, ...valueColumns] = columns;
  const placeholders = columns.map(() => '?');
  const assignments = valueColumns.map(column => `${column} = excluded.${column}`);
  return {
    sql: `INSERT INTO ${table} (${columns.join()}) VALUES (${placeholders.join()})
          ON CONFLICT (${keyColumn}) DO UPDATE SET ${assignments.join()}`,
    parameterRows: rows.map(row => columns.map(column => toSqlValue(row[column]))),
  };
}

function buildSettingsUpdates(settings: Partial<Settings>): SqlCommand[] {
  return SETTINGS_COLUMNS.filter(column => settings[column] !== undefined).map(column => ({
    sql: `UPDATE settings SET ${column} = ?`,
    parameterRows: [[toSqlValue(settings[column])]],
  }));
}

export function buildChangeCommands(changes: ChangeSet): SqlCommand[] {
  const { clear = [], remove = {}, put = {}, settings = {} } = changes;
  return [
    ...clear.map(collection => ({ sql: `DELETE FROM ${collection}` })),
    ...COLLECTIONS.map(collection => ({
      sql: `DELETE FROM ${collection} WHERE id = ?`,
      parameterRows: (remove[collection] ?? []).map(id => [id]),
    })),
    ...COLLECTIONS.map(collection =>
      buildUpsert(collection, TABLES[collection].columns, put[collection] ?? []),
    ),
    ...buildSettingsUpdates(settings),
  ];
}

export function buildHealthCommands(days: readonly HealthDaily[]): SqlCommand[] {
  const rows = days.map(day => ({ ...day }));
  return [buildUpsert('healthDays', HEALTH_COLUMNS, rows)];
}

export function buildEraseCommands(): SqlCommand[] {
  return [
    ...[...COLLECTIONS, 'healthDays', 'settings'].map(table => ({ sql: `DELETE FROM ${table}` })),
    { sql: 'INSERT INTO settings (id) VALUES (1)' },
  ];
}
