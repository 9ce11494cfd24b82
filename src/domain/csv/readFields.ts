/** Reads the fields of one row. A value that cannot be stored throws a `RowError`. */
import * as v from 'valibot';
import type { IsoDate } from '../../utils/dates';
import { mapInSlices, type ProgressListener } from '../../utils/slices';
import type { UnitSettings } from '../../utils/units';
import { countCharacters, normalizeNote, NOTE_MAX_LENGTH } from '../notes';
import { dateSchema } from '../schemas';
import { parseDateCell, type WallClock } from './dateCells';
import { acceptsUnit, FIELD_LABELS, type Field, type Mapping, type QuantityField } from './mapping';
import { parseQuantity, parseUnit, UNITS, type Dimension, type UnitName } from './quantities';
import { getCell, quoteCell, type Row, type Table, type UnreadableRow } from './table';

export interface ImportContext {
  table: Table;
  mapping: Mapping;
  now: Date;
  today: IsoDate;
  /** The units in which a range is quoted. */
  displayUnits: UnitSettings;
  onProgress?: ProgressListener;
}

export interface Conversion<Result> {
  results: Result[];
  unreadableRows: UnreadableRow[];
}

/** Its message is the reason that the user sees. */
export class RowError extends Error {}

/** The apostrophe with which an export keeps a note from becoming a formula. */
const FORMULA_GUARD_PATTERN = /^'(?=\s*[=+\-@])/;
const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/gu;

/** Converts each row. `convertRow` returns null for a row that has nothing to import. */
export async function convertRows<Result>(
  rows: readonly Row[],
  convertRow: (row: Row) => Result | null,
  onProgress?: ProgressListener,
): Promise<Conversion<Result>> {
  const unreadableRows: UnreadableRow[] = [];
  function tryConvertRow(row: Row): Result | null {
    try {
      return convertRow(row);
    } catch (error) {
      if (!(error instanceof RowError)) {
        throw error;
      }
      unreadableRows.push({ line: row.line, reason: error.message });
      return null;
    }
  }
  const results = await mapInSlices(rows, tryConvertRow, onProgress);
  return { results: results.filter(result => result !== null), unreadableRows };
}

export function readCell(row: Row, field: Field, { mapping }: ImportContext): string {
  return getCell(row, mapping.columnIndexes[field]);
}

export function readWallClock(cell: string, { mapping }: ImportContext): WallClock {
  // `dateOrder` is unset only when the order makes no difference.
  const wallClock = parseDateCell(cell, mapping.dateOrder ?? 'dayFirst');
  if (wallClock === null) {
    throw new RowError(
      cell === '' ? 'The date is missing.' : `${quoteCell(cell)} isn't a real day, month and year.`,
    );
  }
  return wallClock;
}

export function readDate(row: Row, context: ImportContext): WallClock {
  const cell = readCell(row, 'date', context);
  const wallClock = readWallClock(cell, context);
  if (!v.is(dateSchema, wallClock.date)) {
    throw new RowError(`${quoteCell(cell)} is before 1970.`);
  }
  if (wallClock.date > context.today) {
    throw new RowError(`${quoteCell(cell)} is in the future.`);
  }
  return wallClock;
}

/** Returns the unit that a "Unit" column gives to `field` on `row`. A mass there is the weight's. */
export function findRowUnit(table: Table, row: Row, field: QuantityField): UnitName | undefined {
  return table.columns
    .filter(column => column.role === 'unit')
    .map(column => parseUnit(getCell(row, column.index)))
    .find(
      (unit): unit is UnitName =>
        acceptsUnit(field, unit) && (field !== 'bodyFatPct' || unit === '%'),
    );
}

/** An unquoted `82,4` in a comma-separated file fills two cells and makes its row too long. */
function isSplitNumber(table: Table, row: Row, index: number): boolean {
  return (
    row.cells.length > table.columns.length &&
    /^\d+,\d\d?(?![\d.,:/-])/.test(`${getCell(row, index)},${getCell(row, index + 1)}`)
  );
}

/** Returns the value in kg, cm, percent or minutes. Exports write 0 for a missing value. */
export function readQuantity(
  row: Row,
  field: QuantityField,
  { table, mapping }: ImportContext,
): { value: number; dimension: Dimension } | null {
  const index = mapping.columnIndexes[field];
  const cell = getCell(row, index);
  const quantity = cell === '' ? null : parseQuantity(cell);
  if (index === undefined || cell === '' || quantity?.amount === 0) {
    return null;
  }
  const unit = quantity?.unit ?? findRowUnit(table, row, field) ?? mapping.units[field] ?? null;
  if (quantity === null || !acceptsUnit(field, unit)) {
    throw new RowError(`${quoteCell(cell)} isn't a ${FIELD_LABELS[field].toLowerCase()} value.`);
  }
  if (isSplitNumber(table, row, index)) {
    throw new RowError(`The row has too many columns. A comma may have split ${quoteCell(cell)}.`);
  }
  return { value: quantity.amount * UNITS[unit].factor, dimension: UNITS[unit].dimension };
}

/** Returns the whole note, which can exceed `NOTE_MAX_LENGTH`. */
export function readNote(row: Row, context: ImportContext): string | null {
  const columnCount = context.table.columns.length;
  // Unquoted commas in a final note produce cells beyond the last column.
  const isLastColumn = context.mapping.columnIndexes.note === columnCount - 1;
  const overflow = isLastColumn ? row.cells.slice(columnCount).map(cell => cell.trim()) : [];
  const text = [readCell(row, 'note', context), ...overflow].filter(Boolean).join(', ');
  return normalizeNote(
    text
      .replace(FORMULA_GUARD_PATTERN, '')
      .replace(/<br\s*\/?>/g, '\n')
      .replace(LONE_SURROGATE_PATTERN, ''),
  );
}

export function joinNotes(notes: readonly (string | null)[]): string | null {
  return Array.from(new Set(notes.filter(Boolean))).join('\n') || null;
}

export function shortenNote(note: string | null): string | null {
  if (note === null || countCharacters(note) <= NOTE_MAX_LENGTH) {
    return note;
  }
  const keptCharacters = Array.from(note).slice(0, NOTE_MAX_LENGTH - 1);
  return `${keptCharacters.join('')}…`;
}
