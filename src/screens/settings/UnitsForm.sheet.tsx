import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnitsFields, useUnitsForm } from '../../components/profile/UnitsFields';
import { FormSheetLayout } from '../../layouts/FormSheet.layout';
import { useProfileEdit } from './useProfileEdit';

export function UnitsFormSheet(): ReactElement {
  const { t } = useTranslation();
  const { profile, saveChanges } = useProfileEdit(t('settings.units.saved'));
  const form = useUnitsForm(profile);
  return (
    <FormSheetLayout title={t('settings.units.title')} form={form} onSave={saveChanges}>
      <UnitsFields form={form} />
    </FormSheetLayout>
  );
}
