import { Switch } from 'heroui-native/switch';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { useColor } from './theme';
import { Touchable } from './Touchable';

export interface ToggleProps {
  label: string;
  description?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
  isDisabled?: boolean;
  requiresWrite?: boolean;
  /** Replaces the horizontal padding of a row inside a `RowGroup`. */
  className?: string;
}

/** A labelled switch whose whole row is the press target. */
export function Toggle({
  label,
  description,
  isOn,
  onChange,
  isDisabled = false,
  requiresWrite,
  className = 'px-4',
}: ToggleProps): ReactElement {
  const trackColors: [string, string] = [useColor('muted'), useColor('accent')];
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isOn}
      accessibilityHint={description}
      disabled={isDisabled}
      requiresWrite={requiresWrite}
      onPress={() => onChange(!isOn)}
      className={`min-h-14 flex-row items-center gap-3 py-3 opacity-100 ${className}`}
    >
      <View className="flex-1">
        <Text variant="label" tone={isDisabled ? 'muted' : 'foreground'}>
          {label}
        </Text>
        {description ? <Text variant="secondary">{description}</Text> : null}
      </View>
      <View aria-hidden className="pointer-events-none">
        <Switch
          animation={{ backgroundColor: { value: trackColors } }}
          isSelected={isOn}
          isDisabled={isDisabled}
          focusable={false}
          tabIndex={-1}
        />
      </View>
    </Touchable>
  );
}
