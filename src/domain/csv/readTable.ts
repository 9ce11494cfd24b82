import { max } from 'd3-array';
import type { ProgressListener } from '../../utils/slices';
import { parseHeader } from './columnNames';
import { parseRows } from './parseRows';
import {
  applyUnitComment,
  fillDateLines,
  joinDateColumns,
  joinStoneColumns,
  mergeUnitRow,
  pivotMeasureRows,
  type Grid,
} from './reshape';
import { findHeader, selectSection } from './sections';
import { getCell, type Column, type Row, type Table } from './table';

/** Bounds the work and the column picker for a file that is not really a table. */
const MAX_COLUMN_COUNT = 200;
const SAMPLE_COUNT = 10;

function describeColumn(header: string, index: number, rows: readonly Row[]): Column {
  const samples: string[] = [];
  for (const row of rows) {
    const cell = getCell(row, index);
    if (cell !== '') {
      samples.push(cell);
    }
    if (samples.length === SAMPLE_COUNT) {
      break;
    }
  }
  return { index, header: header.trim(), ...parseHeader(header), samples };
}

function createBlankHeaders(rows: readonly Row[]): string[] {
  return Array.from({ length: max(rows, row => row.cells.length) ?? 0 }, () => '');
}

/** The first half of the import: parses `text`, finds its header and reshapes it to a plain table. */
export async function readTable(text: string, onProgress?: ProgressListener): Promise<Table> {
  const fileRows = await parseRows(text, onProgress);
  const header = findHeader(fileRows);
  const { rows, skippedHeaders } = header
    ? await selectSection(fileRows, header)
    : { rows: fileRows, skippedHeaders: [] };
  const headers = (header?.cells ?? createBlankHeaders(rows)).slice(0, MAX_COLUMN_COUNT);
  const commentRows = header ? fileRows.slice(0, fileRows.indexOf(header)) : [];

  let grid: Grid = { headers, rows, isPivoted: false };
  grid = applyUnitComment(grid, commentRows);
  grid = mergeUnitRow(grid);
  grid = fillDateLines(grid);
  grid = joinDateColumns(grid);
  grid = joinStoneColumns(grid);
  grid = pivotMeasureRows(grid);

  const columns = grid.headers.map((name, index) => describeColumn(name, index, grid.rows));
  return { columns, rows: grid.rows, isPivoted: grid.isPivoted, skippedHeaders };
}
