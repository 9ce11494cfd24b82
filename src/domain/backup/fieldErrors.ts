import type { JSONPath } from 'jsonc-parser';
import { RECORD_NOUNS } from '../labels';
import { COLLECTIONS } from '../records';
import { BackupError, formatExcerpt } from './BackupError';
import { BACKUP_SCHEMA_VERSION } from './format';
import { findLineNumber } from './jsonLines';

/** A value that breaks a rule of the backup format. */
export interface FieldIssue {
  path: JSONPath;
  /** Completes the sentence "Expected …". */
  expected: string;
  /** Undefined when the field is missing. */
  received: unknown;
}

function describeValue(value: unknown): string {
  if (typeof value === 'string') {
    return formatExcerpt(value);
  }
  if (typeof value === 'object' && value !== null) {
    return Array.isArray(value) ? 'a list' : 'an object';
  }
  return String(value);
}

/** Returns `“score” of mood 4`, `mood 4` or `“weightUnit”`. */
function describeField(path: JSONPath): string {
  const [rootKey, index, field] = path;
  const collection = COLLECTIONS.find(name => name === rootKey);
  if (collection === undefined || typeof index !== 'number') {
    return `“${path[path.length - 1]}”`;
  }
  const record = `${RECORD_NOUNS[collection]} ${index + 1}`;
  return field === undefined ? record : `“${field}” of ${record}`;
}

/** Returns the error that names the line of `issue` in `text`, its field and the expected value. */
export function createFieldError(text: string, issue: FieldIssue): BackupError {
  const { path, expected, received } = issue;
  const location = `Line ${findLineNumber(text, path)}, ${describeField(path)}`;
  const finding =
    received === undefined ? 'the field is missing' : `found ${describeValue(received)}`;
  const detail = `${location}: expected ${expected}, but ${finding}.`;

  if (path[0] === 'app') {
    return new BackupError({
      title: "This isn't a Beltline backup",
      message: `${detail} To import from another app, pick its CSV export.`,
    });
  }
  const isNewerVersion = typeof received === 'number' && received > BACKUP_SCHEMA_VERSION;
  if (path[0] === 'schemaVersion' && isNewerVersion) {
    return new BackupError({
      title: 'This backup is from a newer version',
      message: `${detail} Update Beltline, then import it again.`,
    });
  }
  return new BackupError({
    title: 'This backup has an error',
    message: `${detail} Nothing was imported.`,
  });
}
