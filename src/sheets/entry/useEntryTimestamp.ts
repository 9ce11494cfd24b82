import { useState } from 'react';
import {
  resolveTimestamp,
  validateEntryTimestamp,
  type WallClock,
} from '../../domain/entry/entryDate';
import { useServices } from '../../hooks/contexts';
import {
  getTimestampDate,
  getTimestampTime,
  type IsoTime,
  type Timestamp,
} from '../../utils/timestamps';
import type { EntryDate } from './useEntryDate';

export interface EntryTimestamp extends EntryDate {
  time: IsoTime;
  setTime: (time: IsoTime) => void;
  /** True while a new entry has no chosen day or time, and so takes the time of its save. */
  isNow: boolean;
  getTimestamp: () => Timestamp;
}

/** The day and time of a meal or workout. */
export function useEntryTimestamp(storedTimestamp?: Timestamp): EntryTimestamp {
  const { clock } = useServices();
  const [chosen, setChosen] = useState<WallClock | null>(null);

  const getTimestamp = (): Timestamp => resolveTimestamp(chosen, clock.getNow(), storedTimestamp);
  const timestamp = getTimestamp();
  const date = getTimestampDate(timestamp);
  const time = getTimestampTime(timestamp);

  return {
    date,
    time,
    setDate: newDate => setChosen({ date: newDate, time }),
    setTime: newTime => setChosen({ date, time: newTime }),
    isNow: chosen === null && storedTimestamp === undefined,
    error: validateEntryTimestamp(timestamp, clock.getNow(), storedTimestamp),
    getTimestamp,
  };
}
