import { findMarkedPoint } from '../timeChartModel';

/** Three weeks. The range cuts the first to its Sunday, and the last has no value. */
const WEEKLY_LINE = {
  points: [
    { dayNumber: 6, value: 2 },
    { dayNumber: 10, value: 4 },
  ],
  periods: [{ days: [0, 6] }, { days: [7, 13] }, { days: [14, 20] }],
};

test("a Monday marks its own week's point, even when the previous week's is nearer", () => {
  expect(findMarkedPoint(WEEKLY_LINE, 7).value).toBe(4);
});

test('a week without a value has no marked point', () => {
  expect(findMarkedPoint(WEEKLY_LINE, 14)).toBeUndefined();
});

test('a daily line marks its nearest point', () => {
  expect(findMarkedPoint({ points: WEEKLY_LINE.points }, 7).value).toBe(2);
});
