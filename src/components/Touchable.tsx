import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, type PressableProps } from 'react-native';

import { useWriteLock } from '../contexts/useWriteLock';

export interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  /** The accessible name. */
  label: string;
  onPress(): void;
  /** Marks a create, edit or delete control: while lapsed, it opens the Paywall instead. */
  requiresWrite?: boolean;
}

/** The base of every control: a role, a required name, a pressed state and the write lock. */
export function Touchable({
  label,
  onPress,
  requiresWrite = false,
  accessibilityHint,
  className,
  ...props
}: TouchableProps): ReactElement {
  const { t } = useTranslation();
  const { isLocked, guardPress } = useWriteLock(requiresWrite);
  const handlePress = guardPress(onPress);
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={isLocked ? t('common.lapsed.hint') : accessibilityHint}
      className={cn('active:opacity-60', props.disabled && 'opacity-50', className)}
      onPress={() => handlePress()}
      {...props}
    />
  );
}
