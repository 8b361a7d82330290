import { Switch } from 'heroui-native/switch';
import { cn } from 'heroui-native/utils';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useWriteLock } from '../contexts/useWriteLock';
import { Icon } from './Icon';
import { Text } from './Text';
import { useColor, useIsStacked } from './theme';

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
  requiresWrite = false,
  className = 'px-4',
}: ToggleProps): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  const trackColors: [string, string] = [useColor('switch-off'), useColor('accent')];
  const { isLocked, guardPress } = useWriteLock(requiresWrite);
  const handlePress = guardPress(() => onChange(!isOn));
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={isDisabled ? undefined : handlePress}
      className={cn('min-h-14 gap-3 py-3', isStacked ? 'items-start' : 'flex-row items-center', className)}
    >
      <View className={isStacked ? 'self-stretch' : 'flex-1'}>
        <Text variant="label" tone={isDisabled ? 'muted' : 'foreground'}>
          {label}
        </Text>
        {description ? <Text variant="secondary">{description}</Text> : null}
      </View>
      {isLocked && <Icon icon={Lock} tone="muted" size={16} />}
      <Switch
        aria-label={label}
        accessibilityHint={isLocked ? t('common.lapsed.hint') : description}
        isSelected={isOn}
        isDisabled={isDisabled}
        onSelectedChange={handlePress}
        animation={{ backgroundColor: { value: trackColors } }}
      >
        <Switch.Thumb animation={{ backgroundColor: { value: ['white', 'white'] } }} />
      </Switch>
    </Pressable>
  );
}
