import { buildPhase, TODAY } from '../../../test/builders';
import { findStartDateError } from '../phaseForm';

const bulk = buildPhase({ kind: 'bulk', startDate: '2026-09-01' });
const CONTEXT = { phases: [bulk], editedPhase: undefined, today: TODAY };

test.each([
  [TODAY, null],
  ['2027-01-11', "The start date can't be in the future."],
  ['1969-12-31', "The start date can't be before 1970."],
  ['2026-09-01', 'A bulk phase already starts on that day.'],
])('the error for a new phase on %s is %p', (startDate, expectedError) => {
  expect(findStartDateError(startDate, CONTEXT)).toBe(expectedError);
});

test('an edited phase may keep its own date', () => {
  expect(findStartDateError(bulk.startDate, { ...CONTEXT, editedPhase: bulk })).toBeNull();
});
