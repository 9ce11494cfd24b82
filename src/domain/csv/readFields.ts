/** Reads the fields of one row. A value that cannot be stored throws a `RowError`. */
import * as v from 'valibot';
import type { IsoDate } from '../../utils/dates';
import type { ProgressListener } from '../../utils/slices';
import type { UnitSettings } from '../../utils/units';
import { dateSchema } from '../schemas';
import { RowError } from './convertRows';
import { parseDateCell, type WallClock } from './dateCells';
import { acceptsUnit, FIELD_LABELS, type Field, type Mapping, type QuantityField } from './mapping';
import { parseQuantity, parseUnit, UNITS, type Dimension, type UnitName } from './quantities';
import { getCell, quoteCell, type Row, type Table } from './table';

export interface ImportContext {
  table: Table;
  mapping: Mapping;
  now: Date;
  today: IsoDate;
  /** The units in which a range is quoted. */
  displayUnits: UnitSettings;
  onProgress?: ProgressListener;
}

/** Marks a date cell such as "Average 2026-03-08", whose row is not a reading. */
const SUMMARY_LABEL_PATTERN = /avg|average|mean|total|goal|target|schnitt|ziel|moyenne/i;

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
  if (SUMMARY_LABEL_PATTERN.test(cell)) {
    throw new RowError(`${quoteCell(cell)} marks a summary or a goal.`);
  }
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

/** Returns the value in kg, cm, percent or minutes. Exports write 0 for a missing value. */
export function readQuantity(
  row: Row,
  field: QuantityField,
  { table, mapping }: ImportContext,
): { value: number; dimension: Dimension } | null {
  const cell = getCell(row, mapping.columnIndexes[field]);
  const quantity = parseQuantity(cell);
  if (cell === '' || quantity?.amount === 0) {
    return null;
  }
  const unit = quantity?.unit ?? findRowUnit(table, row, field) ?? mapping.units[field] ?? null;
  if (quantity === null || !acceptsUnit(field, unit)) {
    throw new RowError(`${quoteCell(cell)} isn't a ${FIELD_LABELS[field].toLowerCase()} value.`);
  }
  return { value: quantity.amount * UNITS[unit].factor, dimension: UNITS[unit].dimension };
}
