import Diff from 'lucide-react-native/icons/diff';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatNumberInput } from '../../lib/formatNumbers';
import { parseDecimalInput } from '../../lib/parseDecimalInput';
import { IconButton } from '../Button';
import { useIsNarrow, useIsStacked } from '../theme';
import { Field } from './Field';
import { InputBox } from './InputBox';
import type { FieldBinding } from './useSchemaForm';

const MINUS_PATTERN = /^\s*[-−]/;

interface NumberFieldProps<Values extends FieldValues> extends FieldBinding<Values, string> {
  label: string;
  hint?: string;
  unit?: string;
  placeholder?: string;
  /** The maximum number of decimals. It selects the keypad. */
  decimals?: number;
  /** Adds minus and plus buttons that change the value by this amount. */
  step?: number;
  /** Adds a sign button, because number pads often lack a minus key. */
  isSigned?: boolean;
  /** Shown under the field without blocking Save, such as "Is this right?". */
  warning?: string;
  /** Puts the label above a full-width input instead of beside it. */
  isFullWidth?: boolean;
  autoFocus?: boolean;
  className?: string;
}

export function NumberField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  decimals = 0,
  step,
  isSigned = false,
  warning,
  isFullWidth = false,
  className,
  ...inputProps
}: NumberFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const areButtonsTooWide = useIsNarrow() && (step !== undefined || isSigned);
  const isInline = !useIsStacked() && !isFullWidth && !areButtonsTooWide;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const text: string = value;
  const isNegative = MINUS_PATTERN.test(text);

  function changeBy(amount: number): void {
    const parsed = parseDecimalInput(text, decimals);
    if (parsed.status !== 'valid' && parsed.status !== 'empty') return;
    const next = (parsed.status === 'valid' ? parsed.value : 0) + amount;
    onChange(formatNumberInput(isSigned ? next : Math.max(0, next), decimals));
  }

  return (
    <Field
      label={label}
      hint={hint}
      error={error?.message}
      warning={warning}
      isInline={isInline}
      className={className}
    >
      <View className="flex-row items-center gap-2">
        {isSigned && (
          <IconButton
            icon={Diff}
            variant={isNegative ? 'solid' : 'neutral'}
            label={t(isNegative ? 'forms.makePositive' : 'forms.makeNegative', { label })}
            onPress={() => onChange(isNegative ? text.replace(MINUS_PATTERN, '') : `-${text}`)}
          />
        )}
        {step !== undefined && (
          <IconButton icon={Minus} label={t('forms.decrease', { label })} onPress={() => changeBy(-step)} />
        )}
        <InputBox
          ref={ref}
          label={label}
          value={text}
          onChangeText={onChange}
          onBlur={onBlur}
          isNumeric
          isInvalid={error !== undefined}
          inputMode={decimals > 0 ? 'decimal' : 'numeric'}
          selectTextOnFocus
          className={isInline ? (step === undefined ? 'w-36' : 'w-28') : 'flex-1'}
          {...inputProps}
        />
        {step !== undefined && (
          <IconButton icon={Plus} label={t('forms.increase', { label })} onPress={() => changeBy(step)} />
        )}
      </View>
    </Field>
  );
}
