import { groups } from 'd3-array';
import * as v from 'valibot';
import { describeMeasureLimits, getMeasureUnit, MEASURES, type Measure } from '../measures';
import type { Measurement, RecordFields } from '../records';
import { measureSchemas } from '../schemas';
import { getMappedColumn } from './mapping';
import { parseQuantity } from './quantities';
import {
  convertRows,
  joinNotes,
  readCell,
  readDate,
  readNote,
  readQuantity,
  RowError,
  type Conversion,
  type ImportContext,
} from './readFields';
import { quoteCell, type Row } from './table';

export type MeasurementFields = RecordFields<Measurement>;

/** Apple Health and spreadsheets write 15.2 % as 0.152. One small value alone is only a mistake. */
function hasFatFractions({ table, mapping }: ImportContext): boolean {
  const samples = getMappedColumn(table, mapping, 'bodyFatPct')?.samples ?? [];
  const amounts = samples.flatMap(sample => parseQuantity(sample)?.amount || []);
  return amounts.length > 0 && amounts.every(amount => amount < 1);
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

/** A row without any measure is skipped, and so is a row of another person. */
export async function convertMeasurements(
  context: ImportContext,
): Promise<Conversion<MeasurementFields>> {
  const { table, mapping, onProgress } = context;
  const ratioScale = hasFatFractions(context) ? 100 : 1;

  function convertRow(row: Row): MeasurementFields | null {
    if (mapping.person !== undefined && readCell(row, 'person', context) !== mapping.person) {
      return null;
    }
    const weightKg = readMeasure(row, 'weightKg', context);
    const waistCm = readMeasure(row, 'waistCm', context);
    const bodyFatPct = readBodyFat(row, weightKg, ratioScale, context);
    if (weightKg === null && waistCm === null && bodyFatPct === null) {
      return null;
    }
    const { date } = readDate(row, context);
    return { date, weightKg, waistCm, bodyFatPct, note: readNote(row, context) };
  }

  const { results, unreadableRows } = await convertRows(table.rows, convertRow, onProgress);
  return { results: table.isPivoted ? mergeReadings(results) : results, unreadableRows };
}
