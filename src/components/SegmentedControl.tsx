import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { useIsStacked } from './theme';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const isStacked = useIsStacked();
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap rounded-3xl bg-inset">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={cn('min-h-11 grow p-[3px]', isStacked && 'min-w-[45%]')}
          >
            <View
              className={cn(
                'grow items-center justify-center rounded-[21px] px-0.5 py-1',
                isSelected && 'bg-segment',
              )}
            >
              <Text variant="caption" tone={isSelected ? 'foreground' : 'muted'} className="text-center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
