/** Reads that combine several `Repo` calls. */
import {
  COLLECTIONS,
  createEmptyRecordSet,
  ENTRY_COLLECTIONS,
  type Collection,
  type RecordSet,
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
