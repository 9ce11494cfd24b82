import { formatDateRange } from '../formatDate';

const TODAY = '2027-01-10';

test.each([
  ['2026-10-19', '2027-01-10', '19 Oct – 10 Jan'],
  ['2025-03-03', '2025-06-01', '3 Mar – 1 Jun 2025'],
  ['2026-01-10', '2027-01-10', '10 Jan 2026 – 10 Jan 2027'],
  ['2025-03-03', '2025-03-03', '3 Mar 2025'],
])('the range from %s to %s reads "%s"', (from, to, expectedText) => {
  expect(formatDateRange({ from, to }, TODAY)).toBe(expectedText);
});

test('a range without a reference day always has its year', () => {
  expect(formatDateRange({ from: '2027-01-04', to: TODAY })).toBe('4 Jan – 10 Jan 2027');
});
