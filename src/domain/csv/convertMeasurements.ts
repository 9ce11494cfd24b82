import { groups } from 'd3-array';
import * as v from 'valibot';
import { describeMeasureLimits, getMeasureUnit, MEASURES, type Measure } from '../measures';
import type { Measurement, RecordFields } from '../records';
import { measureSchemas } from '../schemas';
import { convertRows, RowError, type Conversion, type TryRead } from './convertRows';
import { isSetLog } from './mapping';
import { joinNotes, readNote } from './noteCells';
import { parseQuantity } from './quantities';
import { readCell, readDate, readQuantity, type ImportContext } from './readFields';
import { getCell, listDistinctCells, quoteCell, type Row } from './table';

type MeasurementFields = RecordFields<Measurement>;

const SPLIT_NUMBER_PATTERN = /^[1-9]\d*,\d\d?(?![\d.,:/-])/;

/** Apple Health and spreadsheets write 15.2 % as 0.152. One small value among others is a mistake. */
function hasFatFractions({ table, mapping }: ImportContext): boolean {
  const cells = listDistinctCells(table.rows, mapping.columnIndexes.bodyFatPct);
  const amounts = cells.flatMap(cell => parseQuantity(cell)?.amount || []);
  return amounts.filter(amount => amount < 1).length * 2 > amounts.length;
}

/** An unquoted `82,4` in a comma-separated file fills two cells and shifts the cells after it. */
function checkSplitNumbers(row: Row, { table, mapping }: ImportContext): void {
  if (row.cells.length <= table.columns.length) {
    return;
  }
  for (const index of MEASURES.flatMap(measure => mapping.columnIndexes[measure] ?? [])) {
    const cell = getCell(row, index);
    if (SPLIT_NUMBER_PATTERN.test(`${cell},${getCell(row, index + 1)}`)) {
      throw new RowError(
        `The row has too many columns. A comma may have split ${quoteCell(cell)}.`,
      );
    }
  }
}

function checkLimits(
  row: Row,
  measure: Measure,
  value: number | null,
  context: ImportContext,
): number | null {
  if (!v.is(measureSchemas[measure], value)) {
    const limits = describeMeasureLimits(measure, getMeasureUnit(measure, context.displayUnits));
    throw new RowError(`${quoteCell(readCell(row, measure, context))} is out of range. ${limits}`);
  }
  return value;
}

function readMeasure(row: Row, measure: Measure, context: ImportContext): number | null {
  return checkLimits(row, measure, readQuantity(row, measure, context)?.value ?? null, context);
}

function readBodyFat(
  row: Row,
  weightKg: number | null,
  ratioScale: number,
  context: ImportContext,
): number | null {
  const fat = readQuantity(row, 'bodyFatPct', context);
  if (fat?.dimension !== 'mass') {
    return checkLimits(row, 'bodyFatPct', fat && fat.value * ratioScale, context);
  }
  if (weightKg === null) {
    throw new RowError('A fat mass needs a weight on the same row to become a percentage.');
  }
  return checkLimits(row, 'bodyFatPct', (fat.value * 100) / weightKg, context);
}

/** Joins a day's first weight, waist and body fat in one measurement, then its second ones, and so on. */
function mergeReadings(readings: readonly MeasurementFields[]): MeasurementFields[] {
  return groups(readings, reading => reading.date).flatMap(([date, dayReadings]) => {
    const listByMeasure = MEASURES.map(measure =>
      dayReadings.filter(reading => reading[measure] !== null),
    );
    const length = Math.max(...listByMeasure.map(list => list.length));
    return Array.from({ length }, (_, index) => {
      const [weight, waist, bodyFat] = listByMeasure.map(list => list[index]);
      return {
        date,
        weightKg: weight?.weightKg ?? null,
        waistCm: waist?.waistCm ?? null,
        bodyFatPct: bodyFat?.bodyFatPct ?? null,
        note: joinNotes([weight, waist, bodyFat].map(reading => reading?.note ?? null)),
      };
    });
  });
}

/** A training log repeats the day's body weight on each set. */
function removeRepeats(measurements: readonly MeasurementFields[]): MeasurementFields[] {
  const getKey = (fields: MeasurementFields): string =>
    [fields.date, ...MEASURES.map(measure => fields[measure])].join();
  return groups(measurements, getKey).flatMap(([, repeats]) => repeats.slice(0, 1));
}

/** A row without any measure is skipped, and so is a row of another person. */
export async function convertMeasurements(
  context: ImportContext,
): Promise<Conversion<MeasurementFields>> {
  const { table, mapping, onProgress } = context;
  const ratioScale = hasFatFractions(context) ? 100 : 1;

  function convertRow(row: Row, tryRead: TryRead): MeasurementFields | null {
    if (mapping.person !== undefined && readCell(row, 'person', context) !== mapping.person) {
      return null;
    }
    checkSplitNumbers(row, context);
    // An invalid weight leaves out the whole row, which may be a child's or a pet's.
    const weightKg = readMeasure(row, 'weightKg', context);
    const waistCm = tryRead(() => readMeasure(row, 'waistCm', context));
    const bodyFatPct = tryRead(() => readBodyFat(row, weightKg, ratioScale, context));
    if (weightKg === null && waistCm === null && bodyFatPct === null) {
      return null;
    }
    const { date } = readDate(row, context);
    return { date, weightKg, waistCm, bodyFatPct, note: readNote(row, context) };
  }

  const { results, unreadableRows } = await convertRows(table.rows, convertRow, onProgress);
  const readings = isSetLog(table) ? removeRepeats(results) : results;
  return { results: table.isPivoted ? mergeReadings(readings) : readings, unreadableRows };
}
