/** A sample of the experiments that `npm run simulate` runs in full. */
import {
  MAX_FALSE_POSITIVE_RATE,
  MIN_DETECTION_RATE,
  runExperiment,
  USER_MODELS,
} from '../../../../bench/simulation/runExperiment';

test.each([
  { modelName: 'independent', weekCount: 8, weekdayIndex: 0, userCount: 500 },
  { modelName: 'drifting', weekCount: 8, weekdayIndex: 6, userCount: 500 },
  { modelName: 'drifting', weekCount: 26, weekdayIndex: 3, userCount: 200 },
])(
  'at most 5% of users without an effect get a "Stands out": $modelName, $weekCount weeks',
  ({ modelName, ...experiment }) => {
    const result = runExperiment({ model: USER_MODELS[modelName], ...experiment });

    expect(result.anySignificantRate).toBeLessThanOrEqual(MAX_FALSE_POSITIVE_RATE);
  },
);

test('a planted effect "Stands out" for at least 80% of users by 26 weeks', () => {
  const result = runExperiment({
    model: USER_MODELS.planted,
    weekCount: 26,
    weekdayIndex: 2,
    userCount: 200,
  });

  expect(result.detectionRate).toBeGreaterThanOrEqual(MIN_DETECTION_RATE);
});
