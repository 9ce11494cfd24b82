import type { Collection } from '../domain/records';

interface Table {
  /** Each column has the name of its record field. */
  columns: readonly string[];
  dateColumn: string;
  /** The columns of the table's date index. */
  orderColumns: readonly string[];
}

function listColumns(...fields: string[]): string[] {
  return ['id', ...fields, 'createdAt', 'updatedAt'];
}

export const TABLES: Record<Collection, Table> = {
  measurements: {
    columns: listColumns('date', 'weightKg', 'waistCm', 'bodyFatPct', 'note'),
    dateColumn: 'date',
    orderColumns: ['date', 'createdAt', 'id'],
  },
  meals: {
    columns: listColumns('timestamp', 'onPlan', 'slot', 'note'),
    dateColumn: 'date',
    orderColumns: ['date', 'timestamp', 'id'],
  },
  workouts: {
    columns: listColumns('timestamp', 'type', 'durationMin', 'effort', 'note'),
    dateColumn: 'date',
    orderColumns: ['date', 'timestamp', 'id'],
  },
  moods: {
    columns: listColumns('date', 'score', 'stress', 'note'),
    dateColumn: 'date',
    orderColumns: ['date'],
  },
  phases: {
    columns: listColumns('kind', 'startDate'),
    dateColumn: 'startDate',
    orderColumns: ['startDate'],
  },
};

export const HEALTH_COLUMNS = ['date', 'exerciseMin', 'activeEnergyKcal', 'fetchedAt'] as const;

export const SETTINGS_COLUMNS = ['weightUnit', 'lengthUnit', 'healthOverlay', 'onboarded'] as const;
