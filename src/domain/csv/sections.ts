/** Finds the header of a file and the rows that belong to it. */
import { mapInSlices } from '../../utils/slices';
import { parseHeader, type ColumnRole } from './columnNames';
import { isDateCell } from './dateCells';
import { countFilledCells, type Row } from './table';

const HEADER_SEARCH_ROW_COUNT = 200;

const DATE_ROLES: ColumnRole[] = ['date', 'time'];
const DATA_ROLES: ColumnRole[] = [
  'bodyWeight',
  'weight',
  'waist',
  'bodyFat',
  'fat',
  'fatMass',
  'value',
  'repetitions',
  'mood',
];

function namesRole(row: Row, roles: readonly ColumnRole[]): boolean {
  return row.cells.some(cell => {
    const { role } = parseHeader(cell);
    return role !== null && roles.includes(role);
  });
}

export function isTextRow(row: Row): boolean {
  return !row.cells.some(cell => /^\s*\d/.test(cell));
}

/** A title fills only the first cell of its row. */
function isTitleRow(row: Row): boolean {
  return countFilledCells(row) === 1 && row.cells[0]?.trim() !== '';
}

/**
 * Returns the first row that names a date and something to import or, for an unknown language,
 * the row above the first date. Returns undefined for a file without a header.
 */
export function findHeader(rows: readonly Row[]): Row | undefined {
  const firstRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const namedHeader = firstRows.find(
    row => namesRole(row, DATE_ROLES) && namesRole(row, DATA_ROLES),
  );
  if (namedHeader !== undefined) {
    return namedHeader;
  }
  const firstDatedIndex = firstRows.findIndex(row => row.cells.some(isDateCell));
  return firstRows
    .slice(0, firstDatedIndex === -1 ? 1 : firstDatedIndex)
    .filter(row => !isTitleRow(row) && !row.cells.some(cell => /^[\s\d.,]*\d$/.test(cell)))
    .pop();
}

interface Section {
  rows: Row[];
  skippedHeaders: Row[];
}

/**
 * Returns the rows under `header` and under its repetitions. Another header starts a table that is
 * skipped, and reported unless it is titled and unrelated, as Fitbit's "Activities" is.
 */
export async function selectSection(rows: readonly Row[], header: Row): Promise<Section> {
  const getKey = (row: Row): string => row.cells.join().toLowerCase();
  const section: Section = { rows: [], skippedHeaders: [] };
  let isInSection = true;
  let previousRow = header;

  await mapInSlices(rows.slice(rows.indexOf(header) + 1), row => {
    const isHeader = isTextRow(row) && countFilledCells(row) > 1 && namesRole(row, DATE_ROLES);
    if (isHeader) {
      isInSection = getKey(row) === getKey(header);
      const isUnrelated = isTitleRow(previousRow) && !namesRole(row, DATA_ROLES);
      if (!isInSection && !isUnrelated) {
        section.skippedHeaders.push(row);
      }
    } else if (isInSection) {
      section.rows.push(row);
    }
    previousRow = row;
  });
  return section;
}
