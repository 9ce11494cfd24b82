import { gzipSync } from 'zlib';
import { detectFileKind } from '../fileKinds';

/** Decodes as `PickedFile.readText` does. Each character of `bytes` is one byte. */
function decodeBytes(bytes: string) {
  return Buffer.from(bytes, 'latin1').toString('utf8');
}

const CSV = 'Date,Weight\n2027-01-04,82.4\n';
const ZIP_HEADER = 'PK\x03\x04\x14\0\0\0\x08\0';

test.each([
  ['a backup', '{"app":"beltline"}', 'json'],
  ['JSON after a byte order mark and blank lines', '\xef\xbb\xbf\r\n {}', 'json'],
  ['a JSON list', '[\n {"weight": 82}]', 'json'],
  ['a backup after stray text', '// saved\n{"app": "beltline"}', 'json'],
  ['CSV', CSV, 'csv'],
  ['CSV with a bracketed header', '[Date];[Weight]\n', 'csv'],
  ['CSV in a legacy code page', 'Datum;K\xf6rperfett\n', 'csv'],
  ['CSV above a million blank rows', CSV + ',\r\n'.repeat(1_000_000), 'csv'],
  ['CSV of a million rows', CSV + '1\n'.repeat(1_000_000), 'tooManyRows'],
  ['no bytes', '', 'empty'],
  ['only a byte order mark and whitespace', '\xef\xbb\xbf \r\n', 'empty'],
  ['an .xlsx workbook', `${ZIP_HEADER}xl/workbook.xml`, 'workbook'],
  [
    'an .xlsx workbook that starts with its manifest',
    `${ZIP_HEADER}[Content_Types].xml`,
    'workbook',
  ],
  ['an .xls workbook', '\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1\0\0', 'workbook'],
  ['a Numbers workbook', `${ZIP_HEADER}Index/Document.iwa`, 'workbook'],
  ['a zip archive', `${ZIP_HEADER}weight.csv`, 'archive'],
  ['a gzip archive', gzipSync(CSV).toString('latin1'), 'archive'],
  ['a SQLite database', 'SQLite format 3\0\x10\0', 'database'],
  ['a PDF', '%PDF-1.7\n', 'pdf'],
  ['a PNG image', '\x89PNG\r\n\x1a\n\0\0', 'media'],
  ['a JPEG image', '\xff\xd8\xff\xe0\0\x10JFIF', 'media'],
  ['a HEIC image', '\0\0\0\x18ftypheic', 'media'],
  ['little-endian UTF-16', Buffer.from(`\uFEFF${CSV}`, 'utf16le').toString('latin1'), 'utf16'],
  [
    'big-endian UTF-16',
    Buffer.from(`\uFEFF${CSV}`, 'utf16le').swap16().toString('latin1'),
    'utf16',
  ],
  ['XML', '<?xml version="1.0"?>\n<HealthData/>', 'markup'],
  ['other binary data', '\x0e\x10\x43\x08\0\0.FIT', 'binary'],
])('%s is identified by its content', (_description, bytes, expectedKind) => {
  expect(detectFileKind(decodeBytes(bytes))).toBe(expectedKind);
});
