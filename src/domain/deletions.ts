import { RECORD_NOUNS } from './labels';
import {
  COLLECTIONS,
  getRecordDate,
  UNIQUE_DATE_COLLECTIONS,
  type RecordSet,
  type TaggedRecord,
} from './records';

/** Returns true when both records cannot be stored: they share an id, or a date that is unique. */
export function isConflict(first: TaggedRecord, second: TaggedRecord): boolean {
  if (first.collection !== second.collection) {
    return false;
  }
  const hasUniqueDate = UNIQUE_DATE_COLLECTIONS.includes(first.collection);
  return (
    first.record.id === second.record.id ||
    (hasUniqueDate && getRecordDate(first.record) === getRecordDate(second.record))
  );
}

export function groupByCollection(taggedRecords: readonly TaggedRecord[]): RecordSet {
  const entries = COLLECTIONS.map(collection => [
    collection,
    taggedRecords.filter(tagged => tagged.collection === collection).map(tagged => tagged.record),
  ]);
  return Object.fromEntries(entries);
}

/** Returns "Meal deleted" for one record and "3 entries deleted" for several. */
export function describeDeletions(deletions: readonly TaggedRecord[]): string {
  const [first] = deletions;
  if (first === undefined || deletions.length > 1) {
    return `${deletions.length} entries deleted`;
  }
  const noun = RECORD_NOUNS[first.collection];
  return `${noun.charAt(0).toUpperCase()}${noun.slice(1)} deleted`;
}
