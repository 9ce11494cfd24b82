import fc from 'fast-check';
import Papa from 'papaparse';
import {
  buildRecordSet,
  METRIC_UNITS,
  recordSetArbitrary,
  unitsArbitrary,
} from '../../../test/backups';
import {
  buildMeal,
  buildMeasurement,
  buildMood,
  buildPhase,
  buildWorkout,
} from '../../../test/builders';
import { importCsv } from '../../../test/csv';
import { serializeSpreadsheet } from '../spreadsheet';

async function exportRows(records, units = METRIC_UNITS) {
  const text = await serializeSpreadsheet(buildRecordSet(records), units);
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

test('the file has a byte order mark and CRLF line ends, as Excel expects', async () => {
  const text = await serializeSpreadsheet(buildRecordSet({ moods: [buildMood()] }), METRIC_UNITS);

  expect(text).toMatch(/^\uFEFFDate,Weight \(kg\),Waist \(cm\),Body fat \(%\),.+\r\n.+\r\n$/);
});

test('each day with an entry has one row, in date order', async () => {
  const rows = await exportRows({
    measurements: [buildMeasurement({ date: '2027-01-08' })],
    meals: [buildMeal({ timestamp: '2027-01-02T23:30:00-08:00' })],
    moods: [buildMood({ date: '2027-01-08' })],
  });

  expect(rows.map(row => row.Date)).toEqual(['2027-01-02', '2027-01-08']);
});

test("measures and their headers are in the user's units", async () => {
  const measurement = buildMeasurement({ weightKg: 68.49244787, waistCm: 84.455, bodyFatPct: 16 });

  const [row] = await exportRows(
    { measurements: [measurement] },
    { weightUnit: 'lb', lengthUnit: 'in' },
  );

  expect(row).toMatchObject({ 'Weight (lb)': '151', 'Waist (in)': '33.25', 'Body fat (%)': '16' });
});

test("a measure is the mean of the day's readings", async () => {
  const [row] = await exportRows({
    measurements: [
      buildMeasurement({ weightKg: 82, waistCm: 88 }),
      buildMeasurement({ weightKg: 82.5 }),
    ],
  });

  expect(row).toMatchObject({ 'Weight (kg)': '82.25', 'Waist (cm)': '88', 'Body fat (%)': '' });
});

test("a row sums up the day's habits", async () => {
  const [row] = await exportRows({
    meals: [buildMeal(), buildMeal(), buildMeal({ onPlan: false })],
    workouts: [buildWorkout(), buildWorkout({ type: 'cardio', durationMin: 20, effort: 4 })],
    moods: [buildMood({ score: 4, stress: 2 })],
    phases: [buildPhase({ kind: 'bulk', startDate: '2026-11-02' })],
  });

  expect(row).toMatchObject({
    'Meals on plan': '2',
    'Meals off plan': '1',
    Workouts: '2',
    'Workout minutes': '80',
    'Workout types': 'Strength | Cardio',
    'Effort (1-5)': '3.5',
    'Mood (1-5)': '4',
    'Stress (1-5)': '2',
    Phase: 'Bulk',
  });
});

test('an unknown value is an empty cell, not zero', async () => {
  const [row] = await exportRows({
    workouts: [buildWorkout(), buildWorkout({ durationMin: null })],
  });

  expect(row).toMatchObject({ 'Meals on plan': '', 'Workout minutes': '', 'Mood (1-5)': '' });
});

test('notes keep their commas, quotes and line breaks', async () => {
  const meals = ['Rice, "plain"', null, 'Müsli\nlate'].map(note => buildMeal({ note }));

  const [row] = await exportRows({ meals });

  expect(row['Meal notes']).toBe('Rice, "plain" | Müsli\nlate');
});

test.each(['=1+1', '+1', '-2 kg', '@SUM(A1)', '\tx', ' =1+1', '=1+1\nsecond line'])(
  'the note %j is written as text, not as a formula',
  async note => {
    const [row] = await exportRows({ moods: [buildMood({ note })] });

    expect(row['Mood notes']).toBe(`'${note}`);
  },
);

test('every exported measurement is already in the log when the file is imported', () =>
  fc.assert(
    fc.asyncProperty(recordSetArbitrary, unitsArbitrary, async (records, units) => {
      const dayCount = new Set(records.measurements.map(({ date }) => date)).size;
      fc.pre(dayCount > 0);

      const result = await importCsv(await serializeSpreadsheet(records, units), {
        stored: records,
      });

      expect(result).toMatchObject({
        questionTitles: [],
        unreadableRows: [],
        newRecords: buildRecordSet(),
      });
      expect(result.fileRecords.measurements).toHaveLength(dayCount);
    }),
  ));
