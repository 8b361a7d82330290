import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { CheckboxField } from '../../../components/forms/CheckboxField';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { Notices } from '../../../components/profile/Notices';
import { useQuery } from '../../../contexts/useQuery';
import { getTrialDaysLeft } from '../../../services/entitlement.service';
import { FormStep } from '../components/FormStep';
import type { SetupDraft, StepProps } from '../step';

export function DisclaimerStep(step: StepProps): ReactElement {
  const { t } = useTranslation();
  const trialDaysLeft = useQuery(getTrialDaysLeft);
  // Acceptance adds nothing to the draft: `completeSetup` records its time.
  const schema = z
    .object({ isAccepted: z.boolean().refine(Boolean, t('setup.disclaimer.notAccepted')) })
    .transform((): SetupDraft => ({}));
  const form = useSchemaForm(schema, { isAccepted: false });

  return (
    <FormStep
      step={step}
      form={form}
      title={t('setup.disclaimer.title')}
      message={
        trialDaysLeft === undefined ? undefined : t('setup.disclaimer.trial', { count: trialDaysLeft })
      }
      continueLabel={t('setup.disclaimer.start')}
      footer={<CheckboxField control={form.control} name="isAccepted" label={t('setup.disclaimer.accept')} />}
    >
      <Notices />
    </FormStep>
  );
}
