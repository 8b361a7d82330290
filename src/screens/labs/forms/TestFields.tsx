import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NumberField } from '../../../components/forms/NumberField';
import { TextField } from '../../../components/forms/TextField';
import { Text } from '../../../components/Text';
import { MAX_LAB_DECIMALS } from '../../../domain/labs/lab';
import { getInlineUnit } from './inlineUnit';
import type { TestValues } from './testSchema';

interface TestFieldsProps {
  control: Control<TestValues, unknown, unknown>;
}

export function LimitFields({ control }: TestFieldsProps): ReactElement {
  const { t } = useTranslation();
  const unit = useWatch({ control, name: 'unit' });
  const inlineUnit = getInlineUnit(unit);
  return (
    <>
      {(['low', 'high'] as const).map((name) => (
        <NumberField
          key={name}
          control={control}
          name={name}
          label={t(`labs.testForm.${name}`)}
          unit={inlineUnit}
          hint={inlineUnit === undefined ? unit : undefined}
          decimals={MAX_LAB_DECIMALS}
        />
      ))}
      <Text variant="secondary">{t('labs.testForm.limitsHint')}</Text>
    </>
  );
}

export function CustomTestFields({
  control,
  unitHint,
}: TestFieldsProps & { unitHint?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TextField control={control} name="name" label={t('labs.testForm.name')} />
      <TextField
        control={control}
        name="unit"
        label={t('labs.form.unit')}
        hint={unitHint}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <LimitFields control={control} />
    </>
  );
}
