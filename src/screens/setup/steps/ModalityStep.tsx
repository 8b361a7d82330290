import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { createModalityInput, ModalityField } from '../../../components/profile/ModalityField';
import { FormStep } from '../components/FormStep';
import type { StepProps } from '../step';

export function ModalityStep(step: StepProps): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(z.object({ modality: createModalityInput() }), {
    modality: step.draft.modality ?? '',
  });
  return (
    <FormStep step={step} form={form} title={t('setup.modality.title')} message={t('setup.modality.message')}>
      <ModalityField control={form.control} name="modality" background="surface" />
    </FormStep>
  );
}
