import { mapInSlices, type ProgressListener } from '../../utils/slices';
import type { Row } from './table';

export interface UnreadableRow {
  line: number;
  reason: string;
  /** True when only a value is left out, and the rest of the row is imported. */
  isPartial: boolean;
}

export interface Conversion<Result> {
  results: Result[];
  unreadableRows: UnreadableRow[];
}

/** Its message is the reason that the user sees. */
export class RowError extends Error {}

/** Returns the result of `read`. When `read` throws a `RowError`, reports it and returns null. */
export type TryRead = <Value>(read: () => Value) => Value | null;

/**
 * `convertRow` returns null for a row that has nothing to import. A `RowError` leaves out the whole
 * row, or only one value when it is thrown inside `tryRead`.
 */
export async function convertRows<Result>(
  rows: readonly Row[],
  convertRow: (row: Row, tryRead: TryRead) => Result | null,
  onProgress?: ProgressListener,
): Promise<Conversion<Result>> {
  const unreadableRows: UnreadableRow[] = [];

  function convertAndReport(row: Row): Result | null {
    const reasons: string[] = [];
    const tryRead: TryRead = read => {
      try {
        return read();
      } catch (error) {
        if (!(error instanceof RowError)) {
          throw error;
        }
        reasons.push(error.message);
        return null;
      }
    };
    const result = tryRead(() => convertRow(row, tryRead));
    if (reasons.length > 0) {
      unreadableRows.push({
        line: row.line,
        reason: reasons.join(' '),
        isPartial: result !== null,
      });
    }
    return result;
  }

  const results = await mapInSlices(rows, convertAndReport, onProgress);
  return { results: results.filter(result => result !== null), unreadableRows };
}
