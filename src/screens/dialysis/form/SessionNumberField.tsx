import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NumberField } from '../../../components/forms/NumberField';
import type { UnusualReason } from '../../../domain/dialysis/unusualValues';
import { formatMeasureValue, getUnitLabel } from '../../../i18n/format';
import { formatFieldValue, type NumericField } from '../numericFields';
import { DurationField } from './DurationField';
import type { SessionFormControl } from './useSessionForm';

interface SessionNumberFieldProps {
  control: SessionFormControl;
  field: NumericField;
  /** `undefined` while the text is blank or invalid. */
  value: number | undefined;
  copiedValue: number | undefined;
  unusualReason: UnusualReason | undefined;
}

export function SessionNumberField({
  control,
  field,
  value,
  copiedValue,
  unusualReason,
}: SessionNumberFieldProps): ReactElement {
  const { t } = useTranslation();
  const { name, label, bounds, measure, step } = field;

  function getHint(): string | undefined {
    if (copiedValue === undefined) return name === 'initialDrainMl' ? t('dialysis.form.optional') : undefined;
    if (value === copiedValue) return t('dialysis.form.sameAsLast');
    return t('dialysis.form.lastValue', {
      value: measure ? formatMeasureValue(copiedValue, measure) : formatFieldValue(field, copiedValue),
    });
  }

  const sharedProps = {
    control,
    label,
    hint: getHint(),
    warning: unusualReason && t(`dialysis.form.unusual.${unusualReason}`),
  };
  if (name === 'durationMin') return <DurationField {...sharedProps} />;
  return (
    <NumberField
      {...sharedProps}
      name={name}
      unit={measure && getUnitLabel(measure)}
      decimals={measure?.inputDecimals}
      step={step}
      isSigned={bounds.min < 0}
    />
  );
}
