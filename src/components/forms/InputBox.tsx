import { cn } from 'heroui-native/utils';
import { createContext, use, useState, type ComponentType, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { useColor, type IconComponent } from '../theme';

type TextInputComponent = ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;

/** A sheet supplies its own text input, which reports focus so that the sheet rises above the keyboard. */
export const TextInputContext = createContext<{ Input: TextInputComponent }>({ Input: TextInput });

export interface InputBoxProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  unit?: string;
  icon?: IconComponent;
  isInvalid?: boolean;
  /** Large right-aligned digits. */
  isNumeric?: boolean;
  ref?: Ref<TextInput>;
}

/** A text input in its rounded box, with no visible label. */
export function InputBox({
  label,
  unit,
  icon,
  isInvalid,
  isNumeric,
  className,
  onFocus,
  onBlur,
  ...props
}: InputBoxProps): ReactElement {
  const { Input } = use(TextInputContext);
  const [isFocused, setIsFocused] = useState(false);
  const mutedColor = useColor('muted');
  return (
    <View
      className={cn(
        'flex-row items-center gap-1 rounded-2xl border-2 border-transparent bg-inset',
        isNumeric ? 'px-2' : 'px-3',
        className,
        isFocused && !isInvalid && 'border-accent bg-accent/12',
        isInvalid && 'border-danger',
      )}
    >
      {icon && <Icon icon={icon} tone="muted" />}
      <Input
        aria-label={label}
        accessibilityHint={unit}
        aria-invalid={isInvalid}
        placeholderTextColor={mutedColor}
        maxFontSizeMultiplier={isNumeric ? 1.6 : 2}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        className={cn(
          'min-h-11 min-w-0 flex-1 px-0 py-2 text-foreground',
          isNumeric ? 'text-xl font-semibold tabular-nums' : 'text-base font-normal',
          isNumeric && (unit ? 'text-right' : 'text-center'),
          props.multiline && 'max-h-48 min-h-24',
        )}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {unit ? (
        <Text variant="secondary" aria-hidden>
          {unit}
        </Text>
      ) : null}
    </View>
  );
}
