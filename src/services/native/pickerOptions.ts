import { EARLIEST_DATE } from '../../domain/schemas';
import { getTimestampTime, toLocalDate, toLocalInstant, toTimestamp } from '../../utils/timestamps';
import type { DateFieldProps } from '../DateField';

/** A time is shown on a day without a DST change, so that every `HH:mm` exists. */
const TIME_REFERENCE_DATE = '2000-01-01';

export interface PickerOptions {
  mode: DateFieldProps['mode'];
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onValueChange: (event: unknown, instant: Date) => void;
}

/** Converts between the field's strings and the local instants that both system pickers use. */
export function createPickerOptions(props: DateFieldProps): PickerOptions {
  const { mode, value, maximumDate, onChange } = props;
  if (mode === 'time') {
    return {
      mode,
      value: toLocalInstant(TIME_REFERENCE_DATE, value),
      onValueChange: (_event, instant) => onChange(getTimestampTime(toTimestamp(instant))),
    };
  }
  return {
    mode,
    value: toLocalInstant(value, '12:00'),
    // At UTC, midnight on this date is timestamp 0, which the iOS picker reads as no minimum.
    minimumDate: toLocalInstant(EARLIEST_DATE, '00:01'),
    maximumDate: maximumDate === undefined ? undefined : toLocalInstant(maximumDate, '23:59'),
    onValueChange: (_event, instant) => onChange(toLocalDate(instant)),
  };
}
