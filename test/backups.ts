/** Backup files and seeded record sets for the export and import tests. */
import { readFileSync } from 'fs';
import fc from 'fast-check';
import { serializeBackup, type Backup } from '../src/domain/backup/format';
import { MEASURE_LIMITS, MEASURES } from '../src/domain/measures';
import { createEmptyRecordSet, getRecordDate, type RecordSet } from '../src/domain/records';
import { MEAL_SLOTS, PHASE_KINDS, RATINGS, WORKOUT_TYPES } from '../src/domain/schemas';
import { LENGTH_UNITS, WEIGHT_UNITS, type UnitSettings } from '../src/utils/units';

/** A released format: never edit this file. It holds every collection and nullable field. */
export const VERSION_1_TEXT = readFileSync(`${__dirname}/fixtures/backup-v1.json`, 'utf8');

const { measurements, meals, workouts, moods, phases } = JSON.parse(VERSION_1_TEXT);
export const VERSION_1_RECORDS: RecordSet = { measurements, meals, workouts, moods, phases };

export const METRIC_UNITS: UnitSettings = { weightUnit: 'kg', lengthUnit: 'cm' };

export function buildRecordSet(records: Partial<RecordSet> = {}): RecordSet {
  return { ...createEmptyRecordSet(), ...records };
}

export function buildBackup(records: Partial<RecordSet>, units = METRIC_UNITS): Backup {
  return { exportedAt: '2027-01-06T09:00:00.000Z', units, records: buildRecordSet(records) };
}

export function buildBackupText(records: Partial<RecordSet>, units = METRIC_UNITS) {
  return serializeBackup(buildBackup(records, units));
}

// Ids, dates and instants come from small pools, so that two record sets often collide.
const id = fc.constantFrom('a', 'b', 'c', 'd', 'e', 'f');
const date = fc.constantFrom('1970-01-01', '2024-02-29', '2026-12-31', '2027-01-01', '2027-01-10');
const timestamp = fc
  .tuple(
    date,
    fc.constantFrom('00:00:00', '08:00:00', '23:59:59.999'),
    fc.constantFrom('Z', '+08:00', '-03:30'),
  )
  .map(([day, time, offset]) => `${day}T${time}${offset}`);
const note = fc.option(
  fc.string({ unit: 'binary', maxLength: 280 }).filter(text => !text.includes('\0')),
);
const rating = fc.constantFrom(...RATINGS);

function createRecordArbitrary(fields) {
  return fc.record(
    { id, ...fields, createdAt: timestamp, updatedAt: timestamp },
    { noNullPrototype: true },
  );
}

function createListArbitrary(record) {
  return fc.uniqueArray(record, { selector: item => item.id });
}

function createUniqueDateListArbitrary(record) {
  return fc.uniqueArray(record, {
    comparator: (a, b) => a.id === b.id || getRecordDate(a) === getRecordDate(b),
  });
}

const readings = Object.fromEntries(
  MEASURES.map(measure => [
    measure,
    fc.option(fc.double({ ...MEASURE_LIMITS[measure], noNaN: true })),
  ]),
);

export const recordSetArbitrary: fc.Arbitrary<RecordSet> = fc.record(
  {
    measurements: createListArbitrary(
      createRecordArbitrary({ date, ...readings, note }).filter(measurement =>
        MEASURES.some(measure => measurement[measure] !== null),
      ),
    ),
    meals: createListArbitrary(
      createRecordArbitrary({
        timestamp,
        onPlan: fc.boolean(),
        slot: fc.constantFrom(null, ...MEAL_SLOTS),
        note,
      }),
    ),
    workouts: createListArbitrary(
      createRecordArbitrary({
        timestamp,
        type: fc.constantFrom(...WORKOUT_TYPES),
        durationMin: fc.option(fc.integer({ min: 1, max: 600 })),
        effort: fc.option(rating),
        note,
      }),
    ),
    moods: createUniqueDateListArbitrary(
      createRecordArbitrary({ date, score: rating, stress: fc.option(rating), note }),
    ),
    phases: createUniqueDateListArbitrary(
      createRecordArbitrary({ kind: fc.constantFrom(...PHASE_KINDS), startDate: date }),
    ),
  },
  { noNullPrototype: true },
);

export const unitsArbitrary: fc.Arbitrary<UnitSettings> = fc.record({
  weightUnit: fc.constantFrom(...WEIGHT_UNITS),
  lengthUnit: fc.constantFrom(...LENGTH_UNITS),
});
