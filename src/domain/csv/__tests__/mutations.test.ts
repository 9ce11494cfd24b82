import fc from 'fast-check';
import * as v from 'valibot';
import { TODAY } from '../../../../test/builders';
import { CSV_FIXTURE_NAMES, importCsv, readCsvFixture } from '../../../../test/csv';
import { getRecordDate } from '../../records';
import { RECORD_SCHEMAS } from '../../schemas';
import { CSV_COLLECTIONS } from '../mapping';

const SAMPLES = CSV_FIXTURE_NAMES.map(readCsvFixture);

const PUNCTUATION = ['', ',', ';', '"', '\n', '\r', '\t', '.', '-', ':', '/', '\0', '\uD83D'];
const VALUES = ['0', '9', '99999', '1e+999', 'kg', '%', 'Z', '__proto__', 'x'.repeat(300)];

const editArbitrary = fc.record({
  position: fc.nat(400),
  deletedLength: fc.nat(6),
  insertion: fc.oneof(
    fc.constantFrom(...PUNCTUATION, ...VALUES),
    fc.string({ unit: 'binary', maxLength: 4 }),
  ),
});

const mutatedCsvArbitrary = fc
  .tuple(fc.constantFrom(...SAMPLES), fc.array(editArbitrary, { minLength: 1, maxLength: 5 }))
  .map(([sample, edits]) =>
    edits.reduce((text, { position, deletedLength, insertion }) => {
      const index = position % (text.length + 1);
      return text.slice(0, index) + insertion + text.slice(index + deletedLength);
    }, sample),
  );

const OPTIONS = { mapping: { isConfirmed: true }, answersRemaining: true };

test('no mutated CSV crashes the importer or yields an invalid record', async () => {
  const property = fc.asyncProperty(mutatedCsvArbitrary, async text => {
    const result = await importCsv(text, OPTIONS);

    const invalidRecords = CSV_COLLECTIONS.flatMap(collection =>
      (result[collection] ?? []).filter(
        record => !v.is(RECORD_SCHEMAS[collection], record) || getRecordDate(record) > TODAY,
      ),
    );
    expect(invalidRecords).toEqual([]);
  });

  await fc.assert(property, { numRuns: 1000 });
});

test('importing a mutated CSV twice adds nothing', async () => {
  const property = fc.asyncProperty(mutatedCsvArbitrary, async text => {
    const { newRecords } = await importCsv(text, OPTIONS);

    const second = await importCsv(text, { ...OPTIONS, stored: newRecords });

    expect(Object.values(second.newRecords ?? {}).flat()).toEqual([]);
  });

  await fc.assert(property, { numRuns: 200 });
});
