import { useState } from 'react';
import { normalizeNote, validateNote } from '../../domain/notes';

export interface EntryNote {
  text: string;
  setText: (text: string) => void;
  /** The note to store. An untouched note keeps its stored form. */
  value: string | null;
  hasChanges: boolean;
  error: string | null;
}

export function useEntryNote(storedNote: string | null = null): EntryNote {
  const storedText = storedNote ?? '';
  const [text, setText] = useState(storedText);
  const hasChanges = text !== storedText;
  return {
    text,
    setText,
    value: hasChanges ? normalizeNote(text) : storedNote,
    hasChanges,
    error: validateNote(text),
  };
}
