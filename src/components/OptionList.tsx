import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CheckCircle } from './CheckCircle';
import { IconTile } from './Icon';
import type { Option } from './SegmentedControl';
import { Text } from './Text';
import { useIsStacked, type IconComponent, type Tone } from './theme';
import { Touchable } from './Touchable';

export interface DescribedOption<Value> extends Option<Value> {
  description?: string;
  icon?: IconComponent;
  tone?: Tone;
}

interface OptionListProps<Value> {
  label: string;
  options: readonly DescribedOption<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
  /** `surface` on a page, `inset` in a sheet. */
  background?: 'surface' | 'inset';
}

const BACKGROUND_CLASSES = {
  surface: { selected: 'border-accent bg-surface', unselected: 'border-transparent bg-surface' },
  inset: { selected: 'border-accent bg-accent/12', unselected: 'border-transparent bg-inset' },
};

/** A single choice among options that each need a full line or a description. */
export function OptionList<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  background = 'inset',
}: OptionListProps<Value>): ReactElement {
  const isStacked = useIsStacked();
  const { selected, unselected } = BACKGROUND_CLASSES[background];
  return (
    <View role="radiogroup" aria-label={label} className="gap-2">
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          label={option.label}
          accessibilityHint={option.description}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          className={cn(
            'min-h-14 flex-row items-center gap-3 rounded-[20px] border-2 px-3.5 py-2.5',
            option.value === value ? selected : unselected,
          )}
        >
          {option.icon && !isStacked && <IconTile icon={option.icon} tone={option.tone ?? 'accent'} />}
          <View className="flex-1">
            <Text variant="label">{option.label}</Text>
            {option.description ? <Text variant="secondary">{option.description}</Text> : null}
          </View>
          <CheckCircle isChecked={option.value === value} />
        </Touchable>
      ))}
    </View>
  );
}
