import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../../../components/forms/ChoiceField';
import { NumberField } from '../../../components/forms/NumberField';
import { TextField } from '../../../components/forms/TextField';
import { DOSAGE_FORMS, STRENGTH_DECIMALS } from '../../../domain/medications/medication';
import { COMMON_UNITS, OTHER_UNIT, type MedicationFormValues } from './medicationForm';
import { PILL_DECIMALS } from './pillCountInput';

export function DoseFields({
  control,
}: {
  control: Control<MedicationFormValues, unknown, unknown>;
}): ReactElement {
  const { t } = useTranslation();
  const unit = useWatch({ control, name: 'unit' });
  const isOtherUnit = unit === OTHER_UNIT;

  return (
    <>
      <NumberField
        control={control}
        name="dose"
        label={t('medications.form.dose')}
        hint={t('medications.form.doseHint')}
        unit={isOtherUnit ? undefined : unit}
        decimals={STRENGTH_DECIMALS}
      />
      <ChoiceField
        control={control}
        name="unit"
        label={t('medications.form.unit')}
        options={[
          ...COMMON_UNITS.map((value) => ({ value, label: value })),
          {
            value: OTHER_UNIT,
            label: t('medications.form.otherUnit'),
            accessibleName: t('medications.form.otherUnitName'),
          },
        ]}
      />
      {isOtherUnit && (
        <TextField
          control={control}
          name="otherUnit"
          label={t('medications.form.unitName')}
          autoCapitalize="none"
        />
      )}
      <ChoiceField
        control={control}
        name="form"
        label={t('medications.form.form')}
        options={DOSAGE_FORMS.map((value) => ({ value, label: t(`medications.form.forms.${value}`) }))}
      />
      <NumberField
        control={control}
        name="perDose"
        label={t('medications.form.perDose')}
        decimals={PILL_DECIMALS}
        step={0.5}
      />
    </>
  );
}
