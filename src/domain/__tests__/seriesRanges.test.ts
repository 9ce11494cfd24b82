import { buildPhase, TODAY } from '../../../test/builders';
import { computePhaseSpans } from '../phases';
import { DEFAULT_SELECTION, resolveRange } from '../seriesRanges';

const cut = buildPhase({ kind: 'cut', startDate: '2026-06-01' });
const bulk = buildPhase({ kind: 'bulk', startDate: '2026-09-01' });
const CONTEXT = {
  today: TODAY,
  earliestDate: '2026-01-01',
  phaseSpans: computePhaseSpans([cut, bulk]),
};

const selectPeriod = (period, stepCount = 0) => ({ kind: 'period', period, stepCount });
const selectPhase = phase => ({ kind: 'phase', phaseId: phase.id });

test.each([
  ['4w', '2026-12-14'],
  ['12w', '2026-10-19'],
  ['26w', '2026-07-13'],
])('%s runs from %s to today', (period, from) => {
  expect(resolveRange(selectPeriod(period), CONTEXT).range).toEqual({ from, to: TODAY });
});

test('the previous range ends the day before the current one starts', () => {
  const { previous } = resolveRange(selectPeriod('4w'), CONTEXT);

  expect(resolveRange(previous, CONTEXT).range).toEqual({ from: '2026-11-16', to: '2026-12-13' });
});

test('the range that ends today has no next range', () => {
  expect(resolveRange(selectPeriod('4w'), CONTEXT).next).toBeNull();
});

test('the range that holds the earliest entry has no previous range', () => {
  const context = { ...CONTEXT, earliestDate: '2026-12-14' };

  expect(resolveRange(selectPeriod('4w'), context).previous).toBeNull();
});

test('All starts on the earliest entry', () => {
  expect(resolveRange({ kind: 'all' }, CONTEXT).range).toEqual({ from: '2026-01-01', to: TODAY });
});

test.each([null, TODAY])('All covers 4 weeks when the earliest date is %s', earliestDate => {
  expect(resolveRange({ kind: 'all' }, { ...CONTEXT, earliestDate }).range.from).toBe('2026-12-14');
});

test('a phase ends the day before the next one', () => {
  expect(resolveRange(selectPhase(cut), CONTEXT).range).toEqual({
    from: '2026-06-01',
    to: '2026-08-31',
  });
});

test('the latest phase ends today', () => {
  expect(resolveRange(selectPhase(bulk), CONTEXT).range.to).toBe(TODAY);
});

test('a phase that starts after today covers its first day', () => {
  const { range } = resolveRange(selectPhase(bulk), { ...CONTEXT, today: '2026-08-31' });

  expect(range).toEqual({ from: '2026-09-01', to: '2026-09-01' });
});

test('the arrows of a phase step to its neighbours', () => {
  expect(resolveRange(selectPhase(cut), CONTEXT)).toMatchObject({
    previous: null,
    next: selectPhase(bulk),
  });
});

test('a deleted phase falls back to the default selection', () => {
  expect(resolveRange(selectPhase(buildPhase()), CONTEXT).selection).toBe(DEFAULT_SELECTION);
});
