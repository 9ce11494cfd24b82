import { importCsv, readCsvFixture } from '../../../../test/csv';
import { assignColumn, listAssignableColumns } from '../mapping';
import { proposeMapping } from '../proposeMapping';
import { readTable } from '../readTable';

async function proposeForHeader(header: string) {
  return proposeMapping(await readTable(`Date,${header}\n2026-03-13,60,60,60`));
}

describe('proposeMapping', () => {
  test.each([
    'Weight trend',
    'Goal weight (kg)',
    '7 day average weight',
    'Fat-free Body Weight(lb)',
    'Fat mass (kg)',
    'Weight,Exercise',
    'Weight,Reps',
    'Weight,Reps completed',
    'Min weight (kg)',
  ])('finds no body weight in the columns %s', async header => {
    expect((await proposeForHeader(header)).columnIndexes.weightKg).toBeUndefined();
  });

  test.each(['Visceral Fat', 'Body fat trend', 'Fat (g)', 'Carbs,Fat', 'Protein,Fat'])(
    'finds no body fat in the columns %s',
    async header => {
      expect((await proposeForHeader(header)).columnIndexes.bodyFatPct).toBeUndefined();
    },
  );

  test.each(['Weight,Weight', 'Waist,Weight,Exercise', 'Svoris (kg)', 'Unit,Value'])(
    'leaves the columns %s unconfirmed',
    async header => {
      expect((await proposeForHeader(header)).isConfirmed).toBe(false);
    },
  );

  test("finds the body fat beside a scale's protein percentage", async () => {
    expect((await proposeForHeader('Fat %,Protein %')).columnIndexes.bodyFatPct).toBe(1);
  });

  test('does not take the French height for a waist', async () => {
    const { columnIndexes } = await proposeForHeader('Poids (kg),Taille (cm)');

    expect(columnIndexes.waistCm).toBeUndefined();
  });

  test('reads an inch sign in a header as the unit', async () => {
    expect((await proposeForHeader('Waist (")')).units.waistCm).toBe('in');
  });

  test('takes no unit from a header that names two', async () => {
    expect((await proposeForHeader('Weight (kg/lb)')).units.weightKg).toBeUndefined();
  });
});

test.each([
  ['hevy-workouts', 'weight_kg'],
  ['libra', 'weight trend'],
  ['withings', 'Fat mass (kg)'],
])('the column picker of %s does not offer "%s" as the weight', async (name, header) => {
  const table = await readTable(readCsvFixture(name));
  const listHeaders = field => listAssignableColumns(table, field).map(column => column.header);

  expect(listHeaders('note')).toContain(header);
  expect(listHeaders('weightKg')).not.toContain(header);
});

test('a column that the user maps takes the unit of its header', async () => {
  const text = 'Diena,Svoris (lb)\n2026-03-13,200';
  const table = await readTable(text);
  const mapping = assignColumn(table, proposeMapping(table), 'weightKg', table.columns[1]);

  const { measurements } = await importCsv(text, { mapping: { ...mapping, isConfirmed: true } });

  expect(measurements).toMatchObject([{ weightKg: expect.closeTo(90.718, 3) }]);
});

test('assignColumn takes a column away from the field that had it', async () => {
  const table = await readTable('Date,Weight\n2026-03-13,88');

  const mapping = assignColumn(table, proposeMapping(table), 'waistCm', table.columns[1]);

  expect(mapping.columnIndexes).toEqual({ date: 0, waistCm: 1 });
});

test.each([
  ['a fat mass without a unit', 'Date,Weight (kg),Fat mass\n2026-03-13,80,12'],
  ["Libra's body fat", '#Units: kg\n#date;weight;body fat;body fat trend\n2026-03-13;80;12;12.1'],
])('%s is converted only after its unit is given', async (_, text) => {
  expect(await importCsv(text, { answers: ['Kilograms'] })).toMatchObject({
    questionTitles: ['Which unit is the body fat in?'],
    measurements: [{ bodyFatPct: 15 }],
  });
});

test('an open question leaves the import without records', async () => {
  expect((await importCsv('Date,Weight\n2026-03-13,82')).newRecords).toBeUndefined();
});
