import { buildMeasurement, buildMood, buildWorkout } from '../../../../test/builders';
import { importCsv } from '../../../../test/csv';
import { createEmptyRecordSet } from '../../records';
import { serializeSpreadsheet } from '../../spreadsheet';

const DATE = '2026-03-13';
const HEADER = 'Date,Weight (kg),Fat mass (kg),Notes';
const WORKOUT_HEADER = 'Date,Duration,Exercise,Reps';

describe('measurements', () => {
  test.each([
    ['2027-01-11,82,,', '“2027-01-11” is in the future.'],
    ['1926-03-13,82,,', '“1926-03-13” is before 1970.'],
    ['March 13,82,,', "“March 13” isn't a real day, month and year."],
    [`Average ${DATE},82,,`, `“Average ${DATE}” marks a summary or a goal.`],
    [',82,,', 'The date is missing.'],
    [`${DATE},sick,,`, "“sick” isn't a weight value."],
    [`${DATE},88 cm,,`, "“88 cm” isn't a weight value."],
    [`${DATE},351,,`, '“351” is out of range. Weight must be between 25 and 350 kg.'],
    [`${DATE},,12,`, 'A fat mass needs a weight on the same row to become a percentage.'],
    [`${DATE},82,4,,`, 'The row has too many columns. A comma may have split “82”.'],
  ])('the row %s is listed with its reason', async (row, reason) => {
    expect(await importCsv(`${HEADER}\n${row}`)).toMatchObject({
      measurements: [],
      unreadableRows: [{ line: 2, reason }],
    });
  });

  test.each([
    ['60', '“60” is out of range. Body fat must be between 2 and 70 %.'],
    ['#DIV/0!', "“#DIV/0!” isn't a body fat value."],
  ])('the invalid fat mass %s is listed, and the weight is kept', async (cell, reason) => {
    expect(await importCsv(`${HEADER}\n${DATE},80,${cell},`)).toMatchObject({
      measurements: [{ weightKg: 80, bodyFatPct: null }],
      unreadableRows: [{ line: 2, reason, isPartial: true }],
    });
  });

  test('an invalid weight leaves out the body fat on its row', async () => {
    const { measurements } = await importCsv(`Date,Weight (kg),Body fat\n${DATE},21,18`);

    expect(measurements).toEqual([]);
  });

  test('a waist that a comma has split leaves out the shifted body fat', async () => {
    const { measurements } = await importCsv(`Date,Waist (cm),Body fat\n${DATE},88,5,15`);

    expect(measurements).toEqual([]);
  });

  test('body fat fractions are recognized after many rows of zeros', async () => {
    const { measurements } = await importCsv(
      `Date,Body fat (%)\n${`${DATE},0.0\n`.repeat(20)}${DATE},0.15`,
    );

    expect(measurements).toMatchObject([{ bodyFatPct: 15 }]);
  });

  test('a body weight that is repeated on each set is imported once', async () => {
    const { measurements } = await importCsv(
      `Date,Body weight (kg),Exercise,Reps\n${DATE},82,Squat,5\n${DATE},82,Row,8`,
      { collection: 'measurements' },
    );

    expect(measurements).toMatchObject([{ weightKg: 82 }]);
  });

  test('a row without a measure is skipped, even in the future', async () => {
    expect(await importCsv(`${HEADER}\n2030-01-01,--,0,rest`)).toMatchObject({
      measurements: [],
      unreadableRows: [],
    });
  });

  test('stones and pounds are converted', async () => {
    const { measurements } = await importCsv(`Date,Weight\n${DATE},12 st 7 lb`);

    expect(measurements).toMatchObject([{ weightKg: expect.closeTo(79.379, 3) }]);
  });

  test('a note is shortened to 280 characters without splitting an emoji', async () => {
    expect(await importCsv(`${HEADER}\n${DATE},82,,${'💪'.repeat(281)}`)).toMatchObject({
      measurements: [{ note: `${'💪'.repeat(279)}…` }],
      shortenedNoteCount: 1,
    });
  });

  test('a final note keeps the text after an unquoted comma', async () => {
    const { measurements } = await importCsv(`${HEADER}\n${DATE},82,,late, salty dinner`);

    expect(measurements).toMatchObject([{ note: 'late, salty dinner' }]);
  });

  test.each([
    ['a stored reading', '82,', 0],
    ['a stored reading at two decimals', '82.004,', 0],
    ["the day's mean", '82.5,', 0],
    ['no stored value', '82.1,', 1],
    ['a stored reading, with a new body fat', '82,12', 1],
  ])('a weight that equals %s (%s) adds %i', async (_, cells, newCount) => {
    const measurements = [82, 83].map(weightKg => buildMeasurement({ date: DATE, weightKg }));

    const result = await importCsv(`${HEADER}\n${DATE},${cells}`, { stored: { measurements } });

    expect(result.measurements).toHaveLength(newCount);
  });
});

describe("Beltline's spreadsheet export", () => {
  const records = {
    ...createEmptyRecordSet(),
    measurements: [
      buildMeasurement({ date: DATE, weightKg: 82.45, waistCm: 88, note: '=1+1' }),
      buildMeasurement({ date: DATE, weightKg: 83.1, bodyFatPct: 16.5 }),
    ],
    moods: [buildMood({ date: '2026-03-14' })],
  };
  const exportRecords = () => serializeSpreadsheet(records, { weightUnit: 'lb', lengthUnit: 'in' });

  test('imports its measurements without a question', async () => {
    expect(await importCsv(await exportRecords())).toMatchObject({
      questionTitles: [],
      unreadableRows: [],
      measurements: [
        { weightKg: expect.closeTo(82.775, 2), waistCm: expect.closeTo(88, 1), note: '=1+1' },
      ],
    });
  });

  test('adds nothing to the log that it came from', async () => {
    expect((await importCsv(await exportRecords(), { stored: records })).measurements).toEqual([]);
  });
});

describe('workouts', () => {
  test('two workouts on one day are both imported', async () => {
    const { workouts } = await importCsv(
      `${WORKOUT_HEADER}\n${DATE} 07:00,30m,Row,5\n${DATE} 18:00,1h,Squat,5`,
    );

    expect(workouts).toMatchObject([{ durationMin: 30 }, { durationMin: 60 }]);
  });

  test('sets that each have their own time form one workout', async () => {
    const { workouts } = await importCsv(
      `${WORKOUT_HEADER}\n${DATE} 18:00,,Squat,5\n${DATE} 18:04,,Squat,5`,
    );

    expect(workouts).toHaveLength(1);
  });

  test("a duration that differs between sets is not the workout's", async () => {
    const { workouts } = await importCsv(
      `${WORKOUT_HEADER}\n${DATE},90s,Plank,1\n${DATE},60s,Plank,1`,
    );

    expect(workouts).toMatchObject([{ durationMin: null }]);
  });

  test('a duration without a unit is asked about', async () => {
    const text = `${WORKOUT_HEADER}\n${DATE},300,Squat,5`;

    expect((await importCsv(text, { answers: ['Seconds'] })).workouts).toMatchObject([
      { durationMin: 5 },
    ]);
  });

  test('a duration over 600 minutes is listed once for all its sets', async () => {
    const { unreadableRows } = await importCsv(
      `${WORKOUT_HEADER}\n${DATE},20h,Squat,5\n${DATE},20h,Squat,5`,
    );

    expect(unreadableRows).toMatchObject([
      { line: 2, reason: '1200 min is out of range. Duration must be between 1 and 600 min.' },
    ]);
  });

  test.each(['20h', '20s'])('a workout of %s is imported without its duration', async duration => {
    const { workouts } = await importCsv(`${WORKOUT_HEADER}\n${DATE},${duration},Squat,5`);

    expect(workouts).toMatchObject([{ durationMin: null }]);
  });

  test.each([
    ['strength', 0],
    ['cardio', 1],
  ] as const)('a day with a stored %s workout gains %i', async (type, newCount) => {
    const workouts = [buildWorkout({ timestamp: `${DATE}T07:00:00+01:00`, type })];

    const result = await importCsv(`${WORKOUT_HEADER}\n${DATE},1h,Row,5`, { stored: { workouts } });

    expect(result.workouts).toHaveLength(newCount);
  });
});

describe('moods', () => {
  test('scores from 1 to 5 need no question', async () => {
    expect((await importCsv(`Date,Mood\n${DATE},4`)).moods).toMatchObject([{ score: 4 }]);
  });

  test('a score on a longer scale is asked about', async () => {
    const { questionTitles } = await importCsv(`Date,Mood\n${DATE},4\n2026-03-14,9`);

    expect(questionTitles).toEqual(['Which score is “4”?']);
  });

  test('a label that the user leaves out adds no mood and no error', async () => {
    const text = `Date,Mood\n${DATE},constructor`;

    expect(await importCsv(text, { answers: ['Leave these rows out'] })).toMatchObject({
      moods: [],
      unreadableRows: [],
    });
  });

  test("a day's notes are joined", async () => {
    const { moods } = await importCsv(`Date,Mood,Note\n${DATE},good,gym\n${DATE},RAD,dinner`);

    expect(moods).toMatchObject([{ note: 'gym\ndinner' }]);
  });

  test('a formatted note is stored as plain text', async () => {
    const { moods } = await importCsv(`Date,Mood,Note\n${DATE},good,<b>PR</b><br>rest &amp; food`);

    expect(moods).toMatchObject([{ note: 'PR\nrest & food' }]);
  });

  test('a day that has a mood keeps it', async () => {
    const moods = [buildMood({ date: DATE, score: 1 })];

    expect((await importCsv(`Date,Mood\n${DATE},rad`, { stored: { moods } })).moods).toEqual([]);
  });
});
