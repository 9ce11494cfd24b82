/** How a table's columns become the fields of records, with the user's answers. */
import { MEASURE_LABELS, MEASURES, type Measure } from '../measures';
import type { Rating, WorkoutType } from '../records';
import type { DateOrder } from './dateCells';
import { UNITS, type Dimension, type UnitName } from './quantities';
import { hasRole, type Column, type Table } from './table';

export const CSV_COLLECTIONS = ['measurements', 'workouts', 'moods'] as const;
export type CsvCollection = (typeof CSV_COLLECTIONS)[number];

export type QuantityField = Measure | 'duration';
export type Field = QuantityField | 'date' | 'endTime' | 'mood' | 'note' | 'person';

export const COLLECTION_FIELDS: Record<CsvCollection, Field[]> = {
  measurements: ['date', ...MEASURES, 'note', 'person'],
  workouts: ['date', 'duration', 'endTime', 'note'],
  moods: ['date', 'mood', 'note'],
};

export const FIELD_LABELS: Record<Field, string> = {
  ...MEASURE_LABELS,
  date: 'Date',
  duration: 'Duration',
  endTime: 'End time',
  mood: 'Mood',
  note: 'Note',
  person: 'Person',
};

/** What the values of each field can measure. A fat mass is converted to a percentage. */
const FIELD_DIMENSIONS: Record<QuantityField, Dimension[]> = {
  weightKg: ['mass'],
  waistCm: ['length'],
  bodyFatPct: ['ratio', 'mass'],
  duration: ['time'],
};

export interface Mapping {
  collection: CsvCollection;
  columnIndexes: Partial<Record<Field, number>>;
  /** False while the columns are only a suggestion that the user has to check. */
  isConfirmed: boolean;
  /** The unit of each field's bare numbers. */
  units: Partial<Record<Field, UnitName>>;
  dateOrder?: DateOrder;
  person?: string;
  /** The score of each lower-case mood label. Null leaves the label's rows out. */
  moodScores: Record<string, Rating | null>;
  workoutType: WorkoutType;
}

/** Headers of values that are derived, planned or only a part of the body. */
const NON_READING_PATTERN = /trend|goal|target|optimal|ideal|lean|fat.?free|muscle|bone/i;

export function isQuantityField(field: Field): field is QuantityField {
  return field in FIELD_DIMENSIONS;
}

export function acceptsUnit(field: Field, unit: UnitName | null): unit is UnitName {
  return (
    unit !== null &&
    isQuantityField(field) &&
    FIELD_DIMENSIONS[field].includes(UNITS[unit].dimension)
  );
}

export function getMappedColumn(table: Table, mapping: Mapping, field: Field): Column | undefined {
  const index = mapping.columnIndexes[field];
  return index === undefined ? undefined : table.columns[index];
}

/** Returns true for a training log with one row per set. */
export function isSetLog(table: Table): boolean {
  const hasName = hasRole(table, 'exercise') || hasRole(table, 'workoutName');
  return hasName && hasRole(table, 'repetitions');
}

/** Returns the columns that `field` may use. A load, a trend or a fat mass is never a body weight. */
export function listAssignableColumns(table: Table, field: Field): Column[] {
  const isMeasure = MEASURES.some(measure => measure === field);
  return table.columns.filter(({ header, role, samples }) => {
    const isNonReading = NON_READING_PATTERN.test(header) || (role === 'weight' && isSetLog(table));
    const isFat = role === 'fatMass' || role === 'bodyFat' || role === 'fat';
    const isExcluded = (isMeasure && isNonReading) || (field === 'weightKg' && isFat);
    return !isExcluded && (header !== '' || samples.length > 0);
  });
}

function getDefaultUnit(table: Table, field: Field, column: Column): UnitName | undefined {
  if (acceptsUnit(field, column.unit)) {
    return column.unit;
  }
  // Libra, which has a fat trend column, writes a percentage or a mass depending on its version.
  const isPercentage =
    (column.role === 'bodyFat' || column.role === 'fat') && !hasRole(table, 'fatTrend');
  return field === 'bodyFatPct' && isPercentage ? '%' : undefined;
}

/** Maps `field` to `column` or to nothing, and drops the answers about its previous column. */
export function assignColumn(
  table: Table,
  mapping: Mapping,
  field: Field,
  column: Column | undefined,
): Mapping {
  const otherEntries = Object.entries(mapping.columnIndexes).filter(
    ([, index]) => index !== column?.index,
  );
  return {
    ...mapping,
    columnIndexes: { ...Object.fromEntries(otherEntries), [field]: column?.index },
    units: { ...mapping.units, [field]: column && getDefaultUnit(table, field, column) },
    dateOrder: field === 'date' ? undefined : mapping.dateOrder,
    person: field === 'person' ? undefined : mapping.person,
  };
}

/** Returns what the user still has to map before an import, or null. */
export function describeMissingColumn({ collection, columnIndexes }: Mapping): string | null {
  const isMapped = (field: Field): boolean => columnIndexes[field] !== undefined;
  if (!isMapped('date')) {
    return 'Choose the date column.';
  }
  if (collection === 'measurements' && !MEASURES.some(isMapped)) {
    return 'Choose a weight, waist or body fat column.';
  }
  return collection === 'moods' && !isMapped('mood') ? 'Choose the mood column.' : null;
}
