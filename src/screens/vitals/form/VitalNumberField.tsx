import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NumberField } from '../../../components/forms/NumberField';
import type { VitalName } from '../../../domain/vitals/reading';
import { findUnusualReason } from '../../../domain/vitals/unusualVitals';
import type { ReadingForm, VitalFields } from './readingForm';

interface VitalNumberFieldProps {
  control: ReadingForm['control'];
  fields: VitalFields;
  name: VitalName;
  hint?: string;
  lastWeightKg?: number;
  autoFocus?: boolean;
}

export function VitalNumberField({ fields, lastWeightKg, ...props }: VitalNumberFieldProps): ReactElement {
  const { t } = useTranslation();
  const { control, name } = props;
  const { label, unit, decimals, input } = fields[name];
  const value = input.safeParse(useWatch({ control, name })).data;
  const unusualReason = findUnusualReason(name, value, lastWeightKg);
  return (
    <NumberField
      {...props}
      label={label}
      unit={unit}
      decimals={decimals}
      warning={unusualReason && t(`vitals.form.unusual.${unusualReason}`)}
    />
  );
}
