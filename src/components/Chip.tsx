import { cn } from 'heroui-native/utils';
import type { ReactElement, ReactNode } from 'react';

import { Text } from './Text';
import { useIsNarrow, useIsStacked } from './theme';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  accessibleName?: string;
  isSelected: boolean;
  onPress(): void;
  role?: 'radio' | 'checkbox';
  /** Drawn above the label, such as a color swatch. */
  adornment?: ReactNode;
  className?: string;
}

export function Chip({
  label,
  accessibleName = label,
  isSelected,
  onPress,
  role = 'radio',
  adornment,
  className,
}: ChipProps): ReactElement {
  const isNarrow = useIsNarrow();
  const isStacked = useIsStacked();
  return (
    <Touchable
      role={role}
      label={accessibleName}
      aria-checked={isSelected}
      onPress={onPress}
      className={cn(
        'min-h-12 max-w-full min-w-11 grow items-center justify-center gap-1 rounded-2xl border-2 py-1.5',
        isNarrow && !isStacked ? 'px-0.5' : 'px-2',
        isSelected ? 'border-accent bg-accent/12' : 'border-transparent bg-inset',
        className,
      )}
    >
      {adornment}
      <Text variant="caption" className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}
