import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time' | 'datetime';
  label: string;
  value: Date;
  maximumDate?: Date;
  minimumDate?: Date;
  onChange(value: Date): void;
  /** Called when a picker that is a dialog closes. An inline picker stays until it is unmounted. */
  onClose(): void;
}

/** The picker is open while it is mounted. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
