import type { IsoDate } from '../utils/dates';

/** The platform's date or time picker. It is a service because it has no browser build. */
export interface DateFieldProps {
  mode: 'date' | 'time';
  /** The accessible name. */
  label: string;
  /** `YYYY-MM-DD` in date mode, `HH:mm` in time mode. */
  value: string;
  /** The last selectable day in date mode. */
  maximumDate?: IsoDate;
  /** Receives a valid value in the format of `value`. */
  onChange: (value: string) => void;
}
