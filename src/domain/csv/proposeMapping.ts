import type { FileRefusal } from '../fileKinds';
import { MEASURES } from '../measures';
import type { ColumnRole } from './columnNames';
import { isDateCell } from './dateCells';
import {
  acceptsUnit,
  assignColumn,
  COLLECTION_FIELDS,
  describeMissingColumn,
  isSetLog,
  type CsvCollection,
  type Field,
  type Mapping,
} from './mapping';
import { parseQuantity, parseUnit } from './quantities';
import { hasRole, type Column, type Table } from './table';

/** The roles that can fill each field, best first. */
const FIELD_ROLES: Record<Field, ColumnRole[]> = {
  date: ['date', 'time'],
  weightKg: ['bodyWeight', 'weight'],
  waistCm: ['waist'],
  bodyFatPct: ['bodyFat', 'fat', 'fatMass'],
  duration: ['duration'],
  endTime: ['endTime'],
  mood: ['mood'],
  note: ['note'],
  person: ['person'],
};

/** Matches the training columns that the table of names lacks, such as "Reps completed". */
const TRAINING_HEADER_PATTERN = /exercise|(^|[^a-z])(reps|rpe|rir|1rm)($|[^a-z])/i;

function holdsDates({ samples }: Column): boolean {
  return samples.filter(isDateCell).length * 2 > samples.length;
}

function isTrainingColumn({ role, header }: Column): boolean {
  return role === 'exercise' || role === 'repetitions' || TRAINING_HEADER_PATTERN.test(header);
}

/** A scale reports protein too, but as a percentage. */
function isNutritionColumn({ role, unit }: Column): boolean {
  return role === 'carbohydrates' || (role === 'protein' && unit !== '%');
}

/** Returns true when the other columns show that a name may not mean a measure of the body. */
function isMisleading({ columns }: Table, { role, unit, header }: Column): boolean {
  switch (role) {
    case 'weight':
      return columns.some(isTrainingColumn);
    case 'fat':
      return unit === 'g' || columns.some(isNutritionColumn);
    case 'waist':
      // "Taille" is the waist in German, but the height in French.
      return /^taille/i.test(header) && columns.some(other => /poids/i.test(other.header));
    default:
      return false;
  }
}

/** Returns the columns with one of `roles`, best first: a column with values beats an empty one. */
function listCandidates(table: Table, roles: readonly ColumnRole[]): Column[] {
  const columns = roles
    .flatMap(role => table.columns.filter(column => column.role === role))
    .filter(column => !isMisleading(table, column));
  const filledColumns = columns.filter(column => column.samples.length > 0);
  return filledColumns.length > 0 ? filledColumns : columns;
}

function findDateColumn(table: Table): Column | undefined {
  const namedColumns = listCandidates(table, FIELD_ROLES.date);
  return namedColumns.find(holdsDates) ?? table.columns.find(holdsDates) ?? namedColumns[0];
}

function findColumn(table: Table, collection: CsvCollection, field: Field): Column | undefined {
  const candidates = listCandidates(table, FIELD_ROLES[field]);
  switch (field) {
    case 'date':
      return findDateColumn(table);
    case 'endTime':
      return candidates.find(holdsDates);
    case 'duration':
      // Hevy has an end time, and its duration is that of one set.
      return findColumn(table, collection, 'endTime') ? undefined : candidates[0];
    case 'note':
      // A training log's notes are about one set, so the workout's name is its note.
      return collection === 'workouts' ? listCandidates(table, ['workoutName'])[0] : candidates[0];
    default:
      // Beside a column in stones, a column in another unit holds the weight more precisely.
      return candidates.find(column => column.unit !== 'st') ?? candidates[0];
  }
}

function detectCollection(table: Table): CsvCollection {
  if (isSetLog(table)) {
    return 'workouts';
  }
  const hasMeasure = MEASURES.some(measure => findColumn(table, 'measurements', measure));
  return !hasMeasure && hasRole(table, 'mood') ? 'moods' : 'measurements';
}

/** Returns true when a name does not identify one column, as when two people each have a "Weight". */
function isAmbiguous(table: Table, field: Field): boolean {
  const [first, ...others] = listCandidates(table, FIELD_ROLES[field]);
  const hasTwin = others.some(other => other.role === first?.role && other.unit === first.unit);
  return hasTwin || (field === 'weightKg' && first === undefined && hasRole(table, 'weight'));
}

/** Returns the only column of numbers that is unnamed or named "Value" or "kg": probably the weight. */
function suggestWeightColumn(table: Table): Column | undefined {
  const isUnnamed = ({ header, role }: Column): boolean =>
    header === '' || role === 'value' || acceptsUnit('weightKg', parseUnit(header));
  const holdsNumbers = (column: Column): boolean =>
    !holdsDates(column) && column.samples.some(sample => parseQuantity(sample) !== null);
  const [column, ...others] = table.columns.filter(isUnnamed).filter(holdsNumbers);
  return others.length === 0 ? column : undefined;
}

/** Returns why `table` cannot be imported with any mapping, or null. */
export function findTableRefusal(table: Table): FileRefusal | null {
  if (table.rows.length === 0) {
    return {
      title: 'This file has no entries',
      message: 'It holds only column names. Export it again with a wider date range.',
    };
  }
  if (findDateColumn(table) === undefined) {
    return {
      title: 'No dates found',
      message: 'Pick a CSV file in which each row has a full date, such as 2026-03-04.',
    };
  }
  return null;
}

/** Maps columns by their names. The result is unconfirmed when the names do not settle it. */
export function proposeMapping(table: Table, collection = detectCollection(table)): Mapping {
  const emptyMapping: Mapping = {
    collection,
    columnIndexes: {},
    isConfirmed: false,
    units: {},
    moodScores: {},
    workoutType: 'strength',
  };
  const mapping = COLLECTION_FIELDS[collection].reduce(
    (partial, field) => assignColumn(table, partial, field, findColumn(table, collection, field)),
    emptyMapping,
  );
  const isComplete = describeMissingColumn(mapping) === null;
  if (collection !== 'measurements') {
    return { ...mapping, isConfirmed: isComplete };
  }
  return isComplete
    ? { ...mapping, isConfirmed: !MEASURES.some(measure => isAmbiguous(table, measure)) }
    : assignColumn(table, mapping, 'weightKg', suggestWeightColumn(table));
}
