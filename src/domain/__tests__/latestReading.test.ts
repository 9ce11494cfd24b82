import { findLatestReading } from '../latestReading';

function findComparison(...earlierDayCounts) {
  const readings = [...earlierDayCounts, 0].map(dayCount => ({
    dayNumber: 100 - dayCount,
    value: 80 + dayCount,
  }));
  return findLatestReading(readings).comparison;
}

test('the change is against the latest day that is at least 7 days earlier', () => {
  expect(findComparison(12, 9, 6)).toEqual({ change: -9, dayCount: 9 });
});

test.each([7, 14])('a day %d days earlier is compared', dayCount => {
  expect(findComparison(dayCount)).toMatchObject({ dayCount });
});

test.each([6, 15])('a day %d days earlier is not compared', dayCount => {
  expect(findComparison(dayCount)).toBeNull();
});
