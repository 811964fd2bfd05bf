import { format, parse } from 'date-fns';
import type { ChangeEvent, JSX } from 'react';

import type { DatePickerProps } from '../../src/services/device/types';

const DATE_FORMAT = 'yyyy-MM-dd';

export function BrowserDatePicker({
  value,
  minimumDate,
  maximumDate,
  onValueChange,
}: DatePickerProps): JSX.Element {
  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    // A native picker cannot return an incomplete date or one outside its range.
    if (target.validity.valid) {
      const date = parse(target.value, DATE_FORMAT, value);
      const nativeEvent = { timestamp: date.getTime(), utcOffset: -date.getTimezoneOffset() };
      onValueChange?.({ nativeEvent }, date);
    }
  }

  return (
    <input
      type="date"
      aria-label="Date"
      required
      defaultValue={format(value, DATE_FORMAT)}
      min={minimumDate && format(minimumDate, DATE_FORMAT)}
      max={maximumDate && format(maximumDate, DATE_FORMAT)}
      style={{ padding: 16, border: 0, background: 'none', font: '17px Barlow_500Medium' }}
      onChange={handleChange}
    />
  );
}
