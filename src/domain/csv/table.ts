import type { ColumnRole } from './columnNames';
import type { UnitName } from './quantities';

export interface Row {
  /** The line of the file on which the row starts, counted from 1. */
  line: number;
  cells: string[];
}

export interface Column {
  index: number;
  /** Empty when the file does not name the column. */
  header: string;
  role: ColumnRole | null;
  /** The unit that `header` names. */
  unit: UnitName | null;
  /** The first values of the column. Empty when it has none. */
  samples: string[];
}

/** A file after reshaping: one header, and one date on each row. */
export interface Table {
  columns: Column[];
  rows: Row[];
  /** True when each row holds one reading, so that several rows form one measurement. */
  isPivoted: boolean;
  /** The header rows of the file's other tables that the user is told about. */
  skippedHeaders: Row[];
}

const PLACEHOLDER_PATTERN = /^([-–—?]+|#?n\/?a|nan|null)$/i;

/** Returns the trimmed cell, or '' for an unmapped column or a placeholder such as `--`. */
export function getCell(row: Row, index: number | undefined): string {
  const cell = index === undefined ? '' : (row.cells[index]?.trim() ?? '');
  return cell === '' || PLACEHOLDER_PATTERN.test(cell) ? '' : cell;
}

export function replaceCell(row: Row, index: number | undefined, text: string): Row {
  return { ...row, cells: row.cells.map((cell, cellIndex) => (cellIndex === index ? text : cell)) };
}

/** Returns the distinct results of `getCell`, in file order. */
export function listDistinctCells(rows: readonly Row[], index: number | undefined): string[] {
  return index === undefined ? [] : Array.from(new Set(rows.map(row => getCell(row, index))));
}

export function countFilledCells(row: Row): number {
  return row.cells.filter(cell => cell.trim() !== '').length;
}

export function hasRole(table: Table, role: ColumnRole): boolean {
  return table.columns.some(column => column.role === role);
}

const QUOTE_MAX_LENGTH = 40;

/** Quotes text from the file for display, on one line and shortened. */
export function quoteCell(text: string): string {
  const ellipsis = text.length > QUOTE_MAX_LENGTH ? '…' : '';
  return `“${text.slice(0, QUOTE_MAX_LENGTH).replace(/\s+/g, ' ')}${ellipsis}”`;
}

export function getColumnLabel(column: Column): string {
  return column.header === '' ? `Column ${column.index + 1}` : quoteCell(column.header);
}
