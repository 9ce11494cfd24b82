import fc from 'fast-check';
import { addDays, toDayNumber } from '../../utils/dates';
import { averageFigure, getGroupSize, groupWeeks, MAX_GROUP_COUNT } from '../weekGroups';

const FIRST_MONDAY = '2017-01-02';

function buildWeeks(weekCount) {
  return Array.from({ length: weekCount }, (_, index) => ({
    weekStart: addDays(FIRST_MONDAY, index * 7),
  }));
}

test.each([
  [27, 1],
  [53, 2],
  [157, 4],
  [523, 13],
  [1045, 26],
  [2970, 104],
])('%i weeks are merged in groups of %i', (weekCount, expectedSize) => {
  expect(getGroupSize(weekCount)).toBe(expectedSize);
});

test('the count of groups stays within the limit', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 3000 }),
      weekCount => Math.ceil(weekCount / getGroupSize(weekCount)) <= MAX_GROUP_COUNT,
    ),
  );
});

test('every week is in exactly one group, in order', () => {
  const weeks = buildWeeks(523);

  expect(groupWeeks(weeks).flatMap(group => group.weeks)).toEqual(weeks);
});

test('the oldest group takes the remainder', () => {
  const firstDay = toDayNumber(FIRST_MONDAY);

  expect(groupWeeks(buildWeeks(53)).slice(0, 2)).toMatchObject([
    { days: [firstDay, firstDay + 6] },
    { days: [firstDay + 7, firstDay + 20] },
  ]);
});

test('a week without data does not lower the average of its group', () => {
  const weeks = [{ workoutCount: 4 }, { workoutCount: null }, { workoutCount: 0 }];

  expect(averageFigure(weeks, 'workoutCount')).toBe(2);
});

test('a group without data has no average', () => {
  expect(averageFigure([{ workoutCount: null }], 'workoutCount')).toBeNull();
});
