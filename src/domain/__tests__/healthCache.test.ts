import fc from 'fast-check';
import { buildHealthDay, TODAY } from '../../../test/builders';
import { addDays, countDaysBetween, getWeekStart } from '../../utils/dates';
import {
  extendCoverage,
  getRecentRange,
  listBackfillRanges,
  listChangedDays,
} from '../healthCache';

const FETCHED_AT = '2027-01-10T08:00:00.000Z';
const RECENT_RANGE = { from: '2026-12-14', to: TODAY };
const RECENT_COVERAGE = { ...RECENT_RANGE, knownMetrics: [] };

function buildReading(exerciseMin, activeEnergyKcal) {
  return { date: TODAY, exerciseMin, activeEnergyKcal };
}

describe('getRecentRange', () => {
  test('starts on the Monday three weeks before the current week', () => {
    expect(getRecentRange('2027-01-06')).toEqual({ from: '2026-12-14', to: '2027-01-06' });
  });

  test('spans at most 30 days, even on a Sunday', () => {
    const { from, to } = getRecentRange(TODAY);

    expect(countDaysBetween(from, to)).toBeLessThan(30);
  });
});

describe('listBackfillRanges', () => {
  test('lists half-year chunks, newest first, back to the Monday of the first entry', () => {
    expect(listBackfillRanges(RECENT_COVERAGE, '2026-04-01')).toEqual([
      { from: '2026-06-15', to: '2026-12-13' },
      { from: '2026-03-30', to: '2026-06-14' },
    ]);
  });

  test.each([null, '2026-12-14', TODAY])('is empty when the first entry is %s', firstEntryDate => {
    expect(listBackfillRanges(RECENT_COVERAGE, firstEntryDate)).toEqual([]);
  });

  test('leaves no gap or overlap, and splits no week', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 8000 }), dayCount => {
        const firstEntryDate = addDays(RECENT_RANGE.from, -dayCount);
        let coveredFrom = RECENT_RANGE.from;
        for (const { from, to } of listBackfillRanges(RECENT_COVERAGE, firstEntryDate)) {
          expect({ from, to }).toEqual({ from: getWeekStart(from), to: addDays(coveredFrom, -1) });
          coveredFrom = from;
        }
        expect(coveredFrom).toBe(getWeekStart(firstEntryDate));
      }),
    );
  });
});

describe('extendCoverage', () => {
  const coverage = { from: '2026-01-05', to: '2027-01-08', knownMetrics: ['exerciseMin'] };

  test('starts with the first range and the metrics that it held', () => {
    expect(extendCoverage(null, RECENT_RANGE, [buildReading(null, 400)])).toEqual({
      ...RECENT_RANGE,
      knownMetrics: ['activeEnergyKcal'],
    });
  });

  test('moves the end forward after the recent days are read', () => {
    expect(extendCoverage(coverage, RECENT_RANGE, [])).toEqual({ ...coverage, to: TODAY });
  });

  test('moves the start back after an older chunk is read', () => {
    const chunk = { from: '2025-07-07', to: '2026-01-04' };

    expect(extendCoverage(coverage, chunk, [])).toEqual({ ...coverage, from: chunk.from });
  });

  test('drops the history when a gap separates it from the recent days', () => {
    const staleCoverage = { ...coverage, to: '2026-11-01' };

    expect(extendCoverage(staleCoverage, RECENT_RANGE, [])).toMatchObject(RECENT_RANGE);
  });

  test('drops the history when a metric appears for the first time', () => {
    expect(extendCoverage(coverage, RECENT_RANGE, [buildReading(30, 400)])).toEqual({
      ...RECENT_RANGE,
      knownMetrics: ['exerciseMin', 'activeEnergyKcal'],
    });
  });
});

describe('listChangedDays', () => {
  const cachedDays = [buildHealthDay({ exerciseMin: 30, activeEnergyKcal: 500 })];

  test('stores a new day with its unknown metric as null', () => {
    expect(listChangedDays([], [buildReading(45, null)], FETCHED_AT)).toEqual([
      { ...buildReading(45, null), fetchedAt: FETCHED_AT },
    ]);
  });

  test('keeps a cached value that the reading lacks', () => {
    expect(listChangedDays(cachedDays, [buildReading(null, 650)], FETCHED_AT)).toMatchObject([
      buildReading(30, 650),
    ]);
  });

  test('treats a reported zero as a known value', () => {
    expect(listChangedDays(cachedDays, [buildReading(0, 500)], FETCHED_AT)).toMatchObject([
      buildReading(0, 500),
    ]);
  });

  test.each([
    [30, 500],
    [30, null],
    [null, null],
  ])('omits a reading of %s min and %s kcal, which changes nothing', (minutes, energy) => {
    expect(listChangedDays(cachedDays, [buildReading(minutes, energy)], FETCHED_AT)).toEqual([]);
  });
});
