export const NOTE_MAX_LENGTH = 280;

/** Counts code points, as SQLite's `length()` does, so an emoji is not counted twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Converts typed text to its stored form: trimmed, without U+0000, and null when blank. */
export function normalizeNote(text: string): string | null {
  return text.replaceAll('\0', '').trim() || null;
}

/** Returns the message for a note that is over the limit, or null. */
export function validateNote(text: string): string | null {
  const isTooLong = countCharacters(text.trim()) > NOTE_MAX_LENGTH;
  return isTooLong ? `A note can have up to ${NOTE_MAX_LENGTH} characters.` : null;
}
