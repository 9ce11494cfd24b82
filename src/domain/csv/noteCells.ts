import { countCharacters, normalizeNote, NOTE_MAX_LENGTH } from '../notes';
import { readCell, type ImportContext } from './readFields';
import type { Row } from './table';

const NOTE_REPLACEMENTS: [RegExp, string][] = [
  // The apostrophe with which an export keeps a note from becoming a formula.
  [/^'(?=\s*[=+\-@])/, ''],
  // Daylio writes formatted notes as HTML.
  [/<br\s*\/?>|<\/(li|p)>/g, '\n'],
  [/<\/?(b|i|u|p|ul|ol|li)>/g, ''],
  [/&nbsp;/g, ' '],
  [/&amp;/g, '&'],
  // UTF-8 cannot hold a lone surrogate.
  [/[\uD800-\uDFFF]/gu, ''],
];

/** Returns the whole note, which can exceed `NOTE_MAX_LENGTH`. */
export function readNote(row: Row, context: ImportContext): string | null {
  const columnCount = context.table.columns.length;
  // Unquoted commas in a final note produce cells beyond the last column.
  const isLastColumn = context.mapping.columnIndexes.note === columnCount - 1;
  const overflow = isLastColumn ? row.cells.slice(columnCount).map(cell => cell.trim()) : [];
  const text = [readCell(row, 'note', context), ...overflow].filter(Boolean).join(', ');
  return text === '' ? null : normalizeNote(cleanNote(text));
}

function cleanNote(note: string): string {
  return NOTE_REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    note,
  );
}

export function joinNotes(notes: readonly (string | null)[]): string | null {
  return Array.from(new Set(notes.filter(Boolean))).join('\n') || null;
}

export function shortenNote(note: string | null): string | null {
  if (note === null || countCharacters(note) <= NOTE_MAX_LENGTH) {
    return note;
  }
  const keptCharacters = Array.from(note).slice(0, NOTE_MAX_LENGTH - 1);
  return `${keptCharacters.join('')}…`;
}
