import type { ChangeEvent, ReactElement } from 'react';

import { toCalendarDate, toClockTime, toLocalDate } from '../../src/lib/dates';
import type { DateTimePickerProps } from '../../src/ports/DateTimePicker';

export function BrowserDateTimePicker({ mode, label, value, onChange }: DateTimePickerProps): ReactElement {
  const date = toCalendarDate(value);
  const time = toClockTime(value);
  const initialText = { date, time, datetime: `${date}T${time}` }[mode];

  function handleChange({ target: { value: text } }: ChangeEvent<HTMLInputElement>): void {
    if (text === '') return;
    if (mode === 'time') onChange(toLocalDate(date, text));
    else onChange(toLocalDate(text.slice(0, 10), mode === 'date' ? time : text.slice(11)));
  }

  return (
    <input
      className="preview-picker"
      type={mode === 'datetime' ? 'datetime-local' : mode}
      aria-label={`${label} picker`}
      defaultValue={initialText}
      onChange={handleChange}
    />
  );
}
