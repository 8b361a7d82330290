import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { CheckCircle } from '../../../components/CheckCircle';
import { FieldMessage } from '../../../components/forms/FieldMessage';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { Notices } from '../../../components/profile/Notices';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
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
  const { field, fieldState } = useController({ control: form.control, name: 'isAccepted' });

  return (
    <FormStep
      step={step}
      form={form}
      title={t('setup.disclaimer.title')}
      message={
        trialDaysLeft === undefined ? undefined : t('setup.disclaimer.trial', { count: trialDaysLeft })
      }
      continueLabel={t('setup.disclaimer.start')}
      footer={
        <>
          <Touchable
            role="checkbox"
            label={t('setup.disclaimer.accept')}
            aria-checked={field.value}
            onPress={() => field.onChange(!field.value)}
            className="min-h-12 flex-row items-center gap-3 px-1"
          >
            <CheckCircle isChecked={field.value} />
            <Text variant="label" className="flex-1">
              {t('setup.disclaimer.accept')}
            </Text>
          </Touchable>
          <FieldMessage error={fieldState.error?.message} />
        </>
      }
    >
      <Notices />
    </FormStep>
  );
}
