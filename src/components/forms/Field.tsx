import { cn } from 'heroui-native/utils';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../Text';
import { FieldMessage } from './FieldMessage';

interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  warning?: string;
  /** Puts the control beside the label. It wraps below the label when both do not fit. */
  isInline?: boolean;
  children: ReactNode;
  className?: string;
}

/** A label, a control and its message. */
export function Field({
  label,
  hint,
  error,
  warning,
  isInline = false,
  children,
  className,
}: FieldProps): ReactElement {
  return (
    <View className={cn('gap-1.5', className)}>
      <View className={cn('gap-2', isInline && 'flex-row flex-wrap items-center')}>
        <View className={cn(isInline && 'shrink grow basis-24')}>
          <Text variant="label">{label}</Text>
          {hint ? <Text variant="secondary">{hint}</Text> : null}
        </View>
        {children}
      </View>
      <FieldMessage error={error} warning={warning} />
    </View>
  );
}
