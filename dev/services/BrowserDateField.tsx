import type { ReactElement } from 'react';
import { EARLIEST_DATE } from '../../src/domain/schemas';
import type { DateFieldProps } from '../../src/services/DateField';

export function BrowserDateField({
  mode,
  label,
  value,
  maximumDate,
  onChange,
}: DateFieldProps): ReactElement {
  // The input holds partial values while the user types, so it owns its text between changes.
  function showValue(input: HTMLInputElement | null): void {
    if (input !== null && input !== document.activeElement) {
      input.value = value;
    }
  }

  return (
    <input
      ref={showValue}
      className="date-field"
      type={mode}
      aria-label={label}
      required
      min={mode === 'date' ? EARLIEST_DATE : undefined}
      max={maximumDate}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      onBlur={({ target }) => (target.value = value)}
    />
  );
}
