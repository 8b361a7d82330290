import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field } from '../../../components/forms/Field';
import { InputBox } from '../../../components/forms/InputBox';
import { useIsNarrow } from '../../../components/theme';
import type { SessionFormControl } from './useSessionForm';

interface DurationFieldProps {
  control: SessionFormControl;
  label: string;
  hint?: string;
  warning?: string;
}

export function DurationField({ control, label, hint, warning }: DurationFieldProps): ReactElement {
  const { t } = useTranslation();
  const isInline = !useIsNarrow();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: 'durationMin' });
  const boxProps = {
    isNumeric: true,
    isInvalid: error !== undefined,
    selectTextOnFocus: true,
    onBlur,
    className: 'flex-1',
  };

  return (
    <Field label={label} hint={hint} error={error?.message} warning={warning} isInline={isInline}>
      <View className={cn('flex-row gap-2', isInline && 'w-54')}>
        <InputBox
          {...boxProps}
          ref={ref}
          label={t('dialysis.form.hours', { label })}
          unit={t('dialysis.form.hourUnit')}
          inputMode="decimal"
          value={value.hours}
          onChangeText={(hours) => onChange({ ...value, hours })}
        />
        <InputBox
          {...boxProps}
          label={t('dialysis.form.minutes', { label })}
          unit={t('dialysis.form.minuteUnit')}
          inputMode="numeric"
          value={value.minutes}
          onChangeText={(minutes) => onChange({ ...value, minutes })}
        />
      </View>
    </Field>
  );
}
