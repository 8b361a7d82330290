import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnitsFields, useUnitsForm } from '../../../components/profile/UnitsFields';
import { FormStep } from '../components/FormStep';
import type { StepProps } from '../step';

export function UnitsStep(step: StepProps): ReactElement {
  const { t } = useTranslation();
  const form = useUnitsForm(step.draft);
  return (
    <FormStep step={step} form={form} title={t('setup.units.title')} message={t('setup.units.message')}>
      <UnitsFields form={form} background="surface" />
    </FormStep>
  );
}
