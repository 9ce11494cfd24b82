import { buildMeasurement } from '../../../test/builders';
import { REFERENCE_RECORDS, REFERENCE_RESULTS } from '../../../test/reference';
import { addDays, fromDayNumber, toDayNumber } from '../../utils/dates';
import { DEFAULT_SETTINGS } from '../records';
import { buildSeries, findNearestPoint } from '../series';

const FIRST_DATE = '2026-04-06';
const RANGE = { from: FIRST_DATE, to: addDays(FIRST_DATE, 27) };

/** Builds the series from pairs of a day offset within `RANGE` and a weight. */
function buildWeightSeries(weightsByOffset, range = RANGE) {
  const measurements = weightsByOffset.map(([offset, weightKg]) =>
    buildMeasurement({ date: addDays(FIRST_DATE, offset), weightKg }),
  );
  return buildSeries(measurements, 'weightKg', range, DEFAULT_SETTINGS);
}

function listDailyWeights(dayCount, getWeight = _offset => 80) {
  return Array.from({ length: dayCount }, (_, offset) => [offset, getWeight(offset)]);
}

describe('the line', () => {
  test('7-day averages equal the independently computed reference', () => {
    const expectedAverages = Object.entries(REFERENCE_RESULTS.waistSevenDayAverage);
    const range = { from: expectedAverages[0][0], to: expectedAverages.at(-1)[0] };

    const { points } = buildSeries(
      REFERENCE_RECORDS.measurements,
      'waistCm',
      range,
      DEFAULT_SETTINGS,
    );

    expect(
      points
        .filter(point => point.isAverage)
        .map(point => [fromDayNumber(point.dayNumber), point.value]),
    ).toEqual(
      expectedAverages
        .filter(([, average]) => average !== null)
        .map(([date, average]) => [date, expect.closeTo(average, 9)]),
    );
  });

  test('the average of the first day looks back past the start of the range', () => {
    const { points } = buildWeightSeries([
      [-2, 80],
      [-1, 81],
      [0, 82],
    ]);

    expect(points[0]).toMatchObject({ dayNumber: toDayNumber(FIRST_DATE), value: 81 });
  });

  test('a reading 7 days earlier is outside the average', () => {
    const { points } = buildWeightSeries([
      [-7, 100],
      [-6, 80],
      [-1, 81],
      [0, 82],
    ]);

    expect(points[0].value).toBe(81);
  });

  test('several readings on one day count as one day with their mean', () => {
    const { points } = buildWeightSeries([
      [0, 80],
      [0, 81],
      [0, 85],
    ]);

    expect(points).toMatchObject([{ value: 82, isAverage: false }]);
  });

  test('weekly readings are the points of a dashed line', () => {
    const { points } = buildWeightSeries([
      [0, 82],
      [7, 81],
      [14, 80],
    ]);

    expect(points).toMatchObject([
      { value: 82 },
      { value: 81, isDashed: true },
      { value: 80, isDashed: true },
    ]);
  });

  test.each([2, 3, 4])('daily weigh-in %i of a new user adds a point', dayCount => {
    const range = { from: FIRST_DATE, to: addDays(FIRST_DATE, dayCount - 1) };

    expect(buildWeightSeries(listDailyWeights(dayCount), range).points).toHaveLength(dayCount);
  });

  test('the line turns solid between the first two averages', () => {
    const { points } = buildWeightSeries(listDailyWeights(4));

    expect(points.slice(1, 4).map(point => point.isDashed)).toEqual([true, true, false]);
  });

  test('readings outside the range are not drawn', () => {
    const { readings } = buildWeightSeries([
      [-1, 79],
      [0, 80],
      [28, 81],
    ]);

    expect(readings.map(reading => reading.value)).toEqual([80]);
  });

  test('the order of the measurements does not matter', () => {
    const weights = listDailyWeights(10, offset => 80 + offset);

    expect(buildWeightSeries([...weights].reverse())).toEqual(buildWeightSeries(weights));
  });
});

describe('change', () => {
  test('is measured from the first point in the range', () => {
    expect(
      buildWeightSeries([
        [-20, 90],
        [7, 82],
        [14, 80],
      ]).change,
    ).toBe(-2);
  });

  test('is null with one point', () => {
    expect(buildWeightSeries([[3, 80]]).change).toBeNull();
  });
});

describe('the weekly rate', () => {
  test('is the least-squares slope of the daily values', () => {
    const { weeklyRate } = buildWeightSeries([
      [0, 80],
      [7, 83],
      [14, 81],
      [21, 84],
    ]);

    expect(weeklyRate).toBeCloseTo(1, 9);
  });

  test('exists when the last reading is 14 days after the first', () => {
    expect(
      buildWeightSeries([
        [0, 80],
        [14, 79],
      ]).weeklyRate,
    ).toBeCloseTo(-0.5, 9);
  });

  test('is null when the last reading is 13 days after the first', () => {
    expect(
      buildWeightSeries([
        [0, 80],
        [13, 79],
      ]).weeklyRate,
    ).toBeNull();
  });
});

describe('lean mass', () => {
  const buildLeanMass = measurements =>
    buildSeries(measurements.map(buildMeasurement), 'leanMassKg', RANGE, DEFAULT_SETTINGS);

  test('combines a weight and a body fat value from separate entries of one day', () => {
    const { readings } = buildLeanMass([
      { date: FIRST_DATE, weightKg: 80 },
      { date: FIRST_DATE, weightKg: null, bodyFatPct: 25 },
    ]);

    expect(readings).toMatchObject([{ value: 60 }]);
  });

  test('has no value on a day without body fat', () => {
    expect(buildLeanMass([{ date: FIRST_DATE, weightKg: 80 }]).readings).toEqual([]);
  });
});

test.each([
  [12, 10],
  [18, 20],
  [0, 10],
  [99, 20],
  [null, 20],
])('the point nearest to day %s is on day %i', (dayNumber, expectedDayNumber) => {
  const points = [
    { dayNumber: 10, value: 1 },
    { dayNumber: 20, value: 2 },
  ];

  expect(findNearestPoint(points, dayNumber).dayNumber).toBe(expectedDayNumber);
});
