/** A synthetic backup, and its results as computed independently with NumPy and SciPy. */
import type { RecordSet } from '../src/domain/records';
import backup from './fixtures/reference/20-weeks-backup.json';
import expected from './fixtures/reference/20-weeks-expected.json';

const DECIMAL_COUNT = 9;

export const REFERENCE_RECORDS = backup as RecordSet;
export const REFERENCE_RESULTS = expected;

/** Returns a `toMatchObject` pattern that accepts each number of `object` to within 1e-9. */
export function matchApproximately(object: object) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [
      key,
      typeof value === 'number' ? expect.closeTo(value, DECIMAL_COUNT) : value,
    ]),
  );
}
