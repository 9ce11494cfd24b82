import { appendKey } from '../keypad';

test.each([
  ['appends a digit', '82', '5', '825'],
  ['appends a decimal point', '82', '.', '82.'],
  ['ignores a second decimal point', '82.4', '.', '82.4'],
  ['ignores a point after a comma', '82,4', '.', '82,4'],
  ['ignores a third decimal', '82.45', '1', '82.45'],
  ['ignores a leading point', '', '.', ''],
])('appendKey %s', (_description, text, key, expected) => {
  expect(appendKey(text, key)).toBe(expected);
});
