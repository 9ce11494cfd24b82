/** Identifies a picked file by its content, because names and MIME types are unreliable. */
import { formatInteger } from '../utils/formatNumber';

const MAX_FILE_SIZE_MB = 32;
export const MAX_FILE_SIZE_BYTES = MAX_FILE_SIZE_MB * 1024 * 1024;
/** Bounds the memory that a CSV file of very short rows takes. */
const MAX_CSV_ROW_COUNT = 500_000;

/** What the user is told about a file that cannot be imported. */
export interface FileRefusal {
  title: string;
  message: string;
}

const EXPECTED_FILES = 'a Beltline backup (.json) or a CSV export (.csv)';

export const FILE_REFUSALS = {
  oversized: {
    title: `This file is over ${MAX_FILE_SIZE_MB} MB`,
    message: `Pick ${EXPECTED_FILES}. Split a larger CSV file and import each part.`,
  },
  tooManyRows: {
    title: `This file has over ${formatInteger(MAX_CSV_ROW_COUNT)} rows`,
    message: 'Export a shorter date range, or split the file and import each part.',
  },
  unreadable: {
    title: "Couldn't open this file",
    message: "If it's stored in the cloud, save it to this phone and pick it again.",
  },
  empty: { title: 'This file is empty', message: `Export it again, or pick ${EXPECTED_FILES}.` },
  workbook: {
    title: 'This is an Excel or other office file',
    message: 'Open it in your spreadsheet app, save it as CSV, and pick that file.',
  },
  archive: {
    title: 'This is a zipped file',
    message: 'Unzip it in your Files app, then pick the CSV file or backup inside.',
  },
  database: {
    title: "This is another app's database",
    message: 'Export a CSV file from that app, and pick that instead.',
  },
  pdf: { title: 'This is a PDF', message: `Pick ${EXPECTED_FILES} instead.` },
  media: { title: 'This is an image or a video', message: `Pick ${EXPECTED_FILES} instead.` },
  utf16: {
    title: 'This file is UTF-16 text',
    message: 'Save it again as UTF-8 (in Excel, “CSV UTF-8”), and pick that file.',
  },
  markup: { title: 'This is an XML or HTML file', message: `Pick ${EXPECTED_FILES} instead.` },
  binary: { title: "This isn't a text file", message: `Pick ${EXPECTED_FILES} instead.` },
} satisfies Record<string, FileRefusal>;

export type FileKind = 'json' | 'csv' | keyof typeof FILE_REFUSALS;

const SAMPLE_LENGTH = 8192;

/* eslint-disable no-control-regex -- File signatures contain control characters. */
/** The first match decides. A byte that is not valid UTF-8 has been decoded to U+FFFD. */
const SIGNATURES: [FileKind, RegExp][] = [
  [
    'workbook',
    /^PK\x03\x04[^]*(\[Content_Types\]|xl\/work|xl\/draw|opendocument\.spreadsheet|\.iwa)/,
  ],
  ['workbook', /^\uFFFD\uFFFD\x11/],
  ['archive', /^(PK\x03\x04|PK\x05\x06|\x1f\uFFFD\x08|Rar!\x1a|7z\uFFFD)/],
  ['database', /^SQLite format 3\0/],
  ['pdf', /^%PDF-/],
  ['media', /^(\uFFFDPNG|\uFFFD{3}|GIF8[79]a|RIFF[^]{1,4}WEBP|\0\0\0[^]ftyp)/],
  ['utf16', /^(\uFFFD\uFFFD)?\0?([\t\n\r -~]\0){3}/],
  ['binary', /\0/],
  ['markup', /^\s*<[?!a-z]/i],
  // A CSV header may start with "[Date]", so "[" alone does not mean JSON.
  ['json', /^\s*(\{|\[\s*[[\]{"\d])/],
  // A backup with stray text in front is reported as damaged, not read as CSV.
  ['json', /"app"\s*:\s*"beltline"/],
];
/* eslint-enable no-control-regex */

/** Blank rows do not count, because Excel can write a million of them under a table. */
function exceedsMaxRowCount(text: string): boolean {
  return text.split(/[\r\n][^\w\r\n]*\w/, MAX_CSV_ROW_COUNT + 1).length > MAX_CSV_ROW_COUNT;
}

/** Any text that has no other signature is treated as CSV. */
export function detectFileKind(text: string): FileKind {
  if (!/\S/.test(text)) {
    return 'empty';
  }
  const sample = text.slice(0, SAMPLE_LENGTH);
  const signature = SIGNATURES.find(([, pattern]) => pattern.test(sample));
  return signature?.[0] ?? (exceedsMaxRowCount(text) ? 'tooManyRows' : 'csv');
}
