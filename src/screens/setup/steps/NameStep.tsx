import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { Card } from '../../../components/Card';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { Avatar } from '../../../components/profile/Avatar';
import { createNameInput, NameField } from '../../../components/profile/NameField';
import { FormStep } from '../components/FormStep';
import type { StepProps } from '../step';

export function NameStep(step: StepProps): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(z.object({ displayName: createNameInput() }), {
    displayName: step.draft.displayName ?? '',
  });
  const typedName = useWatch({ control: form.control, name: 'displayName' });
  return (
    <FormStep step={step} form={form} title={t('setup.name.title')} message={t('setup.name.message')}>
      <Card className="gap-1">
        <View className="items-center pt-2">
          <Avatar name={typedName} />
        </View>
        <NameField
          control={form.control}
          name="displayName"
          autoFocus
          onSubmitEditing={() => void form.handleSubmit(step.onContinue)()}
        />
      </Card>
    </FormStep>
  );
}
