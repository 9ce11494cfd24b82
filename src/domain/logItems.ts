import { groups, sort } from 'd3-array';
import type { IsoDate } from '../utils/dates';
import { getRecordDate, type Entry, type RecordSet } from './records';

export type LogItem =
  | { type: 'day'; key: string; date: IsoDate }
  | { type: 'entry'; key: string; entry: Entry; isFirstOfDay: boolean; isLastOfDay: boolean };

/** A measurement and a mood have no time. They sort as the start and the end of their day. */
function getSortKey({ collection, record }: Entry): string {
  switch (collection) {
    case 'measurements':
      return `${record.date}T00 ${record.createdAt}`;
    case 'moods':
      return `${record.date}T24`;
    default:
      return record.timestamp;
  }
}

function listEntries({ measurements, meals, workouts, moods }: RecordSet): Entry[] {
  return [
    ...measurements.map((record): Entry => ({ collection: 'measurements', record })),
    ...meals.map((record): Entry => ({ collection: 'meals', record })),
    ...workouts.map((record): Entry => ({ collection: 'workouts', record })),
    ...moods.map((record): Entry => ({ collection: 'moods', record })),
  ];
}

/** Returns the Log's rows: each day's heading and then its entries, all newest first. */
export function buildLogItems(records: RecordSet): LogItem[] {
  const entries = sort(listEntries(records), getSortKey).reverse();
  return groups(entries, entry => getRecordDate(entry.record)).flatMap(([date, dayEntries]) => [
    { type: 'day', key: date, date },
    ...dayEntries.map((entry, index): LogItem => ({
      type: 'entry',
      key: `${entry.collection}/${entry.record.id}`,
      entry,
      isFirstOfDay: index === 0,
      isLastOfDay: index === dayEntries.length - 1,
    })),
  ]);
}
