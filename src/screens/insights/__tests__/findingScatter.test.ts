import type { Finding } from '../../../domain/insights/findings';
import { buildScatterAxes, buildScatterModel } from '../findingScatter';

const FINDING = {
  factor: 'workoutCount',
  measure: 'weightDelta',
  lag: 0,
  line: { slope: 1, intercept: -2 },
  pairs: [
    { weekStart: '2026-03-02', x: 3, y: 1.2 },
    { weekStart: '2026-03-09', x: 5, y: 2.5 },
  ],
} as Finding;

test('the fitted line spans the factor values', () => {
  expect(buildScatterModel(FINDING).line).toEqual([
    { x: 3, y: 1 },
    { x: 5, y: 3 },
  ]);
});

test('the delta axis covers zero and both ends of the line', () => {
  const [min, max] = buildScatterModel(FINDING).yDomain;

  expect(min).toBeLessThan(0);
  expect(max).toBeGreaterThan(3);
});

test('a workout count has only whole ticks', () => {
  const { xTicks } = buildScatterAxes(FINDING, buildScatterModel(FINDING), 'kg');

  expect(xTicks.map(tick => tick.label)).toEqual(['3', '4', '5']);
});

test("delta ticks are signed and round in the user's unit", () => {
  const { yTicks } = buildScatterAxes(FINDING, buildScatterModel(FINDING), 'lb');

  expect(yTicks.map(tick => tick.label)).toEqual(['0', '+2', '+4', '+6']);
});
