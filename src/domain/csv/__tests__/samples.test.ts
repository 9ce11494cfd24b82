import { CSV_FIXTURE_NAMES, importCsv, readCsvFixture } from '../../../../test/csv';
import { setTimeZone } from '../../../../test/timeZones';

const WEIGHT_UNIT_QUESTION = 'Which unit is the weight in?';
const WAIST_UNIT_QUESTION = 'Which unit is the waist in?';

const toKg = (pounds: number) => pounds * 0.45359237;
const toCm = (inches: number) => inches * 2.54;

function buildExpected(day: string, values: Record<string, number>, note: string | null = null) {
  const matchers = Object.entries(values).map(([key, value]) => [key, expect.closeTo(value, 9)]);
  const empty = { weightKg: null, waistCm: null, bodyFatPct: null };
  return { date: `2026-03-${day}`, ...empty, ...Object.fromEntries(matchers), note };
}

describe('measurement samples', () => {
  test.each([
    {
      name: 'withings',
      measurements: [
        buildExpected('04', { weightKg: 80, bodyFatPct: 15 }),
        buildExpected('03', { weightKg: 80.45 }, 'after travel'),
      ],
      unreadableRows: [
        { line: 3, reason: '“6.20” is out of range. Weight must be between 25 and 350 kg.' },
      ],
    },
    {
      name: 'withings-german',
      measurements: [buildExpected('04', { weightKg: 90, bodyFatPct: 20 })],
    },
    {
      name: 'garmin',
      measurements: [
        buildExpected('05', { weightKg: toKg(182) }),
        buildExpected('05', { weightKg: toKg(181), bodyFatPct: 15.5 }),
        buildExpected('04', { weightKg: toKg(181.4) }),
      ],
    },
    {
      name: 'renpho',
      measurements: [buildExpected('04', { weightKg: toKg(176.4), bodyFatPct: 14.2 })],
    },
    {
      name: 'eufy-two-people',
      questionTitles: ['Which person are you?'],
      answers: ['A'],
      measurements: [
        buildExpected('04', { weightKg: 84, bodyFatPct: 17 }),
        buildExpected('05', { weightKg: 83.8 }),
      ],
    },
    {
      name: 'fitbit',
      questionTitles: [WEIGHT_UNIT_QUESTION],
      answers: ['Pounds'],
      measurements: [
        buildExpected('01', { weightKg: toKg(178.2), bodyFatPct: 16.5 }),
        buildExpected('02', { weightKg: toKg(177.9) }),
      ],
    },
    {
      name: 'myfitnesspal',
      questionTitles: [WEIGHT_UNIT_QUESTION],
      answers: ['Pounds'],
      measurements: [
        buildExpected('01', { weightKg: toKg(188.4) }),
        buildExpected('02', { weightKg: toKg(187.9), bodyFatPct: 18 }),
      ],
    },
    {
      name: 'openscale-2',
      questionTitles: [WEIGHT_UNIT_QUESTION, WAIST_UNIT_QUESTION],
      answers: ['Kilograms', 'Centimetres'],
      measurements: [
        buildExpected('02', { weightKg: 81.5, bodyFatPct: 17.40215 }),
        buildExpected('03', { weightKg: 81.3, waistCm: 86 }, 'tape'),
      ],
    },
    {
      name: 'openscale-3',
      questionTitles: [WEIGHT_UNIT_QUESTION, WAIST_UNIT_QUESTION],
      answers: ['Kilograms', 'Centimetres'],
      measurements: [
        buildExpected('02', { weightKg: 81, waistCm: 85.5, bodyFatPct: 17.1 }),
        buildExpected('02', { weightKg: 82 }),
      ],
    },
    { name: 'libra', measurements: [buildExpected('01', { weightKg: toKg(180) })] },
    {
      name: 'hevy-measurements',
      measurements: [
        buildExpected('04', { weightKg: 82.45, waistCm: toCm(33.25) }),
        buildExpected('11', { waistCm: toCm(33) }),
      ],
    },
    {
      name: 'fitnotes-body',
      measurements: [
        buildExpected('02', { weightKg: toKg(170), waistCm: toCm(32.5), bodyFatPct: 15 }),
      ],
    },
    {
      name: 'spreadsheet-german',
      measurements: [
        buildExpected('13', { weightKg: 82.4, waistCm: 88, bodyFatPct: 16.5 }),
        buildExpected('14', { weightKg: 82.15 }),
      ],
    },
    {
      name: 'spreadsheet-ambiguous-dates',
      questionTitles: ['Which date is “02/03/26”?', WEIGHT_UNIT_QUESTION, WAIST_UNIT_QUESTION],
      answers: ['Day first', 'Kilograms', 'Centimetres'],
      measurements: [
        buildExpected('02', { weightKg: 82.4, waistCm: 88 }, '=1+1'),
        buildExpected('03', { weightKg: 82.1 }),
      ],
    },
  ])('$name gives its stated result', async ({ name, answers, ...expected }) => {
    const result = await importCsv(readCsvFixture(name), { answers });

    expect(result).toMatchObject({ questionTitles: [], unreadableRows: [], ...expected });
  });

  test('spreadsheet-no-header asks about its columns', async () => {
    const { mapping } = await importCsv(readCsvFixture('spreadsheet-no-header'));

    expect(mapping).toMatchObject({ isConfirmed: false, columnIndexes: { date: 0, weightKg: 1 } });
  });

  test('spreadsheet-no-header keeps its first row', async () => {
    const { measurements } = await importCsv(readCsvFixture('spreadsheet-no-header'), {
      mapping: { isConfirmed: true },
      answers: ['Pounds'],
    });

    expect(measurements).toMatchObject([
      buildExpected('01', { weightKg: toKg(163.4) }),
      buildExpected('02', { weightKg: toKg(162.8) }),
      buildExpected('03', { weightKg: toKg(163) }),
    ]);
  });

  test.each([
    ['Europe/London', '2026-03-01'],
    ['Australia/Sydney', '2026-03-02'],
  ])('the UTC time of libra in %s falls on %s', async (timeZone, date) => {
    setTimeZone(timeZone);

    expect((await importCsv(readCsvFixture('libra'))).measurements).toMatchObject([{ date }]);
  });
});

test.each([
  ['hevy-workouts', { '02T18:00': 75, '03T23:30': 50 }],
  ['strong-workouts', { '02T17:00': 72, '04T17:30': 38 }],
  ['strong-workouts-semicolon', { '02T17:00': 60 }],
  ['fitnotes-workouts', { '02T12:00': null, '04T12:00': null }],
])('%s gives strength workouts and no measurement', async (name, durationsByStart) => {
  const workouts = Object.entries(durationsByStart).map(([start, durationMin]) => ({
    timestamp: `2026-03-${start}:00+01:00`,
    type: 'strength',
    durationMin,
    effort: null,
  }));

  expect(await importCsv(readCsvFixture(name))).toMatchObject({
    workouts,
    measurements: [],
    questionTitles: [],
    unreadableRows: [],
  });
});

test('daylio gives the rounded mean of each day and asks about a custom label', async () => {
  expect(await importCsv(readCsvFixture('daylio'), { answers: ['2 · Low'] })).toMatchObject({
    questionTitles: ['Which score is “Drained”?'],
    moods: [
      { date: '2026-03-03', score: 3, note: null },
      { date: '2026-03-02', score: 2, note: 'long day' },
    ],
  });
});

test.each(CSV_FIXTURE_NAMES)('importing %s twice adds nothing', async name => {
  const text = readCsvFixture(name);
  const options = { mapping: { isConfirmed: true }, answersRemaining: true };
  const { newRecords } = await importCsv(text, options);

  const second = await importCsv(text, { ...options, stored: newRecords });

  expect(Object.values(newRecords).flat()).not.toEqual([]);
  expect(Object.values(second.newRecords).flat()).toEqual([]);
});
