import { cn } from 'heroui-native/utils';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';

import { useWriteLock } from '../contexts/useWriteLock';
import { Icon, IconTile } from './Icon';
import { Text } from './Text';
import { useIsNarrow, useIsStacked, type IconComponent, type Tone } from './theme';
import { Touchable } from './Touchable';

export interface RowProps extends Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  title: string;
  subtitle?: string;
  /** Replaces the name that is joined from the row's texts. The subtitle then becomes the hint. */
  accessibleName?: string;
  icon?: IconComponent;
  tone?: Tone;
  /** A control or an avatar before the text, outside the row's press target. */
  leading?: ReactNode;
  /** Text, a `Quantity` or a `StatusPill`. For an element, also pass `spokenValue`. */
  value?: ReactNode;
  spokenValue?: string;
  /** A control after the text, outside the row's press target. */
  action?: ReactNode;
  /** Moves `action` below the text in a narrow column. Set it for a button with a label. */
  isActionWide?: boolean;
  onPress?(): void;
  requiresWrite?: boolean;
  /** Defaults to true for a pressable row with no `action`. */
  hasChevron?: boolean;
  /** Highlights the row whose detail is open beside the list. */
  isSelected?: boolean;
}

const BODY_CLASSES = 'min-h-16 flex-1 flex-row items-center gap-3 py-3';

export function Row({
  title,
  subtitle,
  accessibleName,
  icon,
  tone = 'accent',
  leading,
  value,
  spokenValue = typeof value === 'string' ? value : undefined,
  action,
  isActionWide = false,
  onPress,
  requiresWrite = false,
  hasChevron = onPress !== undefined && !action,
  isSelected = false,
  ...accessibilityProps
}: RowProps): ReactElement {
  const isStacked = useIsStacked();
  const isActionBelow = (useIsNarrow() && isActionWide) || isStacked;
  const { isLocked } = useWriteLock(requiresWrite);
  const hasIconTile = icon !== undefined && !isStacked;
  const bodyClasses = cn(BODY_CLASSES, !subtitle && !icon && 'min-h-14');

  const body = (
    <>
      {hasIconTile && <IconTile icon={icon} tone={tone} />}
      <View
        className={cn(
          'flex-1',
          isStacked ? 'items-start gap-1' : 'flex-row flex-wrap items-center gap-x-3 gap-y-1',
        )}
      >
        <View className={isStacked ? 'self-stretch' : cn('shrink grow', leading ? 'basis-32' : 'basis-25')}>
          <Text variant="label">{title}</Text>
          {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        </View>
        {value ? (
          <View
            className={cn('flex-row items-center gap-2', isStacked ? 'max-w-full flex-wrap' : 'max-w-[55%]')}
          >
            {typeof value === 'string' ? (
              <Text tone="muted" className={cn('shrink', !isStacked && 'text-right')}>
                {value}
              </Text>
            ) : (
              value
            )}
          </View>
        ) : null}
      </View>
      {((hasChevron && !isStacked) || isLocked) && (
        <Icon icon={isLocked ? Lock : ChevronRight} tone="muted" size={isLocked ? 16 : 20} />
      )}
    </>
  );

  return (
    <View
      className={cn('px-4', !isActionBelow && 'flex-row items-center gap-2', isSelected && 'bg-accent/12')}
    >
      <View className={cn('flex-row items-center gap-3', !isActionBelow && 'flex-1')}>
        {leading}
        {onPress ? (
          <Touchable
            label={accessibleName ?? [title, subtitle, spokenValue].filter(Boolean).join(', ')}
            {...(accessibleName !== undefined && { accessibilityHint: subtitle })}
            onPress={onPress}
            requiresWrite={requiresWrite}
            className={bodyClasses}
            {...accessibilityProps}
          >
            {body}
          </Touchable>
        ) : (
          <View accessible className={bodyClasses} {...accessibilityProps}>
            {body}
          </View>
        )}
      </View>
      {action ? (
        <View
          className={cn(
            'flex-row items-center gap-2',
            isActionBelow && 'flex-wrap pb-3',
            isActionBelow && hasIconTile && 'pl-13',
          )}
        >
          {action}
        </View>
      ) : null}
    </View>
  );
}
