import { importCsv } from '../../../../test/csv';
import { findTableRefusal } from '../proposeMapping';
import { readTable } from '../readTable';

const HEADER = 'Date,Weight (kg),Notes';
const ROWS = '2026-03-13,82.4,\n2026-03-14,82,';

test.each([
  ['a BOM and CRLF', `\uFEFF${HEADER}\n${ROWS}\n`.replaceAll('\n', '\r\n')],
  ['CR line ends', `${HEADER}\n${ROWS}`.replaceAll('\n', '\r')],
  ['tabs', `${HEADER}\n${ROWS}`.replaceAll(',', '\t')],
  ['semicolons and decimal commas', 'Date;Weight (kg)\n13.03.2026;82,4\n14.03.2026;82,0'],
  ['quoted decimal commas', `${HEADER}\n2026-03-13,"82,4",\n2026-03-14,"82,0",`],
  ['a space before each quote', 'Weight (kg), Date\n82.4, "Mar 13, 2026"\n82, "Mar 14, 2026"'],
  ['a sep= line', `sep=,\n${HEADER}\n${ROWS}`],
  ['titles above the header', `Weight\nExported 2026-04-01, by me\n\n${HEADER}\n${ROWS}`],
  ['blank and ruled rows', `${HEADER}\n,,\n---,---,---\n${ROWS}\n \n`],
  ['upper case and spaces', ` DATE , WEIGHT IN KG \n${ROWS}`],
  ['a blank date header', `,Weight (kg)\n${ROWS}`],
  ['a repeated header', `${HEADER}\n2026-03-13,82.4,\nApril\n${HEADER}\n2026-03-14,82,`],
  ['units in the cells', 'Date,Weight\n2026-03-13,82.4 kg\n2026-03-14,82kg'],
  ['a unit row', `Date,Weight\n,kg\n${ROWS}`],
  ['a unit column', 'Date,Weight,Unit\n2026-03-13,82.4,kg\n2026-03-14,82,kg'],
  ['a unit comment', '#Units: kg\n#date;weight\n2026-03-13;82.4\n2026-03-14;82'],
  ['grams', 'timestamp,weight grams\n2026-03-13,82400\n2026-03-14,82000'],
  ['one column too many', 'Date,Weight (kg)\n2026-03-13,82.4,1\n2026-03-14,82,'],
  ['year, month and day columns', 'Year,Month,Day,Weight (kg)\n2026,3,13,82.4\n2026,Mar,14,82'],
  ['a padded title-case unit', `Date,Weight ( Kgs. )\n${ROWS}`],
  ['French names', `Date,"Poids (kg)","Gras (kg)"\n${ROWS}`],
  ['a name decoded from Windows-1252', `Datum,K\uFFFDrpergewicht (kg)\n${ROWS}`],
  ['another table first', `Foods\nDate,Calories\n2026-03-13,250\n\nBody\n${HEADER}\n${ROWS}`],
])('a file with %s gives the same result as a clean one', async (_, text) => {
  expect(await importCsv(text)).toMatchObject({
    questionTitles: [],
    unreadableRows: [],
    measurements: [
      { date: '2026-03-13', weightKg: expect.closeTo(82.4, 9), note: null },
      { date: '2026-03-14', weightKg: 82, note: null },
    ],
  });
});

test('Apple Health rows of one day form one measurement, with body fat as a fraction', async () => {
  const { measurements } = await importCsv(
    [
      'type,unit,startDate,value',
      'HKQuantityTypeIdentifierBodyMass,kg,2016-09-28 18:24:46 +0000,82.4',
      'HKQuantityTypeIdentifierLeanBodyMass,kg,2016-09-28 18:24:46 +0000,70',
      'HKQuantityTypeIdentifierBodyFatPercentage,%,2016-09-28 18:24:46 +0000,0.15',
    ].join('\n'),
  );

  expect(measurements).toMatchObject([{ date: '2016-09-28', weightKg: 82.4, bodyFatPct: 15 }]);
});

test('a weight is found after hundreds of other measures', async () => {
  const otherRows = Array.from({ length: 300 }, (_, index) => `2026-03-13,Metric ${index},1,g`);

  const { measurements } = await importCsv(
    ['Date,Type,Value,Unit', ...otherRows, '2026-03-13,BodyMass,82,kg'].join('\n'),
  );

  expect(measurements).toMatchObject([{ weightKg: 82 }]);
});

test('a second reading of a measure on one day starts a second measurement', async () => {
  const { measurements } = await importCsv(
    'Date,Measurement,Value,Unit\n2026-03-13,Weight,82,kg\n2026-03-13,Weight,83,kg',
  );

  expect(measurements).toMatchObject([{ weightKg: 82 }, { weightKg: 83 }]);
});

test.each(['Weight (st),lbs', 'Weight (st),Weight (lb)', 'Stone,Pounds'])(
  'stones and pounds in the columns %s are added',
  async header => {
    const { measurements } = await importCsv(`Date,${header}\n2026-03-13,12,7`, {
      mapping: { isConfirmed: true },
    });

    expect(measurements).toMatchObject([{ weightKg: expect.closeTo(79.379, 3) }]);
  },
);

test('a whole weight in pounds is not added to the stones beside it', async () => {
  const { measurements } = await importCsv('Date,Weight (st),Weight (lb)\n2026-03-13,12.5,175');

  expect(measurements).toMatchObject([{ weightKg: expect.closeTo(79.379, 3) }]);
});

test('an early Daylio export, with a year column and pipes in its activities, is read', async () => {
  const rows = '2017,March 13,8:00 pm,good,"gym | work"\n'.repeat(10);

  const { moods } = await importCsv(`year,date,time,mood,activities\n${rows}`);

  expect(moods).toMatchObject([{ date: '2017-03-13', score: 4 }]);
});

test('a year column does not settle the order of a day and a month', async () => {
  const { measurements } = await importCsv('Year,Date,Weight (kg)\n2026,4/3,82');

  expect(measurements).toEqual([]);
});

test('an unreadable date line does not give its rows the date above it', async () => {
  const { measurements, unreadableRows } = await importCsv(
    'Time,Weight\n"Mar 5, 2026",\n7:05 AM,82 kg\n"Mxr 4, 2026",\n7:20 AM,83 kg',
  );

  expect([measurements, unreadableRows]).toMatchObject([[{ weightKg: 82 }], [{ line: 5 }]]);
});

test('a second table with other columns is reported and not read as the first', async () => {
  const { measurements, unreadableRows } = await importCsv(
    `${HEADER}\n2026-03-13,82,\nDate,Weight (lb)\n2026-03-14,181`,
  );

  expect([measurements, unreadableRows]).toMatchObject([[{ weightKg: 82 }], [{ line: 3 }]]);
});

test('a stray quote does not absorb the rows after it', async () => {
  const { measurements } = await importCsv(`${HEADER}\n2026-03-12,83,"heavy day\n${ROWS}`);

  expect(measurements).toHaveLength(3);
});

test('line numbers count the lines inside quoted cells, in a file of any length', async () => {
  const threeLineRows = Array(500).fill('2026-03-13,82,"one\ntwo\nthree"');

  const { measurements, unreadableRows } = await importCsv(
    [HEADER, ...threeLineRows, '', '2026-03-14,8,'].join('\r\n'),
  );

  expect(new Set(measurements.map(({ note }) => note))).toEqual(new Set(['one\ntwo\nthree']));
  expect(unreadableRows).toMatchObject([{ line: 1503 }]);
});

test.each([
  [HEADER, 'This file has no entries'],
  ['Name,Price\nChalk,4', 'No dates found'],
])('the table %j is refused', async (text, title) => {
  expect(findTableRefusal(await readTable(text))).toMatchObject({ title });
});
