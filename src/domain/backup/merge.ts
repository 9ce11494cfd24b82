import { sort, sum } from 'd3-array';
import type { IsoDate } from '../../utils/dates';
import {
  COLLECTIONS,
  getRecordDate,
  UNIQUE_DATE_COLLECTIONS,
  type AnyRecord,
  type ChangeSet,
  type RecordSet,
} from '../records';

export interface MergePlan {
  changes: ChangeSet;
  /** Incoming records that displace no stored record. */
  addedCount: number;
  /** Incoming records that displace an older stored record. */
  updatedCount: number;
}

interface CollectionMerge {
  added: AnyRecord[];
  updated: AnyRecord[];
  removedIds: string[];
}

/** Compares instants, whatever UTC offsets they are written in. */
function isNewer(record: AnyRecord, other: AnyRecord): boolean {
  return (
    record.updatedAt !== other.updatedAt &&
    Date.parse(record.updatedAt) > Date.parse(other.updatedAt)
  );
}

function mergeById(stored: AnyRecord[], incoming: AnyRecord[]): CollectionMerge {
  // On Hermes this is twice as fast as passing an array of pairs to the constructor.
  const storedById = new Map<string, AnyRecord>();
  stored.forEach(record => storedById.set(record.id, record));
  const merge: CollectionMerge = { added: [], updated: [], removedIds: [] };
  incoming.forEach(record => {
    const storedRecord = storedById.get(record.id);
    if (storedRecord === undefined) {
      merge.added.push(record);
    } else if (isNewer(record, storedRecord)) {
      merge.updated.push(record);
    }
  });
  return merge;
}

/** Tracks the ids and dates that are taken in a collection with one record per date. */
class UniqueKeys {
  private readonly ids = new Set<string>();
  private readonly dates = new Set<IsoDate>();

  add(record: AnyRecord): void {
    this.ids.add(record.id);
    this.dates.add(getRecordDate(record));
  }

  conflictsWith(record: AnyRecord): boolean {
    return this.ids.has(record.id) || this.dates.has(getRecordDate(record));
  }
}

/**
 * An incoming record can share its id with one stored record and its date with another. Records
 * are therefore taken from the newest to the oldest, each unless a taken one has its id or date.
 */
function mergeByIdAndDate(stored: AnyRecord[], incoming: AnyRecord[]): CollectionMerge {
  // The sort is stable, so a stored record precedes an incoming one with the same instant.
  const newestFirst = sort(
    [
      ...stored.map(record => ({ record, isStored: true })),
      ...incoming.map(record => ({ record, isStored: false })),
    ],
    ({ record }) => -Date.parse(record.updatedAt),
  );
  const takenKeys = new UniqueKeys();
  const removedKeys = new UniqueKeys();
  const takenIncoming: AnyRecord[] = [];
  const removedIds: string[] = [];
  newestFirst.forEach(({ record, isStored }) => {
    if (!takenKeys.conflictsWith(record)) {
      takenKeys.add(record);
      if (!isStored) {
        takenIncoming.push(record);
      }
    } else if (isStored) {
      removedKeys.add(record);
      removedIds.push(record.id);
    }
  });
  return {
    added: takenIncoming.filter(record => !removedKeys.conflictsWith(record)),
    updated: takenIncoming.filter(record => removedKeys.conflictsWith(record)),
    removedIds,
  };
}

/**
 * Returns the changes that merge `incoming` into `stored`. Of two records with one id, or two moods
 * or phases on one date, the newer `updatedAt` is kept, and the stored record on a tie.
 */
export function planMerge(stored: RecordSet, incoming: RecordSet): MergePlan {
  const merges = COLLECTIONS.map(collection => {
    const merge = UNIQUE_DATE_COLLECTIONS.includes(collection) ? mergeByIdAndDate : mergeById;
    return { collection, ...merge(stored[collection], incoming[collection]) };
  });
  return {
    changes: {
      remove: Object.fromEntries(merges.map(merge => [merge.collection, merge.removedIds])),
      put: Object.fromEntries(
        merges.map(merge => [merge.collection, merge.added.concat(merge.updated)]),
      ),
    },
    addedCount: sum(merges, merge => merge.added.length),
    updatedCount: sum(merges, merge => merge.updated.length),
  };
}
