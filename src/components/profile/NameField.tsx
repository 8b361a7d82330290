import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { z } from 'zod';

import { t } from '../../i18n';
import { createTextInput } from '../forms/inputSchemas';
import { TextField } from '../forms/TextField';
import type { FieldBinding } from '../forms/useSchemaForm';

export function createNameInput(): z.ZodType<string, string> {
  return createTextInput(t('settings.profile.name')).pipe(z.string(t('settings.profile.nameRequired')));
}

export function NameField<Values extends FieldValues>(
  props: FieldBinding<Values, string> & Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'>,
): ReactElement {
  return (
    <TextField
      label={t('settings.profile.name')}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  );
}
