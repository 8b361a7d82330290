import type { ReactElement, ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '../Chip';
import type { Option } from '../SegmentedControl';
import { Field } from './Field';
import type { FieldBinding } from './useSchemaForm';

interface ChoiceFieldProps<Values extends FieldValues> extends FieldBinding<Values, string | number | null> {
  label: string;
  hint?: string;
  options: readonly (Option<string | number> & {
    accessibleName?: string;
    adornment?: ReactNode;
    className?: string;
  })[];
  /** Pressing the selected chip sets the value to `null`. */
  isClearable?: boolean;
}

/** A single choice among short chips that wrap. No choice is `null`. */
export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  options,
  isClearable = false,
}: ChoiceFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {options.map(({ value, ...chipProps }) => (
          <Chip
            key={value}
            {...chipProps}
            isSelected={value === field.value}
            onPress={() => field.onChange(isClearable && value === field.value ? null : value)}
          />
        ))}
      </View>
    </Field>
  );
}
