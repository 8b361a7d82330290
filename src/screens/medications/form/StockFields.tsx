import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NumberField } from '../../../components/forms/NumberField';
import type { MedicationFormValues } from './medicationForm';
import { PILL_DECIMALS } from './pillCountInput';

export function StockFields({
  control,
}: {
  control: Control<MedicationFormValues, unknown, unknown>;
}): ReactElement {
  const { t } = useTranslation();
  const isScheduled = useWatch({ control, name: 'frequency' }) !== 'asNeeded';
  return (
    <>
      <NumberField
        control={control}
        name="onHand"
        label={t('medications.form.onHand')}
        hint={t('medications.form.onHandHint')}
        decimals={PILL_DECIMALS}
      />
      <NumberField
        control={control}
        name="refillAt"
        label={t('medications.form.refillAt')}
        hint={t(isScheduled ? 'medications.form.refillAtScheduledHint' : 'medications.form.refillAtHint')}
        decimals={PILL_DECIMALS}
      />
    </>
  );
}
