import Cloud from 'lucide-react-native/icons/cloud';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { OptionList } from '../../../components/OptionList';
import { FormStep } from '../components/FormStep';
import type { StepProps } from '../step';

const OPTIONS = [
  { value: 'local', icon: Smartphone, tone: 'success' },
  { value: 'synced', icon: Cloud, tone: 'accent' },
] as const;

const schema = z.object({ storageChoice: z.enum(['local', 'synced']) });

export function SyncStep(step: StepProps): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(schema, { storageChoice: step.draft.storageChoice ?? 'local' });
  const { field } = useController({ control: form.control, name: 'storageChoice' });
  return (
    <FormStep step={step} form={form} title={t('sync.setup.title')} message={t('sync.setup.message')}>
      <OptionList
        label={t('sync.title')}
        background="surface"
        options={OPTIONS.map((option) => ({
          ...option,
          label: t(`sync.setup.${option.value}.title`),
          description: t(`sync.setup.${option.value}.message`),
        }))}
        value={field.value}
        onChange={field.onChange}
      />
    </FormStep>
  );
}
