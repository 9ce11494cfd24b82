/** Reads that combine several `Repo` calls. */
import {
  COLLECTIONS,
  createEmptyRecordSet,
  ENTRY_COLLECTIONS,
  getRecordDate,
  UNIQUE_DATE_COLLECTIONS,
  type Collection,
  type RecordSet,
  type TaggedRecord,
} from '../domain/records';
import type { IsoDate } from '../utils/dates';
import type { DateBounds, DateQuery, Repo } from './Repo';

/** Returns the records within `bounds`. Collections outside `collections` are left empty. */
export async function loadRecordSet(
  repo: Repo,
  bounds: DateBounds = {},
  collections: readonly Collection[] = COLLECTIONS,
): Promise<RecordSet> {
  const entries = await Promise.all(
    collections.map(async collection => [collection, await repo.listRecords(collection, bounds)]),
  );
  return { ...createEmptyRecordSet(), ...Object.fromEntries(entries) };
}

/** Returns up to `query.limit` distinct dates on which any of `collections` has a record. */
export async function listDatesAcross(
  repo: Repo,
  collections: readonly Collection[],
  query: DateQuery,
): Promise<IsoDate[]> {
  const dateLists = await Promise.all(
    collections.map(collection => repo.listDates(collection, query)),
  );
  const dates = [...new Set(dateLists.flat())].sort();
  return (query.order === 'ascending' ? dates : dates.reverse()).slice(0, query.limit);
}

export async function findEarliestDate(
  repo: Repo,
  collections: readonly Collection[] = ENTRY_COLLECTIONS,
): Promise<IsoDate | null> {
  const [date] = await listDatesAcross(repo, collections, { order: 'ascending', limit: 1 });
  return date ?? null;
}

/** Returns true when `collection` allows one record per date and `record`'s date already has one. */
export async function isDateTaken(
  repo: Repo,
  { collection, record }: TaggedRecord,
): Promise<boolean> {
  if (!UNIQUE_DATE_COLLECTIONS.includes(collection)) {
    return false;
  }
  const date = getRecordDate(record);
  const sameDayRecords = await repo.listRecords(collection, { from: date, to: date });
  return sameDayRecords.length > 0;
}
