export const DECIMAL_KEY = '.';

/** Four whole digits let a missed decimal point show as out of range instead of being cut off. */
const KEYPAD_TEXT_PATTERN = /^\d{1,4}([.,]\d{0,2})?$/;

/** Appends a digit or the decimal point. Returns `text` when the result would be malformed. */
export function appendKey(text: string, key: string): string {
  const appended = text + key;
  return KEYPAD_TEXT_PATTERN.test(appended) ? appended : text;
}
