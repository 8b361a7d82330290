import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { toCalendarDate, toClockTime, toLocalDate } from '../lib/dates';
import type { DateTimePickerProps } from '../ports/DateTimePicker';

function InlinePicker({
  mode,
  label,
  value,
  onChange,
  minimumDate,
  maximumDate,
}: DateTimePickerProps): ReactElement {
  return (
    <NativeDateTimePicker
      accessibilityLabel={label}
      display="spinner"
      mode={mode}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

/** Android has no combined dialog, so `datetime` shows the date dialog and then the time dialog. */
function DialogPicker({
  mode,
  value,
  onChange,
  onClose,
  minimumDate,
  maximumDate,
}: DateTimePickerProps): ReactElement {
  const [pickedDate, setPickedDate] = useState<Date>();
  const dialogMode = mode === 'time' || pickedDate ? 'time' : 'date';

  function handleValueChange(picked: Date): void {
    if (mode === 'datetime' && !pickedDate) {
      setPickedDate(picked);
      return;
    }
    onChange(pickedDate ? toLocalDate(toCalendarDate(pickedDate), toClockTime(picked)) : picked);
    onClose();
  }

  return (
    <NativeDateTimePicker
      key={dialogMode}
      mode={dialogMode}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      onValueChange={(_event, picked) => handleValueChange(picked)}
      onDismiss={onClose}
      onError={onClose}
    />
  );
}

export function SystemDateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'ios' ? <InlinePicker {...props} /> : <DialogPicker {...props} />;
}
