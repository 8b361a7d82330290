import { Spinner } from 'heroui-native/spinner';
import { cn } from 'heroui-native/utils';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { useWriteLock } from '../contexts/useWriteLock';
import { Icon, InlineIcon } from './Icon';
import { Text } from './Text';
import {
  FILL_CLASSES,
  TINT_CLASSES,
  useColor,
  useIsStacked,
  type IconComponent,
  type TextTone,
  type Tone,
} from './theme';
import { Touchable } from './Touchable';

type ButtonVariant = 'solid' | 'tinted' | 'neutral' | 'plain';

interface BaseButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  tone?: Tone;
  /** Marks a create, edit or delete control: while lapsed, it shows a lock and opens the Paywall. */
  requiresWrite?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export interface ButtonProps extends BaseButtonProps {
  /** The accessible name, when `label` alone does not identify the action. */
  accessibleName?: string;
  icon?: IconComponent;
  size?: 'small' | 'medium' | 'large';
  /** Shows progress and ignores presses. */
  isBusy?: boolean;
}

const SIZE_CLASSES = { small: 'min-h-11 px-3.5', medium: 'min-h-12 px-5', large: 'min-h-14 px-6' };

function getColors(
  variant: ButtonVariant,
  tone: Tone,
  isLocked: boolean,
): { background: string; text: TextTone } {
  if (variant === 'plain') return { background: '', text: isLocked ? 'muted' : tone };
  if (isLocked) return { background: 'bg-inset', text: 'muted' };
  if (variant === 'solid') return { background: FILL_CLASSES[tone], text: 'onFill' };
  if (variant === 'tinted') return { background: TINT_CLASSES[tone], text: tone };
  return { background: 'bg-inset', text: 'foreground' };
}

export function Button({
  label,
  accessibleName = label,
  onPress,
  icon,
  variant = 'solid',
  tone = 'accent',
  size = 'medium',
  requiresWrite = false,
  isBusy = false,
  isDisabled = false,
  className,
}: ButtonProps): ReactElement {
  const { isLocked } = useWriteLock(requiresWrite);
  const colors = getColors(variant, tone, isLocked);
  const spinnerColor = useColor(colors.text);
  // Large text needs the width of a decorative icon.
  const decorativeIcon = useIsStacked() ? undefined : icon;
  const shownIcon = isLocked ? Lock : decorativeIcon;
  return (
    <Touchable
      label={accessibleName}
      onPress={onPress}
      requiresWrite={requiresWrite}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      className={cn(
        'flex-row items-center justify-center gap-1.5 rounded-4xl py-2',
        SIZE_CLASSES[size],
        colors.background,
        isBusy && 'opacity-100',
        className,
      )}
    >
      {isBusy && <Spinner size="sm" color={spinnerColor} aria-hidden />}
      {!isBusy && shownIcon && <InlineIcon icon={shownIcon} tone={colors.text} size={isLocked ? 15 : 18} />}
      <Text
        variant={size === 'small' ? 'caption' : 'label'}
        tone={colors.text}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** A round button with no visible text. `label` is its accessible name. */
export function IconButton({
  label,
  icon,
  onPress,
  variant = 'neutral',
  tone = 'accent',
  requiresWrite = false,
  isDisabled = false,
  className,
}: BaseButtonProps & { icon: IconComponent }): ReactElement {
  const { isLocked } = useWriteLock(requiresWrite);
  const colors = getColors(variant, tone, isLocked);
  return (
    <Touchable
      label={label}
      onPress={onPress}
      requiresWrite={requiresWrite}
      disabled={isDisabled}
      className={cn('size-11 items-center justify-center rounded-full', colors.background, className)}
    >
      <Icon icon={isLocked ? Lock : icon} tone={colors.text} size={isLocked ? 18 : 22} />
    </Touchable>
  );
}
