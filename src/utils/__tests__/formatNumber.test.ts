import { formatCount, formatDecimal, formatReading, formatSigned } from '../formatNumber';

test.each([
  [151, '151.0'],
  [82.4, '82.4'],
  [82.45, '82.45'],
  [150.99999999, '151.0'],
])('the reading %d is written "%s"', (value, expected) => {
  expect(formatReading(value)).toBe(expected);
});

test.each([
  [0.3, '+0.3'],
  [-3.3, '−3.3'],
  [-0.04, '0.0'],
  [0.04, '0.0'],
])('the change %d is written "%s"', (value, expected) => {
  expect(formatSigned(value)).toBe(expected);
});

test('a half rounds up although its binary form is slightly lower', () => {
  expect(formatDecimal(82.35)).toBe('82.4');
});

test.each([
  [1, '1 meal'],
  [1412, '1,412 meals'],
])('the count %d is written "%s"', (count, expected) => {
  expect(formatCount(count, 'meal')).toBe(expected);
});
