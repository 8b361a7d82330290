import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useQuery, useToday } from '../../contexts/useQuery';
import { formatDayAndTime } from '../../i18n/format';
import {
  toCalendarDate,
  toClockTime,
  toLocalDate,
  type CalendarDate,
  type ClockTime,
  type Instant,
} from '../../lib/dates';
import { formatClockTime, formatDate, formatTime } from '../../lib/formatDates';
import { getNow } from '../../services/clock.service';
import { PickerInput, type PickerLabelProps } from './PickerInput';

interface InputProps<Value> extends PickerLabelProps {
  value: Value;
  onChange(value: Value): void;
}

export interface DateLimits {
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
}

/** An empty `value` reads "Choose a date", and opening the picker sets it to today. */
export function DateInput({
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...props
}: InputProps<CalendarDate> & DateLimits): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const shownDate = value || (minimumDate !== undefined && minimumDate > today ? minimumDate : today);
  return (
    <PickerInput
      {...props}
      mode="date"
      valueText={value ? formatDate(value) : t('forms.chooseDate')}
      value={toLocalDate(shownDate, '12:00')}
      minimumDate={minimumDate === undefined ? undefined : toLocalDate(minimumDate)}
      maximumDate={maximumDate === undefined ? undefined : toLocalDate(maximumDate, '23:59')}
      onOpen={value ? undefined : () => onChange(shownDate)}
      onChange={(date) => onChange(toCalendarDate(date))}
    />
  );
}

export function TimeInput({ value, onChange, ...props }: InputProps<ClockTime>): ReactElement {
  const today = useToday();
  return (
    <PickerInput
      {...props}
      mode="time"
      valueText={formatClockTime(value)}
      value={toLocalDate(today, value)}
      onChange={(date) => onChange(toClockTime(date))}
    />
  );
}

export function InstantInput({
  value,
  onChange,
  isPastOnly,
  ...props
}: InputProps<Instant> & { isPastOnly?: boolean }): ReactElement {
  const { t } = useTranslation();
  const now = useQuery(getNow);
  const today = toCalendarDate(now);
  const isCurrentMinute = toCalendarDate(value) === today && toClockTime(value) === toClockTime(now);
  return (
    <PickerInput
      {...props}
      mode="datetime"
      valueText={
        isCurrentMinute ? t('forms.now', { time: formatTime(value) }) : formatDayAndTime(value, today)
      }
      value={new Date(value)}
      maximumDate={isPastOnly ? toLocalDate(today, '23:59') : undefined}
      onChange={(date) => onChange(date.toISOString())}
    />
  );
}
