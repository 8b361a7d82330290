import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '../../src/components/Text';
import type { FakePorts } from '../fakes';

export interface PanelProps {
  ports: FakePorts;
}

export function PanelSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View role="group" aria-label={title} className="gap-1.5">
      <Text variant="caption">{title}</Text>
      <View className="flex-row flex-wrap gap-1.5">{children}</View>
    </View>
  );
}

interface PanelButtonProps {
  label: string;
  isSelected?: boolean;
  onPress(): void;
}

export function PanelButton({ label, isSelected = false, onPress }: PanelButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`rounded-full px-3 py-2 ${isSelected ? 'bg-accent' : 'bg-inset'}`}
    >
      <Text variant="caption" tone={isSelected ? 'onFill' : 'foreground'}>
        {label}
      </Text>
    </Pressable>
  );
}

interface PanelChoiceProps<Value> {
  title: string;
  values: readonly Value[];
  initialValue: Value;
  onChange(value: Value): void;
}

export function PanelChoice<Value extends string>({
  title,
  values,
  initialValue,
  onChange,
}: PanelChoiceProps<Value>): ReactElement {
  const [selected, setSelected] = useState(initialValue);

  function selectValue(value: Value): void {
    setSelected(value);
    onChange(value);
  }

  return (
    <PanelSection title={title}>
      {values.map((value) => (
        <PanelButton
          key={value}
          label={value}
          isSelected={value === selected}
          onPress={() => selectValue(value)}
        />
      ))}
    </PanelSection>
  );
}
