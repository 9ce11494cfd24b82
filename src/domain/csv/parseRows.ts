import { greatest, sum } from 'd3-array';
import Papa from 'papaparse';
import { mapInSlices, type ProgressListener } from '../../utils/slices';
import { parseHeader } from './columnNames';
import { isDateCell } from './dateCells';
import { parseQuantity } from './quantities';
import type { Row } from './table';

/** A tie goes to the earlier one, so the comma, which is also a decimal separator, comes late. */
const DELIMITERS = ['\t', ';', '|', ',', '; ', ', '];
const SAMPLE_LINE_COUNT = 30;
const SAMPLE_MAX_LENGTH = 8192;
/** Also the most lines that one quoted cell can span. */
const BATCH_LINE_COUNT = 200;
const BLANK_ROW_PATTERN = /^[\s–—-]*$/;

function scoreCell(cell: string): number {
  // A wrong delimiter leaves quotes inside cells.
  if (cell.includes('"')) {
    return 0;
  }
  // A date counts double, because a wrong delimiter can cut one into a number.
  if (isDateCell(cell)) {
    return 2;
  }
  return parseQuantity(cell) !== null || parseHeader(cell).role !== null ? 1 : 0;
}

/**
 * Returns the delimiter that yields the most numbers, dates and column names. Papa's own detection
 * compares row lengths, which title rows and decimal commas mislead.
 */
function detectDelimiter(lines: readonly string[]): string {
  const filledLines = lines.slice(0, BATCH_LINE_COUNT).filter(line => /\w/.test(line));
  const sample = filledLines.slice(0, SAMPLE_LINE_COUNT).join('\n').slice(0, SAMPLE_MAX_LENGTH);
  function scoreDelimiter(delimiter: string): number {
    const { data } = Papa.parse<string[]>(sample, { delimiter });
    return sum(data.filter(cells => cells.length > 1).flat(), scoreCell);
  }
  return greatest(DELIMITERS, scoreDelimiter) ?? ',';
}

/**
 * Returns the rows that precede the first quoting error, and at least one. When the first line has
 * the error, its quotes are read as text, so a stray quote cannot absorb the lines after it.
 */
function parseBatch(lines: readonly string[], delimiter: string): string[][] {
  const { data, errors } = Papa.parse<string[]>(lines.join('\n'), { delimiter, newline: '\n' });
  const validRows = data.slice(0, errors[0]?.row);
  return validRows.length > 0 ? validRows : [(lines[0] ?? '').split(delimiter)];
}

/** Returns the rows of `text` that are not blank, each with its line number. */
export async function parseRows(text: string, onProgress?: ProgressListener): Promise<Row[]> {
  const lines = text.split(/\r\n?|\n/);
  const delimiter = detectDelimiter(lines);
  const rows: Row[] = [];
  let parsedLineCount = 0;

  function parseFromLine(_line: string, index: number): void {
    if (index < parsedLineCount) {
      return;
    }
    parseBatch(lines.slice(index, index + BATCH_LINE_COUNT), delimiter).forEach(cells => {
      const content = cells.join('');
      if (!BLANK_ROW_PATTERN.test(content)) {
        rows.push({ line: parsedLineCount + 1, cells });
      }
      parsedLineCount += content.split('\n').length;
    });
  }

  await mapInSlices(lines, parseFromLine, onProgress);
  return rows;
}
