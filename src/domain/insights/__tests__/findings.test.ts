import { range } from 'd3-array';
import { buildMeal, buildMeasurement, buildPhase, TODAY } from '../../../../test/builders';
import {
  buildCorrelatedWeeks,
  buildWeeklyRecords,
  getMondayBefore,
} from '../../../../test/insightRecords';
import {
  matchApproximately,
  REFERENCE_RECORDS,
  REFERENCE_RESULTS,
} from '../../../../test/reference';
import { addDays } from '../../../utils/dates';
import { createEmptyRecordSet, type RecordSet } from '../../records';
import { computeCompletedWeeks, type CompletedWeek } from '../completedWeeks';
import { computeInsights, type Finding } from '../findings';
import { getPeriodStart, NO_FILTER, type PairFilter } from '../pairs';
import { DELTA_MEASURES, FACTORS } from '../variables';

type Columns = Partial<Record<keyof CompletedWeek, unknown[]>>;

const IRREGULAR_VALUES = [4, 1, 2, 5, 3, 0, 0, 3];
const WEEKDAY_INDEXES = range(7);

function analyzeRecords(records: RecordSet, today = TODAY, filter: Partial<PairFilter> = {}) {
  return computeInsights(computeCompletedWeeks(records, [], today), { ...NO_FILTER, ...filter });
}

/** Analyzes weeks that have the given columns and are otherwise null. The last is today's. */
function analyzeColumns(columns: Columns, filter: Partial<PairFilter> = {}) {
  const weekCount = Object.values(columns)[0].length;
  const fields = [...FACTORS, ...DELTA_MEASURES, 'phaseKind'];
  const weeks = range(weekCount).map(index => ({
    weekStart: getMondayBefore(weekCount - 1 - index),
    ...Object.fromEntries(fields.map(field => [field, columns[field]?.[index] ?? null])),
  }));
  return computeInsights(weeks as CompletedWeek[], { ...NO_FILTER, ...filter });
}

function getKey({ factor, measure, lag }: Finding) {
  return `${factor} ${measure} ${lag}`;
}

test('the reference backup gives the reference findings', () => {
  const { findings } = analyzeRecords(REFERENCE_RECORDS, REFERENCE_RESULTS.today);

  expect(findings).toMatchObject(REFERENCE_RESULTS.insights.map(matchApproximately));
});

describe('thresholds', () => {
  test('7 pairs give no finding, and count as progress', () => {
    const insights = analyzeRecords(buildWeeklyRecords(buildCorrelatedWeeks(7)));

    expect(insights).toEqual({ findings: [], maxPairCount: 7 });
  });

  test('8 pairs give a finding', () => {
    const { findings } = analyzeRecords(buildWeeklyRecords(buildCorrelatedWeeks(8)));

    expect(findings).toMatchObject([{ factor: 'adherencePct', measure: 'waistDelta', n: 8 }]);
  });

  test.each([
    [0.4, 1],
    [-0.4, 1],
    [0.399, 0],
  ])('r = %d gives %d findings', (r, expectedCount) => {
    const factorValues = [1, 1, 1, 1, -1, -1, -1, -1];
    const orthogonalValues = [1, -1, 1, -1, 1, -1, 1, -1];
    const waistDelta = factorValues.map(
      (value, index) => r * value + Math.sqrt(1 - r * r) * orthogonalValues[index],
    );

    expect(analyzeColumns({ moodAvg: factorValues, waistDelta }).findings).toHaveLength(
      expectedCount,
    );
  });

  test('a week that lacks either value is left out', () => {
    const { findings } = analyzeColumns({
      moodAvg: [null, 9, ...IRREGULAR_VALUES],
      waistDelta: [9, null, ...IRREGULAR_VALUES],
    });

    expect(findings.find(finding => finding.lag === 0)).toMatchObject({ n: 8, r: 1 });
  });

  test.each(['moodAvg', 'waistDelta'])('%s that varies by under 1e-9 is constant', field => {
    const columns = { moodAvg: IRREGULAR_VALUES, waistDelta: IRREGULAR_VALUES };
    columns[field] = IRREGULAR_VALUES.map(value => 3 + value * 1e-10);

    expect(analyzeColumns(columns).findings).toEqual([]);
  });
});

describe('order', () => {
  test('lag 1 pairs a factor with the delta of the next week', () => {
    const { findings } = analyzeColumns({
      moodAvg: [...IRREGULAR_VALUES, null],
      waistDelta: [null, ...IRREGULAR_VALUES],
    });

    expect(findings).toMatchObject([{ lag: 1, n: 8, r: 1 }]);
  });

  test('ties follow the order of factor, measure and lag, and only 10 are kept', () => {
    const values = range(9);
    const { findings } = analyzeColumns({
      stressAvg: values.map(value => value * 0.1),
      adherencePct: values.map(value => value / 3),
      bodyFatDelta: values.map(value => value * -0.7),
      weightDelta: values.map(value => value / 7),
      waistDelta: values.map(value => value + (value % 2) * 1e-6),
    });

    expect(findings.map(getKey)).toEqual([
      'adherencePct waistDelta 0',
      'adherencePct waistDelta 1',
      'adherencePct weightDelta 0',
      'adherencePct weightDelta 1',
      'adherencePct bodyFatDelta 0',
      'adherencePct bodyFatDelta 1',
      'stressAvg waistDelta 0',
      'stressAvg waistDelta 1',
      'stressAvg weightDelta 0',
      'stressAvg weightDelta 1',
    ]);
  });
});

describe('the details of a finding', () => {
  test('a week exactly at the mean is in the higher group', () => {
    // In floating point, the mean of these values is just above 3.3.
    const moodAvg = [3.1, 3.5, 3.3, 3.1, 3.5, 3.3, 3.1, 3.5];
    const waistDelta = [1, -2, 3, 1, -2, 3, 1, -2];

    expect(analyzeColumns({ moodAvg, waistDelta }).findings).toMatchObject([
      { lowerGroupCount: 3, lowerGroupMean: 1, higherGroupMean: 0, higherGroupMin: 3.3 },
    ]);
  });

  test('the line is the least-squares fit of the delta on the factor', () => {
    const waistDelta = IRREGULAR_VALUES.map(value => 1 - value / 2);

    const { findings } = analyzeColumns({ moodAvg: IRREGULAR_VALUES, waistDelta });

    expect(findings[0].line).toMatchObject(matchApproximately({ slope: -0.5, intercept: 1 }));
  });

  test('a perfect correlation is significant', () => {
    const { findings } = analyzeColumns({
      moodAvg: IRREGULAR_VALUES,
      waistDelta: IRREGULAR_VALUES,
    });

    expect(findings).toMatchObject([{ r: 1, zScore: Infinity, isSignificant: true }]);
  });

  test('a perfect correlation is not significant when its pairs are worth 3 or fewer', () => {
    const alternatingValues = [1, 2, 1, 2, 1, 2, 1, 2];

    const { findings } = analyzeColumns({
      moodAvg: alternatingValues,
      waistDelta: alternatingValues,
    });

    expect(findings).toMatchObject([{ r: 1, zScore: 0, isSignificant: false }]);
  });
});

describe('the current week', () => {
  const records = buildWeeklyRecords(buildCorrelatedWeeks(8));

  test.each(WEEKDAY_INDEXES)('enters on its Sunday and not before (weekday %d)', weekdayIndex => {
    const today = addDays(getMondayBefore(0), weekdayIndex);

    expect(analyzeRecords(records, today).maxPairCount).toBe(weekdayIndex === 6 ? 8 : 7);
  });

  test('entries dated in a later week are left out', () => {
    const previousSunday = addDays(getMondayBefore(0), -1);

    expect(analyzeRecords(records, previousSunday).maxPairCount).toBe(7);
  });

  test.each(WEEKDAY_INDEXES)(
    'waist falling exactly 0.1 cm a day from a Monday gives no finding (weekday %d)',
    weekdayIndex => {
      const dates = range(12 * 7 + weekdayIndex + 1).map(day => addDays(getMondayBefore(12), day));
      const steadyRecords = {
        ...createEmptyRecordSet(),
        measurements: dates.map((date, day) => buildMeasurement({ date, waistCm: 95 - day * 0.1 })),
        meals: dates.map((date, day) =>
          buildMeal({ timestamp: `${date}T12:00:00Z`, onPlan: day % 5 > 1 }),
        ),
      };

      const insights = analyzeRecords(steadyRecords, dates.at(-1));

      expect(insights).toEqual({ findings: [], maxPairCount: weekdayIndex === 6 ? 12 : 11 });
    },
  );
});

describe('the period', () => {
  test.each([
    ['12w', 12],
    ['26w', 26],
    ['1y', 52],
    ['all', 60],
  ] as const)('%s keeps %d pairs on a Sunday', (period, expectedCount) => {
    const records = buildWeeklyRecords(buildCorrelatedWeeks(60));

    const insights = analyzeRecords(records, TODAY, { from: getPeriodStart(period, TODAY) });

    expect(insights.maxPairCount).toBe(expectedCount);
  });

  test('keeps a pair whose delta week starts inside it and whose factor week does not', () => {
    const values = range(20);

    const { findings } = analyzeColumns(
      { moodAvg: values, waistDelta: values },
      { from: getMondayBefore(11) },
    );

    expect(findings.map(finding => finding.pairs[0].weekStart)).toEqual([
      getMondayBefore(11),
      getMondayBefore(12),
    ]);
  });
});

describe('the phase filter', () => {
  const oppositeEffects = {
    ...buildWeeklyRecords([...buildCorrelatedWeeks(8, -0.2), ...buildCorrelatedWeeks(8, 0.2)]),
    phases: [
      buildPhase({ kind: 'cut', startDate: getMondayBefore(15) }),
      buildPhase({ kind: 'bulk', startDate: getMondayBefore(7) }),
    ],
  };

  test('an effect that is opposite on cuts and bulks cancels without it', () => {
    expect(analyzeRecords(oppositeEffects).findings).toEqual([]);
  });

  test.each([
    ['cut', 'negative'],
    ['bulk', 'positive'],
  ] as const)('that effect appears under %s as %s', (phaseKind, direction) => {
    const { findings } = analyzeRecords(oppositeEffects, TODAY, { phaseKind });

    expect(findings).toMatchObject([{ factor: 'adherencePct', n: 8, direction }]);
  });

  test('a lag 1 pair needs both of its weeks in the phase', () => {
    const values = range(12);
    const phaseKind = ['bulk', ...Array(10).fill('cut'), 'bulk'];

    const { findings } = analyzeColumns(
      { moodAvg: values, waistDelta: values, phaseKind },
      { phaseKind: 'cut' },
    );

    expect(findings).toMatchObject([
      { lag: 0, n: 10 },
      { lag: 1, n: 9 },
    ]);
  });

  test.each([
    ['Thursday', '2027-01-07', 'cut'],
    ['Friday', '2027-01-08', null],
  ])('a phase that starts on %s (%s) gives its week the kind %s', (_, startDate, expectedKind) => {
    const records = {
      ...createEmptyRecordSet(),
      measurements: [buildMeasurement()],
      phases: [buildPhase({ kind: 'cut', startDate })],
    };

    expect(computeCompletedWeeks(records, [], TODAY)).toMatchObject([{ phaseKind: expectedKind }]);
  });
});
