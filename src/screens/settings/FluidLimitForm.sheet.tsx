import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FluidLimitField, useFluidLimitEditor } from '../../components/profile/FluidLimitField';
import { useMeasures } from '../../contexts/useQuery';
import { FormSheetLayout } from '../../layouts/FormSheet.layout';
import { useProfileEdit } from './useProfileEdit';

export function FluidLimitFormSheet(): ReactElement {
  const { t } = useTranslation();
  const { profile, saveChanges } = useProfileEdit(t('settings.fluidLimit.saved'));
  const editor = useFluidLimitEditor(useMeasures().drink, profile.fluidLimitMl);
  return (
    <FormSheetLayout
      title={t('settings.fluidLimit.title')}
      subtitle={t('settings.fluidLimit.message')}
      form={editor.form}
      onSave={saveChanges}
    >
      <FluidLimitField editor={editor} hint={t('settings.fluidLimit.hint')} />
    </FormSheetLayout>
  );
}
