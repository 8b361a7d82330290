import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { DateInput, InstantInput, type DateLimits } from './DateTimeInputs';
import type { FieldBinding } from './useSchemaForm';

interface DateTimeFieldProps<Values extends FieldValues> extends FieldBinding<Values, string> {
  label: string;
  hint?: string;
}

/** Holds a calendar date, or `''` for none. */
export function DateField<Values extends FieldValues>({
  control,
  name,
  isClearable = false,
  ...props
}: DateTimeFieldProps<Values> & DateLimits & { isClearable?: boolean }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateInput
      {...props}
      value={field.value}
      onChange={field.onChange}
      onClear={isClearable && field.value ? () => field.onChange('') : undefined}
      error={fieldState.error?.message}
    />
  );
}

/** Holds an instant. */
export function InstantField<Values extends FieldValues>({
  control,
  name,
  ...props
}: DateTimeFieldProps<Values> & { isPastOnly?: boolean }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <InstantInput
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
