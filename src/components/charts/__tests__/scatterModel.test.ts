import { findTappedIndex } from '../scatterModel';

const PIXELS = [
  { x: 10, y: 10 },
  { x: 100, y: 100 },
  { x: 30, y: 10 },
  { x: 100, y: 100 },
];

test('a tap selects the nearest point', () => {
  expect(findTappedIndex(PIXELS, { x: 24, y: 30 }, null)).toBe(2);
});

test('a tap far from every point selects none', () => {
  expect(findTappedIndex(PIXELS, { x: 200, y: 10 }, 0)).toBeNull();
});

test.each([
  [null, 1],
  [1, 3],
  [3, 1],
])('a tap on coincident points moves the selection from %s to %s', (selectedIndex, expected) => {
  expect(findTappedIndex(PIXELS, { x: 102, y: 99 }, selectedIndex)).toBe(expected);
});
