import { getWorkoutDefaults, parseDuration, stepDuration } from '../workoutDraft';

test('the first workout defaults to strength, 60 minutes and effort 3', () => {
  expect(getWorkoutDefaults(null)).toEqual({ type: 'strength', durationMin: 60, effort: 3 });
});

test('a last-used workout without a duration still gives its type', () => {
  const defaults = getWorkoutDefaults({ type: 'cardio', durationMin: null, effort: null });

  expect(defaults).toEqual({ type: 'cardio', durationMin: 60, effort: 3 });
});

test.each([
  [60, 1, 65],
  [62, 1, 65],
  [62, -1, 60],
  [5, -1, 1],
  [600, 1, 600],
])('%d minutes stepped by %d gives %d', (durationMin, direction, expected) => {
  expect(stepDuration(durationMin, direction)).toBe(expected);
});

test.each(['', '0', '601', '45.5', '1e2'])('"%s" is not a duration', text => {
  expect(parseDuration(text)).toBeNull();
});
