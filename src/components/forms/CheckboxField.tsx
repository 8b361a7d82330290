import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { CheckCircle } from '../CheckCircle';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldMessage } from './FieldMessage';
import type { FieldBinding } from './useSchemaForm';

/** A statement that the patient confirms. */
export function CheckboxField<Values extends FieldValues>({
  control,
  name,
  label,
}: FieldBinding<Values, boolean> & { label: string }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <>
      <Touchable
        role="checkbox"
        label={label}
        aria-checked={field.value}
        onPress={() => field.onChange(!field.value)}
        className="min-h-12 flex-row items-center gap-3 px-1"
      >
        <CheckCircle isChecked={field.value} />
        <Text variant="label" className="flex-1">
          {label}
        </Text>
      </Touchable>
      <FieldMessage error={fieldState.error?.message} />
    </>
  );
}
