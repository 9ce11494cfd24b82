/** The second half of the import: asks what is open, converts the rows and removes duplicates. */
import { extent } from 'd3-array';
import type { DateRange } from '../../utils/dates';
import { mapInSlices } from '../../utils/slices';
import {
  createEmptyRecordSet,
  createMetadata,
  getRecordDate,
  type RecordFields,
  type RecordMetadata,
  type RecordOf,
  type RecordSet,
} from '../records';
import { convertMeasurements } from './convertMeasurements';
import { convertMoods } from './convertMoods';
import type { Conversion, UnreadableRow } from './convertRows';
import { convertWorkouts } from './convertWorkouts';
import { inferDateOrder } from './dateOrder';
import { matchMeasurements, matchMoods, matchWorkouts } from './duplicates';
import { describeMissingColumn, type CsvCollection, type Mapping } from './mapping';
import { shortenNote } from './noteCells';
import { isOpen, listQuestions, type Question } from './questions';
import type { ImportContext } from './readFields';
import { listDistinctCells } from './table';

export interface ImportPreview {
  /** Every readable record of the file. */
  fileRecords: RecordSet;
  /** The records that are not in the log yet. */
  newRecords: RecordSet;
  /** Null when no row is readable. */
  dateRange: DateRange | null;
  unreadableRows: UnreadableRow[];
  /** Counts the notes of `newRecords` only. */
  shortenedNoteCount: number;
}

export interface ImportPlan {
  /** The given mapping, with the date order that the file settles. */
  mapping: Mapping;
  questions: Question[];
  /** Null until the columns are confirmed and every question is answered. */
  preview: ImportPreview | null;
}

const SKIPPED_TABLE_REASON =
  'A table with other columns starts here, so the rows under it are left out too.';

async function buildPreview<Fields extends RecordFields<RecordOf<CsvCollection>>>(
  { results, unreadableRows }: Conversion<Fields>,
  isInLog: (record: Fields & RecordMetadata) => boolean,
  { table, mapping, now }: ImportContext,
): Promise<ImportPreview> {
  const items = await mapInSlices(results, fields => {
    const record = { ...createMetadata(now), ...fields, note: shortenNote(fields.note) };
    return { record, isNew: !isInLog(record), isShortened: record.note !== fields.note };
  });
  const newItems = items.filter(item => item.isNew);
  const toRecordSet = (list: typeof items): RecordSet => ({
    ...createEmptyRecordSet(),
    [mapping.collection]: list.map(item => item.record),
  });
  const fileRecords = toRecordSet(items);
  const [from, to] = extent(fileRecords[mapping.collection].map(getRecordDate));
  const skippedTables = table.skippedHeaders.map(({ line }) => ({
    line,
    reason: SKIPPED_TABLE_REASON,
    isPartial: false,
  }));
  return {
    fileRecords,
    newRecords: toRecordSet(newItems),
    dateRange: from === undefined ? null : { from, to },
    unreadableRows: unreadableRows.concat(skippedTables),
    shortenedNoteCount: newItems.filter(item => item.isShortened).length,
  };
}

async function previewImport(context: ImportContext, stored: RecordSet): Promise<ImportPreview> {
  switch (context.mapping.collection) {
    case 'measurements':
      return buildPreview(
        await convertMeasurements(context),
        matchMeasurements(stored.measurements),
        context,
      );
    case 'workouts':
      return buildPreview(await convertWorkouts(context), matchWorkouts(stored.workouts), context);
    case 'moods':
      return buildPreview(await convertMoods(context), matchMoods(stored.moods), context);
  }
}

/** `stored` must hold the log's records of the mapped collection. */
export async function planImport(context: ImportContext, stored: RecordSet): Promise<ImportPlan> {
  const { table } = context;
  const dateCells = listDistinctCells(table.rows, context.mapping.columnIndexes.date);
  const dateEvidence = await inferDateOrder(dateCells);
  const dateOrder = context.mapping.dateOrder ?? dateEvidence?.settledOrder ?? undefined;
  const mapping = { ...context.mapping, dateOrder };
  const questions = listQuestions(table, mapping, dateEvidence);
  const isReady =
    mapping.isConfirmed && describeMissingColumn(mapping) === null && !questions.some(isOpen);
  const preview = isReady ? await previewImport({ ...context, mapping }, stored) : null;
  return { mapping, questions, preview };
}
