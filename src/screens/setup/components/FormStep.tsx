import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton } from '../../../components/Button';
import type { SchemaForm } from '../../../components/forms/useSchemaForm';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import type { SetupDraft, StepProps } from '../step';
import { StepFrame } from './StepFrame';

interface FormStepProps<Values extends FieldValues, Output> {
  step: StepProps;
  form: SchemaForm<Values, Output>;
  title: string;
  message?: string;
  continueLabel?: string;
  /** A control that stays visible above the Continue button. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A step with Back, the progress bar, one question and Continue. */
export function FormStep<Values extends FieldValues, Output extends SetupDraft>({
  step: { index, lastIndex, onChange, onContinue },
  form,
  title,
  message,
  continueLabel,
  footer,
  children,
}: FormStepProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const position = { position: index, total: lastIndex };

  // The Back button, Android's Back and the iOS swipe all remove the step, so a valid answer is kept here.
  useEffect(
    () => navigation.addListener('beforeRemove', () => void form.handleSubmit(onChange)()),
    [form, navigation, onChange],
  );

  return (
    <StepFrame
      header={
        <View className="flex-row items-center gap-4 py-3">
          <IconButton
            icon={ChevronLeft}
            label={t('common.back')}
            className="bg-surface"
            onPress={navigation.goBack}
          />
          <View className="flex-1">
            <ProgressBar label={t('setup.progress', position)} fraction={index / lastIndex} />
          </View>
          <Text variant="caption" tone="muted" aria-hidden className="tabular-nums">
            {t('setup.position', position)}
          </Text>
        </View>
      }
      footer={
        <>
          {footer}
          <Button
            size="large"
            label={continueLabel ?? t('setup.continue')}
            onPress={form.handleSubmit(onContinue)}
          />
        </>
      }
    >
      <View className="gap-2 px-1">
        <Text variant="title" role="heading">
          {title}
        </Text>
        {message ? <Text tone="muted">{message}</Text> : null}
      </View>
      {children}
    </StepFrame>
  );
}
