import { pairs } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import fc from 'fast-check';
import { toDayNumber } from '../../../utils/dates';
import { formatSigned } from '../../../utils/formatNumber';
import {
  buildTimeTicks,
  buildValueTicks,
  estimateLabelWidth,
  roundDomain,
  selectFittingTicks,
} from '../ticks';

const getLabels = ticks => ticks.map(tick => tick.label);

describe('value ticks', () => {
  test('are round in the display unit and reach both bounds', () => {
    const domain = roundDomain([80, 83], 'lb', 3);

    expect(getLabels(buildValueTicks(domain, 'lb', 3))).toEqual([
      '176',
      '178',
      '180',
      '182',
      '184',
    ]);
  });

  test('share one count of decimals, except for zero', () => {
    const ticks = buildValueTicks([-1, 1], 'cm', 5, formatSigned);

    expect(getLabels(ticks)).toEqual(['−1.0', '−0.5', '0', '+0.5', '+1.0']);
  });
});

describe('time ticks', () => {
  test.each([
    ['Mondays', '2026-12-14', ['21 Dec', '28 Dec', '4 Jan']],
    ['months', '2026-10-19', ['Nov', 'Dec', 'Jan']],
    ['years', '2017-01-13', ['2018', '2020', '2022', '2024', '2026']],
  ])('fall on %s for a range from %s', (_interval, from, expectedLabels) => {
    const ticks = buildTimeTicks([toDayNumber(from), toDayNumber('2027-01-10')]);

    expect(getLabels(ticks)).toEqual(expectedLabels);
  });

  /** Asserts `isValid` for the label edges and the width of charts of any range and size. */
  function assertForAllCharts(isValid) {
    const dayCounts = fc.oneof(
      fc.integer({ min: 1, max: 200 }),
      fc.integer({ min: 200, max: 20_000 }),
    );
    const lastDays = fc.integer({ min: 20_000, max: 21_000 });
    fc.assert(
      fc.property(
        lastDays,
        dayCounts,
        fc.integer({ min: 250, max: 400 }),
        (lastDay, dayCount, width) => {
          const firstDay = lastDay - dayCount + 1;
          const getX = scaleLinear([firstDay - 0.5, lastDay + 0.5], [34, width - 34]);
          const ticks = selectFittingTicks(buildTimeTicks([firstDay, lastDay]), getX, width);
          const edges = ticks.map(({ value, label }) => ({
            left: getX(value) - estimateLabelWidth(label) / 2,
            right: getX(value) + estimateLabelWidth(label) / 2,
          }));
          return isValid(edges, width);
        },
      ),
      { numRuns: 500 },
    );
  }

  test('labels never overlap', () => {
    assertForAllCharts(edges => pairs(edges).every(([first, second]) => first.right < second.left));
  });

  test('labels never leave the chart', () => {
    assertForAllCharts((edges, width) =>
      edges.every(({ left, right }) => left >= 0 && right <= width),
    );
  });

  test('every range has a label', () => {
    assertForAllCharts(edges => edges.length > 0);
  });
});
