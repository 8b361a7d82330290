import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { useRuntime } from '../../contexts/runtime';
import type { DateTimePickerProps } from '../../ports/DateTimePicker';
import { Button, IconButton } from '../Button';
import { Field } from './Field';

export interface PickerLabelProps {
  label: string;
  hint?: string;
  error?: string;
  /** Adds a button that removes the value. */
  onClear?(): void;
}

interface PickerInputProps extends PickerLabelProps, Omit<DateTimePickerProps, 'onClose' | 'label'> {
  valueText: string;
  onOpen?(): void;
}

/** A label and a pill that opens the system date or time picker. */
export function PickerInput({
  label,
  hint,
  error,
  onClear,
  onOpen,
  valueText,
  ...pickerProps
}: PickerInputProps): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useRuntime().ports;
  const [isOpen, setIsOpen] = useState(false);

  function togglePicker(): void {
    Keyboard.dismiss();
    if (!isOpen) onOpen?.();
    setIsOpen(!isOpen);
  }

  function clearValue(): void {
    setIsOpen(false);
    onClear?.();
  }

  return (
    <View className="gap-2">
      <Field label={label} hint={hint} error={error} isInline>
        <View className="max-w-full flex-row items-center gap-1">
          <Button
            size="small"
            variant={isOpen ? 'tinted' : 'neutral'}
            icon={pickerProps.mode === 'date' ? Calendar : Clock}
            label={valueText}
            accessibleName={t('forms.fieldValue', { label, value: valueText })}
            onPress={togglePicker}
            className="shrink"
          />
          {onClear && (
            <IconButton
              variant="plain"
              tone="muted"
              icon={X}
              label={t('forms.clear', { label })}
              onPress={clearValue}
            />
          )}
        </View>
      </Field>
      {isOpen && <DateTimePicker label={label} onClose={() => setIsOpen(false)} {...pickerProps} />}
    </View>
  );
}
