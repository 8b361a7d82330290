import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { Field } from './Field';
import { InputBox, type InputBoxProps } from './InputBox';
import type { FieldBinding } from './useSchemaForm';

type TextFieldProps<Values extends FieldValues> = FieldBinding<Values, string> &
  InputBoxProps & { hint?: string };

export function TextField<Values extends FieldValues>({
  control,
  name,
  hint,
  className,
  ...inputProps
}: TextFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field label={inputProps.label} hint={hint} error={error?.message} className={className}>
      <InputBox
        ref={ref}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={error !== undefined}
        {...inputProps}
      />
    </Field>
  );
}

/** Shows "Add a note" until it is pressed or the note has text. */
export function NoteField<Values extends FieldValues>({
  control,
  name,
}: FieldBinding<Values, string>): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const [hasInitialText] = useState(field.value !== '');
  const [isOpen, setIsOpen] = useState(hasInitialText);
  if (!isOpen) {
    return (
      <Button
        variant="plain"
        icon={Plus}
        label={t('forms.addNote')}
        className="self-start px-0"
        onPress={() => setIsOpen(true)}
      />
    );
  }
  return (
    <TextField control={control} name={name} label={t('forms.notes')} multiline autoFocus={!hasInitialText} />
  );
}
