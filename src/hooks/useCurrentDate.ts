import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { Clock } from '../services/Clock';
import { addDays, type IsoDate } from '../utils/dates';
import { toLocalDate, toLocalInstant } from '../utils/timestamps';

/** The clock or the time zone can change while the app is open. */
const MAX_CHECK_INTERVAL_MS = 60_000;

/** Returns the local date of `clock`, updated at midnight and when the app becomes active. */
export function useCurrentDate(clock: Clock): IsoDate {
  const [today, setToday] = useState(() => toLocalDate(clock.getNow()));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;

    function updateDate(): void {
      const now = clock.getNow();
      const date = toLocalDate(now);
      const msUntilMidnight = toLocalInstant(addDays(date, 1)).getTime() - now.getTime();
      setToday(date);
      clearTimeout(timer);
      timer = setTimeout(updateDate, Math.min(msUntilMidnight, MAX_CHECK_INTERVAL_MS));
    }

    updateDate();
    const subscription = AppState.addEventListener('change', updateDate);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [clock]);

  return today;
}
