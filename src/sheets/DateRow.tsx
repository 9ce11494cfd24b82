import type { ReactElement } from 'react';
import { ListRow } from '../components/ListRow';
import { useServices, useToday } from '../hooks/contexts';
import type { IsoDate } from '../utils/dates';

export interface DateRowProps {
  label: string;
  date: IsoDate;
  onChange: (date: IsoDate) => void;
}

/** A row with the platform's date picker, which offers no day in the future. */
export function DateRow({ label, date, onChange }: DateRowProps): ReactElement {
  const { DateField } = useServices();
  const today = useToday();
  // Travel can put a stored date in the future, and the picker must still be able to show it.
  const maximumDate = date > today ? date : today;
  return (
    <ListRow
      title={label}
      trailing={
        <DateField
          mode="date"
          label={label}
          value={date}
          maximumDate={maximumDate}
          onChange={onChange}
        />
      }
    />
  );
}
