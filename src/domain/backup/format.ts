/** The backup file's format. docs/backup.md describes it. */
import { mapInSlices, type ProgressListener } from '../../utils/slices';
import type { Timestamp } from '../../utils/timestamps';
import type { UnitSettings } from '../../utils/units';
import { COLLECTIONS, type AnyRecord, type Collection, type RecordSet } from '../records';

export const BACKUP_APP_NAME = 'beltline';
export const BACKUP_SCHEMA_VERSION = 1;

export interface Backup {
  exportedAt: Timestamp;
  units: UnitSettings;
  records: RecordSet;
}

export function countRecords(records: Record<Collection, readonly unknown[]>): number {
  return COLLECTIONS.reduce((count, collection) => count + records[collection].length, 0);
}

/** Maps every record in slices, and reports the progress across all collections. */
export async function mapRecordsInSlices<Item, Result>(
  records: Record<Collection, readonly Item[]>,
  createMapper: (collection: Collection) => (item: Item, index: number) => Result,
  onProgress?: ProgressListener,
): Promise<[Collection, Result[]][]> {
  const totalCount = countRecords(records);
  const entries: [Collection, Result[]][] = [];
  let mappedCount = 0;
  for (const collection of COLLECTIONS) {
    const items = records[collection];
    const results = await mapInSlices(items, createMapper(collection), fraction =>
      onProgress?.((mappedCount + fraction * items.length) / totalCount),
    );
    entries.push([collection, results]);
    mappedCount += items.length;
  }
  return entries;
}

function formatArray(lines: string[]): string {
  return lines.length === 0 ? '[]' : `[\n    ${lines.join(',\n    ')}\n  ]`;
}

/** Writes one record per line, so that a line number identifies a record. */
export async function serializeBackup(
  { exportedAt, units, records }: Backup,
  onProgress?: ProgressListener,
): Promise<string> {
  const header = {
    app: BACKUP_APP_NAME,
    schemaVersion: BACKUP_SCHEMA_VERSION,
    exportedAt,
    settings: { weightUnit: units.weightUnit, lengthUnit: units.lengthUnit },
  };
  const collectionLines = await mapRecordsInSlices(
    records,
    () => (record: AnyRecord) => JSON.stringify(record),
    onProgress,
  );
  const members = [
    ...Object.entries(header).map(([key, value]) => `"${key}": ${JSON.stringify(value)}`),
    ...collectionLines.map(([collection, lines]) => `"${collection}": ${formatArray(lines)}`),
  ];
  return `{\n  ${members.join(',\n  ')}\n}\n`;
}
