/** What each way of restoring a backup would write, and how the prompt describes it. */
import { extent } from 'd3-array';
import type { DateRange } from '../../utils/dates';
import { formatCount, formatInteger } from '../../utils/formatNumber';
import {
  COLLECTIONS,
  getRecordDate,
  type ChangeSet,
  type Collection,
  type RecordSet,
} from '../records';
import { countRecords, type Backup } from './format';
import { planMerge } from './merge';

export interface RestoreOption {
  changes: ChangeSet;
  /** States the effect before the user chooses. */
  description: string;
  /** States the effect after the write. */
  confirmation: string;
}

export interface RestorePreview {
  exportedAt: Backup['exportedAt'];
  fileCount: number;
  storedCount: number;
  /** Null when the file has no records. */
  dateRange: DateRange | null;
  counts: { collection: Collection; fileCount: number; storedCount: number }[];
  replace: RestoreOption;
  merge: RestoreOption;
}

function describeRemoval(backup: Backup, stored: RecordSet): string {
  const storedCount = countRecords(stored);
  if (storedCount === 0) {
    return 'Your log is empty, so nothing is removed.';
  }
  // The reverse merge finds the stored records that the file lacks or has in an older version.
  const { addedCount, updatedCount } = planMerge(backup.records, stored);
  const lostCount = addedCount + updatedCount;
  const removal = `Removes the ${formatCount(storedCount, 'record')} on this phone`;
  return lostCount === 0
    ? `${removal}. None is newer than this backup or missing from it.`
    : `${removal}, including ${formatInteger(lostCount)} newer than this backup or missing from it.`;
}

function buildReplaceOption(backup: Backup, stored: RecordSet): RestoreOption {
  const { records, units } = backup;
  return {
    changes: { clear: COLLECTIONS, put: records, settings: units },
    description: `${describeRemoval(backup, stored)} Sets units to ${units.weightUnit} and ${units.lengthUnit}.`,
    confirmation: `${formatCount(countRecords(records), 'record')} restored`,
  };
}

function buildMergeOption(backup: Backup, stored: RecordSet): RestoreOption {
  const { changes, addedCount, updatedCount } = planMerge(stored, backup.records);
  if (addedCount + updatedCount === 0) {
    return {
      changes,
      description: 'Changes nothing. This backup has no new or newer records.',
      confirmation: 'Nothing new in this backup',
    };
  }
  const added = formatCount(addedCount, 'record');
  const updated = formatInteger(updatedCount);
  return updatedCount === 0
    ? {
        changes,
        description: `Adds ${added} and keeps everything on this phone.`,
        confirmation: `${added} added`,
      }
    : {
        changes,
        description: `Adds ${added}, updates ${updated} to a newer version and keeps the rest.`,
        confirmation: `${added} added, ${updated} updated`,
      };
}

function findDateRange(records: RecordSet): DateRange | null {
  const [from, to] = extent(COLLECTIONS.flatMap(name => records[name].map(getRecordDate)));
  return from === undefined ? null : { from, to };
}

export function previewRestore(backup: Backup, stored: RecordSet): RestorePreview {
  return {
    exportedAt: backup.exportedAt,
    fileCount: countRecords(backup.records),
    storedCount: countRecords(stored),
    dateRange: findDateRange(backup.records),
    counts: COLLECTIONS.map(collection => ({
      collection,
      fileCount: backup.records[collection].length,
      storedCount: stored[collection].length,
    })),
    replace: buildReplaceOption(backup, stored),
    merge: buildMergeOption(backup, stored),
  };
}
