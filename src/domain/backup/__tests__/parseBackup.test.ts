import { readFileSync } from 'fs';
import { VERSION_1_RECORDS, VERSION_1_TEXT } from '../../../../test/backups';
import { TODAY } from '../../../../test/builders';
import { REFERENCE_RECORDS } from '../../../../test/reference';
import { parseBackup } from '../parseBackup';

function parseEditedBackup(original: string | RegExp, replacement: string) {
  return parseBackup(VERSION_1_TEXT.replace(original, replacement), TODAY);
}

function reverseKeys(_key, value) {
  const isObject = value?.constructor === Object;
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

describe('a valid file', () => {
  test('the version 1 fixture opens with every record and its units', async () => {
    expect(await parseBackup(VERSION_1_TEXT, TODAY)).toEqual({
      exportedAt: '2027-01-06T09:00:00.000Z',
      units: { weightUnit: 'lb', lengthUnit: 'in' },
      records: VERSION_1_RECORDS,
    });
  });

  test('the reference backup opens with every record', async () => {
    const text = readFileSync('test/fixtures/reference/20-weeks-backup.json', 'utf8');

    expect(REFERENCE_RECORDS).toMatchObject((await parseBackup(text, TODAY)).records);
  });

  test.each([
    ['a byte order mark', `\uFEFF${VERSION_1_TEXT}`],
    ['CRLF line ends', VERSION_1_TEXT.replaceAll('\n', '\r\n')],
    ['no whitespace', JSON.stringify(JSON.parse(VERSION_1_TEXT))],
    ['tab indentation', JSON.stringify(JSON.parse(VERSION_1_TEXT), null, '\t')],
    ['another key order', JSON.stringify(JSON.parse(VERSION_1_TEXT), reverseKeys)],
    ['unknown keys', VERSION_1_TEXT.replaceAll('{', '{"extra":[{"a":1}],"__proto__":{},')],
  ])('gives the same records with %s', async (_description, text) => {
    expect((await parseBackup(text, TODAY)).records).toStrictEqual(VERSION_1_RECORDS);
  });

  test('may hold a date two days ahead', async () => {
    const { records } = await parseEditedBackup('"2027-01-04",', '"2027-01-12",');

    expect(records.phases[1].startDate).toBe('2027-01-12');
  });

  test('may use one id in two collections', async () => {
    const { records } = await parseEditedBackup('"mood-1"', '"meal-1"');

    expect(records.moods[0].id).toBe('meal-1');
  });
});

describe('an error names the line, the field and the expected value', () => {
  test.each([
    [
      'a value out of range',
      ['82.45', '900'],
      'Line 7, “weightKg” of measurement 1: expected a number from 25 to 350, but found 900.',
    ],
    [
      'a number written as text',
      ['"durationMin":75', '"durationMin":"75"'],
      'Line 16, “durationMin” of workout 1: expected a whole number from 1 to 600, but found “75”.',
    ],
    [
      'a measurement without a value',
      ['84.455', 'null'],
      'Line 9, “weightKg” of measurement 3: expected a weight, a waist or a body fat value',
    ],
    [
      'a missing field',
      ['"onPlan":false,', ''],
      'Line 13, “onPlan” of meal 2: expected a value, but the field is missing.',
    ],
    [
      'a record that is not an object',
      [/\{"id":"mood-2".*\}/, 'null'],
      'Line 21, mood 2: expected an object, but found null.',
    ],
    [
      'a date that does not exist',
      ['"2026-09-07",', '"2026-02-29",'],
      'Line 24, “startDate” of phase 1: expected a real date',
    ],
    [
      'a time without an offset',
      ['07:00:00+08:00', '07:00:00'],
      'Line 12, “timestamp” of meal 1: expected a date and time with its UTC offset',
    ],
    [
      'a date three days ahead',
      ['2027-01-02T', '2027-01-13T'],
      'Line 17, “timestamp” of workout 2: expected a date no later than 2027-01-12',
    ],
    [
      'a duplicate id',
      ['"meal-2"', '"meal-1"'],
      'Line 13, “id” of meal 2: expected an id that is not used earlier in the list',
    ],
    [
      'two moods on one date',
      ['"2026-12-29","score"', '"2026-12-28","score"'],
      'Line 21, “date” of mood 2: expected a date that is not used earlier in the list',
    ],
    [
      'two phases on one date',
      ['"2027-01-04",', '"2026-09-07",'],
      'Line 25, “startDate” of phase 2: expected a date that is not used earlier in the list',
    ],
    [
      'a long note, which is quoted in part',
      ['Müsli', 'x'.repeat(281)],
      `expected text of up to 280 characters, but found “${'x'.repeat(40)}…”.`,
    ],
    [
      'an unknown unit',
      ['"lb"', '"st"'],
      'Line 5, “weightUnit”: expected one of kg, lb, but found “st”.',
    ],
    [
      'a collection that is not a list',
      [/"phases": \[[^]*\]/, '"phases": {}'],
      'Line 23, “phases”: expected a list, but found an object.',
    ],
    ['a missing collection', ['"moods"', '"mood"'], 'Line 1, “moods”: expected a value'],
    ['a syntax error', ['"score":1,', '"score":1'], 'Line 21, near “score”: expected valid JSON.'],
    ['a missing comma between records', [/("meal-1".*),/, '$1'], 'Line 13, near “meals”: expected'],
    ['a truncated file', [/"effort":null[^]*/, ''], 'Line 17, near “durationMin”: expected valid'],
  ])('for %s', async (_description, [original, replacement], message) => {
    await expect(parseEditedBackup(original, replacement)).rejects.toThrow(message);
  });

  test.each([
    ['LF', '\n'],
    ['CRLF', '\r\n'],
  ])('on the line of the field in an indented file with %s', async (_name, lineEnd) => {
    const lines = JSON.stringify(JSON.parse(VERSION_1_TEXT), null, 2).split('\n');
    const lineIndex = lines.findIndex(line => line.includes('"score": 1'));
    lines[lineIndex] = '"score": 9,';

    await expect(parseBackup(lines.join(lineEnd), TODAY)).rejects.toThrow(
      `Line ${lineIndex + 1}, “score” of mood 2`,
    );
  });
});

test('a newer version is reported before any other error', async () => {
  await expect(parseBackup('{"app":"beltline","schemaVersion":2}', TODAY)).rejects.toMatchObject({
    title: 'This backup is from a newer version',
    message: expect.stringContaining('Line 1, “schemaVersion”: expected 1, but found 2.'),
  });
});

test.each(['{}', '[]', 'null', '"app"', '{"app":"other"}'])('%s is not a backup', async text => {
  await expect(parseBackup(text, TODAY)).rejects.toMatchObject({
    title: "This isn't a Beltline backup",
  });
});
