import { buildPhase } from '../../../test/builders';
import { computePhaseSpans, findPhaseSpan } from '../phases';

const cut = buildPhase({ kind: 'cut', startDate: '2026-01-05' });
const bulk = buildPhase({ kind: 'bulk', startDate: '2026-03-01' });

test('a phase ends the day before the next starts, and the latest has no end', () => {
  expect(computePhaseSpans([bulk, cut])).toEqual([
    { phase: cut, endDate: '2026-02-28' },
    { phase: bulk, endDate: null },
  ]);
});

test.each([
  ['2026-01-05', 'cut'],
  ['2026-02-28', 'cut'],
  ['2026-03-01', 'bulk'],
  ['2030-01-01', 'bulk'],
])('the phase on %s is a %s', (date, expectedKind) => {
  expect(findPhaseSpan(computePhaseSpans([cut, bulk]), date)?.phase.kind).toBe(expectedKind);
});

test('a date before the first phase has no phase', () => {
  expect(findPhaseSpan(computePhaseSpans([cut, bulk]), '2026-01-04')).toBeNull();
});
