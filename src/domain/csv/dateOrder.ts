import { mapInSlices } from '../../utils/slices';
import { assembleDate, splitDateCell, type DateOrder } from './dateCells';

export interface DateOrderEvidence {
  /** A cell that shows the difference between the orders, when there is one. */
  example: string;
  /** The orders to offer. */
  orders: DateOrder[];
  /** Null when the file does not settle the order. */
  settledOrder: DateOrder | null;
}

interface NumericDate {
  cell: string;
  numbers: string[];
  dayFirst: string | null;
  monthFirst: string | null;
}

function readNumericDate(cell: string): NumericDate | null {
  const parts = splitDateCell(cell);
  if (parts === null || parts.order !== null) {
    return null;
  }
  const { numbers } = parts;
  const dayFirst = assembleDate(numbers, 'dayFirst');
  return { cell, numbers, dayFirst, monthFirst: assembleDate(numbers, 'monthFirst') };
}

/** In `26/03/13` and `26/03/14` the last number varies more than the first, as a day would. */
function canBeYearFirst(dates: readonly NumericDate[]): boolean {
  const countValues = (index: number): number =>
    new Set(dates.map(date => date.numbers[index])).size;
  return (
    dates.every(date => assembleDate(date.numbers, 'yearFirst') !== null) &&
    countValues(2) > countValues(0)
  );
}

/**
 * An order is settled when some dates are valid only in it and none only in the other. Returns
 * null when the order makes no difference to `cells`.
 */
export async function inferDateOrder(cells: readonly string[]): Promise<DateOrderEvidence | null> {
  const dates = (await mapInSlices(cells, readNumericDate)).filter(date => date !== null);
  const differingDates = dates.filter(date => date.dayFirst !== date.monthFirst);
  const example =
    differingDates.find(date => date.dayFirst && date.monthFirst) ?? differingDates[0];
  if (example === undefined) {
    return null;
  }
  const orders: DateOrder[] = ['dayFirst', 'monthFirst'];
  if (canBeYearFirst(dates)) {
    return { example: example.cell, orders: [...orders, 'yearFirst'], settledOrder: null };
  }
  const needsDayFirst = differingDates.some(date => date.monthFirst === null);
  const needsMonthFirst = differingDates.some(date => date.dayFirst === null);
  const neededOrder = needsDayFirst ? 'dayFirst' : 'monthFirst';
  const settledOrder = needsDayFirst === needsMonthFirst ? null : neededOrder;
  return { example: example.cell, orders, settledOrder };
}
