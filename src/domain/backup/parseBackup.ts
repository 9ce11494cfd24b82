import type { JSONPath } from 'jsonc-parser';
import * as v from 'valibot';
import { addDays, type IsoDate } from '../../utils/dates';
import type { ProgressListener } from '../../utils/slices';
import {
  createEmptyRecordSet,
  getRecordDate,
  UNIQUE_DATE_COLLECTIONS,
  type AnyRecord,
  type Collection,
} from '../records';
import { RECORD_SCHEMAS, timestampSchema, unitSettingsSchema } from '../schemas';
import { createFieldError, type FieldIssue } from './fieldErrors';
import { BACKUP_APP_NAME, BACKUP_SCHEMA_VERSION, mapRecordsInSlices, type Backup } from './format';
import { parseJson } from './json';

/** Travel across time zones can put a real entry this many days after the device's date. */
const MAX_DAYS_AHEAD = 2;

const DATE_FIELDS: Record<Collection, string> = {
  measurements: 'date',
  meals: 'timestamp',
  workouts: 'timestamp',
  moods: 'date',
  phases: 'startDate',
};

const listSchema = v.custom<unknown[]>(Array.isArray, 'a list');

/** Keys are checked in this order, so another app's file or a newer version is reported first. */
const fileSchema = v.object({
  app: v.literal(BACKUP_APP_NAME, `“${BACKUP_APP_NAME}”`),
  schemaVersion: v.literal(BACKUP_SCHEMA_VERSION, String(BACKUP_SCHEMA_VERSION)),
  exportedAt: timestampSchema,
  settings: unitSettingsSchema,
  measurements: listSchema,
  meals: listSchema,
  workouts: listSchema,
  moods: listSchema,
  phases: listSchema,
});

/** Only object schemas lack a message of their own. They report a missing key or a non-object. */
const PARSE_CONFIG: v.Config<v.BaseIssue<unknown>> = {
  abortEarly: true,
  message: issue => (issue.input === undefined ? 'a value' : 'an object'),
};

function toFieldIssue(issue: v.BaseIssue<unknown>, parentPath: JSONPath): FieldIssue {
  const item = issue.path?.[issue.path.length - 1];
  return {
    path: [...parentPath, ...(issue.path ?? []).map(({ key }) => String(key))],
    expected: issue.message,
    received: item === undefined ? issue.input : item.value,
  };
}

/** Returns a function that validates the records of `collection`, each against the earlier ones. */
function createRecordParser(
  text: string,
  collection: Collection,
  latestDate: IsoDate,
): (input: unknown, index: number) => AnyRecord {
  const schema = RECORD_SCHEMAS[collection];
  const dateField = DATE_FIELDS[collection];
  const hasUniqueDates = UNIQUE_DATE_COLLECTIONS.includes(collection);
  const ids = new Set<string>();
  const dates = new Set<IsoDate>();

  function throwIssue(index: number, field: string, expected: string, received: string): never {
    throw createFieldError(text, { path: [collection, index, field], expected, received });
  }

  return (input, index) => {
    const result = v.safeParse(schema, input, PARSE_CONFIG);
    if (!result.success) {
      throw createFieldError(text, toFieldIssue(result.issues[0], [collection, index]));
    }
    const record = result.output;
    const date = getRecordDate(record);
    if (ids.has(record.id)) {
      throwIssue(index, 'id', 'an id that is not used earlier in the list', record.id);
    }
    if (date > latestDate) {
      throwIssue(index, dateField, `a date no later than ${latestDate}`, date);
    }
    if (dates.has(date)) {
      throwIssue(index, dateField, 'a date that is not used earlier in the list', date);
    }
    ids.add(record.id);
    if (hasUniqueDates) {
      dates.add(date);
    }
    return record;
  };
}

/** Validates the whole file and drops unknown keys. Rejects with `BackupError` at the first error. */
export async function parseBackup(
  fileText: string,
  today: IsoDate,
  onProgress?: ProgressListener,
): Promise<Backup> {
  const text = fileText.replace(/^\uFEFF/, '');
  // Another app's export can be large, and is refused without being parsed.
  if (!text.includes('"app"')) {
    throw createFieldError('{}', { path: ['app'], expected: 'a value', received: undefined });
  }
  // Object() boxes a primitive root, which is then reported as lacking "app".
  const result = v.safeParse(fileSchema, Object(parseJson(text)), PARSE_CONFIG);
  if (!result.success) {
    throw createFieldError(text, toFieldIssue(result.issues[0], []));
  }
  const file = result.output;
  const latestDate = addDays(today, MAX_DAYS_AHEAD);
  const entries = await mapRecordsInSlices(
    file,
    collection => createRecordParser(text, collection, latestDate),
    onProgress,
  );
  return {
    exportedAt: file.exportedAt,
    units: file.settings,
    records: { ...createEmptyRecordSet(), ...Object.fromEntries(entries) },
  };
}
