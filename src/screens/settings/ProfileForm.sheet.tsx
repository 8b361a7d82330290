import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Field } from '../../components/forms/Field';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { createModalityInput, ModalityField } from '../../components/profile/ModalityField';
import { createNameInput, NameField } from '../../components/profile/NameField';
import { FormSheetLayout } from '../../layouts/FormSheet.layout';
import { useProfileEdit } from './useProfileEdit';

export function ProfileFormSheet(): ReactElement {
  const { t } = useTranslation();
  const { profile, saveChanges } = useProfileEdit(t('settings.profile.saved'));
  const form = useSchemaForm(z.object({ displayName: createNameInput(), modality: createModalityInput() }), {
    displayName: profile.displayName ?? '',
    modality: profile.modality ?? '',
  });
  return (
    <FormSheetLayout title={t('settings.profile.title')} form={form} onSave={saveChanges}>
      <NameField control={form.control} name="displayName" />
      <Field label={t('settings.profile.modality')}>
        <ModalityField control={form.control} name="modality" />
      </Field>
    </FormSheetLayout>
  );
}
