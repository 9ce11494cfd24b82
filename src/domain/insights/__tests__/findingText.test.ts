import type { Finding } from '../findings';
import {
  describeFinding,
  describePairDelta,
  formatFactorValue,
  formatStatistics,
} from '../findingText';

test.each([
  [
    { factor: 'adherencePct', measure: 'waistDelta', lag: 1, direction: 'negative' },
    'Weeks with higher adherence had smaller waist change the following week.',
  ],
  [
    { factor: 'workoutCount', measure: 'bodyFatDelta', lag: 0, direction: 'positive' },
    'Weeks with more workouts had larger body fat change the same week.',
  ],
])('the sentence states the factor, direction, measure and lag (%#)', (finding, expected) => {
  expect(describeFinding(finding as Finding)).toBe(expected);
});

test.each([
  [{ r: -0.8249, n: 24, lag: 1 }, 'r = −0.82 · n = 24 weeks · lag 1 week'],
  [{ r: 0.4, n: 8, lag: 0 }, 'r = 0.40 · n = 8 weeks · same week'],
])('r has two decimals and a true minus sign (%#)', (finding, expected) => {
  expect(formatStatistics(finding as Finding)).toBe(expected);
});

test.each([
  ['adherencePct', 77.78, '78%'],
  ['moodAvg', 3, '3.0'],
  ['activeEnergy', 3150.4, '3,150 kcal'],
] as const)('a %s of %d reads %s', (factor, value, expected) => {
  expect(formatFactorValue(value, factor)).toBe(expected);
});

test('a delta in inches ends with its unit, so that "in" cannot read as a preposition', () => {
  const pair = { weekStart: '2026-03-02', x: 80, y: -0.381 };
  const combination = { factor: 'adherencePct', measure: 'waistDelta', lag: 1 } as const;

  expect(describePairDelta(pair, combination, 'in')).toBe('Waist the following week: −0.15 in');
});
