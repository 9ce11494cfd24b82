import type { SqlDriver } from './SqlDriver';

const NOTE_COLUMN = 'note TEXT CHECK (length(note) <= 280)';
const AUDIT_COLUMNS = 'createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL';
const TIMESTAMP_COLUMNS = `
  timestamp TEXT NOT NULL CHECK (julianday(timestamp) IS NOT NULL),
  date TEXT GENERATED ALWAYS AS (substr(timestamp, 1, 10)) VIRTUAL`;

/**
 * `MIGRATIONS[n]` upgrades schema version n to n + 1. A released migration never changes. Each
 * string holds one statement, because the phone's binding ignores any that follow the first.
 */
const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE settings (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      weightUnit TEXT NOT NULL DEFAULT 'kg' CHECK (weightUnit IN ('kg', 'lb')),
      lengthUnit TEXT NOT NULL DEFAULT 'cm' CHECK (lengthUnit IN ('cm', 'in')),
      healthOverlay INTEGER NOT NULL DEFAULT 0 CHECK (healthOverlay IN (0, 1)),
      onboarded INTEGER NOT NULL DEFAULT 0 CHECK (onboarded IN (0, 1))
    ) STRICT`,
    'INSERT INTO settings (id) VALUES (1)',

    `CREATE TABLE measurements (
      id TEXT PRIMARY KEY NOT NULL,
      date TEXT NOT NULL CHECK (date IS date(date, '+0 days')),
      weightKg REAL CHECK (weightKg BETWEEN 25 AND 350),
      waistCm REAL CHECK (waistCm BETWEEN 40 AND 200),
      bodyFatPct REAL CHECK (bodyFatPct BETWEEN 2 AND 70),
      ${NOTE_COLUMN},
      ${AUDIT_COLUMNS},
      CHECK (coalesce(weightKg, waistCm, bodyFatPct) IS NOT NULL)
    ) STRICT`,
    'CREATE INDEX measurementsByDate ON measurements (date, createdAt, id)',
    // A measure that is rarely or never logged would otherwise need a scan of the whole table.
    'CREATE INDEX weightsByDate ON measurements (date, createdAt, id) WHERE weightKg IS NOT NULL',
    'CREATE INDEX waistsByDate ON measurements (date, createdAt, id) WHERE waistCm IS NOT NULL',
    'CREATE INDEX bodyFatsByDate ON measurements (date, createdAt, id) WHERE bodyFatPct IS NOT NULL',

    `CREATE TABLE meals (
      id TEXT PRIMARY KEY NOT NULL,
      ${TIMESTAMP_COLUMNS},
      onPlan INTEGER NOT NULL CHECK (onPlan IN (0, 1)),
      slot TEXT CHECK (slot IN ('breakfast', 'lunch', 'dinner', 'snack')),
      ${NOTE_COLUMN},
      ${AUDIT_COLUMNS}
    ) STRICT`,
    'CREATE INDEX mealsByDate ON meals (date, timestamp, id)',

    `CREATE TABLE workouts (
      id TEXT PRIMARY KEY NOT NULL,
      ${TIMESTAMP_COLUMNS},
      type TEXT NOT NULL CHECK (type IN ('strength', 'conditioning', 'cardio', 'sport', 'other')),
      durationMin INTEGER CHECK (durationMin BETWEEN 1 AND 600),
      effort INTEGER CHECK (effort BETWEEN 1 AND 5),
      ${NOTE_COLUMN},
      ${AUDIT_COLUMNS}
    ) STRICT`,
    'CREATE INDEX workoutsByDate ON workouts (date, timestamp, id)',

    `CREATE TABLE moods (
      id TEXT PRIMARY KEY NOT NULL,
      date TEXT NOT NULL UNIQUE CHECK (date IS date(date, '+0 days')),
      score INTEGER NOT NULL CHECK (score BETWEEN 1 AND 5),
      stress INTEGER CHECK (stress BETWEEN 1 AND 5),
      ${NOTE_COLUMN},
      ${AUDIT_COLUMNS}
    ) STRICT`,

    `CREATE TABLE phases (
      id TEXT PRIMARY KEY NOT NULL,
      kind TEXT NOT NULL CHECK (kind IN ('cut', 'bulk', 'maintain')),
      startDate TEXT NOT NULL UNIQUE CHECK (startDate IS date(startDate, '+0 days')),
      ${AUDIT_COLUMNS}
    ) STRICT`,

    `CREATE TABLE healthDays (
      date TEXT PRIMARY KEY NOT NULL CHECK (date IS date(date, '+0 days')),
      exerciseMin REAL CHECK (exerciseMin >= 0),
      activeEnergyKcal REAL CHECK (activeEnergyKcal >= 0),
      fetchedAt TEXT NOT NULL
    ) STRICT`,
  ],
];

export const DATABASE_VERSION = MIGRATIONS.length;

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number) {
    super(`Database version ${storedVersion} is newer than supported version ${DATABASE_VERSION}.`);
    this.name = 'NewerDatabaseError';
  }
}

/**
 * Applies the pending migrations. Each one commits together with its version number.
 * Throws `NewerDatabaseError`, without writing, when a later release created the database.
 */
export async function migrateDatabase(driver: SqlDriver): Promise<void> {
  const [row] = await driver.query<{ user_version: number }>('PRAGMA user_version');
  if (row === undefined) {
    throw new Error('PRAGMA user_version returned no row.');
  }
  let version = row.user_version;
  if (version > DATABASE_VERSION) {
    throw new NewerDatabaseError(version);
  }
  for (const statements of MIGRATIONS.slice(version)) {
    version += 1;
    await driver.runTransaction(
      [...statements, `PRAGMA user_version = ${version}`].map(sql => ({ sql })),
    );
  }
}
