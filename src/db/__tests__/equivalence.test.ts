import fc from 'fast-check';
import { recordSetArbitrary, unitsArbitrary } from '../../../test/backups';
import { createSqlRepo } from '../../../test/database';
import { MemoryRepo } from '../../../test/MemoryRepo';
import { planMerge } from '../../domain/backup/merge';
import { MEASURES } from '../../domain/measures';
import { COLLECTIONS } from '../../domain/records';
import { listDatesAcross, loadRecordSet } from '../queries';

const collectionArbitrary = fc.constantFrom(...COLLECTIONS);

const operationArbitrary = fc.oneof(
  // Ids come from a small pool, so a save adds a record or edits an existing one.
  fc.record({
    type: fc.constant('save'),
    collection: collectionArbitrary,
    records: recordSetArbitrary,
  }),
  fc.record({ type: fc.constant('delete'), collection: collectionArbitrary, index: fc.nat() }),
  fc.record({ type: fc.constant('undo') }),
  fc.record({ type: fc.constantFrom('merge', 'replace'), records: recordSetArbitrary }),
  fc.record({ type: fc.constant('changeUnits'), units: unitsArbitrary }),
);

/** Returns the changes of `operation`. A delete pushes the changes that undo it on `undoStack`. */
function planOperation(operation, stored, undoStack) {
  const { type, collection, records } = operation;
  switch (type) {
    case 'save':
      return { put: { [collection]: records[collection].slice(0, 1) } };
    case 'delete': {
      const candidates = stored[collection];
      const deleted = candidates.filter(
        (_, index) => index === operation.index % candidates.length,
      );
      undoStack.push({ put: { [collection]: deleted } });
      return { remove: { [collection]: deleted.map(record => record.id) } };
    }
    case 'undo':
      return undoStack.pop() ?? {};
    case 'merge':
      return planMerge(stored, records).changes;
    case 'replace':
      return { clear: COLLECTIONS, put: records };
    case 'changeUnits':
      return { settings: operation.units };
  }
}

/** Returns, for each operation, whether its write succeeded and what every read then gives. */
async function traceOperations(repo, operations) {
  const undoStack = [];
  const trace = [];
  for (const operation of operations) {
    const changes = planOperation(operation, await loadRecordSet(repo), undoStack);
    const [{ status }] = await Promise.allSettled([repo.write(changes)]);
    trace.push({
      status,
      settings: await repo.getSettings(),
      records: await loadRecordSet(repo),
      dates: await listDatesAcross(repo, COLLECTIONS, { order: 'descending', limit: 3 }),
      latest: await Promise.all(MEASURES.map(measure => repo.findLatestMeasurement(measure))),
    });
  }
  return trace;
}

test('any sequence of operations gives the same states on SQLite and in memory', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(operationArbitrary, { minLength: 5, maxLength: 20 }),
      async operations => {
        const sqlTrace = await traceOperations(await createSqlRepo(), operations);

        expect(sqlTrace).toEqual(await traceOperations(new MemoryRepo(), operations));
      },
    ),
    { numRuns: 40 },
  );
});
