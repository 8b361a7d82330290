import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { Toggle, type ToggleProps } from '../Toggle';
import type { FieldBinding } from './useSchemaForm';

export function ToggleField<Values extends FieldValues>({
  control,
  name,
  ...toggleProps
}: FieldBinding<Values, boolean> & Pick<ToggleProps, 'label' | 'description' | 'isDisabled'>): ReactElement {
  const { field } = useController({ control, name });
  return <Toggle isOn={field.value} onChange={field.onChange} className="px-0" {...toggleProps} />;
}
