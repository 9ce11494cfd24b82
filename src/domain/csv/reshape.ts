/** Each function rewrites one special structure as a plain table, and returns any other unchanged. */
import { quantileSorted, sort } from 'd3-array';
import { parseHeader, type ColumnRole } from './columnNames';
import { isDateCell } from './dateCells';
import { parseQuantity } from './quantities';
import { isTextRow } from './sections';
import { countFilledCells, getCell, listDistinctCells, replaceCell, type Row } from './table';

export interface Grid {
  headers: string[];
  rows: Row[];
  isPivoted: boolean;
}

/** Bounds the cells of a pivoted table, since an Apple Health export can name over 100 measures. */
const MAX_PIVOTED_NAME_COUNT = 30;
const POUNDS_PER_STONE = 14;

const UNIT_COMMENT_PATTERN = /^\W*units?\W+([a-z]+)/i;
const TIME_OF_DAY_PATTERN = /^\d\d?[:.]\d\d(:\d\d)?\D*$/;

function findColumnIndex(grid: Grid, role: ColumnRole): number | undefined {
  const index = grid.headers.findIndex(header => parseHeader(header).role === role);
  return index === -1 ? undefined : index;
}

/** Libra names the weight unit in a comment above the header: `#Units: lbs`. */
export function applyUnitComment(grid: Grid, commentRows: readonly Row[]): Grid {
  const [unit] = commentRows.flatMap(
    row => UNIT_COMMENT_PATTERN.exec(row.cells.join(' '))?.[1] ?? [],
  );
  const weightIndex = findColumnIndex(grid, 'weight');
  const headers = grid.headers.map((header, index) =>
    unit !== undefined && index === weightIndex ? `${header} (${unit})` : header,
  );
  return { ...grid, headers };
}

/** A spreadsheet can name its units in a row of their own, under the header. */
export function mergeUnitRow(grid: Grid): Grid {
  const [firstRow] = grid.rows;
  const units = firstRow && isTextRow(firstRow) ? firstRow.cells.map(parseHeader) : [];
  if (!units.some(({ unit }) => unit !== null)) {
    return grid;
  }
  const headers = grid.headers.map((header, index) => {
    const unit = units[index]?.unit;
    return unit && unit !== parseHeader(header).unit ? `${header} (${unit})` : header;
  });
  return { ...grid, headers, rows: grid.rows.slice(1) };
}

/** Garmin writes a date on a line of its own, and only a time on the rows below it. */
export function fillDateLines(grid: Grid): Grid {
  const [firstRow, secondRow] = grid.rows;
  const dateIndex = firstRow?.cells.findIndex(isDateCell);
  if (dateIndex === undefined || secondRow === undefined) {
    return grid;
  }
  const hasTimeOnly = (row: Row): boolean => TIME_OF_DAY_PATTERN.test(getCell(row, dateIndex));
  if (!hasTimeOnly(secondRow)) {
    return grid;
  }
  let date = '';
  const rows = grid.rows.flatMap(row => {
    if (hasTimeOnly(row)) {
      return replaceCell(row, dateIndex, date);
    }
    date = getCell(row, dateIndex);
    return countFilledCells(row) > 1 ? row : [];
  });
  return { ...grid, rows };
}

/** Early Daylio exports, and some spreadsheets, write the year or the month in a column of its own. */
export function joinDateColumns(grid: Grid): Grid {
  const yearIndex = findColumnIndex(grid, 'year');
  const monthIndex = findColumnIndex(grid, 'month');
  const dayIndex = findColumnIndex(grid, 'date');
  if (yearIndex === undefined || dayIndex === undefined) {
    return grid;
  }
  const rows = grid.rows.map(row => {
    const day = getCell(row, dayIndex);
    // A cell such as `4/3` is left unreadable, because it does not say which number is the month.
    const hasOneNumber = /^\D*\d\d?\D*$/.test(day);
    const date = `${getCell(row, yearIndex)} ${getCell(row, monthIndex)} ${day}`;
    return hasOneNumber ? replaceCell(row, dayIndex, date) : row;
  });
  return { ...grid, rows };
}

/** A British spreadsheet can write whole stones in one column and the remaining pounds in the next. */
export function joinStoneColumns(grid: Grid): Grid {
  const meanings = grid.headers.map(parseHeader);
  const stoneIndex = meanings.findIndex(
    ({ unit }, index) => unit === 'st' && meanings[index + 1]?.unit === 'lb',
  );
  if (stoneIndex === -1) {
    return grid;
  }
  const poundIndex = stoneIndex + 1;
  const pounds = listDistinctCells(grid.rows, poundIndex).flatMap(
    cell => parseQuantity(cell)?.amount ?? [],
  );
  // d3's `median` passes a generator to `Float64Array.from`, which Hermes 0.12 reads as empty.
  const holdsRemainders = (quantileSorted(sort(pounds), 0.5) ?? Infinity) < POUNDS_PER_STONE;
  if (!holdsRemainders) {
    return grid;
  }
  const rows = grid.rows.map(row => {
    const stones = getCell(row, stoneIndex);
    const weight = stones && `${stones} st ${getCell(row, poundIndex)}`;
    return replaceCell(replaceCell(row, stoneIndex, weight), poundIndex, '');
  });
  return { ...grid, rows };
}

/** Returns the known names first, so that only unknown ones fall outside the limit. */
function listMeasureNames(rows: readonly Row[], nameIndex: number): string[] {
  const names = listDistinctCells(rows, nameIndex);
  const knownNames = names.filter(name => parseHeader(name).role !== null);
  return Array.from(new Set(knownNames.concat(names))).slice(0, MAX_PIVOTED_NAME_COUNT);
}

/** FitNotes and Apple Health write a measure's name and value on each row. Each name becomes a column. */
export function pivotMeasureRows(grid: Grid): Grid {
  const nameIndex = findColumnIndex(grid, 'measureName');
  const valueIndex = findColumnIndex(grid, 'value');
  if (nameIndex === undefined || valueIndex === undefined) {
    return grid;
  }
  const unitIndex = findColumnIndex(grid, 'unit');
  const keptIndexes = grid.headers
    .map((_, index) => index)
    .filter(index => index !== nameIndex && index !== valueIndex && index !== unitIndex);
  const names = listMeasureNames(grid.rows, nameIndex);
  const namedRows = grid.rows.filter(row => names.includes(getCell(row, nameIndex)));

  const rows = namedRows.map(row => {
    const rowName = getCell(row, nameIndex);
    const value = getCell(row, valueIndex);
    const quantity = value === '' ? '' : `${value} ${getCell(row, unitIndex)}`;
    const keptCells = keptIndexes.map(index => getCell(row, index));
    const cells = keptCells.concat(names.map(name => (name === rowName ? quantity : '')));
    return { line: row.line, cells };
  });
  const headers = keptIndexes.map(index => grid.headers[index] ?? '').concat(names);
  return { headers, rows, isPivoted: true };
}
