import { useState } from 'react';
import { validateEntryDate } from '../../domain/entry/entryDate';
import { useServices } from '../../hooks/contexts';
import type { IsoDate } from '../../utils/dates';
import { toLocalDate } from '../../utils/timestamps';

export interface EntryDate {
  date: IsoDate;
  setDate: (date: IsoDate) => void;
  error: string | null;
}

/** The day of a measurement or mood. A new entry starts on the day on which its sheet opens. */
export function useEntryDate(storedDate?: IsoDate): EntryDate {
  const today = toLocalDate(useServices().clock.getNow());
  const [date, setDate] = useState(storedDate ?? today);
  return { date, setDate, error: validateEntryDate(date, today, storedDate) };
}
